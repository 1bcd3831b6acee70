import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, nameSchema } from '../schemas';
import { headcountSchema } from './guest';

const personCountSchema = z.number().int().min(0).max(LIMITS.partySize);

/** One check-in at one desk. `countArrivedPeople` combines the records of a party. */
export const arrivalFieldsSchema = z.object({
  ceremonyId: idSchema,
  guestId: idSchema,
  /** Names the party after its guest has been deleted. */
  guestName: nameSchema,
  /** The party's headcount on the guest list; 0 if it was not invited. */
  expectedCount: personCountSchema,
  /** The people who arrived with this check-in; 0 for a downward correction. */
  addedCount: personCountSchema,
  /** The party's total after this check-in, as far as its desk knew. */
  totalCount: headcountSchema,
});
