import { z } from 'zod';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { COLLECTIONS, type Ceremony, type Project, type Table } from '../project/collections';
import { provinceSchema } from '../provinces';
import { createTextSchema, dateSchema, idSchema, timestampSchema, vndSchema } from '../schemas';
import { packageSchema } from './servicePackage';

export const MAX_QUOTES_PER_PROJECT = 100;
export const MAX_TABLE_COUNT = COLLECTIONS.tables.maxCount;

export const quoteStateSchema = z.enum(['requested', 'answered', 'accepted', 'declined']);
const quotePartySchema = z.enum(['couple', 'vendor']);
const messageSchema = createTextSchema(LIMITS.messageLength);

/** All that a vendor learns of a wedding. A `tableCount` of 0 means undecided. */
const sharedDetailsSchema = z.object({
  date: dateSchema,
  province: provinceSchema.nullable(),
  tableCount: z.number().int().min(0).max(MAX_TABLE_COUNT),
});

export const quoteRequestSchema = z.object({
  projectId: idSchema,
  pageId: idSchema,
  packageId: idSchema.nullable().default(null),
  details: sharedDetailsSchema,
  message: messageSchema.min(1),
});

export const quoteAnswerSchema = z.object({
  amount: vndSchema.min(1),
  message: messageSchema.default(''),
});

/** `quotes/{id}`. */
export const quoteSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  pageId: idSchema,
  /** Null after the requester has deleted their account. */
  requesterId: idSchema.nullable(),
  vendorName: z.string(),
  /** A copy from the time of the request, which outlasts changes to the package. */
  servicePackage: packageSchema.nullable(),
  details: sharedDetailsSchema,
  message: z.string(),
  state: quoteStateSchema,
  answer: quoteAnswerSchema.nullable(),
  declinedBy: quotePartySchema.nullable(),
  budgetItemId: idSchema.nullable(),
  updatedAt: timestampSchema,
});

/** What both parties may read. */
export const quoteSummarySchema = quoteSchema
  .omit({ projectId: true, requesterId: true, budgetItemId: true })
  .extend({ requesterName: z.string().nullable() });

export const quoteViewSchema = z.discriminatedUnion('party', [
  quoteSummarySchema.extend({ party: z.literal('vendor'), isReadOnly: z.boolean() }),
  quoteSummarySchema.extend({
    party: z.literal('couple'),
    projectId: idSchema,
    budgetItemId: idSchema.nullable(),
    isReadOnly: z.boolean(),
  }),
]);

export type Quote = z.infer<typeof quoteSchema>;
export type QuoteState = z.infer<typeof quoteStateSchema>;
export type QuoteParty = z.infer<typeof quotePartySchema>;
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;
export type QuoteAnswer = z.infer<typeof quoteAnswerSchema>;
export type QuoteSummary = z.infer<typeof quoteSummarySchema>;
export type QuoteView = z.infer<typeof quoteViewSchema>;
export type SharedDetails = z.infer<typeof sharedDetailsSchema>;
export type QuoteAction = 'answer' | 'accept' | 'decline';

export const OPEN_STATES: QuoteState[] = ['requested', 'answered'];

const TRANSITIONS: Record<QuoteAction, { parties: QuoteParty[]; fromStates: QuoteState[] }> = {
  answer: { parties: ['vendor'], fromStates: OPEN_STATES },
  accept: { parties: ['couple'], fromStates: ['answered'] },
  decline: { parties: ['couple', 'vendor'], fromStates: OPEN_STATES },
};

export function canApplyAction(action: QuoteAction, party: QuoteParty, state: QuoteState): boolean {
  const { parties, fromStates } = TRANSITIONS[action];
  return parties.includes(party) && fromStates.includes(state);
}

export function assertCanApplyAction(
  action: QuoteAction,
  party: QuoteParty,
  state: QuoteState,
): void {
  if (!TRANSITIONS[action].parties.includes(party)) {
    throw new AppError('forbidden');
  }
  if (!canApplyAction(action, party, state)) {
    throw new AppError(OPEN_STATES.includes(state) ? 'quoteNotAnswered' : 'quoteClosed');
  }
}

/** Counts only the tables of the wedding day, since another reception has its own vendors. */
export function suggestSharedDetails(
  { weddingDate, province }: Project,
  ceremonies: readonly Ceremony[],
  tables: readonly Table[],
): SharedDetails {
  const ceremonyIds = ceremonies.filter(({ date }) => date === weddingDate).map(({ id }) => id);
  return {
    date: weddingDate,
    province,
    tableCount: tables.filter(({ ceremonyId }) => ceremonyIds.includes(ceremonyId)).length,
  };
}
