const moderation = {
  title: { vi: 'Kiểm duyệt', en: 'Moderation' },
  caseTitle: { vi: 'Xem xét báo cáo', en: 'Review reports' },
  open: { vi: 'Đang chờ', en: 'Open' },
  closed: { vi: 'Đã xử lý', en: 'Closed' },
  emptyTitle: { vi: 'Không có báo cáo nào', en: 'No reports' },
  emptyMessage: {
    vi: 'Báo cáo từ cộng đồng sẽ hiện ở đây.',
    en: 'Reports from the community appear here.',
  },
  reportCount: { vi: '{{count}} báo cáo', en: '{{count}} reports', enOne: '1 report' },
  aboutMinor: { vi: 'Trẻ em', en: 'Minor' },
  hidden: { vi: 'Đã ẩn', en: 'Hidden' },
  suspended: { vi: 'Đang bị khóa', en: 'Suspended' },
  reports: { vi: 'Nội dung lúc bị báo cáo', en: 'Content when reported' },
  reporterNote: { vi: 'Người báo cáo viết: {{note}}', en: 'The reporter wrote: {{note}}' },
  decision: { vi: 'Quyết định', en: 'Decision' },
  action: { vi: 'Cách xử lý', en: 'Action' },
  apply: { vi: 'Xác nhận', en: 'Confirm' },
  reason: { vi: 'Lý do', en: 'Reason' },
  reasonHint: {
    vi: 'Được ghi vào nhật ký. Tác giả thấy lý do khi bị ẩn nội dung hoặc bị khóa.',
    en: 'It is logged. The author sees it when you hide or suspend.',
  },
  log: { vi: 'Nhật ký', en: 'Log' },
  applied: { vi: 'Đã ghi nhận quyết định', en: 'Decision recorded' },
};

const moderationAction = {
  hide: { vi: 'Ẩn nội dung', en: 'Hide content' },
  restore: { vi: 'Hiện lại nội dung', en: 'Restore content' },
  suspend: { vi: 'Tạm khóa tài khoản', en: 'Suspend account' },
  reinstate: { vi: 'Mở lại tài khoản', en: 'Reinstate account' },
  dismiss: { vi: 'Không vi phạm', en: 'Dismiss' },
};

const moderationTarget = {
  user: { vi: 'Hồ sơ', en: 'Profile' },
  post: { vi: 'Bài viết', en: 'Post' },
  comment: { vi: 'Bình luận', en: 'Comment' },
  group: { vi: 'Nhóm', en: 'Group' },
  page: { vi: 'Trang', en: 'Page' },
  conversation: { vi: 'Cuộc trò chuyện', en: 'Chat' },
  datingProfile: { vi: 'Hồ sơ mai mối', en: 'Dating profile' },
};

const reportReason = {
  spam: { vi: 'Tin rác', en: 'Spam' },
  scam: { vi: 'Lừa đảo', en: 'Scam' },
  harassment: { vi: 'Quấy rối', en: 'Harassment' },
  nudity: { vi: 'Nội dung khiêu dâm', en: 'Nudity' },
  minor: { vi: 'Liên quan đến trẻ em', en: 'Involves a minor' },
  other: { vi: 'Lý do khác', en: 'Something else' },
};

export const moderationMessages = { moderation, moderationAction, moderationTarget, reportReason };

export const moderationErrors = {
  actionOutdated: {
    vi: 'Báo cáo này vừa được xử lý. Hãy xem lại tình trạng mới.',
    en: 'This case has just changed. Review its new state.',
  },
};
