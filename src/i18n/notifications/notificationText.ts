/** One text for each notification kind, with the parameters `actorName` and `subject`. */
export const notificationText = {
  rsvp: { vi: '{{actorName}} đã trả lời thiệp mời', en: '{{actorName}} replied to the invitation' },
  wish: { vi: '{{actorName}} đã gửi lời chúc', en: '{{actorName}} sent a wish' },
  guestUpload: {
    vi: '{{actorName}} đã gửi ảnh vào album cưới',
    en: '{{actorName}} added to the wedding album',
  },
  partyUnseated: {
    vi: '{{actorName}} đi đông hơn nên cần xếp lại bàn',
    en: '{{actorName}} is bringing more people and needs another table',
  },
  bankDetailsChanged: {
    vi: '{{actorName}} đã đổi thông tin nhận quà mừng',
    en: '{{actorName}} changed the gift account details',
  },
  taskAssigned: {
    vi: '{{actorName}} giao cho bạn việc “{{subject}}”',
    en: '{{actorName}} assigned you “{{subject}}”',
  },
  projectInvitation: {
    vi: '{{actorName}} mời bạn cùng lo đám cưới {{subject}}',
    en: '{{actorName}} invited you to help plan {{subject}}',
  },
  paymentDue: {
    vi: 'Khoản “{{subject}}” đã quá hạn thanh toán',
    en: 'The payment “{{subject}}” is overdue',
  },
  spaceInvitation: {
    vi: '{{actorName}} mời bạn vào không gian riêng của hai người',
    en: '{{actorName}} invited you to a couple space',
  },
  anniversary: {
    vi: 'Hôm nay là ngày kỷ niệm: {{subject}}',
    en: 'Today is an anniversary: {{subject}}',
  },
  friendRequest: {
    vi: '{{actorName}} muốn kết bạn với bạn',
    en: '{{actorName}} sent you a friend request',
  },
  friendAccepted: {
    vi: '{{actorName}} đã đồng ý kết bạn',
    en: '{{actorName}} accepted your friend request',
  },
  comment: {
    vi: '{{actorName}} đã bình luận bài viết của bạn',
    en: '{{actorName}} commented on your post',
  },
  reply: {
    vi: '{{actorName}} đã trả lời bình luận của bạn',
    en: '{{actorName}} replied to your comment',
  },
  mention: { vi: '{{actorName}} đã nhắc đến bạn', en: '{{actorName}} mentioned you' },
  like: { vi: '{{actorName}} thích bài viết của bạn', en: '{{actorName}} liked your post' },
  groupRequest: {
    vi: '{{actorName}} xin vào nhóm {{subject}}',
    en: '{{actorName}} asked to join {{subject}}',
  },
  groupApproved: {
    vi: 'Bạn đã được duyệt vào nhóm {{subject}}',
    en: 'You are now a member of {{subject}}',
  },
  pageAdminAdded: {
    vi: '{{actorName}} thêm bạn làm quản trị Trang {{subject}}',
    en: '{{actorName}} made you an admin of {{subject}}',
  },
  message: { vi: '{{actorName}} đã gửi tin nhắn', en: '{{actorName}} sent a message' },
  chatInvitation: {
    vi: '{{actorName}} mời bạn vào nhóm chat {{subject}}',
    en: '{{actorName}} invited you to the chat {{subject}}',
  },
  introduction: { vi: 'Bạn có một lời giới thiệu mới', en: 'You have a new introduction' },
  match: { vi: 'Bạn có một cuộc trò chuyện mới', en: 'You have a new conversation' },
  matchMessage: { vi: 'Bạn có tin nhắn riêng mới', en: 'You have a new private message' },
  quoteRequested: {
    vi: '{{actorName}} hỏi báo giá từ {{subject}}',
    en: '{{actorName}} asked {{subject}} for a quote',
  },
  quoteAnswered: { vi: '{{actorName}} đã gửi báo giá', en: '{{actorName}} sent a quote' },
  quoteAccepted: { vi: '{{actorName}} đã chốt báo giá', en: '{{actorName}} accepted the quote' },
  quoteDeclined: { vi: '{{actorName}} đã từ chối báo giá', en: '{{actorName}} declined the quote' },
  reportActioned: {
    vi: 'Báo cáo của bạn đã được xử lý. Cảm ơn bạn.',
    en: 'We acted on your report. Thank you.',
  },
  reportDismissed: {
    vi: 'Chúng tôi đã xem báo cáo của bạn và không thấy vi phạm.',
    en: 'We reviewed your report and found no violation.',
  },
  contentHidden: {
    vi: 'Một nội dung của bạn đã bị ẩn: {{subject}}',
    en: 'Something you shared was hidden: {{subject}}',
  },
  contentRestored: {
    vi: 'Nội dung của bạn đã được hiển thị lại',
    en: 'Something you shared is visible again',
  },
  accountReinstated: {
    vi: 'Tài khoản của bạn đã được mở lại',
    en: 'Your account has been reinstated',
  },
};
