import { showToast } from '../../components/toasts';
import { buildUpdate } from '../../domain/edits/mutations';
import type { CollectionName, Entity, EntityInput } from '../../domain/project/collections';
import { i18n } from '../../i18n';
import { useAppStore } from '../../store/hooks';
import { useSaveEdit } from '../../store/projectHooks';
import { selectEntity } from '../../store/projectSelectors';

type UndoableUpdate<Name extends CollectionName> = {
  patch: Partial<EntityInput<Name>>;
  undoPatch: Partial<EntityInput<Name>>;
  message: string;
};

/** Returns a function that saves a one-tap change and offers to undo it in a toast. */
export function useUndoableUpdate<Name extends CollectionName>(
  projectId: string,
  collection: Name,
): (entity: Entity<Name>, update: UndoableUpdate<Name>) => Promise<void> {
  const store = useAppStore();
  const saveEdit = useSaveEdit(projectId);

  return async (entity, { patch, undoPatch, message }) => {
    // Based on `entity`, the undo would conflict with the edit that it reverts.
    async function undoUpdate(): Promise<void> {
      const updated = selectEntity(store.getState(), projectId, collection, entity.id);
      if (updated) {
        await saveEdit(buildUpdate(collection, updated, undoPatch));
      }
    }

    await saveEdit(buildUpdate(collection, entity, patch));
    showToast(message, { action: { label: i18n.t('common.undo'), onPress: undoUpdate } });
  };
}
