export const albums = {
  title: { vi: 'Album ảnh', en: 'Albums' },
  mine: { vi: 'Album của tôi', en: 'My albums' },
  weddingAlbum: { vi: 'Album cưới', en: 'Wedding album' },
  itemCount: { vi: '{{count}} ảnh', en: '{{count}} items', enOne: '1 item' },
  create: { vi: 'Tạo album', en: 'New album' },
  edit: { vi: 'Sửa album', en: 'Edit album' },
  titleField: { vi: 'Tên album', en: 'Album name' },
  audience: { vi: 'Ai xem được ảnh', en: 'Who can see the photos' },
  projectAudienceHint: {
    vi: 'Khách chỉ thấy Album cưới trên thiệp. Ảnh công khai hiện cả trên trang cá nhân của hai bạn.',
    en: 'Guests see only the wedding album, on the invitation. Public photos also appear on your profiles.',
  },
  ceremony: { vi: 'Buổi lễ', en: 'Ceremony' },
  noCeremony: { vi: 'Không gắn với buổi lễ nào', en: 'No particular ceremony' },
  delete: { vi: 'Xóa album', en: 'Delete album' },
  deleteTitle: { vi: 'Xóa album này?', en: 'Delete this album?' },
  deleteMessage: {
    vi: 'Mọi ảnh và video trong album sẽ bị xóa vĩnh viễn.',
    en: 'All its photos and videos are deleted permanently.',
  },
  removeItem: { vi: 'Xóa khỏi album', en: 'Remove from album' },
  removeItemMessage: {
    vi: 'Tệp này sẽ bị xóa vĩnh viễn.',
    en: 'This file is deleted permanently.',
  },
  noAlbumsTitle: { vi: 'Chưa có album', en: 'No albums yet' },
  noAlbumsMessage: {
    vi: 'Tạo một album để giữ lại những khoảnh khắc đẹp.',
    en: 'Create one to keep your favourite moments.',
  },
  emptyTitle: { vi: 'Chưa có ảnh', en: 'No photos yet' },
  emptyMessage: {
    vi: 'Ảnh và video được chia sẻ sẽ hiện ở đây.',
    en: 'Shared photos and videos appear here.',
  },
  emptyOwnMessage: {
    vi: 'Thêm ảnh và video để giữ lại những khoảnh khắc đẹp.',
    en: 'Add photos and videos to keep your favourite moments.',
  },
  emptyOwnProfileMessage: {
    vi: 'Ảnh trong các album của bạn sẽ hiện ở đây.',
    en: 'The photos in your albums appear here.',
  },
  addHint: {
    vi: 'Mỗi lần thêm được {{limit}} ảnh hoặc video.',
    en: 'Add up to {{limit}} photos or videos at a time.',
  },
  addToAlbum: { vi: 'Thêm vào album', en: 'Add to album' },
  review: { vi: 'Duyệt', en: 'Review' },
  reviewTitle: { vi: 'Ảnh khách gửi', en: 'Guests’ uploads' },
  reviewHint: {
    vi: 'Chỉ hai bạn thấy những ảnh này cho đến khi duyệt.',
    en: 'Only the two of you see these until you approve them.',
  },
  pendingCount: {
    vi: '{{count}} ảnh khách gửi chờ duyệt',
    en: '{{count}} guest uploads to review',
    enOne: '1 guest upload to review',
  },
  approve: { vi: 'Duyệt ảnh này', en: 'Approve this one' },
  approveMany: { vi: 'Duyệt {{count}} ảnh', en: 'Approve {{count}}' },
  reviewedTitle: { vi: 'Đã duyệt hết', en: 'Nothing to review' },
  reviewedMessage: {
    vi: 'Ảnh khách gửi từ thiệp sẽ hiện ở đây.',
    en: 'What guests send from the invitation appears here.',
  },
};
