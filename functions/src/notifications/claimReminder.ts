import type { ServerContext } from '../core/context';

/** Resolves to true once for each `key` under `parentPath`, also when two runs of a job overlap. */
export function claimReminder(
  { db, now }: ServerContext,
  parentPath: string,
  key: string,
): Promise<boolean> {
  const reference = db.doc(`${parentPath}/reminders/${key}`);
  return db.runTransaction(async transaction => {
    const isFirst = !(await transaction.get(reference)).exists;
    if (isFirst) {
      transaction.create(reference, { sentAt: now });
    }
    return isFirst;
  });
}
