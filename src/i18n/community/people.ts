export const profile = {
  title: { vi: 'Trang cá nhân', en: 'Profile' },
  posts: { vi: 'Bài viết', en: 'Posts' },
  about: { vi: 'Giới thiệu', en: 'About' },
  album: { vi: 'Album', en: 'Album' },
  matchmaking: { vi: 'Mai mối', en: 'Matchmaking' },
  edit: { vi: 'Sửa trang cá nhân', en: 'Edit profile' },
  displayName: { vi: 'Họ và tên', en: 'Full name' },
  bio: { vi: 'Đôi dòng về bạn', en: 'Bio' },
  audience: { vi: 'Ai xem được trang cá nhân', en: 'Who can see your profile' },
  audienceHint: {
    vi: 'Những người khác chỉ thấy tên và ảnh đại diện. Mỗi bài viết vẫn có người xem riêng.',
    en: 'Others see only your name and avatar. Each post keeps its own audience.',
  },
  avatar: { vi: 'Ảnh đại diện', en: 'Avatar' },
  addAvatar: { vi: 'Chọn ảnh đại diện', en: 'Choose an avatar' },
  cover: { vi: 'Ảnh bìa', en: 'Cover photo' },
  addCover: { vi: 'Chọn ảnh bìa', en: 'Choose a cover photo' },
  friendCount: { vi: '{{count}} bạn bè', en: '{{count}} friends', enOne: '1 friend' },
  mutualFriendCount: {
    vi: '{{count}} bạn chung',
    en: '{{count}} mutual friends',
    enOne: '1 mutual friend',
  },
  joined: { vi: 'Tham gia từ {{date}}', en: 'Joined {{date}}' },
  restrictedTitle: { vi: 'Trang cá nhân riêng tư', en: 'This profile is private' },
  restrictedMessage: {
    vi: '{{name}} giới hạn người xem trang cá nhân của mình.',
    en: '{{name}} limits who can see their profile.',
  },
};

export const friends = {
  title: { vi: 'Bạn bè', en: 'Friends' },
  find: { vi: 'Tìm bạn bè', en: 'Find friends' },
  filter: { vi: 'Tìm trong bạn bè', en: 'Search your friends' },
  received: { vi: 'Lời mời', en: 'Requests' },
  sent: { vi: 'Đã gửi', en: 'Sent' },
  request: { vi: 'Kết bạn', en: 'Add friend' },
  cancel: { vi: 'Hủy lời mời', en: 'Cancel request' },
  requestNotice: { vi: '{{name}} muốn kết bạn với bạn.', en: '{{name}} wants to be your friend.' },
  remove: { vi: 'Hủy kết bạn', en: 'Unfriend' },
  removeTitle: { vi: 'Hủy kết bạn với {{name}}?', en: 'Unfriend {{name}}?' },
  removeMessage: {
    vi: 'Hai bạn sẽ không còn thấy những gì chỉ dành cho bạn bè.',
    en: 'You will no longer see what each of you shares with friends.',
  },
  emptyTitle: { vi: 'Chưa có bạn bè', en: 'No friends yet' },
  emptyMessage: {
    vi: 'Tìm người thân, bạn bè theo tên hoặc tên người dùng.',
    en: 'Find family and friends by name or username.',
  },
  noRequestsTitle: { vi: 'Không có lời mời nào', en: 'No requests' },
  noRequestsMessage: {
    vi: 'Khi có người muốn kết bạn, bạn sẽ thấy ở đây.',
    en: 'When someone asks to be your friend, they appear here.',
  },
};

export const search = {
  field: { vi: 'Tìm người, nhóm hoặc Trang', en: 'Search people, groups or Pages' },
  people: { vi: 'Mọi người', en: 'People' },
  startMessage: {
    vi: 'Nhập tên hoặc tên người dùng. Gõ không dấu cũng được.',
    en: 'Type a name or username. Accents are optional.',
  },
  emptyTitle: { vi: 'Không có kết quả', en: 'No results' },
  emptyMessage: {
    vi: 'Hãy kiểm tra chính tả hoặc thử từ khác.',
    en: 'Check the spelling or try other words.',
  },
};
