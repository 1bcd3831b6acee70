import { getLunarDate } from '@dqcai/vn-lunar';

// Indexed by the lunar year modulo 10 and 12. The library's own table misspells Bính.
const STEMS = ['Canh', 'Tân', 'Nhâm', 'Quý', 'Giáp', 'Ất', 'Bính', 'Đinh', 'Mậu', 'Kỷ'];
const BRANCHES = [
  'Thân',
  'Dậu',
  'Tuất',
  'Hợi',
  'Tý',
  'Sửu',
  'Dần',
  'Mão',
  'Thìn',
  'Tỵ',
  'Ngọ',
  'Mùi',
];

export type LunarDate = { day: number; month: number; leap: boolean; yearName: string };

export function toLunarDate(solarDate: string): LunarDate {
  const solar = new Date(solarDate);
  const lunar = getLunarDate(solar.getUTCDate(), solar.getUTCMonth() + 1, solar.getUTCFullYear());
  return {
    day: lunar.day,
    month: lunar.month,
    leap: Boolean(lunar.leap),
    yearName: `${STEMS[lunar.year % 10]} ${BRANCHES[lunar.year % 12]}`,
  };
}
