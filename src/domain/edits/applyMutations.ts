import { isPlainObject } from 'es-toolkit';
import { AppError } from '../errors';
import { COLLECTIONS, type CollectionName, type Entity } from '../project/collections';
import { checkEntityRules } from '../project/entityRules';
import type { Conflict, EditStamp, Mutation } from './edit';
import { getFieldValue } from './fieldPaths';
import { mergeChanges } from './mergeChanges';
import { hasEffect } from './mutations';
import type { ProjectDraft } from './ProjectDraft';

type MutationOf<Type> = Extract<Mutation, { type: Type }>;

/**
 * Writes `mutations` to `draft`, then checks the business rules and applies their follow-up
 * mutations. Throws an `AppError` to refuse. It does not check the editor's permissions.
 */
export function applyMutations(
  draft: ProjectDraft,
  mutations: Mutation[],
  stamp: EditStamp,
): Conflict[] {
  const steps = mutations
    .filter(hasEffect)
    .map(mutation => ({ mutation, before: draft.getEntity(mutation.collection, mutation.id) }));
  const conflicts = steps.flatMap(({ mutation }) => writeMutation(draft, mutation, stamp));

  // Rules run after all writes, so that one edit can swap two parties between full tables.
  for (const { mutation, before } of steps) {
    const after = draft.getEntity(mutation.collection, mutation.id);
    applyMutations(draft, checkEntityRules(mutation.collection, { before, after }, draft), stamp);
  }
  return conflicts;
}

export function getEntityLabel(collection: CollectionName, fields: unknown): string {
  return String(getFieldValue(fields, COLLECTIONS[collection].labelField) ?? '');
}

function writeMutation(draft: ProjectDraft, mutation: Mutation, stamp: EditStamp): Conflict[] {
  switch (mutation.type) {
    case 'create':
      createEntity(draft, mutation, stamp);
      return [];
    case 'update':
      return updateEntity(draft, mutation, stamp);
    case 'delete':
      deleteEntity(draft, mutation);
      return [];
  }
}

/** Creating an id that exists changes nothing, so a deterministic id de-duplicates. */
function createEntity(
  draft: ProjectDraft,
  { collection, id, fields }: MutationOf<'create'>,
  stamp: EditStamp,
): void {
  const existing = draft.getRecord(collection, id);
  if (existing?.isDeleted) {
    throw new AppError('itemDeleted');
  }
  if (existing) {
    return;
  }
  const { maxCount } = COLLECTIONS[collection];
  if (draft.countEntities(collection) >= maxCount) {
    throw new AppError('limitReached', { limit: maxCount });
  }
  const metadata = {
    id,
    revision: 1,
    isDeleted: false,
    createdAt: stamp.editedAt,
    createdBy: stamp.userId,
    versions: {},
  };
  draft.putRecord(collection, parseEntity(collection, { ...fields, ...metadata }));
}

function updateEntity(
  draft: ProjectDraft,
  { collection, id, changes }: MutationOf<'update'>,
  stamp: EditStamp,
): Conflict[] {
  const entity = draft.getEntity(collection, id);
  if (!entity) {
    throw new AppError('itemDeleted');
  }
  const { fields, hasWonConflict, hasLostConflict } = mergeChanges(entity, changes, stamp);
  const updated = parseEntity(collection, fields);
  if (!changes.every(({ path }) => isLeafPath(updated, path))) {
    throw new AppError('invalidInput');
  }
  draft.putRecord(collection, updated);

  const conflict = { label: getEntityLabel(collection, updated), isOwnValueKept: !hasLostConflict };
  return hasWonConflict || hasLostConflict ? [conflict] : [];
}

function deleteEntity(
  draft: ProjectDraft,
  { collection, id, mergedInto }: MutationOf<'delete'>,
): void {
  const entity = draft.getEntity(collection, id);
  if (!entity) {
    return;
  }
  // A merge target must be another live entity, so merges never form a cycle.
  if (mergedInto && (mergedInto === id || !draft.getEntity(collection, mergedInto))) {
    throw new AppError('itemDeleted');
  }
  draft.putRecord(collection, { id, revision: entity.revision + 1, isDeleted: true, mergedInto });
}

function parseEntity(collection: CollectionName, fields: unknown): Entity {
  const result = COLLECTIONS[collection].entity.safeParse(fields);
  if (!result.success) {
    throw new AppError('invalidInput');
  }
  return result.data;
}

function isLeafPath(entity: Entity, path: string): boolean {
  const value = getFieldValue(entity, path);
  return value !== undefined && !isPlainObject(value);
}
