export const ceremonyType = {
  engagement: { vi: 'Lễ hỏi', en: 'Engagement' },
  procession: { vi: 'Rước dâu', en: 'Procession' },
  reception: { vi: 'Tiệc cưới', en: 'Reception' },
  other: { vi: 'Lễ khác', en: 'Other' },
};

export const ceremonies = {
  title: { vi: 'Nghi lễ', en: 'Ceremonies' },
  add: { vi: 'Thêm buổi lễ', en: 'Add ceremony' },
  addHint: {
    vi: 'Có lễ ăn hỏi, hay mỗi nhà đãi một tiệc? Hãy thêm từng buổi để mời khách và xếp bàn riêng.',
    en: 'An engagement, or a reception for each family? Add each one to give it its own guests and tables.',
  },
  edit: { vi: 'Sửa buổi lễ', en: 'Edit ceremony' },
  delete: { vi: 'Xóa buổi lễ', en: 'Delete ceremony' },
  deleteMessage: {
    vi: 'Bàn tiệc và câu trả lời của khách cho buổi lễ này cũng bị xóa.',
    en: 'Its tables and the guests’ replies to it are deleted too.',
  },
  titleField: { vi: 'Tên buổi lễ', en: 'Title' },
  type: { vi: 'Loại lễ', en: 'Type' },
  hostSide: { vi: 'Bên tổ chức', en: 'Hosted by' },
  groomHosts: { vi: 'Nhà trai tổ chức', en: 'Groom’s side hosts' },
  brideHosts: { vi: 'Nhà gái tổ chức', en: 'Bride’s side hosts' },
  bothHosts: { vi: 'Hai nhà cùng tổ chức', en: 'Both sides host' },
  date: { vi: 'Ngày', en: 'Date' },
  time: { vi: 'Giờ bắt đầu', en: 'Start time' },
  timeHint: { vi: 'Theo giờ Việt Nam.', en: 'In Vietnam time.' },
  welcomeTime: { vi: 'Giờ đón khách', en: 'Welcome time' },
  welcomeAt: { vi: 'Đón khách lúc {{time}}', en: 'Guests are welcomed at {{time}}' },
  venueName: { vi: 'Địa điểm', en: 'Venue' },
  venuePlaceholder: { vi: 'Tư gia nhà gái, tên nhà hàng…', en: 'The bride’s home, a restaurant…' },
  noVenue: { vi: 'Chưa có địa điểm', en: 'No venue yet' },
  venueAddress: { vi: 'Địa chỉ', en: 'Address' },
  attendance: {
    vi: '{{yesCount}}/{{invitedCount}} người nhận lời',
    en: '{{yesCount}} of {{invitedCount}} accepted',
  },
};
