export const settings = {
  title: { vi: 'Cài đặt', en: 'Settings' },
  language: { vi: 'Ngôn ngữ', en: 'Language' },
  vi: { vi: 'Tiếng Việt', en: 'Tiếng Việt' },
  en: { vi: 'English', en: 'English' },
  signOut: { vi: 'Đăng xuất', en: 'Sign out' },
  signOutTitle: { vi: 'Đăng xuất khỏi máy này?', en: 'Sign out of this phone?' },
  signOutMessage: {
    vi: 'Dữ liệu của bạn vẫn được giữ trong tài khoản.',
    en: 'Your data stays in your account.',
  },
  signOutUnsent: {
    vi: 'Còn {{count}} thay đổi chưa gửi. Nếu đăng xuất bây giờ, những thay đổi này sẽ mất.',
    en: '{{count}} changes have not been sent, and are lost if you sign out now.',
    enOne: '1 change has not been sent, and is lost if you sign out now.',
  },
  confirmEmail: { vi: 'Xác nhận email', en: 'Confirm email' },
  confirmEmailMessage: {
    vi: 'Xác nhận địa chỉ này để gửi thiệp qua email và SMS từ Hai Họ.',
    en: 'Confirm this address to send invitations by email and SMS through Hai Họ.',
  },
  emailConfirmed: { vi: 'Đã xác nhận email', en: 'Email confirmed' },
  support: { vi: 'Liên hệ hỗ trợ', en: 'Contact support' },
  suspendedTitle: { vi: 'Tài khoản đang bị tạm khóa', en: 'Your account is suspended' },
  suspendedMessage: {
    vi: 'Lý do: {{reason}}\nNếu có nhầm lẫn, hãy viết thư đến {{supportEmail}}.',
    en: 'Reason: {{reason}}\nIf this is a mistake, write to {{supportEmail}}.',
  },
  deletingTitle: { vi: 'Đang xóa tài khoản', en: 'Deleting your account' },
  deletingMessage: {
    vi: 'Việc xóa sẽ hoàn tất kể cả khi bạn đóng ứng dụng.',
    en: 'The deletion finishes even if you close the app.',
  },
};
