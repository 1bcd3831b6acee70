import { toLunarDate } from '../../src/domain';
import cases from '../cases/lunar.json';

test.each(cases)(
  '$solar is day $day of lunar month $month',
  ({ solar, day, month, leap, yearName }) => {
    expect(toLunarDate(solar)).toEqual({ day, month, leap, yearName });
  },
);
