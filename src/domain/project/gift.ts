import { z } from 'zod';
import { idSchema, nameSchema, noteSchema, vndSchema } from '../schemas';
import { sideSchema } from './project';

export const MAX_GOLD_HUNDREDTHS = 99_999;

export const giftKindSchema = z.enum(['cash', 'transfer', 'gold', 'present']);

/** A gift has its own giver name and side, so it outlives its guest and its ceremony. */
export const giftFieldsSchema = z.object({
  /** Null for a giver who is not on the guest list. */
  guestId: idSchema.nullable().default(null),
  giverName: nameSchema,
  side: sideSchema.default('both'),
  ceremonyId: idSchema.nullable().default(null),
  kind: giftKindSchema.default('cash'),
  amount: vndSchema.default(0),
  /** Hundredths of a chỉ. An integer, so that sums are exact. */
  goldHundredths: z.number().int().min(0).max(MAX_GOLD_HUNDREDTHS).default(0),
  /** For a present, its description. */
  note: noteSchema,
});

export type GiftKind = z.infer<typeof giftKindSchema>;
export type GiftFields = z.infer<typeof giftFieldsSchema>;

export function isMoneyKind(kind: GiftKind): boolean {
  return kind === 'cash' || kind === 'transfer';
}
