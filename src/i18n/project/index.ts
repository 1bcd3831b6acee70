import { projectHome } from './home';

const project = {
  emptyTitle: { vi: 'Bắt đầu lo đám cưới', en: 'Start planning your wedding' },
  emptyMessage: {
    vi: 'Khách mời, bàn tiệc, ngân sách và thiệp cưới ở cùng một nơi, để hai nhà cùng lo.',
    en: 'Guests, tables, budget and invitation in one place, shared by both families.',
  },
  readOnlyEmpty: {
    vi: 'Khi các thành viên khác thêm vào, bạn sẽ thấy ở đây.',
    en: 'What the other members add appears here.',
  },
  privatePhotosTitle: { vi: 'Ảnh đang để riêng tư', en: 'The photos are private' },
  privatePhotosMessage: {
    vi: 'Hiện chỉ cô dâu chú rể xem được các album.',
    en: 'For now, only the couple can see the albums.',
  },
  create: { vi: 'Tạo kế hoạch cưới', en: 'Create wedding project' },
  createAnother: { vi: 'Tạo kế hoạch cưới khác', en: 'Create another project' },
  newTitle: { vi: 'Kế hoạch cưới mới', en: 'New wedding project' },
  submit: { vi: 'Tạo', en: 'Create' },
  edit: { vi: 'Thông tin đám cưới', en: 'Wedding details' },
  titleField: { vi: 'Tên đám cưới', en: 'Wedding name' },
  titlePlaceholder: { vi: 'Tên chú rể & tên cô dâu', en: 'The couple’s names' },
  weddingDate: { vi: 'Ngày cưới', en: 'Wedding date' },
  weddingDateHint: {
    vi: 'Chưa chốt ngày? Cứ chọn tạm, sau đổi cũng được.',
    en: 'Not settled yet? You can change it later.',
  },
  province: { vi: 'Tỉnh, thành phố', en: 'Province or city' },
  cover: { vi: 'Ảnh bìa', en: 'Cover photo' },
  chooseCover: { vi: 'Chọn ảnh bìa', en: 'Choose a cover photo' },
  removeCover: { vi: 'Bỏ ảnh bìa', en: 'Remove the cover photo' },
  moveTasks: {
    vi: 'Dời hạn {{count}} việc theo ngày mới',
    en: 'Move {{count}} tasks with the date',
    enOne: 'Move 1 task with the date',
  },
  moveCeremony: { vi: 'Dời “{{title}}” sang ngày mới', en: 'Move “{{title}}” to the new date' },
  firstReception: { vi: 'Tiệc cưới', en: 'Wedding reception' },
  today: { vi: 'Hôm nay', en: 'Today' },
  daysToGo: { vi: 'ngày nữa', en: 'days to go', enOne: 'day to go' },
  daysMarried: { vi: 'ngày chung đôi', en: 'days married', enOne: 'day married' },
  delete: { vi: 'Xóa kế hoạch cưới', en: 'Delete project' },
  deleteTitle: { vi: 'Xóa “{{title}}”?', en: 'Delete “{{title}}”?' },
  deleteMessage: {
    vi: 'Khách mời, ngân sách, thiệp và ảnh sẽ bị xóa với mọi thành viên. Không thể khôi phục.',
    en: 'Its guests, budget, invitation and photos are deleted for every member. This cannot be undone.',
  },
  deleteForever: { vi: 'Xóa vĩnh viễn', en: 'Delete permanently' },
};

const side = {
  groom: { vi: 'Nhà trai', en: 'Groom’s side' },
  bride: { vi: 'Nhà gái', en: 'Bride’s side' },
  both: { vi: 'Cả hai', en: 'Both' },
};

const rsvp = {
  yes: { vi: 'Đến', en: 'Yes' },
  maybe: { vi: 'Có thể', en: 'Maybe' },
  no: { vi: 'Vắng', en: 'No' },
  none: { vi: 'Chưa trả lời', en: 'No reply' },
};

const sync = {
  title: { vi: 'Đồng bộ', en: 'Sync' },
  view: { vi: 'Xem', en: 'View' },
  offline: { vi: 'Đang ngoại tuyến', en: 'Offline' },
  pending: { vi: 'Chờ đồng bộ', en: 'Pending' },
  refused: { vi: 'Không lưu được', en: 'Not saved' },
  canKeepEditing: { vi: 'Bạn vẫn xem và sửa được.', en: 'You can still read and edit.' },
  unsentCount: {
    vi: '{{count}} thay đổi chưa gửi',
    en: '{{count}} unsent changes',
    enOne: '1 unsent change',
  },
  refusedCount: {
    vi: '{{count}} thay đổi bị từ chối',
    en: '{{count}} changes were refused',
    enOne: '1 change was refused',
  },
  lastSynced: { vi: 'Lần đồng bộ gần nhất: {{time}}', en: 'Last synced {{time}}' },
  allSynced: { vi: 'Mọi thay đổi đã được lưu', en: 'All changes are saved' },
  sendNow: { vi: 'Gửi ngay', en: 'Send now' },
  dismiss: { vi: 'Bỏ qua: {{label}}', en: 'Dismiss: {{label}}' },
  dismissAll: { vi: 'Bỏ qua các mục bị từ chối', en: 'Dismiss refused changes' },
  moreItems: { vi: '{{label}} và {{count}} mục khác', en: '{{label}} and {{count}} more' },
  conflictWon: {
    vi: 'Có người cũng sửa “{{label}}”. Bản của bạn mới hơn nên được giữ.',
    en: 'Someone else also edited “{{label}}”. Yours is newer and was kept.',
  },
  conflictLost: {
    vi: 'Có người sửa “{{label}}” sau bạn, nên bản của họ được giữ.',
    en: 'Someone edited “{{label}}” after you, so their change was kept.',
  },
};

export const projectMessages = { project, projectHome, side, rsvp, sync };

export const projectErrors = {
  itemDeleted: { vi: 'Mục này đã bị xóa.', en: 'This item has been deleted.' },
  tableFull: {
    vi: '{{table}} chỉ còn {{freeSeatCount}} chỗ, không đủ cho {{headcount}} người.',
    en: '{{table}} has room for {{freeSeatCount}} more, not for a party of {{headcount}}.',
  },
  tableTooSmall: {
    vi: '{{table}} đang có {{seatedCount}} người. Hãy chuyển bớt khách trước.',
    en: '{{table}} already seats {{seatedCount}}. Move some guests first.',
  },
  guestNotAttending: {
    vi: 'Khách này không dự tiệc nên không cần xếp bàn.',
    en: 'This guest is not attending and needs no seat.',
  },
  seatedManually: {
    vi: 'Có người vừa xếp chỗ cho {{name}}. Hãy xếp tự động lại.',
    en: 'Someone has just seated {{name}} by hand. Auto-seat again.',
  },
  lastCeremony: {
    vi: 'Đám cưới cần có ít nhất một buổi lễ.',
    en: 'A wedding needs at least one ceremony.',
  },
};
