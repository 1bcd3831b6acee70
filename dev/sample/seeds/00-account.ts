import type { SampleData } from '../seedSampleData';

const PATHS = {
  Me: '/me',
  Settings: '/settings',
  ConfirmEmail: '/settings/confirm-email',
  ChangePassword: '/settings/password',
  NotificationSettings: '/settings/notifications',
  DeleteAccount: '/settings/delete-account',
  CommunityRules: '/legal/rules',
  PrivacyNotice: '/legal/privacy',
  Notifications: '/notifications',
  Projects: '/projects',
  NewProject: '/new-project',
  SyncStatus: '/sync',
};

export async function seedArea({ screens }: SampleData): Promise<void> {
  Object.entries(PATHS).forEach(([name, path]) => screens.push({ name, path, person: 'quan' }));
}
