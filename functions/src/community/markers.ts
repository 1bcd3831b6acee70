import { chunk, uniq } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { getTargetKey, type MarkerList, type Target } from '../../../src/domain/markers';
import type { OperationContext } from '../core/context';

/** The number of values that Firestore allows in an `in` filter. */
export const MAX_IN_VALUES = 30;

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
