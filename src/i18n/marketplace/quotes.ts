export const quoteState = {
  requested: { vi: 'Chờ báo giá', en: 'Requested' },
  answered: { vi: 'Đã báo giá', en: 'Answered' },
  accepted: { vi: 'Đã chốt', en: 'Accepted' },
  declined: { vi: 'Đã từ chối', en: 'Declined' },
};

export const quote = {
  title: { vi: 'Báo giá', en: 'Quote' },
  listTitle: { vi: 'Báo giá trên Hai Họ', en: 'Quotes on Hai Họ' },
  projectVendors: { vi: 'Nhà cung cấp của bạn', en: 'Your vendors' },
  emptyProjectMessage: {
    vi: 'Hỏi giá một nhà cung cấp, báo giá sẽ hiện ở đây.',
    en: 'Ask a vendor for a quote, and it appears here.',
  },
  inbox: { vi: 'Hộp thư báo giá', en: 'Quote requests' },
  emptyInboxTitle: { vi: 'Chưa có yêu cầu nào', en: 'No requests here' },
  emptyInboxMessage: {
    vi: 'Bạn sẽ được báo khi có cặp đôi hỏi giá hoặc chốt báo giá.',
    en: 'You are notified when a couple asks for a quote or accepts one.',
  },
  updatePage: { vi: 'Cập nhật gói và ảnh', en: 'Update packages and photos' },
  customer: { vi: 'Khách hàng', en: 'A customer' },
  request: { vi: 'Yêu cầu', en: 'Request' },
  noPackage: { vi: 'Tư vấn theo yêu cầu', en: 'Custom request' },
  undecided: { vi: 'Chưa rõ', en: 'Undecided' },
  tableCount: { vi: '{{count}} bàn', en: '{{count}} tables', enOne: '1 table' },
  amount: { vi: 'Tổng giá', en: 'Total amount' },
  amountHint: {
    vi: 'Giá cho cả yêu cầu. Không sửa được sau khi khách chốt.',
    en: 'For the whole request. It cannot change once accepted.',
  },
  message: { vi: 'Lời nhắn', en: 'Message' },
  vendorNextStep: {
    vi: 'Khách đang chờ bạn báo giá.',
    en: 'The couple is waiting for your quote.',
  },
  coupleNextStep: {
    vi: 'Bạn sẽ nhận thông báo khi nhà cung cấp trả lời.',
    en: 'You will be notified when the vendor answers.',
  },
  answer: { vi: 'Gửi báo giá', en: 'Send quote' },
  revise: { vi: 'Sửa báo giá', en: 'Revise quote' },
  accept: { vi: 'Chốt báo giá', en: 'Accept quote' },
  withdraw: { vi: 'Rút yêu cầu', en: 'Withdraw request' },
  declineMessage: {
    vi: 'Bên kia sẽ được thông báo, và báo giá này không mở lại được.',
    en: 'The other side is notified, and this quote cannot be reopened.',
  },
  coupleDeclined: {
    vi: 'Bên hỏi giá đã từ chối hoặc rút yêu cầu.',
    en: 'The couple declined the quote or withdrew the request.',
  },
  vendorDeclined: {
    vi: 'Nhà cung cấp không nhận yêu cầu này.',
    en: 'The vendor declined this request.',
  },
  openChat: { vi: 'Nhắn tin', en: 'Chat' },
  chatHint: {
    vi: 'Bên kia sẽ thấy tên bạn trong cuộc trò chuyện.',
    en: 'The other side sees your name once you join the chat.',
  },
  answerHint: {
    vi: 'Gửi báo giá sẽ đưa bạn vào cuộc trò chuyện với khách, bằng tên của bạn.',
    en: 'Sending a quote adds you to its chat under your own name.',
  },
  openBudgetItem: { vi: 'Xem trong ngân sách', en: 'View in the budget' },
};

export const quoteRequest = {
  title: { vi: 'Hỏi báo giá', en: 'Ask for a quote' },
  submit: { vi: 'Gửi yêu cầu', en: 'Send request' },
  project: { vi: 'Đám cưới', en: 'Wedding' },
  messagePlaceholder: {
    vi: 'Bạn cần gì, thích phong cách nào?',
    en: 'What do you need, and in what style?',
  },
  sharedTitle: { vi: 'Nhà cung cấp sẽ thấy', en: 'What the vendor will see' },
  sharedMessage: {
    vi: 'Ngoài tên bạn, gói đã chọn và lời nhắn, họ chỉ thấy ba mục dưới đây. Ngân sách, khách mời và mọi thứ khác luôn riêng tư.',
    en: 'Besides your name, package and message, only these three details. Your budget, guests and everything else stay private.',
  },
  date: { vi: 'Ngày tổ chức', en: 'Date' },
  tableCount: { vi: 'Số bàn', en: 'Tables' },
  tableCountHint: { vi: 'Để 0 nếu chưa rõ.', en: 'Leave 0 if undecided.' },
  noProjectTitle: { vi: 'Hãy tạo đám cưới trước', en: 'Create your wedding first' },
  noProjectMessage: {
    vi: 'Báo giá được ghi vào ngân sách cưới. Nếu bạn lo giúp người thân, hãy nhờ họ cho bạn xem và sửa thu chi.',
    en: 'A quote goes into a wedding’s budget. If you are helping a couple, ask them to make you an editor with money access.',
  },
  createProject: { vi: 'Tạo đám cưới', en: 'Create wedding' },
};

export const quoteAcceptance = {
  submit: { vi: 'Chốt giá {{amount}}', en: 'Accept {{amount}}' },
  fixedAmount: {
    vi: 'Sau khi chốt, không bên nào sửa được giá này.',
    en: 'Once you accept, neither side can change this amount.',
  },
  budgetItem: { vi: 'Ghi vào hạng mục', en: 'Budget item' },
  newItem: { vi: 'Tạo hạng mục mới', en: 'Create a new item' },
  hasSchedule: { vi: 'Lên lịch đặt cọc và trả nốt', en: 'Schedule a deposit and the balance' },
  deposit: { vi: 'Tiền cọc', en: 'Deposit' },
  depositDueDate: { vi: 'Hạn đặt cọc', en: 'Deposit due' },
  balanceDueDate: { vi: 'Hạn trả nốt', en: 'Balance due' },
  balance: { vi: 'Còn lại {{amount}}', en: 'Balance of {{amount}}' },
  depositTitle: { vi: 'Đặt cọc', en: 'Deposit' },
  balanceTitle: { vi: 'Trả nốt', en: 'Balance' },
  done: { vi: 'Đã chốt và ghi vào ngân sách.', en: 'Accepted and added to the budget.' },
};
