import { ChangePasswordScreen } from '../../screens/Account/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../../screens/Account/ConfirmEmailScreen';
import { LegalScreen } from '../../screens/Account/LegalScreen';
import { SettingsScreen } from '../../screens/Account/SettingsScreen';
import type { RouteTable } from '../routeTable';

export type AccountParams = {
  Settings: undefined;
  ConfirmEmail: undefined;
  ChangePassword: undefined;
  CommunityRules: undefined;
  PrivacyNotice: undefined;
};

export const accountRoutes: RouteTable<AccountParams> = {
  Settings: { path: 'settings', component: SettingsScreen },
  ConfirmEmail: { path: 'settings/confirm-email', component: ConfirmEmailScreen },
  ChangePassword: { path: 'settings/password', component: ChangePasswordScreen },
  CommunityRules: { path: 'legal/rules', component: LegalScreen },
  PrivacyNotice: { path: 'legal/privacy', component: LegalScreen },
};
