import { notificationKind } from './notificationKind';
import { notificationText } from './notificationText';

const notifications = {
  title: { vi: 'Thông báo', en: 'Notifications' },
  bell: { vi: 'Thông báo, {{count}} chưa đọc', en: 'Notifications, {{count}} unread' },
  genericPush: { vi: 'Bạn có thông báo mới', en: 'You have a new notification' },
  giftDetailsCleared: {
    vi: 'Thông tin nhận quà mừng đã bị gỡ khỏi thiệp vì bạn đời của bạn xóa tài khoản',
    en: 'The gift accounts were removed from the invitation because your partner deleted their account',
  },
  offlineSignOut: {
    vi: 'Máy đang mất mạng. Khi có mạng, hãy mở ứng dụng một lần để máy này ngừng nhận thông báo của bạn.',
    en: 'You are offline. Open the app once you are back online, so that this phone stops getting your notifications.',
  },
  moreEvents: { vi: 'và {{count}} lượt khác', en: 'and {{count}} more' },
  paymentTomorrow: {
    vi: 'Ngày mai đến hạn thanh toán “{{subject}}”',
    en: 'The payment “{{subject}}” is due tomorrow',
  },
  settingsHint: {
    vi: 'Chọn những việc bạn muốn được báo.',
    en: 'Choose what you want to be told about.',
  },
  unread: { vi: 'Mới', en: 'New' },
  markAllRead: { vi: 'Đánh dấu tất cả đã đọc', en: 'Mark all as read' },
  emptyTitle: { vi: 'Chưa có thông báo', en: 'No notifications yet' },
  emptyMessage: {
    vi: 'Lời hồi đáp, lời chúc và tin từ bạn bè sẽ hiện ở đây.',
    en: 'Replies, wishes and news from friends will appear here.',
  },
};

export const notificationsMessages = { notifications, notificationKind, notificationText };

export const notificationsErrors = {};
