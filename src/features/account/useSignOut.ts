import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';

/**
 * Returns a function that removes the account's data from this phone and signs out, also offline.
 * `useNotificationCleanup` then stops its notifications.
 */
export function useSignOut(): () => Promise<void> {
  const { api } = useServices();
  const session = useSession();

  return async () => {
    await session.clearLocalData();
    await api.signOut();
  };
}
