export const topic = {
  planning: { vi: 'Kinh nghiệm cưới', en: 'Wedding planning' },
  photography: { vi: 'Chụp ảnh cưới', en: 'Photography' },
  venue: { vi: 'Nhà hàng, tiệc cưới', en: 'Venues and catering' },
  attire: { vi: 'Váy cưới, áo dài', en: 'Dresses and áo dài' },
  makeup: { vi: 'Trang điểm', en: 'Make-up' },
  decoration: { vi: 'Hoa và trang trí', en: 'Flowers and decor' },
  ceremony: { vi: 'Tráp và nghi lễ', en: 'Gift trays and customs' },
  stationery: { vi: 'Thiệp và quà', en: 'Cards and favours' },
  entertainment: { vi: 'MC và ban nhạc', en: 'MCs and music' },
  jewelry: { vi: 'Nhẫn và trang sức', en: 'Rings and jewellery' },
  transport: { vi: 'Xe hoa', en: 'Wedding cars' },
  honeymoon: { vi: 'Trăng mật', en: 'Honeymoon' },
  family: { vi: 'Đời sống gia đình', en: 'Family life' },
};

export const channel = {
  mine: { vi: 'Của tôi', en: 'Mine' },
  topic: { vi: 'Chủ đề', en: 'Topic' },
  description: { vi: 'Giới thiệu', en: 'Description' },
  owner: { vi: 'Chủ sở hữu', en: 'Owner' },
  admin: { vi: 'Quản trị viên', en: 'Admin' },
  addAdmin: { vi: 'Thêm làm quản trị viên', en: 'Make admin' },
  removeAdmin: { vi: 'Gỡ quyền quản trị', en: 'Remove as admin' },
  removeAdminTitle: { vi: 'Gỡ quyền quản trị của {{name}}?', en: 'Remove {{name}} as admin?' },
  removeAdminMessage: {
    vi: 'Chỉ một quản trị viên khác mới cấp lại được quyền này.',
    en: 'Only another admin can give the role back.',
  },
  deleteTitle: { vi: 'Xóa {{name}}?', en: 'Delete {{name}}?' },
  deleteMessage: {
    vi: 'Mọi bài viết, ảnh và bình luận ở đây sẽ bị xóa vĩnh viễn.',
    en: 'All of its posts, photos and comments are deleted for good.',
  },
};

export const group = {
  title: { vi: 'Nhóm', en: 'Group' },
  listTitle: { vi: 'Nhóm', en: 'Groups' },
  search: { vi: 'Tìm nhóm', en: 'Search groups' },
  open: { vi: 'Xem nhóm', en: 'Open group' },
  create: { vi: 'Tạo nhóm', en: 'Create group' },
  edit: { vi: 'Sửa nhóm', en: 'Edit group' },
  delete: { vi: 'Xóa nhóm', en: 'Delete group' },
  name: { vi: 'Tên nhóm', en: 'Group name' },
  privacy: { vi: 'Quyền riêng tư', en: 'Privacy' },
  public: { vi: 'Nhóm công khai', en: 'Public group' },
  private: { vi: 'Nhóm riêng tư', en: 'Private group' },
  publicHelp: {
    vi: 'Ai cũng đọc được bài viết và tham gia ngay.',
    en: 'Anyone can read the posts and join at once.',
  },
  privateHelp: {
    vi: 'Chỉ thành viên được duyệt mới đọc được. Không thể chuyển lại thành công khai.',
    en: 'Only approved members can read it. It cannot become public later.',
  },
  members: { vi: 'Thành viên', en: 'Members' },
  memberCount: { vi: '{{count}} thành viên', en: '{{count}} members', enOne: '1 member' },
  member: { vi: 'Đã tham gia', en: 'Joined' },
  pending: { vi: 'Chờ duyệt', en: 'Pending' },
  join: { vi: 'Tham gia nhóm', en: 'Join group' },
  askToJoin: { vi: 'Xin vào nhóm', en: 'Ask to join' },
  cancelRequest: { vi: 'Hủy yêu cầu', en: 'Cancel request' },
  requestSent: {
    vi: 'Yêu cầu của bạn đang chờ quản trị viên duyệt.',
    en: 'Your request is waiting for an admin.',
  },
  hasRequests: { vi: 'Có người đang xin vào nhóm.', en: 'People are asking to join.' },
  reviewRequests: { vi: 'Xem yêu cầu', en: 'Review' },
  leave: { vi: 'Rời nhóm', en: 'Leave group' },
  leaveTitle: { vi: 'Rời nhóm {{name}}?', en: 'Leave {{name}}?' },
  leaveMessage: {
    vi: 'Những bài bạn đã đăng vẫn còn trong nhóm.',
    en: 'Your posts stay in the group.',
  },
  removeMember: { vi: 'Mời ra khỏi nhóm', en: 'Remove from group' },
  removeMemberTitle: { vi: 'Mời {{name}} ra khỏi nhóm?', en: 'Remove {{name}} from the group?' },
  removeMemberMessage: {
    vi: 'Muốn vào lại, người này phải được duyệt.',
    en: 'They will need approval to join again.',
  },
  noRequestsTitle: { vi: 'Không có ai chờ duyệt', en: 'Nobody is waiting' },
  noRequestsMessage: {
    vi: 'Mọi người tìm tên nhóm trong Khám phá để xin vào. Yêu cầu sẽ hiện ở đây.',
    en: 'People find the group by name in Discover. Their requests to join appear here.',
  },
  lockedMessage: {
    vi: 'Chỉ thành viên mới xem được bài viết của nhóm.',
    en: 'Only members can see the group’s posts.',
  },
  noneOwnMessage: {
    vi: 'Các nhóm bạn tham gia sẽ hiện ở đây. Hãy chọn một chủ đề để tìm nhóm.',
    en: 'Groups that you join appear here. Pick a topic to find one.',
  },
  emptyTitle: { vi: 'Chưa thấy nhóm nào', en: 'No groups found' },
  emptyMessage: {
    vi: 'Thử tên hoặc chủ đề khác, hoặc tạo nhóm của riêng bạn.',
    en: 'Try another search, or create your own group.',
  },
};

