export const seating = {
  title: { vi: 'Xếp bàn', en: 'Seating' },
  table: { vi: 'Bàn', en: 'Table' },
  tray: { vi: 'Mâm', en: 'Tray' },
  assignTable: { vi: 'Chọn bàn', en: 'Seat' },
  changeTable: { vi: 'Đổi bàn', en: 'Move' },
  totalSeats: {
    vi: 'Tổng cộng {{count}} chỗ.',
    en: '{{count}} seats in all.',
    enOne: '1 seat in all.',
  },
  seatedCount: {
    vi: '{{seatedCount}}/{{peopleCount}} người đã có chỗ',
    en: '{{seatedCount}} of {{peopleCount}} seated',
  },
  tablesToOrder: {
    vi: 'Cần đặt {{count}} bàn {{capacity}} chỗ',
    en: 'Order {{count}} tables of {{capacity}}',
    enOne: 'Order 1 table of {{capacity}}',
  },
  tablesDetail: {
    vi: 'Đã nhận lời {{confirmedCount}} bàn · Đã tạo {{tableCount}} bàn',
    en: '{{confirmedCount}} for accepted guests · {{tableCount}} created',
  },
  emptyTitle: { vi: 'Chưa có bàn nào', en: 'No tables yet' },
  emptyMessage: {
    vi: 'Tạo nhiều bàn một lúc, rồi kéo khách vào bàn hoặc để Hai Họ xếp giúp.',
    en: 'Make many tables at once, then drag guests onto them or let Hai Họ seat them.',
  },
  addTables: { vi: 'Thêm bàn', en: 'Add tables' },
  createTables: { vi: 'Tạo {{count}} bàn', en: 'Create {{count}} tables', enOne: 'Create 1 table' },
  tableCount: { vi: 'Số bàn', en: 'Number of tables' },
  capacity: { vi: 'Số chỗ mỗi bàn', en: 'Seats per table' },
  seatCount: { vi: '{{count}} chỗ', en: '{{count}} seats', enOne: '1 seat' },
  labelPrefix: { vi: 'Cách gọi', en: 'Name' },
  labelPrefixHint: {
    vi: 'Đánh số từ {{number}}.',
    en: 'Numbered from {{number}}.',
  },
  label: { vi: 'Tên bàn', en: 'Table name' },
  editTable: { vi: 'Sửa bàn', en: 'Edit table' },
  deleteTable: { vi: 'Xóa bàn', en: 'Delete table' },
  deleteMessage: {
    vi: 'Khách ở bàn này sẽ trở về danh sách chưa có chỗ.',
    en: 'Its guests return to the unseated list.',
  },
  deleteEmptyTables: {
    vi: 'Xóa {{count}} bàn trống',
    en: 'Delete {{count}} empty tables',
    enOne: 'Delete 1 empty table',
  },
  deleteEmptyMessage: {
    vi: 'Các bàn đã có khách được giữ nguyên.',
    en: 'Tables that have guests stay.',
  },
  emptyTable: { vi: 'Bàn trống', en: 'Empty' },
  tableLabel: {
    vi: '{{label}}, {{seatedCount}}/{{capacity}} chỗ',
    en: '{{label}}, {{seatedCount}} of {{capacity}} seats',
  },
  freeSeats: { vi: 'Còn {{count}} chỗ', en: '{{count}} free' },
  full: { vi: 'Hết chỗ', en: 'Full' },
  unseated: { vi: 'Chưa có chỗ · {{count}}', en: 'Unseated · {{count}}' },
  dragHint: {
    vi: 'Kéo khách lên bàn, hoặc chạm để chọn bàn',
    en: 'Drag a guest onto a table, or tap to choose one',
  },
  dropToSeat: { vi: 'Thả để xếp {{count}} người', en: 'Drop to seat {{count}}' },
  noRoom: { vi: 'Không đủ chỗ', en: 'Not enough seats' },
  chooseTable: {
    vi: 'Chọn bàn cho {{name}} ({{count}} người)',
    en: 'Choose a table for {{name}} ({{count}})',
  },
  searchTables: { vi: 'Tìm bàn hoặc nhóm', en: 'Search table or group' },
  noMatchingTables: { vi: 'Không có bàn phù hợp.', en: 'No matching tables.' },
  seated: { vi: 'Đã xếp {{name}} vào {{table}}', en: 'Seated {{name}} at {{table}}' },
  findGuest: { vi: 'Tìm khách', en: 'Find a guest' },
  addGuest: { vi: 'Xếp khách vào bàn', en: 'Seat a guest' },
  unseat: { vi: 'Bỏ khỏi bàn: {{name}}', en: 'Unseat: {{name}}' },
  split: { vi: 'Tách đoàn', en: 'Split party' },
  splitMessage: {
    vi: 'Đoàn {{count}} người được tách thành hai dòng để ngồi hai bàn.',
    en: 'The party of {{count}} becomes two rows, which can sit at two tables.',
  },
  splitName: { vi: 'Tên đoàn mới', en: 'Name of the new party' },
  splitDefaultName: { vi: '{{name}} (đi cùng)', en: '{{name}} (companions)' },
  splitHeadcount: { vi: 'Số người tách ra', en: 'People to move' },
  export: { vi: 'Xuất sơ đồ bàn ra Excel', en: 'Export seating to Excel' },
  exportFileName: { vi: 'xep-ban', en: 'seating' },
};

export const autoSeating = {
  title: { vi: 'Xếp tự động', en: 'Auto-seat' },
  explanation: {
    vi: 'Mỗi đoàn ngồi chung một bàn, cùng nhóm ngồi với nhau, hai họ ngồi riêng. Khách đã có chỗ được giữ nguyên.',
    en: 'Parties stay whole, groups sit together and the sides sit apart. Seated guests stay where they are.',
  },
  includeUnanswered: { vi: 'Xếp cả khách chưa trả lời', en: 'Include guests who have not replied' },
  apply: {
    vi: 'Xếp {{peopleCount}} người vào {{count}} bàn',
    en: 'Seat {{peopleCount}} at {{count}} tables',
    enOne: 'Seat {{peopleCount}} at 1 table',
  },
  applied: {
    vi: 'Đã xếp chỗ cho {{count}} người',
    en: 'Seated {{count}} people',
    enOne: 'Seated 1 person',
  },
  needsTables: {
    vi: 'Còn {{peopleCount}} người chưa có chỗ. Cần thêm khoảng {{count}} bàn.',
    en: '{{peopleCount}} still have no seat. Add about {{count}} more.',
  },
  oversizedParty: {
    vi: 'Đoàn {{name}} có {{count}} người, đông hơn một bàn.',
    en: '{{name}} is a party of {{count}}, larger than any table.',
  },
  emptyTitle: { vi: 'Không có ai để xếp thêm', en: 'Nobody more can be seated' },
  emptyMessage: {
    vi: 'Khách đã có chỗ cả, hoặc các bàn không còn chỗ phù hợp.',
    en: 'Everyone has a seat, or no table has suitable room.',
  },
  undo: { vi: 'Bỏ các chỗ xếp tự động', en: 'Undo auto-seating' },
  undoMessage: {
    vi: '{{count}} người sẽ trở về danh sách chưa có chỗ. Khách xếp bằng tay được giữ nguyên.',
    en: '{{count}} return to the unseated list. Guests seated by hand stay.',
  },
};
