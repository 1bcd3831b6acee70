import { createServerContext } from '../serverContext';
import { chunk } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { listEntities } from '../../functions/src/project/access';
import { addDays, toVietnamDate } from '../../src/domain/dates';
import { MAX_MUTATIONS_PER_EDIT, type Mutation } from '../../src/domain/edits/edit';
import { AppError } from '../../src/domain/errors';
import { createId } from '../../src/domain/ids';
import type { OperationInput } from '../../src/domain/operations';
import type { CollectionName, Entity } from '../../src/domain/project/collections';
import type { Role } from '../../src/domain/project/project';
import type { Account } from './accounts';

export type CreatedProject = { projectId: string; receptionId: string; weddingDate: string };

export async function createProject(
  owner: Account,
  fields: Partial<OperationInput<'project.create'>> = {},
): Promise<CreatedProject> {
  const input = {
    projectId: createId(),
    title: 'Minh Quân & Thu Hà',
    weddingDate: addDays(toVietnamDate(Date.now()), 45),
    receptionTitle: 'Tiệc cưới',
    ...fields,
  };
  const { records } = await owner.call('project.create', input);
  const reception = records.find(({ collection }) => collection === 'ceremonies');
  return {
    projectId: input.projectId,
    receptionId: String(reception?.record.id),
    weddingDate: input.weddingDate,
  };
}

/** Sends mutations through `project.applyEdits` and throws the first refusal. */
export async function sendMutations(
  editor: Account,
  projectId: string,
  mutations: Mutation[],
): Promise<void> {
  for (const batch of chunk(mutations, MAX_MUTATIONS_PER_EDIT)) {
    const edits = [{ id: createId(), editedAt: Date.now(), mutations: batch }];
    const { results } = await editor.call('project.applyEdits', {
      projectId,
      sentAt: Date.now(),
      edits,
    });
    const refusal = results[0]?.refusal;
    if (refusal) {
      throw new AppError(refusal.code, refusal.params);
    }
  }
}

export function readEntities<Name extends Exclude<CollectionName, 'projects'>>(
  projectId: string,
  collection: Name,
): Promise<Entity<Name>[]> {
  return listEntities(createServerContext(), projectId, collection);
}

/** Writes a membership directly, skipping the invitation and its acceptance. */
export async function addMember(
  projectId: string,
  account: Account,
  role: Role,
  hasMoneyGrant: boolean = false,
): Promise<void> {
  await createServerContext()
    .db.doc(`projects/${projectId}`)
    .update({
      memberIds: FieldValue.arrayUnion(account.id),
      [`members.${account.id}`]: {
        role,
        hasMoneyGrant,
        displayName: account.displayName,
        invitedBy: null,
      },
      revision: FieldValue.increment(1),
    });
}
