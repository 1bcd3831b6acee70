import { NotificationSettingsScreen } from '../../screens/Notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/Notifications/NotificationsScreen';
import type { RouteTable } from '../routeTable';

export type NotificationsParams = { Notifications: undefined; NotificationSettings: undefined };

export const notificationsRoutes: RouteTable<NotificationsParams> = {
  Notifications: { path: 'notifications', component: NotificationsScreen },
  NotificationSettings: { path: 'settings/notifications', component: NotificationSettingsScreen },
};
