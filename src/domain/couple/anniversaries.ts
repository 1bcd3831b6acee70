import { range } from 'es-toolkit';
import { addDays } from '../dates';

const MAX_ANNIVERSARY_YEARS = 60;

/** The dates whose anniversary is `today`. In a common year, 29 February counts on 1 March. */
export function listAnniversaryDates(today: string): string[] {
  const year = Number(today.slice(0, 4));
  const followsMissingLeapDay = today.endsWith('03-01') && addDays(today, -1).endsWith('02-28');
  const monthDays = followsMissingLeapDay ? ['02-29', '03-01'] : [today.slice(5)];
  return range(year - MAX_ANNIVERSARY_YEARS, year).flatMap(earlierYear =>
    monthDays.map(monthDay => `${earlierYear}-${monthDay}`),
  );
}
