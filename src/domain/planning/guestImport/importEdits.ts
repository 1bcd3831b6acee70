import { chunk, union } from 'es-toolkit';
import { MAX_MUTATIONS_PER_EDIT, type Mutation } from '../../edits/edit';
import { buildCreate } from '../../edits/mutations';
import type { ImportedGuest } from './readRow';

/** Invites each guest to `ceremonyIds`, except where the file has a column for that ceremony. */
export function buildImportEdits(guests: ImportedGuest[], ceremonyIds: string[]): Mutation[][] {
  const mutations = guests.map(({ rsvp, headcount, repliesByCeremonyId, ...fields }) => {
    const replies = union(ceremonyIds, Object.keys(repliesByCeremonyId))
      .filter(ceremonyId => repliesByCeremonyId[ceremonyId] !== null)
      .map(ceremonyId => [ceremonyId, repliesByCeremonyId[ceremonyId] ?? { rsvp, headcount }]);
    return buildCreate('guests', { ...fields, attendance: Object.fromEntries(replies) });
  });
  return chunk(mutations, MAX_MUTATIONS_PER_EDIT);
}
