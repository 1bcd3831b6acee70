import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { EditStamp } from '../../../src/domain/edits/edit';
import { ProjectDraft, type ChangedRecord } from '../../../src/domain/edits/ProjectDraft';
import { createId } from '../../../src/domain/ids';
import { getCollectionPath } from '../../../src/domain/project/collections';
import type { ServerContext } from '../core/context';
import { TransactionReader, type EntityCounts } from './TransactionReader';

type ChangeOutcome<Result> = { result: Result; records: ChangedRecord[] };

/**
 * The only way to write a project's synced data. `applyChange` reads and writes a draft, normally
 * through `applyMutations`. It must have no side effects, because it runs again whenever it read
 * something that was not loaded. The caller's own transaction reads must come before this call.
 * `knownCounts` replaces the count queries with which a creation checks a collection's limit.
 */
export async function changeProject<Result>(
  { db }: ServerContext,
  transaction: Transaction,
  projectId: string,
  applyChange: (draft: ProjectDraft) => Result,
  knownCounts: EntityCounts = {},
): Promise<ChangeOutcome<Result>> {
  const outcome = await runUntilLoaded(
    new TransactionReader(db, transaction, projectId, knownCounts),
    applyChange,
  );
  for (const { collection, record } of outcome.records) {
    const reference = db.collection(getCollectionPath(projectId, collection)).doc(record.id);
    transaction.set(reference, { ...record, updatedAt: FieldValue.serverTimestamp() });
  }
  return outcome;
}

/** The stamp of a change that the server makes now on behalf of `userId`. */
export function createServerStamp({ now }: ServerContext, userId: string | null): EditStamp {
  return { editId: createId(), editedAt: now, userId };
}

async function runUntilLoaded<Result>(
  reader: TransactionReader,
  applyChange: (draft: ProjectDraft) => Result,
): Promise<ChangeOutcome<Result>> {
  const draft = new ProjectDraft(reader);
  try {
    const result = applyChange(draft);
    if (!reader.hasPendingReads()) {
      return { result, records: draft.listChangedRecords() };
    }
  } catch (error) {
    // An error counts only if it was thrown with all data loaded.
    if (!reader.hasPendingReads()) {
      throw error;
    }
  }
  await reader.loadPendingReads();
  return runUntilLoaded(reader, applyChange);
}
