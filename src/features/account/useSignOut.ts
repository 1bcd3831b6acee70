import { noop } from 'es-toolkit';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';

/** Returns a function that removes everything of the account from this phone and signs out. */
export function useSignOut(): () => Promise<void> {
  const { api, device, pushService } = useServices();
  const session = useSession();

  return async () => {
    // Signing out must work offline. The token then moves to the next account that registers it.
    await pushService
      ?.register()
      .then(token => api.callOperation('push.deleteToken', { token }))
      .catch(noop);
    await device.setScheduledNotifications([]);
    await session.clearLocalData();
    await api.signOut();
  };
}
