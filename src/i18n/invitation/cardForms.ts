/** The forms of the public page. */
export const cardForm = {
  rsvp: { vi: 'Xác nhận tham dự', en: 'Will you join us?' },
  rsvpIntro: {
    vi: 'Xin quý khách hồi âm để gia đình đón tiếp được chu đáo.',
    en: 'Please let us know, so that we can welcome you properly.',
  },
  deadline: { vi: 'Xin hồi âm đến hết ngày {{date}}.', en: 'Please reply by {{date}}.' },
  replyingFor: { vi: 'Trả lời cho', en: 'Replying for' },
  name: { vi: 'Họ và tên', en: 'Full name' },
  yes: { vi: 'Sẽ đến', en: 'Attending' },
  maybe: { vi: 'Chưa chắc', en: 'Not sure' },
  no: { vi: 'Không đến', en: 'Can’t come' },
  headcount: { vi: 'Số người', en: 'Party size' },
  note: { vi: 'Lời nhắn (không bắt buộc)', en: 'Note (optional)' },
  submitReply: { vi: 'Gửi xác nhận', en: 'Send reply' },
  updateReply: { vi: 'Cập nhật trả lời', en: 'Update reply' },
  replySaved: {
    vi: 'Cảm ơn quý khách! Gia đình đã nhận được hồi âm.',
    en: 'Thank you! We have your reply.',
  },
  editReplyOf: { vi: 'Sửa trả lời của {{name}}', en: 'Edit the reply of {{name}}' },
  replyForOther: { vi: 'Trả lời giúp người khác', en: 'Reply for someone else' },
  nameRequired: {
    vi: 'Vui lòng nhập tên, tối đa {{limit}} ký tự.',
    en: 'Please enter a name of at most {{limit}} characters.',
  },
  answerRequired: {
    vi: 'Vui lòng chọn câu trả lời và số người cho ít nhất một buổi lễ.',
    en: 'Please choose an answer and a party size for at least one ceremony.',
  },
  wishRequired: {
    vi: 'Vui lòng nhập lời chúc, tối đa {{limit}} ký tự.',
    en: 'Please write a wish of at most {{limit}} characters.',
  },
  offline: {
    vi: 'Máy đang mất mạng nên chưa gửi được. Khi có mạng, xin quý khách bấm gửi lại.',
    en: 'You are offline, so this was not sent. Send it again once you are connected.',
  },
  wishes: { vi: 'Sổ lưu bút', en: 'Wishes' },
  wishAuthor: { vi: 'Tên của quý khách', en: 'Your name' },
  wishText: { vi: 'Lời chúc', en: 'Your wish' },
  submitWish: { vi: 'Gửi lời chúc', en: 'Send wish' },
  wishSaved: { vi: 'Cảm ơn lời chúc của quý khách!', en: 'Thank you for your wish!' },
  wishPending: {
    vi: 'Cảm ơn quý khách! Lời chúc sẽ hiện sau khi cô dâu chú rể duyệt.',
    en: 'Thank you! Your wish appears once the couple approves it.',
  },
  moreWishes: { vi: 'Xem thêm lời chúc', en: 'More wishes' },
  album: { vi: 'Khoảnh khắc ngày cưới', en: 'Wedding album' },
  morePhotos: { vi: 'Xem thêm ảnh', en: 'More photos' },
  uploadIntro: {
    vi: 'Gửi tặng cô dâu chú rể những tấm ảnh, đoạn phim quý khách đã ghi lại.',
    en: 'Share the photos and videos you took with the couple.',
  },
  uploaderName: { vi: 'Người gửi ảnh', en: 'Sent by' },
  chooseFiles: { vi: 'Gửi ảnh, video', en: 'Send photos, videos' },
  uploading: { vi: 'Đang gửi…', en: 'Sending…' },
  uploaded: { vi: 'Đã gửi, chờ cô dâu chú rể duyệt', en: 'Sent, awaiting the couple’s approval' },
  uploadNeedsScript: {
    vi: 'Hãy bật JavaScript để gửi ảnh.',
    en: 'Turn on JavaScript to send photos.',
  },
};
