const common = {
  appName: { vi: 'Hai Họ', en: 'Hai Họ' },
  add: { vi: 'Thêm', en: 'Add' },
  accept: { vi: 'Đồng ý', en: 'Accept' },
  all: { vi: 'Tất cả', en: 'All' },
  back: { vi: 'Quay lại', en: 'Back' },
  cancel: { vi: 'Hủy', en: 'Cancel' },
  choose: { vi: 'Chọn', en: 'Choose' },
  clearField: { vi: 'Xóa nội dung: {{label}}', en: 'Clear: {{label}}' },
  close: { vi: 'Đóng', en: 'Close' },
  community: { vi: 'Cộng đồng', en: 'Community' },
  continue: { vi: 'Tiếp tục', en: 'Continue' },
  copied: { vi: 'Đã sao chép', en: 'Copied' },
  decline: { vi: 'Từ chối', en: 'Decline' },
  delete: { vi: 'Xóa', en: 'Delete' },
  done: { vi: 'Xong', en: 'Done' },
  edit: { vi: 'Sửa', en: 'Edit' },
  loading: { vi: 'Đang tải', en: 'Loading' },
  moreOptions: { vi: 'Tùy chọn khác', en: 'More options' },
  openSystemSettings: { vi: 'Mở Cài đặt', en: 'Open Settings' },
  reconnecting: { vi: 'Đang kết nối lại…', en: 'Reconnecting…' },
  retry: { vi: 'Thử lại', en: 'Try again' },
  save: { vi: 'Lưu', en: 'Save' },
  saved: { vi: 'Đã lưu', en: 'Saved' },
  search: { vi: 'Tìm kiếm', en: 'Search' },
  send: { vi: 'Gửi', en: 'Send' },
  share: { vi: 'Chia sẻ', en: 'Share' },
  undo: { vi: 'Hoàn tác', en: 'Undo' },
  people: { vi: '{{count}}\u00a0người', en: '{{count}}\u00a0people', enOne: '1\u00a0person' },
  millions: { vi: '{{amount}} triệu', en: '{{amount}}M ₫' },
  billions: { vi: '{{amount}} tỷ', en: '{{amount}}B ₫' },
  lunarDate: {
    vi: '{{day}} tháng {{month}} năm {{yearName}}',
    en: 'Day {{day}}, lunar month {{month}}, {{yearName}}',
  },
  lunarLeapDate: {
    vi: '{{day}} tháng {{month}} nhuận năm {{yearName}}',
    en: 'Day {{day}}, leap lunar month {{month}}, {{yearName}}',
  },
  discardTitle: { vi: 'Bỏ nội dung vừa nhập?', en: 'Discard what you typed?' },
  discardMessage: {
    vi: 'Những thay đổi này chưa được lưu.',
    en: 'These changes have not been saved.',
  },
  discard: { vi: 'Bỏ thay đổi', en: 'Discard' },
  loadFailed: { vi: 'Chưa tải được', en: 'Could not load this' },
  notAvailable: { vi: 'Không tìm thấy', en: 'Not found' },
  notAllowed: { vi: 'Chưa được cấp quyền', en: 'No access' },
  crashTitle: { vi: 'Ứng dụng gặp sự cố', en: 'Something went wrong' },
  crashMessage: {
    vi: 'Những gì bạn đã lưu vẫn còn nguyên.',
    en: 'Everything you saved is still there.',
  },
};

const validation = {
  required: { vi: 'Vui lòng điền mục này.', en: 'Please fill this in.' },
  choiceRequired: { vi: 'Vui lòng chọn một mục.', en: 'Please choose one.' },
  invalid: { vi: 'Nội dung này chưa đúng.', en: 'This is not valid.' },
  tooLong: { vi: 'Tối đa {{limit}} ký tự.', en: 'At most {{limit}} characters.' },
  tooShort: { vi: 'Cần ít nhất {{limit}} ký tự.', en: 'At least {{limit}} characters.' },
  tooLarge: { vi: 'Tối đa {{limit}}.', en: 'At most {{limit}}.' },
  tooSmall: { vi: 'Ít nhất {{limit}}.', en: 'At least {{limit}}.' },
};

const tabs = {
  feed: { vi: 'Bảng tin', en: 'Feed' },
  discover: { vi: 'Khám phá', en: 'Discover' },
  wedding: { vi: 'Đám cưới', en: 'Wedding' },
  chats: { vi: 'Tin nhắn', en: 'Chats' },
  me: { vi: 'Cá nhân', en: 'Me' },
};

const audience = {
  public: { vi: 'Công khai', en: 'Public' },
  friends: { vi: 'Bạn bè', en: 'Friends' },
  onlyMe: { vi: 'Chỉ mình tôi', en: 'Only me' },
  group: { vi: 'Nhóm', en: 'Group' },
  guests: { vi: 'Khách có thiệp mời', en: 'Invited guests' },
  members: { vi: 'Thành viên đám cưới', en: 'Wedding members' },
  couple: { vi: 'Chỉ cô dâu chú rể', en: 'Only the couple' },
  friendsOfFriends: { vi: 'Bạn của bạn bè', en: 'Friends of friends' },
  introducersOnly: { vi: 'Chỉ người mai mối', en: 'Introducers only' },
};

export const commonMessages = { common, validation, tabs, audience };

export const commonErrors = {
  offline: {
    vi: 'Bạn đang ngoại tuyến. Hãy kết nối mạng rồi thử lại.',
    en: 'You are offline. Connect and try again.',
  },
  unreachable: {
    vi: 'Không kết nối được máy chủ. Vui lòng thử lại.',
    en: 'The server cannot be reached. Please try again.',
  },
  unknown: {
    vi: 'Có lỗi xảy ra. Vui lòng thử lại.',
    en: 'Something went wrong. Please try again.',
  },
  storageFailed: {
    vi: 'Không lưu được vào máy. Hãy giải phóng bộ nhớ rồi thử lại.',
    en: 'This could not be stored on your phone. Free up some space and try again.',
  },
  unauthenticated: { vi: 'Vui lòng đăng nhập lại.', en: 'Please sign in again.' },
  accountSuspended: { vi: 'Tài khoản của bạn đang bị tạm khóa.', en: 'Your account is suspended.' },
  invalidInput: {
    vi: 'Thông tin chưa hợp lệ. Vui lòng kiểm tra lại.',
    en: 'Some details are not valid. Please check them.',
  },
  forbidden: { vi: 'Bạn không có quyền làm việc này.', en: 'You are not allowed to do this.' },
  notFound: {
    vi: 'Nội dung này không tồn tại hoặc bạn không thể xem.',
    en: 'This does not exist, or you cannot see it.',
  },
  rateLimited: {
    vi: 'Bạn thao tác hơi nhiều. Hãy thử lại sau {{minutes}} phút.',
    en: 'That was too many in a row. Try again in {{minutes}} min.',
  },
  limitReached: {
    vi: 'Đã đạt giới hạn {{limit}} mục.',
    en: 'The limit of {{limit}} has been reached.',
  },
  serviceUnavailable: {
    vi: 'Tính năng này hiện không khả dụng.',
    en: 'This feature is unavailable.',
  },
  permissionDenied: {
    vi: 'Hai Họ chưa được cấp quyền. Bạn có thể bật trong Cài đặt của máy.',
    en: 'Hai Họ does not have permission. You can allow it in your phone’s Settings.',
  },
};
