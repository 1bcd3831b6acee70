import { createId } from '../../src/domain/ids';
import type { OperationInput } from '../../src/domain/operations';
import type { Account } from './accounts';

export function sendText(
  sender: Account,
  conversationId: string,
  text: string,
  now: number = Date.now(),
): Promise<void> {
  return sender.call('chat.sendMessage', { conversationId, messageId: createId(), text }, { now });
}

export async function enableDating(
  account: Account,
  fields: Partial<OperationInput<'dating.saveProfile'>> = {},
): Promise<void> {
  await account.call('dating.saveProfile', { audience: 'friendsOfFriends', ...fields });
  await account.call('dating.setEnabled', { isEnabled: true });
}

/** Resolves to the id of the introduction. */
export async function introducePeople(
  introducer: Account,
  people: Account[],
  note: string = '',
): Promise<string> {
  const introductionId = createId();
  await introducer.call('introduction.create', {
    introductionId,
    personIds: people.map(({ id }) => id),
    note,
  });
  return introductionId;
}

/** Resolves to the id of the match chat, or to null while the other person has not accepted. */
export async function acceptIntroduction(
  person: Account,
  introductionId: string,
): Promise<string | null> {
  return (await person.call('introduction.answer', { introductionId, consent: 'yes' }))
    .conversationId;
}
