import { mapKeys } from 'es-toolkit';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import type { Settings, User } from '../domain/account/user';
import { LIMITS } from '../domain/limits';
import { getTargetKey, type MarkerList, type Target } from '../domain/markers';
import { assertOnline } from './useCallOperation';

type OwnDocuments = {
  updateProfile(fields: Partial<Pick<User, 'bio' | 'profileAudience'>>): Promise<void>;
  updateSettings(settings: Partial<Settings>): Promise<void>;
  /** `label` names the target in the user's own lists. */
  addMarker(list: MarkerList, target: Target, label: string): Promise<void>;
  removeMarker(list: MarkerList, target: Target): Promise<void>;
};

/** Direct writes to documents that the user owns. Offline they fail instead of replaying later. */
export function useOwnDocuments(): OwnDocuments {
  const { api } = useServices();
  const { userId, store } = useSession();

  return useMemo(() => {
    const userPath = `users/${userId}`;
    const getMarkerPath = (list: MarkerList, target: Target): string =>
      `${userPath}/${list}/${getTargetKey(target)}`;
    return {
      async updateProfile(fields) {
        assertOnline(store);
        await api.updateDocument(userPath, fields);
      },
      async updateSettings(settings) {
        assertOnline(store);
        await api.updateDocument(
          userPath,
          mapKeys(settings, (_value, key) => `settings.${key}`),
        );
      },
      async addMarker(list, target, label) {
        assertOnline(store);
        await api.setDocument(getMarkerPath(list, target), {
          targetType: target.targetType,
          targetId: target.targetId,
          // Cut by code point, and to half the limit because an emoji can count as two characters.
          label: [...label].slice(0, LIMITS.nameLength / 2).join(''),
          createdAt: Date.now(),
        });
      },
      async removeMarker(list, target) {
        assertOnline(store);
        await api.deleteDocument(getMarkerPath(list, target));
      },
    };
  }, [api, store, userId]);
}
