import { isEqual } from 'es-toolkit';
import { createId } from '../ids';
import type { CollectionName, Entity, EntityInput } from '../project/collections';
import type { FieldChange, Mutation } from './edit';
import { getFieldValue, listFieldValues } from './fieldPaths';

export function buildCreate<Name extends CollectionName>(
  collection: Name,
  fields: EntityInput<Name>,
  id: string = createId(),
): Mutation {
  return { type: 'create', collection, id, fields };
}

/**
 * Changes only the fields in which `patch` differs from `original`; nested objects are merged.
 * `original` is the entity as the editor saw it, so a form passes the one that it opened with.
 */
export function buildUpdate<Name extends CollectionName>(
  collection: Name,
  original: Entity<Name>,
  patch: Partial<EntityInput<Name>>,
): Mutation {
  const changes = listChanges(original, patch).filter(
    ({ path, value }) => !isEqual(getFieldValue(original, path), value),
  );
  return { type: 'update', collection, id: original.id, changes };
}

/** Writes every field of `patch`, changed or not, so that they win or lose a conflict together. */
export function buildOverwrite<Name extends CollectionName>(
  collection: Name,
  original: Entity<Name>,
  patch: Partial<EntityInput<Name>>,
): Mutation {
  return { type: 'update', collection, id: original.id, changes: listChanges(original, patch) };
}

/** `mergedInto` names the entity that takes over the references to the deleted one. */
export function buildDelete(
  collection: CollectionName,
  id: string,
  mergedInto: string | null = null,
): Mutation {
  return { type: 'delete', collection, id, mergedInto };
}

export function hasEffect(mutation: Mutation): boolean {
  return mutation.type !== 'update' || mutation.changes.length > 0;
}

function listChanges(original: Entity, patch: object): FieldChange[] {
  return listFieldValues(patch).map(([path, value]) => ({
    path,
    value,
    baseEditId: original.versions[path]?.editId ?? null,
  }));
}
