export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Fixed, because Vietnam has no daylight saving and Hermes may lack named time zones. */
export const VIETNAM_OFFSET_MS = 7 * HOUR_MS;

export function toVietnamDate(timestamp: number): string {
  return new Date(timestamp + VIETNAM_OFFSET_MS).toISOString().slice(0, 10);
}

/** Converts a date and a time of day in Vietnam to epoch milliseconds. */
export function toTimestamp(date: string, time: string = '00:00'): number {
  return Date.parse(`${date}T${time}:00Z`) - VIETNAM_OFFSET_MS;
}

export function addDays(date: string, dayCount: number): string {
  return toVietnamDate(toTimestamp(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (toTimestamp(endDate) - toTimestamp(startDate)) / DAY_MS;
}

/** A deadline or due date lasts to the end of that day in Vietnam. */
export function hasDatePassed(date: string, now: number): boolean {
  return date < toVietnamDate(now);
}
