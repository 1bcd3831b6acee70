/** What guests read: the public page, the printed card and the message that carries the link. */
export const card = {
  title: { vi: 'Thiệp cưới {{names}}', en: 'The wedding of {{names}}' },
  message: {
    vi: '{{names}} trân trọng kính mời {{guestName}} đến chung vui trong ngày cưới. Xem thiệp và xác nhận tham dự tại:',
    en: '{{names}} cordially invite {{guestName}} to their wedding. See the invitation and reply at:',
  },
  eyebrow: { vi: 'Thiệp mời cưới', en: 'Wedding invitation' },
  cordiallyInvite: { vi: 'Trân trọng kính mời', en: 'We cordially invite' },
  anyGuest: { vi: 'Quý khách', en: 'You and your family' },
  toTheWeddingOf: {
    vi: 'đến chung vui cùng gia đình trong lễ cưới của',
    en: 'to celebrate the wedding of',
  },
  open: { vi: 'Mở thiệp', en: 'Open the invitation' },
  otherLanguage: { vi: 'English', en: 'Tiếng Việt' },

  groomFamily: { vi: 'Nhà trai', en: 'The groom’s family' },
  brideFamily: { vi: 'Nhà gái', en: 'The bride’s family' },
  announcement: { vi: 'Trân trọng báo tin lễ cưới của', en: 'Joyfully announce the wedding of' },
  lunarDate: { vi: 'Nhằm ngày {{date}}', en: '{{date}}' },
  ceremonies: { vi: 'Ngày chung vui', en: 'The celebration' },
  welcomeTime: { vi: 'Đón khách', en: 'Welcome' },
  banquetTime: { vi: 'Khai tiệc', en: 'Banquet' },
  startTime: { vi: 'Cử hành', en: 'Ceremony' },
  vietnamTime: { vi: 'Theo giờ Việt Nam', en: 'All times are Vietnam time (UTC+7)' },
  table: { vi: 'Chỗ ngồi của quý khách', en: 'Your table' },
  openMap: { vi: 'Chỉ đường', en: 'Directions' },
  copyAddress: { vi: 'Chép địa chỉ', en: 'Copy address' },
  addToCalendar: { vi: 'Lưu vào lịch', en: 'Add to calendar' },
  groomCall: { vi: 'Gọi nhà trai', en: 'Call the groom’s family' },
  brideCall: { vi: 'Gọi nhà gái', en: 'Call the bride’s family' },
  countdown: { vi: 'Ngày vui chỉ còn', en: 'Counting down' },
  days: { vi: 'ngày', en: 'days' },
  hours: { vi: 'giờ', en: 'hours' },
  minutes: { vi: 'phút', en: 'minutes' },
  seconds: { vi: 'giây', en: 'seconds' },
  story: { vi: 'Chuyện chúng mình', en: 'Our story' },
  gallery: { vi: 'Ảnh cưới', en: 'Our photos' },
  music: { vi: 'Nhạc nền', en: 'Music' },
  scanToReply: {
    vi: 'Quét mã để xem thiệp và xác nhận tham dự',
    en: 'Scan to open the invitation and reply',
  },
  gift: { vi: 'Hộp mừng cưới', en: 'Wedding gift' },
  giftIntro: {
    vi: 'Sự hiện diện của quý khách là món quà quý nhất. Nếu ở xa, quý khách có thể gửi quà mừng tại đây.',
    en: 'Your presence is the greatest gift. If you are far away, you can send a gift here.',
  },
  openGift: { vi: 'Gửi quà mừng', en: 'Send a gift' },
  giftQrCode: { vi: 'Mã QR mừng cưới', en: 'Gift QR code' },
  copyAccount: { vi: 'Chép số tài khoản', en: 'Copy number' },
  saveImage: { vi: 'Lưu ảnh QR', en: 'Save QR image' },
  thanks: {
    vi: 'Sự hiện diện của quý khách là niềm vinh hạnh cho hai gia đình.',
    en: 'Both families would be honoured by your presence.',
  },
  madeWith: { vi: 'Thiệp được làm bằng Hai Họ', en: 'Made with Hai Họ' },
  backToCard: { vi: 'Về thiệp cưới', en: 'Back to the invitation' },
  notFoundTitle: { vi: 'Không tìm thấy thiệp', en: 'Invitation not found' },
  notFoundMessage: {
    vi: 'Có thể đường dẫn bị thiếu vài ký tự hoặc đã được thay mới. Quý khách vui lòng nhờ cô dâu chú rể gửi lại nhé.',
    en: 'The link may be incomplete, or it has been replaced. Please ask the couple to send it again.',
  },
  errorTitle: { vi: 'Chưa mở được thiệp', en: 'The invitation could not be opened' },
};

export const groomBirthOrder = {
  eldest: { vi: 'Trưởng nam', en: 'Eldest son' },
  middle: { vi: 'Thứ nam', en: 'Younger son' },
  youngest: { vi: 'Út nam', en: 'Youngest son' },
  only: { vi: 'Quý nam', en: 'Only son' },
};

export const brideBirthOrder = {
  eldest: { vi: 'Trưởng nữ', en: 'Eldest daughter' },
  middle: { vi: 'Thứ nữ', en: 'Younger daughter' },
  youngest: { vi: 'Út nữ', en: 'Youngest daughter' },
  only: { vi: 'Ái nữ', en: 'Only daughter' },
};
