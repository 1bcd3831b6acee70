import { ConfirmEmailScreen } from '../../screens/Account/ConfirmEmailScreen';
import { SettingsScreen } from '../../screens/Account/SettingsScreen';
import type { RouteTable } from '../routeTable';

export type AccountParams = { Settings: undefined; ConfirmEmail: undefined };

export const accountRoutes: RouteTable<AccountParams> = {
  Settings: { path: 'settings', component: SettingsScreen },
  ConfirmEmail: { path: 'settings/confirm-email', component: ConfirmEmailScreen },
};