export const page = {
  title: { vi: 'Trang', en: 'Page' },
  listTitle: { vi: 'Trang', en: 'Pages' },
  search: { vi: 'Tìm Trang', en: 'Search Pages' },
  create: { vi: 'Tạo Trang', en: 'Create Page' },
  edit: { vi: 'Sửa Trang', en: 'Edit Page' },
  delete: { vi: 'Xóa Trang', en: 'Delete Page' },
  name: { vi: 'Tên Trang', en: 'Page name' },
  vendor: { vi: 'Nhà cung cấp', en: 'Vendor' },
  isVendor: { vi: 'Cung cấp dịch vụ cưới', en: 'Offers wedding services' },
  isVendorHint: {
    vi: 'Các cặp đôi có thể tìm thấy Trang và hỏi báo giá.',
    en: 'Couples can find the Page and ask for a quote.',
  },
  followerCount: { vi: '{{count}} người theo dõi', en: '{{count}} followers', enOne: '1 follower' },
  follow: { vi: 'Theo dõi', en: 'Follow' },
  unfollow: { vi: 'Bỏ theo dõi', en: 'Unfollow' },
  followed: { vi: 'Đang theo dõi', en: 'Following' },
  admins: { vi: 'Quản trị viên', en: 'Admins' },
  addAdmin: { vi: 'Thêm quản trị viên', en: 'Add admin' },
  adminsHelp: {
    vi: 'Quản trị viên sửa được Trang và đăng bài với tên Trang. Người ngoài không thấy danh sách này.',
    en: 'Admins can edit the Page and post as it. Nobody else sees this list.',
  },
  noCandidates: {
    vi: 'Không có bạn bè nào để thêm. Hãy kết bạn với người đó trước.',
    en: 'There is no friend to add. Become friends with the person first.',
  },
  deleteVendorMessage: {
    vi: 'Mọi bài viết, ảnh và gói dịch vụ sẽ bị xóa vĩnh viễn. Các báo giá chưa chốt sẽ bị từ chối.',
    en: 'All of its posts, photos and packages are deleted for good. Open quotes are declined.',
  },
  noneOwnMessage: {
    vi: 'Các Trang bạn theo dõi hoặc quản trị sẽ hiện ở đây. Hãy chọn một chủ đề để tìm Trang.',
    en: 'Pages that you follow or manage appear here. Pick a topic to find one.',
  },
  emptyTitle: { vi: 'Chưa thấy Trang nào', en: 'No Pages found' },
  emptyMessage: {
    vi: 'Thử tên hoặc chủ đề khác, hoặc tạo Trang của riêng bạn.',
    en: 'Try another search, or create your own Page.',
  },
};
