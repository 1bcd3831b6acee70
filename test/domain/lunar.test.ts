import { toLunarDate } from '../../src/domain';
import { formatLunarDate } from '../../src/i18n/formatting';
import cases from '../cases/lunar.json';

test.each(cases)(
  '$solar is day $day of lunar month $month',
  ({ solar, day, month, leap, yearName }) => {
    expect(toLunarDate(solar)).toEqual({ day, month, leap, yearName });
  },
);

test.each([
  ['2027-02-22', 'vi', '17 tháng Giêng năm Đinh Mùi'],
  ['2027-02-01', 'vi', '25 tháng Chạp năm Bính Ngọ'],
  ['2027-11-20', 'vi', '23 tháng 10 năm Đinh Mùi'],
  ['2027-02-22', 'en', 'Day 17, lunar month 1, Đinh Mùi'],
])('%s is written in %s as "%s"', (date, language, expected) => {
  expect(formatLunarDate(date, language)).toBe(expected);
});
