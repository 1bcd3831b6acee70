import type { Mutation } from '../edits/edit';
import { buildDelete, buildUpdate } from '../edits/mutations';
import type { ProjectDraft } from '../edits/ProjectDraft';
import { AppError } from '../errors';
import type { EntityChange } from './entityRules';

export function deleteItemPayments(
  { before, after }: EntityChange<'budgetItems'>,
  draft: ProjectDraft,
): Mutation[] {
  if (!before || after) {
    return [];
  }
  return draft
    .findEntities('payments', 'budgetItemId', before.id)
    .map(payment => buildDelete('payments', payment.id));
}

export function checkAcceptedAmount({ before, after }: EntityChange<'budgetItems'>): Mutation[] {
  if (before?.quoteId && after && after.actual !== before.actual) {
    throw new AppError('quoteAmountFixed');
  }
  return [];
}

export function checkPaymentItem(
  { after }: EntityChange<'payments'>,
  draft: ProjectDraft,
): Mutation[] {
  if (after && !draft.getEntity('budgetItems', after.budgetItemId)) {
    throw new AppError('itemDeleted');
  }
  return [];
}

export function detachDeletedVendor(
  { before, after }: EntityChange<'vendors'>,
  draft: ProjectDraft,
): Mutation[] {
  if (!before || after) {
    return [];
  }
  return draft
    .findEntities('budgetItems', 'vendorId', before.id)
    .map(item => buildUpdate('budgetItems', item, { vendorId: null }));
}
