import { z } from 'zod';
import type { Mutation } from '../edits/edit';
import { buildCreate, buildUpdate } from '../edits/mutations';
import type { ProjectDraft } from '../edits/ProjectDraft';
import { AppError } from '../errors';
import type { BudgetItem } from '../project/collections';
import { dateSchema, idSchema, vndSchema } from '../schemas';
import type { Quote } from './quote';

const SUGGESTED_DEPOSIT_RATIO = 0.3;
const DEPOSIT_ROUNDING_VND = 100_000;

const paymentScheduleSchema = z
  .object({ deposit: vndSchema, depositDueDate: dateSchema, balanceDueDate: dateSchema })
  .refine(({ depositDueDate, balanceDueDate }) => depositDueDate <= balanceDueDate, {
    path: ['balanceDueDate'],
    message: 'balanceBeforeDeposit',
  });

export const acceptanceSchema = z
  .object({
    quoteId: idSchema,
    /** The amount that the user saw. The server refuses it when the vendor has changed it since. */
    amount: vndSchema,
    /** The item to fill, or null to create one. */
    budgetItemId: idSchema.nullable().default(null),
    schedule: paymentScheduleSchema.nullable().default(null),
  })
  .refine(({ amount, schedule }) => (schedule?.deposit ?? 0) <= amount, {
    path: ['schedule', 'deposit'],
    message: 'depositTooLarge',
  });

/** The form keeps its schedule while `hasSchedule` is off, without validating or sending it. */
export const acceptanceFormSchema = z
  .custom<Acceptance & { hasSchedule: boolean; schedule: PaymentSchedule }>()
  .transform(({ hasSchedule, ...values }): z.input<typeof acceptanceSchema> =>
    hasSchedule ? values : { ...values, schedule: null },
  )
  .pipe(acceptanceSchema);

export type Acceptance = z.infer<typeof acceptanceSchema>;
export type PaymentSchedule = z.infer<typeof paymentScheduleSchema>;

/** The names of what an acceptance creates, in the user's language. */
type BudgetLabels = { service: string; deposit: string; balance: string };

export function suggestSchedule(amount: number, today: string, eventDate: string): PaymentSchedule {
  return {
    deposit:
      Math.round((amount * SUGGESTED_DEPOSIT_RATIO) / DEPOSIT_ROUNDING_VND) * DEPOSIT_ROUNDING_VND,
    depositDueDate: today,
    balanceDueDate: eventDate > today ? eventDate : today,
  };
}

/** A quote never overwrites an actual cost. */
export function canFillItem({ actual, quoteId }: BudgetItem): boolean {
  return actual === 0 && quoteId === null;
}

export function getBudgetItemId({ quoteId, budgetItemId }: Acceptance): string {
  return budgetItemId ?? `quote_${quoteId}`;
}

/** Writes an accepted quote into the budget: its vendor, its item and its payments. */
export function buildAcceptanceMutations(
  draft: ProjectDraft,
  { id: quoteId, pageId, vendorName, servicePackage }: Quote,
  acceptance: Acceptance,
  labels: BudgetLabels,
): Mutation[] {
  const { amount, budgetItemId } = acceptance;
  const [existingVendor] = draft.findEntities('vendors', 'pageId', pageId);
  const vendorMutation = existingVendor
    ? buildUpdate('vendors', existingVendor, { quotedPrice: amount })
    : buildCreate(
        'vendors',
        { name: vendorName, service: labels.service, quotedPrice: amount, pageId },
        `vendor_${quoteId}`,
      );

  const quotedFields = { actual: amount, vendorId: vendorMutation.id, quoteId };
  const itemMutation = budgetItemId
    ? buildUpdate('budgetItems', requireFillableItem(draft, budgetItemId), quotedFields)
    : buildCreate(
        'budgetItems',
        {
          ...quotedFields,
          category: labels.service,
          estimated: amount,
          note: servicePackage?.name,
        },
        getBudgetItemId(acceptance),
      );

  return [vendorMutation, itemMutation, ...buildPayments(acceptance, labels)];
}

function requireFillableItem(draft: ProjectDraft, budgetItemId: string): BudgetItem {
  const item = draft.getEntity('budgetItems', budgetItemId);
  if (!item || !canFillItem(item)) {
    throw new AppError(item ? 'budgetItemFilled' : 'itemDeleted');
  }
  return item;
}

function buildPayments(acceptance: Acceptance, labels: BudgetLabels): Mutation[] {
  const { quoteId, amount, schedule } = acceptance;
  if (!schedule) {
    return [];
  }
  const budgetItemId = getBudgetItemId(acceptance);
  return [
    {
      id: `deposit_${quoteId}`,
      title: labels.deposit,
      amount: schedule.deposit,
      dueDate: schedule.depositDueDate,
    },
    {
      id: `balance_${quoteId}`,
      title: labels.balance,
      amount: amount - schedule.deposit,
      dueDate: schedule.balanceDueDate,
    },
  ]
    .filter(payment => payment.amount > 0)
    .map(({ id, ...fields }) => buildCreate('payments', { ...fields, budgetItemId }, id));
}
