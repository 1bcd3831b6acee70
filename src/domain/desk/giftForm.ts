import { z } from 'zod';
import { giftFieldsSchema, giftKindSchema, isMoneyKind, type GiftFields } from '../project/gift';
import { parseGold } from './gold';

/** A lower amount is almost always thousands typed without the unit, such as "500" for "500k". */
const MIN_GIFT_VND = 10_000;

/** The form has an input for each kind of gift. Only that of the chosen kind is validated and saved. */
export const giftFormSchema = giftFieldsSchema
  .omit({ goldHundredths: true })
  .extend({ kind: giftKindSchema, amount: z.number().or(z.nan()), goldText: z.string() })
  .transform(values => ({ ...values, amount: isMoneyKind(values.kind) ? values.amount : 0 }))
  .superRefine(({ kind, amount, goldText, note }, context) => {
    if (!giftFieldsSchema.shape.amount.safeParse(amount).success) {
      context.addIssue({ code: 'custom', path: ['amount'] });
    } else if (isMoneyKind(kind) && amount < MIN_GIFT_VND) {
      context.addIssue({ code: 'custom', path: ['amount'], message: 'giftAmountTooSmall' });
    } else if (kind === 'gold' && parseGold(goldText) === null) {
      context.addIssue({ code: 'custom', path: ['goldText'], message: 'goldUnreadable' });
    } else if (kind === 'present' && note === '') {
      context.addIssue({ code: 'too_small', path: ['note'], origin: 'string', minimum: 1 });
    }
  })
  .transform(({ goldText, ...fields }): GiftFields => ({
    ...fields,
    goldHundredths: fields.kind === 'gold' ? (parseGold(goldText) ?? 0) : 0,
  }));

export type GiftValues = z.input<typeof giftFormSchema>;
