import { uniqBy } from 'es-toolkit';
import { applyEdit, type Editor } from '../../../src/domain/edits/applyEdit';
import { editResultSchema, type Edit } from '../../../src/domain/edits/edit';
import type { ChangedRecord, ProjectDraft } from '../../../src/domain/edits/ProjectDraft';
import type { OperationOutput, ParsedInput } from '../../../src/domain/operations';
import { COLLECTIONS, type Task } from '../../../src/domain/project/collections';
import { canRead } from '../../../src/domain/project/permissions';
import type { OperationContext } from '../core/context';
import { parseDocument } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { getProject } from './access';
import { changeProject } from './changeProject';
import { findAssignedTasks, notifyAssignees } from './taskNotifications';

/** Members who fill the same table at the same moment abort each other's transactions. */
const TRANSACTION_OPTIONS = { maxAttempts: 20 };

type CommittedEdits = OperationOutput<'project.applyEdits'> & { assignedTasks: Task[] };

export const applyEdits: Handler<'project.applyEdits'> = async (context, input) => {
  const { assignedTasks, ...output } = await commitEdits(context, input);
  await notifyAssignees(context, input.projectId, assignedTasks);
  return output;
};

/** Applies queued edits in order. Each result is stored as a receipt, so a replay changes nothing. */
function commitEdits(
  context: OperationContext,
  { projectId, sentAt, edits }: ParsedInput<'project.applyEdits'>,
): Promise<CommittedEdits> {
  const { db, now, user } = context;
  const receipts = db.collection(`projects/${projectId}/editReceipts`);
  const correctedEdits = edits.map(edit => ({
    ...edit,
    editedAt: Math.min(now, edit.editedAt + now - sentAt),
  }));

  return db.runTransaction(async transaction => {
    const [project, receiptSnapshots] = await Promise.all([
      getProject(context, projectId, transaction),
      transaction.getAll(...edits.map(edit => receipts.doc(edit.id))),
    ]);
    const earlierResults = receiptSnapshots.map(snapshot =>
      parseDocument(snapshot, editResultSchema),
    );
    const editor: Editor = { userId: user.id, member: project?.members[user.id] };

    const { result, records } = await changeProject(context, transaction, projectId, draft => ({
      targets: editor.member ? getTargetRecords(draft, edits) : [],
      results: correctedEdits.map(
        (edit, index) => earlierResults[index] ?? applyEdit(draft, edit, editor),
      ),
    }));

    if (editor.member) {
      const newResults = result.results.filter((_editResult, index) => !earlierResults[index]);
      newResults.forEach(editResult =>
        transaction.set(receipts.doc(editResult.editId), editResult),
      );
    }
    // Unchanged targets are returned too: the client that replays an edit has not seen its effect.
    const currentRecords = uniqBy(
      [...records, ...result.targets],
      ({ collection, record }) => `${collection}/${record.id}`,
    );
    const newEdits = edits.filter((_edit, index) => !earlierResults[index]);
    return {
      assignedTasks: findAssignedTasks(records, newEdits, project?.memberIds ?? []),
      results: result.results,
      records: currentRecords.filter(({ collection }) =>
        canRead(editor.member, COLLECTIONS[collection].scope),
      ),
    };
  }, TRANSACTION_OPTIONS);
}

function getTargetRecords(draft: ProjectDraft, edits: Edit[]): ChangedRecord[] {
  return edits
    .flatMap(edit => edit.mutations)
    .flatMap(({ collection, id }) => {
      const record = draft.getRecord(collection, id);
      return record ? [{ collection, record }] : [];
    });
}
