export const desk = {
  title: { vi: 'Đón khách', en: 'Reception desk' },
  tileCaption: { vi: 'đã đến dự', en: 'arrived' },
  tileEmptyCaption: { vi: 'Dùng được khi mất mạng', en: 'Works offline' },
  progress: { vi: 'Đã đến {{count}} người', en: '{{count}} arrived' },
  accepted: { vi: '{{count}} người nhận lời', en: '{{count}} accepted' },
  waiting: { vi: 'Chưa đến', en: 'Not here yet' },
  arrived: { vi: 'Đã đến', en: 'Arrived' },
  scan: { vi: 'Quét mã QR', en: 'Scan QR code' },
  scanHint: {
    vi: 'Đưa mã QR trên thiệp riêng của khách vào khung hình.',
    en: 'Point the camera at the QR code of the guest’s personal invitation.',
  },
  searchByName: { vi: 'Tìm theo tên', en: 'Search by name' },
  addWalkIn: { vi: 'Thêm khách', en: 'Add walk-in' },
  walkInTitle: { vi: 'Khách ngoài danh sách', en: 'Walk-in guest' },
  noTable: { vi: 'Chưa có bàn', en: 'No table yet' },
  checkInAndSeat: { vi: 'Xác nhận và chọn bàn', en: 'Check in and choose a table' },
  notInvited: { vi: 'Không có trong danh sách buổi lễ này', en: 'Not on this ceremony’s list' },
  declined: { vi: 'Đã báo vắng', en: 'Had declined' },
  arrivedCount: { vi: 'Tổng số người đã đến', en: 'Total people here' },
  checkIn: { vi: 'Xác nhận đã đến', en: 'Check in' },
  updateCount: { vi: 'Cập nhật số người', en: 'Update the count' },
  cancelCheckIn: { vi: 'Đánh dấu chưa đến', en: 'Mark as not here' },
  correctionHint: {
    vi: 'Có người đến sau thì tăng lên. Ghi nhầm thì giảm, hoặc đưa về 0.',
    en: 'Raise it for latecomers. After a mistake, lower it or set it to 0.',
  },
  alreadyHere: { vi: 'Khách đã đến rồi', en: 'Already here' },
  alreadyHereDetail: {
    vi: '{{count}} người, ghi nhận lúc {{times}}',
    en: '{{count}} checked in at {{times}}',
  },
  checkedIn: { vi: '{{name}}: {{count}} người đã đến', en: '{{name}}: {{count}} here' },
  checkInCancelled: { vi: '{{name}}: chưa đến', en: '{{name}}: not here yet' },
  emptyTitle: { vi: 'Chưa có khách ở mục này', en: 'No guests here' },
  emptyMessage: {
    vi: 'Khi khách đến, hãy tìm tên, quét thiệp hoặc thêm khách mới.',
    en: 'When a guest arrives, search their name, scan their invitation or add a walk-in.',
  },
  noMatchMessage: {
    vi: 'Thử tên khác, số điện thoại, hoặc thêm khách ngoài danh sách.',
    en: 'Try another name or a phone number, or add a walk-in.',
  },
  print: { vi: 'In danh sách và thẻ bàn', en: 'Print the list and table cards' },
  table: { vi: 'Bàn', en: 'Table' },
};

export const deskPrint = {
  guestList: { vi: 'In danh sách khách và bàn', en: 'Print the guest-to-table list' },
  tableCards: { vi: 'In thẻ bàn', en: 'Print table cards' },
};

export const deskPrintFileName = {
  guestList: { vi: 'danh-sach-ban', en: 'guest-tables' },
  tableCards: { vi: 'the-ban', en: 'table-cards' },
};

export const scanFailure = {
  notInvitation: { vi: 'Đây không phải mã thiệp mời', en: 'This is not an invitation code' },
  unknownInvitation: {
    vi: 'Không phải thiệp riêng của đám cưới này',
    en: 'Not a personal invitation to this wedding',
  },
};

export const scanFailureHint = {
  notInvitation: {
    vi: 'Hãy quét mã trên thiệp, hoặc tìm khách theo tên.',
    en: 'Scan the code on the invitation, or search by name.',
  },
  unknownInvitation: {
    vi: 'Đây là thiệp của đám cưới khác, thiệp chung, hoặc thiệp riêng đã thu hồi hay chưa đồng bộ về máy. Hãy tìm theo tên.',
    en: 'It is another wedding’s, a general one, or one that was revoked or has not synced to this phone. Search by name.',
  },
};
