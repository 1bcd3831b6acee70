import { findSpace } from '../../functions/src/couple/spaces';
import { createId } from '../../src/domain/ids';
import type { OperationInput } from '../../src/domain/operations';
import { createServerContext } from '../serverContext';
import type { Account } from './accounts';

/** The two must be friends or a project's couple. Resolves to the id of their space. */
export async function createSpace(inviter: Account, invitee: Account): Promise<string> {
  await inviter.call('space.invite', { userId: invitee.id });
  await invitee.call('space.acceptInvitation', { userId: inviter.id });
  return String((await findSpace(createServerContext(), inviter.id))?.id);
}

export async function addEntry(
  author: Account,
  fields: Partial<OperationInput<'space.saveEntry'>> = {},
): Promise<string> {
  const { entryId = createId() } = fields;
  await author.call('space.saveEntry', {
    kind: 'memory',
    title: 'Lần đầu gặp nhau',
    ...fields,
    entryId,
  });
  return entryId;
}
