import { acceptanceFormSchema, suggestSchedule } from '../../src/domain/marketplace/acceptance';
import { alignInclusions, toggleComparedId } from '../../src/domain/marketplace/comparison';
import { suggestSharedDetails } from '../../src/domain/marketplace/quote';
import { packageFormSchema, parseInclusions } from '../../src/domain/marketplace/servicePackage';

test('a fourth package is refused for comparison', () => {
  expect(() => toggleComparedId(['a', 'b', 'c'], 'd')).toThrow('comparisonFull');
});

test('inclusions line up across case and spacing, but not across accents', () => {
  expect(
    alignInclusions([
      { inclusions: ['Hai thợ chụp', '2 bàn'] },
      { inclusions: ['hai  thợ chụp.', '2 bản'] },
    ]),
  ).toEqual([
    { inclusion: 'Hai thợ chụp', isIncluded: [true, true], isDifferent: false },
    { inclusion: '2 bàn', isIncluded: [true, false], isDifferent: true },
    { inclusion: '2 bản', isIncluded: [false, true], isDifferent: true },
  ]);
});

test('a pasted list gives the same inclusions as a clean one', () => {
  expect(
    parseInclusions(`- Cổng hoa\r\n\r\n• ${'cổng hoa'.normalize('NFD')}\n2. Xe dâu\n1.000 ảnh gốc`),
  ).toEqual(['Cổng hoa', 'Xe dâu', '1.000 ảnh gốc']);
});

test.each([null, '2020-01-01'])('an offer with the end date %s is refused', offerEndDate => {
  const { error } = packageFormSchema.safeParse({
    name: 'Gói',
    priceFrom: 1,
    inclusions: '',
    offerText: 'Giảm 10%',
    offerEndDate,
  });
  expect(error.issues).toMatchObject([{ path: ['offerEndDate'], message: 'offerEndDateInvalid' }]);
});

test('the suggested table count leaves out the reception of another day', () => {
  const ceremonies = [
    { id: 'bride', date: '2030-11-13' },
    { id: 'groom', date: '2030-11-20' },
  ];
  const tables = [{ ceremonyId: 'bride' }, { ceremonyId: 'bride' }, { ceremonyId: 'groom' }];
  expect(
    suggestSharedDetails({ weddingDate: '2030-11-20', province: null }, ceremonies, tables)
      .tableCount,
  ).toBe(1);
});

test('the suggested schedule is a rounded 30% today and the balance on the event date', () => {
  expect(suggestSchedule(19_400_000, '2030-10-01', '2030-11-20')).toEqual({
    deposit: 5_800_000,
    depositDueDate: '2030-10-01',
    balanceDueDate: '2030-11-20',
  });
});

describe('a deposit above the amount', () => {
  const values = {
    quoteId: 'q',
    amount: 100,
    schedule: { deposit: 101, depositDueDate: '2030-10-01', balanceDueDate: '2030-11-20' },
  };

  test('is refused', () => {
    expect(
      acceptanceFormSchema.safeParse({ ...values, hasSchedule: true }).error.issues,
    ).toMatchObject([{ path: ['schedule', 'deposit'], message: 'depositTooLarge' }]);
  });

  test('is ignored while the schedule is off', () => {
    expect(acceptanceFormSchema.parse({ ...values, hasSchedule: false }).schedule).toBeNull();
  });
});
