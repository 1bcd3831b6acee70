import type { SampleData } from '../seedSampleData';

export async function seedArea({ screens }: SampleData): Promise<void> {
  screens.push(
    { name: 'ConfirmEmail', path: '/settings/confirm-email', person: 'yen' },
    { name: 'Me', path: '/me', person: 'quan' },
    { name: 'Settings', path: '/settings', person: 'quan' },
    { name: 'Projects', path: '/projects', person: 'quan' },
    { name: 'NewProject', path: '/new-project', person: 'yen' },
    { name: 'SyncStatus', path: '/sync', person: 'quan' },
  );
}
