import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getEntityLabel } from '../../domain/edits/applyMutations';
import { buildCreate, buildDelete, buildUpdate } from '../../domain/edits/mutations';
import { createId } from '../../domain/ids';
import {
  COLLECTIONS,
  type CollectionName,
  type Entity,
  type EntityInput,
} from '../../domain/project/collections';
import { canEdit } from '../../domain/project/permissions';
import { useEntity, useMember, useSaveEdit } from '../../store/projectHooks';

export type EntityEditor<Name extends CollectionName> = {
  /** The entity as it was when the form opened. Undefined when creating one. */
  original: Entity<Name> | undefined;
  label: string;
  isMissing: boolean;
  isAllowed: boolean;
  /** Both store the edit and leave the screen. */
  saveFields(fields: EntityInput<Name>): Promise<void>;
  deleteEntity(): Promise<void>;
};

/** Edits the entity `entityId`, or creates one when that is undefined. */
export function useEntityEditor<Name extends CollectionName>(
  projectId: string,
  collection: Name,
  entityId: string | undefined,
): EntityEditor<Name> {
  const navigation = useNavigation();
  const saveEdit = useSaveEdit(projectId);
  const member = useMember(projectId);
  const [original] = useState(useEntity(projectId, collection, entityId));
  // Fixed for the form, so that a second tap during the closing transition creates no duplicate.
  const [id] = useState(() => entityId ?? createId());

  function leaveScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    original,
    label: getEntityLabel(collection, original),
    isMissing: entityId !== undefined && !original,
    isAllowed: canEdit(member, COLLECTIONS[collection].scope),

    async saveFields(fields) {
      await saveEdit(
        original ? buildUpdate(collection, original, fields) : buildCreate(collection, fields, id),
      );
      leaveScreen();
    },

    async deleteEntity() {
      await saveEdit(buildDelete(collection, id));
      leaveScreen();
    },
  };
}
