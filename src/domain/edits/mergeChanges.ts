import { isEqual } from 'es-toolkit';
import type { Entity } from '../project/collections';
import type { EditStamp, FieldChange } from './edit';
import { getFieldValue, setFieldValue } from './fieldPaths';

type MergeResult = {
  /** Not validated yet. */
  fields: Record<string, unknown>;
  hasWonConflict: boolean;
  hasLostConflict: boolean;
};

/**
 * A change applies when the field still has the version that its editor saw, whatever the clocks
 * say. Otherwise it is a conflict, and the later edit wins.
 */
export function mergeChanges(
  entity: Entity,
  changes: FieldChange[],
  stamp: EditStamp,
): MergeResult {
  const versions = { ...entity.versions };
  let fields: Record<string, unknown> = entity;
  let hasWonConflict = false;
  let hasLostConflict = false;

  for (const { path, value, baseEditId } of changes) {
    const version = entity.versions[path];
    const isConcurrent =
      version !== undefined && version.editId !== baseEditId && version.editId !== stamp.editId;
    const isConflict = isConcurrent && !isEqual(getFieldValue(entity, path), value);

    if (isConcurrent && version.editedAt > stamp.editedAt) {
      hasLostConflict ||= isConflict;
    } else {
      hasWonConflict ||= isConflict;
      fields = setFieldValue(fields, path, value);
      versions[path] = {
        editId: stamp.editId,
        editedAt: Math.max(stamp.editedAt, version?.editedAt ?? 0),
      };
    }
  }
  return {
    fields: { ...fields, versions, revision: entity.revision + 1 },
    hasWonConflict,
    hasLostConflict,
  };
}
