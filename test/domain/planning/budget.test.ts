import { getBudgetTotals } from '../../../src/domain/planning/budget';

const createPayment = (budgetItemId, amount, paidDate = '2027-10-01') => ({
  budgetItemId,
  amount,
  paidDate,
});

test('money can be owed while nothing remains of the estimate', () => {
  const totals = getBudgetTotals(
    [{ id: 'a', estimated: 100, actual: 120 }],
    [createPayment('a', 100), createPayment('a', 20, null)],
  );

  expect(totals).toEqual({ estimated: 100, actual: 120, paid: 100, remaining: 0, stillOwed: 20 });
});

test('a deposit on an item without a price does not reduce the debt on another', () => {
  const items = [
    { id: 'a', estimated: 100, actual: 100 },
    { id: 'b', estimated: 50, actual: 0 },
  ];

  expect(getBudgetTotals(items, [createPayment('b', 30)]).stillOwed).toBe(100);
});
