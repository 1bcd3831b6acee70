import { notificationKind } from './notificationKind';
import { notificationText } from './notificationText';

const notifications = {
  title: { vi: 'Thông báo', en: 'Notifications' },
  bell: { vi: 'Thông báo, {{count}} chưa đọc', en: 'Notifications, {{count}} unread' },
  genericPush: { vi: 'Bạn có thông báo mới', en: 'You have a new notification' },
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
