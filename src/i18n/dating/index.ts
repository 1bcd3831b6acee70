const dating = {
  title: { vi: 'Mai mối', en: 'Matchmaking' },
  forMe: { vi: 'Dành cho tôi', en: 'For me' },
  asIntroducer: { vi: 'Tôi làm mối', en: 'For friends' },
  toggle: { vi: 'Nhận lời mai mối', en: 'Open to introductions' },
  toggleHint: {
    vi: 'Tắt lúc nào cũng được: hồ sơ ẩn ngay và các lời giới thiệu tạm dừng.',
    en: 'Switch it off at any time: your profile is hidden at once and introductions pause.',
  },
  profile: { vi: 'Hồ sơ mai mối', en: 'Dating profile' },
  visibleTo: { vi: 'Ai xem được: {{audience}}', en: 'Visible to: {{audience}}' },
  noIntroducers: {
    vi: 'Bạn chưa chọn người mai mối, nên chưa ai giới thiệu bạn được.',
    en: 'You have picked no introducers, so nobody can introduce you yet.',
  },
  hiddenByModerator: {
    vi: 'Hồ sơ của bạn đang bị kiểm duyệt viên ẩn.',
    en: 'A moderator has hidden your profile.',
  },
  about: { vi: 'Đôi dòng về bạn', en: 'About you' },
  aboutPlaceholder: {
    vi: 'Quê quán, công việc, điều bạn trân trọng…',
    en: 'Where you are from, your work, what you value…',
  },
  audience: { vi: 'Ai xem được hồ sơ', en: 'Who can see it' },
  audienceHint: {
    vi: 'Người được giới thiệu với bạn luôn xem được hồ sơ và tuổi của bạn.',
    en: 'Anyone you are introduced to can see it, with your age.',
  },
  introducers: { vi: 'Người mai mối', en: 'Introducers' },
  introducersHint: {
    vi: 'Chỉ những người bạn này thấy hồ sơ và giới thiệu được bạn.',
    en: 'Only these friends see your profile and can introduce you.',
  },
  nameAndAge: { vi: '{{name}}, {{age}} tuổi', en: '{{name}}, {{age}}' },
  safetyWarning: {
    vi: 'Đừng bao giờ gửi tiền, mã OTP hay mật khẩu cho người bạn mới quen.',
    en: 'Never send money, one-time codes or passwords to someone you have just met.',
  },
  offTitle: { vi: 'Quen nhau qua người quen', en: 'Meet through people you trust' },
  offMessage: {
    vi: 'Bạn bè, người thân giới thiệu. Chỉ khi cả hai đồng ý mới trò chuyện.',
    en: 'Friends and family introduce you. A chat opens only when you both agree.',
  },
  inboxEmptyTitle: { vi: 'Chưa có lời giới thiệu', en: 'No introductions yet' },
  inboxEmptyMessage: {
    vi: 'Khi bạn bè giới thiệu ai đó, bạn sẽ thấy ở đây.',
    en: 'When a friend introduces someone, they appear here.',
  },
  introducedBy: { vi: '{{name}} giới thiệu', en: 'Introduced by {{name}}' },
  answerBy: {
    vi: 'Trả lời trước {{date}}. Nếu bạn từ chối, sẽ không ai biết.',
    en: 'Answer by {{date}}. If you decline, nobody is told.',
  },
  waitingForOther: {
    vi: 'Bạn đã đồng ý. Cuộc trò chuyện sẽ mở khi người kia cũng đồng ý.',
    en: 'You accepted. The chat opens if the other person accepts too.',
  },
  withdraw: { vi: 'Rút lại', en: 'Withdraw' },
  declineTitle: { vi: 'Từ chối lời giới thiệu?', en: 'Decline this introduction?' },
  declineMessage: {
    vi: 'Người kia và người mai mối sẽ không biết. Bạn không thể đổi ý sau đó.',
    en: 'Neither the other person nor the introducer is told. This is final.',
  },
  introduce: { vi: 'Giới thiệu hai người', en: 'Introduce two people' },
  people: { vi: 'Hai người bạn', en: 'Two friends' },
  peopleHint: {
    vi: 'Chỉ hiện bạn bè đã chia sẻ hồ sơ mai mối với bạn.',
    en: 'Lists only friends who show you their dating profile.',
  },
  noCandidatesTitle: {
    vi: 'Chưa đủ hai người để giới thiệu',
    en: 'You need two friends to introduce',
  },
  noCandidatesMessage: {
    vi: 'Cả hai cần là bạn bè của bạn, đã bật Mai mối và cho bạn xem hồ sơ. Hãy nhờ họ chọn bạn làm người mai mối.',
    en: 'Both must be your friends, have matchmaking on and show you their profile. Ask them to pick you as an introducer.',
  },
  note: { vi: 'Lời nhắn cho cả hai', en: 'A note to both' },
  sendIntroduction: { vi: 'Gửi lời giới thiệu', en: 'Send introduction' },
  sentEmptyTitle: { vi: 'Bạn chưa làm mối cho ai', en: 'You have not introduced anyone' },
  sentEmptyMessage: {
    vi: 'Biết hai người hợp nhau? Hãy để họ có dịp làm quen.',
    en: 'Know two people who would get on? Give them a chance to meet.',
  },
  waiting: { vi: 'Đang chờ', en: 'Waiting' },
  matched: { vi: 'Đã kết nối', en: 'Matched' },
  expired: { vi: 'Hết hạn', en: 'Expired' },
  noCardTitle: { vi: 'Không có hồ sơ để xem', en: 'No profile to show' },
  noCardMessage: {
    vi: 'Hồ sơ mai mối chỉ hiện khi chủ hồ sơ bật và cho phép xem.',
    en: 'A dating profile appears only when its owner switches it on and shares it.',
  },
  noOwnCardMessage: {
    vi: 'Hồ sơ mai mối của bạn đang ẩn. Khi bạn bật, người được bạn cho phép sẽ thấy ở đây.',
    en: 'Your dating profile is hidden. Once you switch it on, the people you allow see it here.',
  },
  open: { vi: 'Mở mục Mai mối', en: 'Open matchmaking' },
};

export const datingMessages = { dating };

export const datingErrors = {
  adultsOnly: {
    vi: 'Mai mối chỉ dành cho người từ 18 tuổi trở lên (18+).',
    en: 'Matchmaking is only for adults (18+).',
  },
  introductionRefused: {
    vi: 'Hiện chưa thể giới thiệu hai người này.',
    en: 'These two cannot be introduced right now.',
  },
  twoPeopleNeeded: { vi: 'Hãy chọn đúng hai người.', en: 'Choose exactly two people.' },
};
