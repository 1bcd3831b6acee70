import { giftFormSchema } from '../../../src/domain/desk/giftForm';
import { parseGold, toChi } from '../../../src/domain/desk/gold';
import {
  getGiftTotals,
  getTotalsByCeremony,
  getTotalsBySide,
} from '../../../src/domain/desk/ledger';

test.each([
  ['2', 200],
  ['0,5', 50],
  ['1.15', 115],
  ['0,07', 7],
  ['1/2', 50],
  ['1 1/2', 150],
  ['1½', 150],
  ['1/4 chỉ', 25],
  ['Nửa chỉ', 50],
  ['2 chỉ rưỡi', 250],
  ['1 chi 2', 120],
  ['5 phân', 50],
  ['2 chỉ 5 phân', 250],
  [' 3chỉ vàng ', 300],
  ['1 cây', 1_000],
  ['1 lượng 2 chỉ', 1_200],
])('"%s" is %d hundredths of a chỉ', (text, expected) => {
  expect(parseGold(text)).toBe(expected);
});

test.each([
  '',
  '0',
  '-1',
  '1/3',
  '1/0',
  '1.500',
  '500k',
  '9999',
  '5 phân 2 chỉ',
  '1 chỉ 9999',
  'nhẫn',
])('"%s" is not a weight of gold', text => {
  expect(parseGold(text)).toBeNull();
});

describe('the gift form', () => {
  const parseForm = values =>
    giftFormSchema.safeParse({
      giverName: 'Lê Văn An',
      kind: 'cash',
      amount: 0,
      goldText: '',
      ...values,
    });

  test.each([
    { values: { amount: 0 }, field: 'amount' },
    { values: { amount: 500 }, field: 'amount' },
    { values: { amount: NaN }, field: 'amount' },
    { values: { amount: 1e13 }, field: 'amount' },
    { values: { kind: 'gold', goldText: 'nhẫn' }, field: 'goldText' },
    { values: { kind: 'present', note: ' ' }, field: 'note' },
  ])('refuses $values at $field', ({ values, field }) => {
    expect(parseForm(values).error.issues.map(issue => issue.path)).toEqual([[field]]);
  });

  test('ignores an unreadable amount once the kind is gold', () => {
    expect(parseForm({ kind: 'gold', amount: NaN, goldText: '0,5' }).data).toMatchObject({
      amount: 0,
      goldHundredths: 50,
    });
  });
});

describe('totals', () => {
  const gifts = [
    { kind: 'cash', amount: 500_000, side: 'groom', ceremonyId: 'main' },
    { kind: 'transfer', amount: 2_000_000, side: 'bride', ceremonyId: 'deleted' },
    { kind: 'cash', amount: 300_000, side: 'groom', ceremonyId: null },
  ];

  test('fractions of gold add up exactly', () => {
    const goldGifts = ['0,1', '0,2'].map(text => ({
      kind: 'gold',
      goldHundredths: parseGold(text),
    }));

    expect(toChi(getGiftTotals(goldGifts).goldHundredths)).toBe(0.3);
  });

  test('each side has its own total', () => {
    expect(getTotalsBySide(gifts).map(({ side, totals }) => [side, totals.amount])).toEqual([
      ['groom', 800_000],
      ['bride', 2_000_000],
    ]);
  });

  test('the gifts of a deleted ceremony join those without a ceremony', () => {
    expect(
      getTotalsByCeremony(gifts, [{ id: 'main' }]).map(({ ceremony, totals }) => [
        ceremony?.id,
        totals.amount,
      ]),
    ).toEqual([
      ['main', 500_000],
      [undefined, 2_300_000],
    ]);
  });
});
