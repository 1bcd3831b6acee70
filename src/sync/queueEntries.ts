import type { QueuedEdit } from '../db/editQueueStorage';
import { applyEdit } from '../domain/edits/applyEdit';
import { getEntityLabel } from '../domain/edits/applyMutations';
import { editSchema, MAX_MUTATIONS_PER_REQUEST, type Mutation } from '../domain/edits/edit';
import { hasEffect } from '../domain/edits/mutations';
import { ProjectDraft } from '../domain/edits/ProjectDraft';
import { AppError } from '../domain/errors';
import { createId } from '../domain/ids';
import type { RootState } from '../store/createStore';
import { getEditor, selectProjectView } from '../store/projectSelectors';

type NewEdits = {
  userId: string;
  projectId: string;
  mutationGroups: Mutation[][];
  firstSequence: number;
};

/** Checks new edits against the phone's view of the project, and throws the first refusal. */
export function createQueueEntries(
  state: RootState,
  { userId, projectId, mutationGroups, firstSequence }: NewEdits,
): QueuedEdit[] {
  const draft = new ProjectDraft(selectProjectView(state, projectId));
  const editor = getEditor(draft, projectId, userId);

  return mutationGroups
    .map(mutations => mutations.filter(hasEffect))
    .filter(mutations => mutations.length > 0)
    .map((mutations, index) => {
      // Validated here, because a malformed edit would fail its whole request on every retry.
      const edit = editSchema.parse({ id: createId(), editedAt: Date.now(), mutations });
      const label = getEditLabel(draft, mutations);
      const { refusal } = applyEdit(draft, edit, editor);
      if (refusal) {
        throw new AppError(refusal.code, refusal.params);
      }
      return { sequence: firstSequence + index, projectId, edit, label, refusal: null };
    });
}

/** The oldest pending edits of one project that fit in one request. */
export function getNextBatch(entries: QueuedEdit[]): QueuedEdit[] {
  const pending = entries.filter(entry => !entry.refusal);
  const batch: QueuedEdit[] = [];
  let mutationCount = 0;
  for (const entry of pending.filter(({ projectId }) => projectId === pending[0]?.projectId)) {
    mutationCount += entry.edit.mutations.length;
    if (mutationCount > MAX_MUTATIONS_PER_REQUEST) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}

function getEditLabel(draft: ProjectDraft, [mutation]: Mutation[]): string {
  if (!mutation) {
    return '';
  }
  const fields =
    mutation.type === 'create'
      ? mutation.fields
      : draft.getEntity(mutation.collection, mutation.id);
  return getEntityLabel(mutation.collection, fields);
}
