import type { Mutation } from '../edits/edit';
import { buildCreate, buildUpdate } from '../edits/mutations';
import type { Guest } from '../project/collections';
import type { ReplyFields } from './reply';

type ReplyChange = {
  guestId: string;
  /** Null when the reply adds a guest. */
  guest: Guest | null;
  previous: ReplyFields | null;
  reply: ReplyFields;
};

/** A reply sets the answers. It replaces a name or note only if the planners have not written their own. */
export function buildReplyMutation({ guestId, guest, previous, reply }: ReplyChange): Mutation {
  const { name, note, answers } = reply;
  const attendance = Object.fromEntries(
    answers.map(({ ceremonyId, ...answer }) => [ceremonyId, { ...answer, isInvited: true }]),
  );
  if (!guest) {
    return buildCreate('guests', { name, note, attendance, source: 'invitation' }, guestId);
  }
  const isOwnName = guest.source === 'invitation' && guest.name === previous?.name;
  const isOwnNote = guest.note === (previous?.note ?? '');
  return buildUpdate('guests', guest, {
    attendance,
    name: isOwnName ? name : guest.name,
    note: isOwnNote ? note : guest.note,
  });
}

/** True when the party outgrew a table. Freeing seats by declining does not count. */
export function hasLostSeats(before: Guest, after: Guest): boolean {
  return Object.entries(after.attendance).some(
    ([ceremonyId, { wasUnseated }]) => wasUnseated && before.attendance[ceremonyId]?.tableId,
  );
}
