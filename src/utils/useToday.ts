import { useEffect, useState } from 'react';
import { MINUTE_MS, toVietnamDate } from '../domain/dates';

/** Today's date in Vietnam. It changes at midnight on a screen that stays open. */
export function useToday(): string {
  const [today, setToday] = useState(() => toVietnamDate(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setToday(toVietnamDate(Date.now())), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}
