import { mapKeys } from 'es-toolkit';
import { useMemo } from 'react';
import type { Api } from '../api/Api';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import type { Settings, User } from '../domain/account/user';
import { LIMITS } from '../domain/limits';
import { getTargetKey, type LabeledTarget, type MarkerList, type Target } from '../domain/markers';
import type { AppStore } from './createStore';
import { operationsApi, toTags } from './operationsApi';
import { assertOnline } from './useCallOperation';

type OwnDocuments = {
  updateProfile(fields: Partial<Pick<User, 'bio' | 'profileAudience'>>): Promise<void>;
  updateSettings(settings: Partial<Settings>): Promise<void>;
  /** `label` names the target in the user's own lists. */
  addMarker(list: MarkerList, target: Target, label: string): Promise<void>;
  removeMarker(list: MarkerList, target: Target): Promise<void>;
  setMarker(list: MarkerList, target: LabeledTarget, isMarked: boolean): Promise<void>;
};

/** The operations whose results depend on each list. */
const DEPENDENT_OPERATIONS: Record<MarkerList, string[]> = {
  saved: ['saved'],
  muted: ['feed'],
  hidden: ['*'],
};

/** Direct writes to documents that the user owns. Offline they fail instead of replaying later. */
export function useOwnDocuments(): OwnDocuments {
  const { api } = useServices();
  const { userId, store } = useSession();
  return useMemo(() => createOwnDocuments(api, store, `users/${userId}`), [api, store, userId]);
}

function createOwnDocuments(api: Api, store: AppStore, userPath: string): OwnDocuments {
  const getMarkerPath = (list: MarkerList, target: Target): string =>
    `${userPath}/${list}/${getTargetKey(target)}`;

  async function runWrite(
    invalidates: string[],
    writeDocument: () => Promise<void>,
  ): Promise<void> {
    assertOnline(store);
    await writeDocument();
    store.dispatch(operationsApi.util.invalidateTags(toTags(invalidates)));
  }

  const addMarker: OwnDocuments['addMarker'] = (list, target, label) =>
    runWrite(DEPENDENT_OPERATIONS[list], () =>
      api.setDocument(getMarkerPath(list, target), {
        targetType: target.targetType,
        targetId: target.targetId,
        // Cut by code point, and to half the limit because an emoji can count as two characters.
        label: [...label].slice(0, LIMITS.nameLength / 2).join(''),
        createdAt: Date.now(),
      }),
    );

  const removeMarker: OwnDocuments['removeMarker'] = (list, target) =>
    runWrite(DEPENDENT_OPERATIONS[list], () => api.deleteDocument(getMarkerPath(list, target)));

  return {
    addMarker,
    removeMarker,
    setMarker: (list, target, isMarked) =>
      isMarked ? addMarker(list, target, target.label) : removeMarker(list, target),
    updateProfile: fields => runWrite(['profile'], () => api.updateDocument(userPath, fields)),
    updateSettings(settings) {
      const fields = mapKeys(settings, (_value, key) => `settings.${key}`);
      return runWrite([], () => api.updateDocument(userPath, fields));
    },
  };
}
