import { chunk, uniq } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import {
  getTargetKey,
  MARKER_LISTS,
  type MarkerList,
  type Target,
} from '../../../src/domain/markers';
import type { OperationContext, ServerContext } from '../core/context';
import { deleteDocuments, MAX_IN_VALUES } from '../core/documents';

/** Uses queries because they are billed per match, while `getAll` is also billed per missing id. */
export async function findExistingIds(collection: Query, ids: string[]): Promise<Set<string>> {
  const snapshots = await Promise.all(
    chunk(uniq(ids), MAX_IN_VALUES).map(batch =>
      collection.where(FieldPath.documentId(), 'in', batch).select().get(),
    ),
  );
  return new Set(snapshots.flatMap(snapshot => snapshot.docs.map(document => document.id)));
}

/** Resolves to a predicate that tells which of `targets` are in the caller's `list`. */
export async function loadMarkers(
  { db, user }: OperationContext,
  list: MarkerList,
  targets: Target[],
): Promise<(target: Target) => boolean> {
  const markedKeys = await findExistingIds(
    db.collection(`users/${user.id}/${list}`),
    targets.map(getTargetKey),
  );
  return target => markedKeys.has(getTargetKey(target));
}

/** Leaves out each item that has a target in the caller's `list`. */
export async function omitMarked<Item>(
  context: OperationContext,
  list: MarkerList,
  items: Item[],
  getTargets: (item: Item) => Target[],
): Promise<Item[]> {
  const isMarked = await loadMarkers(context, list, items.flatMap(getTargets));
  return items.filter(item => !getTargets(item).some(isMarked));
}

/** Deletes every user's markers of the targets, because a marker's label copies the target's text. */
export async function deleteMarkers(
  { db }: ServerContext,
  targetType: Target['targetType'],
  targetIds: string[],
): Promise<void> {
  for (const batch of chunk(targetIds, MAX_IN_VALUES)) {
    await Promise.all(
      MARKER_LISTS.map(list =>
        deleteDocuments(
          db
            .collectionGroup(list)
            .where('targetType', '==', targetType)
            .where('targetId', 'in', batch),
        ),
      ),
    );
  }
}
