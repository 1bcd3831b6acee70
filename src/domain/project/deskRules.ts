import type { Mutation } from '../edits/edit';
import { buildUpdate } from '../edits/mutations';
import type { ProjectDraft } from '../edits/ProjectDraft';
import type { EntityChange, EntityRule } from './entityRules';

const GUEST_RECORD_COLLECTIONS = ['arrivals', 'gifts'] as const;

type GuestRecordCollection = (typeof GUEST_RECORD_COLLECTIONS)[number];

/**
 * Moves a merged guest's arrivals and gifts to the surviving guest. An editor without the money
 * grant has no gifts on the phone; the server moves them and leaves them out of its response.
 */
export function transferGuestRecords(
  { before, after }: EntityChange<'guests'>,
  draft: ProjectDraft,
): Mutation[] {
  const survivor = before && !after && draft.resolveEntity('guests', before.id);
  if (!survivor) {
    return [];
  }
  return GUEST_RECORD_COLLECTIONS.flatMap(collection =>
    draft
      .findEntities(collection, 'guestId', before.id)
      .map(record => buildUpdate(collection, record, { guestId: survivor.id })),
  );
}

/** A record that was made offline can name a guest who has since been merged into another. */
export function createMergedGuestRule(
  collection: GuestRecordCollection,
): EntityRule<GuestRecordCollection> {
  return ({ after }, draft) => {
    const guest = after?.guestId && draft.resolveEntity('guests', after.guestId);
    return guest ? [buildUpdate(collection, after, { guestId: guest.id })] : [];
  };
}
