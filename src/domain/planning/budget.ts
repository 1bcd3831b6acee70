import { groupBy, sumBy } from 'es-toolkit';
import { compareKeys, foldText } from '../names';
import type { BudgetItem, Payment, Vendor } from '../project/collections';

export type BudgetTotals = {
  estimated: number;
  actual: number;
  paid: number;
  /** Estimated less paid. Negative when more was paid than planned. */
  remaining: number;
  /** Actual less paid, per item, so that a deposit on one item does not hide a debt on another. */
  stillOwed: number;
};

export function getBudgetTotals(
  items: readonly BudgetItem[],
  payments: readonly Payment[],
): BudgetTotals {
  const paidByItemId = groupBy(payments.filter(isPaid), payment => payment.budgetItemId);
  const getPaidAmount = (item: BudgetItem): number =>
    sumBy(paidByItemId[item.id] ?? [], payment => payment.amount);
  const estimated = sumBy(items, item => item.estimated);
  const paid = sumBy(items, getPaidAmount);
  return {
    estimated,
    paid,
    actual: sumBy(items, item => item.actual),
    remaining: estimated - paid,
    stillOwed: sumBy(items, item => Math.max(0, item.actual - getPaidAmount(item))),
  };
}

/** The actual cost once it is known, and the estimate until then. */
export function getExpectedCost(item: BudgetItem): number {
  return item.actual || item.estimated;
}

/** The most expensive first. */
export function sortBudgetItems(items: readonly BudgetItem[]): BudgetItem[] {
  return [...items].sort(
    (a, b) => getExpectedCost(b) - getExpectedCost(a) || compareKeys(a.category, b.category),
  );
}

export function isPaid(payment: Payment): boolean {
  return payment.paidDate !== null;
}

/** Unpaid before paid, each by due date. */
export function sortPayments(payments: readonly Payment[]): Payment[] {
  return [...payments].sort(
    (a, b) =>
      Number(isPaid(a)) - Number(isPaid(b)) ||
      compareKeys(a.dueDate, b.dueDate) ||
      compareKeys(a.id, b.id),
  );
}

export function sortVendors(vendors: readonly Vendor[]): Vendor[] {
  return [...vendors].sort((a, b) => compareKeys(foldText(a.name), foldText(b.name)));
}
