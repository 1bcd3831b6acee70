import { AppError } from '../errors';
import { COLLECTIONS } from '../project/collections';
import { canEdit } from '../project/permissions';
import type { Member } from '../project/project';
import { applyMutations } from './applyMutations';
import type { Edit, EditResult, Mutation } from './edit';
import { ProjectDraft } from './ProjectDraft';

export type Editor = { userId: string; member: Member | undefined };

/**
 * Applies a member's edit to `draft`, or refuses it and leaves `draft` unchanged.
 * The phone runs it for an instant result and the server for the authoritative one.
 */
export function applyEdit(draft: ProjectDraft, edit: Edit, { userId, member }: Editor): EditResult {
  const editDraft = new ProjectDraft(draft);
  try {
    if (!edit.mutations.every(mutation => isMutationAllowed(mutation, member))) {
      throw new AppError('forbidden');
    }
    const conflicts = applyMutations(editDraft, edit.mutations, {
      editId: edit.id,
      editedAt: edit.editedAt,
      userId,
    });
    editDraft
      .listChangedRecords()
      .forEach(({ collection, record }) => draft.putRecord(collection, record));
    return { editId: edit.id, refusal: null, conflicts };
  } catch (error) {
    if (error instanceof AppError) {
      return { editId: edit.id, refusal: error.details, conflicts: [] };
    }
    throw error;
  }
}

function isMutationAllowed(mutation: Mutation, member: Member | undefined): boolean {
  const { scope, fields } = COLLECTIONS[mutation.collection];
  const editableFields = Object.keys(fields.shape);
  const isProjectLifecycle = mutation.collection === 'projects' && mutation.type !== 'update';
  return (
    canEdit(member, scope) &&
    !isProjectLifecycle &&
    listWrittenFields(mutation).every(field => editableFields.includes(field))
  );
}

function listWrittenFields(mutation: Mutation): string[] {
  switch (mutation.type) {
    case 'create':
      return Object.keys(mutation.fields);
    case 'update':
      return mutation.changes.flatMap(({ path }) => path.split('.', 1));
    case 'delete':
      return [];
  }
}
