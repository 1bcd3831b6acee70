/** Also the headers of an exported list, so `parseHeaderField` must recognize them. */
export const guestField = {
  name: { vi: 'Họ tên', en: 'Name' },
  familyName: { vi: 'Họ và tên đệm', en: 'Family name' },
  salutation: { vi: 'Xưng hô', en: 'Form of address' },
  phone: { vi: 'Số điện thoại', en: 'Phone' },
  email: { vi: 'Email', en: 'Email' },
  side: { vi: 'Khách bên', en: 'Side' },
  group: { vi: 'Nhóm', en: 'Group' },
  headcount: { vi: 'Số người', en: 'Headcount' },
  rsvp: { vi: 'Trả lời', en: 'Reply' },
  note: { vi: 'Ghi chú', en: 'Note' },
  extra: { vi: 'Thêm vào ghi chú', en: 'Add to the note' },
  ignored: { vi: 'Bỏ qua', en: 'Ignore' },
};

export const guestStatus = {
  invitationSent: { vi: 'Đã gửi thiệp', en: 'Invitation sent' },
  invitationNotSent: { vi: 'Chưa gửi thiệp', en: 'Invitation not sent' },
  fromInvitation: { vi: 'Từ thiệp mời', en: 'From the invitation' },
  unseated: { vi: 'Cần xếp lại bàn', en: 'Needs a new table' },
};

export const guests = {
  title: { vi: 'Khách mời', en: 'Guests' },
  detailTitle: { vi: 'Thông tin khách', en: 'Guest' },
  add: { vi: 'Thêm khách', en: 'Add guest' },
  edit: { vi: 'Sửa thông tin khách', en: 'Edit guest' },
  delete: { vi: 'Xóa khách', en: 'Delete guest' },
  deleteMessage: {
    vi: 'Chỗ ngồi và đường dẫn thiệp riêng của khách cũng bị xóa.',
    en: 'Their seats and personal invitation link are removed too.',
  },
  emptyTitle: { vi: 'Chưa có khách nào', en: 'No guests yet' },
  emptyMessage: {
    vi: 'Thêm từng người, hoặc nhập luôn danh sách Excel mà bố mẹ đã lập.',
    en: 'Add them one by one, or import the spreadsheet your parents already keep.',
  },
  noMatchTitle: { vi: 'Không có khách phù hợp', en: 'No matching guests' },
  noMatchMessage: {
    vi: 'Thử tên khác hoặc bỏ bớt bộ lọc.',
    en: 'Try another name or fewer filters.',
  },
  search: { vi: 'Tìm tên hoặc SĐT', en: 'Search name or phone' },
  filter: { vi: 'Lọc khách', en: 'Filter guests' },
  clearFilter: { vi: 'Bỏ lọc', en: 'Clear filters' },
  status: { vi: 'Tình trạng', en: 'Status' },
  noGroup: { vi: 'Chưa có nhóm', en: 'No group' },
  rowCount: { vi: '{{count}} khách', en: '{{count}} guests', enOne: '1 guest' },
  menu: { vi: 'Nhập, xuất và chọn nhiều', en: 'Import, export and select' },
  sendInvitations: { vi: 'Gửi thiệp', en: 'Send invitations' },
  export: { vi: 'Xuất tệp Excel', en: 'Export to Excel' },
  exportFileName: { vi: 'khach-moi', en: 'guests' },
  notInvited: { vi: 'Chưa mời', en: 'Not invited' },
  inviteTo: { vi: 'Mời dự {{title}}', en: 'Invite to {{title}}' },
  noCeremony: {
    vi: 'Khách này chưa được mời dự buổi lễ nào.',
    en: 'This guest is not invited to any ceremony.',
  },
  showRows: { vi: 'Xem {{count}} khách', en: 'Show {{count}} guests', enOne: 'Show 1 guest' },
  groupPlaceholder: { vi: 'Họ nội, Đồng nghiệp…', en: 'Relatives, Colleagues…' },
  call: { vi: 'Gọi {{phone}}', en: 'Call {{phone}}' },
  personalInvitation: {
    vi: 'Thiệp riêng và lịch sử trả lời',
    en: 'Personal invitation and reply history',
  },
  unseatedMessage: {
    vi: 'Số người tăng nên bàn cũ không còn đủ chỗ.',
    en: 'The party grew and no longer fits its table.',
  },
  merge: { vi: 'Gộp', en: 'Merge' },
  mergeWith: { vi: 'Gộp với khách khác', en: 'Merge with another guest' },
  mergeTitle: { vi: 'Gộp hai khách', en: 'Merge two guests' },
  mergeMessage: {
    vi: 'Chọn tên muốn giữ. Trả lời, liên hệ, ghi chú và thiệp của dòng kia sẽ chuyển sang. Không thể hoàn tác.',
    en: 'Choose the row to keep. The other’s replies, contact, note and invitation move to it. This cannot be undone.',
  },
  merged: { vi: 'Đã gộp vào {{name}}', en: 'Merged into {{name}}' },
  namesakeTitle: { vi: 'Có thể là cùng một người', en: 'This may be the same person' },
};

export const guestSelection = {
  start: { vi: 'Chọn nhiều khách', en: 'Select guests' },
  stop: { vi: 'Thôi chọn', en: 'Stop selecting' },
  count: { vi: 'Đã chọn {{count}}', en: '{{count}} selected' },
  selectAll: { vi: 'Chọn tất cả', en: 'Select all' },
  selectNone: { vi: 'Bỏ chọn', en: 'Select none' },
  actions: { vi: 'Thao tác', en: 'Actions' },
  apply: { vi: 'Áp dụng', en: 'Apply' },
  ceremony: { vi: 'Buổi lễ', en: 'Ceremony' },
  reply: { vi: 'Ghi trả lời', en: 'Record a reply' },
  replyHint: {
    vi: 'Chỉ áp dụng cho khách được mời dự lễ này.',
    en: 'Applies only to guests invited to this ceremony.',
  },
  invite: { vi: 'Mời dự lễ', en: 'Invite to a ceremony' },
  uninvite: { vi: 'Bỏ khỏi buổi lễ', en: 'Remove from a ceremony' },
  side: { vi: 'Đổi bên', en: 'Change side' },
  group: { vi: 'Đổi nhóm', en: 'Change group' },
  markSent: { vi: 'Đánh dấu đã gửi thiệp', en: 'Mark invitation as sent' },
  deleteTitle: {
    vi: 'Xóa {{count}} khách?',
    en: 'Delete {{count}} guests?',
    enOne: 'Delete 1 guest?',
  },
  updated: {
    vi: 'Đã cập nhật {{count}} khách',
    en: 'Updated {{count}} guests',
    enOne: 'Updated 1 guest',
  },
  deleted: {
    vi: 'Đã xóa {{count}} khách',
    en: 'Deleted {{count}} guests',
    enOne: 'Deleted 1 guest',
  },
};
