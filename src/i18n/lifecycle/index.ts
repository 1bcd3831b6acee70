const lifecycle = {
  exportData: { vi: 'Tải dữ liệu của tôi', en: 'Export my data' },
  exportHint: {
    vi: 'Một tệp ZIP gồm dữ liệu, ảnh và video của bạn',
    en: 'One ZIP file with your data, photos and videos',
  },
  deleteAccount: { vi: 'Xóa tài khoản', en: 'Delete my account' },
  warning: {
    vi: 'Không thể khôi phục. Hãy tải dữ liệu về trước nếu bạn muốn giữ.',
    en: 'This cannot be undone. Export your data first if you want to keep it.',
  },
  consequences: { vi: 'Điều gì sẽ xảy ra', en: 'What will happen' },
  ownContent: { vi: 'Mọi thứ của riêng bạn bị xóa', en: 'Everything of your own is deleted' },
  ownContentDetails: {
    vi: 'Hồ sơ, bài viết, bình luận, tin nhắn, album, hồ sơ mai mối, những gì bạn thêm vào không gian riêng và thông tin đăng nhập.',
    en: 'Your profile, posts, comments, messages, albums, dating profile, what you added to a couple space, and your sign-in.',
  },
  channels: { vi: 'Nhóm và Trang bạn quản trị', en: 'Groups and Pages that you run' },
  channelsDetails: {
    vi: 'Được giao cho người khác quản trị. Nếu không còn ai thì bị xóa.',
    en: 'They pass to another admin, or are deleted if there is nobody.',
  },
  left: {
    vi: 'Bạn rời kế hoạch này. Những gì bạn đã nhập vẫn còn.',
    en: 'You leave this project. What you entered stays.',
  },
  transferred: {
    vi: 'Được giao cho bạn đời của bạn, cùng thiệp và ảnh bìa. Tài khoản mừng cưới trên thiệp bị xóa.',
    en: 'It passes to your partner, with its invitation and cover. The invitation’s gift accounts are removed.',
  },
  deleted: {
    vi: 'Bị xóa với mọi thành viên, cùng thiệp và ảnh.',
    en: 'It is deleted for every member, with its invitation and photos.',
  },
  signInAgain: { vi: 'Đăng nhập lại để xác nhận', en: 'Sign in again to confirm' },
  confirmIdentity: { vi: 'Xác nhận là tôi', en: 'Confirm it is me' },
  deleteForever: { vi: 'Xóa vĩnh viễn tài khoản', en: 'Delete my account permanently' },
};

export const lifecycleMessages = { lifecycle };

export const lifecycleErrors = {
  recentSignInNeeded: {
    vi: 'Vui lòng xác nhận lại danh tính rồi thử lại.',
    en: 'Please confirm your identity again first.',
  },
};
