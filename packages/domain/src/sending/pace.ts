import { TZDate } from '@date-fns/tz';
import type { MailboxHours } from '../mailboxes/index.ts';

/** Minutes since 1970. Sends are counted by the minute they were scheduled in, however late the run began. */
export type Minute = number;

const HOUR = 60;
export const DAY_MINUTES = 24 * HOUR;

export const minuteOf = (time: Date): Minute => Math.floor(time.getTime() / 60_000);
export const startOfMinute = (minute: Minute): Date => new Date(minute * 60_000);

/**
 * Whether a mailbox may send one more in `minute`, given the minutes of its earlier attempts, oldest first.
 * Any n + 1 sends in a row span at least ⌊60n / rate⌋ minutes. That one rule gives the ceiling of ⌈rate / 60⌉ a
 * minute, the rate in any rolling hour, and even spacing; an idle or missed minute saves nothing up.
 */
export function maySend(ratePerHour: number, attempts: readonly Minute[], minute: Minute): boolean {
  return earliestMinute(ratePerHour, attempts) <= minute;
}

function earliestMinute(ratePerHour: number, attempts: readonly Minute[]): Minute {
  return attempts
    .slice(-ratePerHour)
    .reduce(
      (earliest, attempt, index, recent) =>
        Math.max(earliest, attempt + Math.floor(((recent.length - index) * HOUR) / ratePerHour)),
      0,
    );
}

/** The first minute at which fewer than `cap` attempts lie in the last 24 hours. */
export function capLiftsAt(cap: number, attempts: readonly Minute[]): Minute {
  const oldest = attempts.at(-cap);
  return oldest === undefined ? 0 : oldest + DAY_MINUTES;
}

export function isWithinHours(
  { startHour, endHour, weekdaysOnly }: MailboxHours,
  timeZone: string,
  time: Date,
): boolean {
  const local = new TZDate(time, timeZone);
  const hour = local.getHours();
  if (weekdaysOnly && local.getDay() % 6 === 0) return false;
  return startHour < endHour ? hour >= startHour && hour < endHour : hour >= startHour || hour < endHour;
}

/** The minutes in which the next `count` emails would go. */
export function forecast(
  ratePerHour: number,
  dailyCap: number | null,
  attempts: readonly Minute[],
  from: Minute,
  count: number,
): Minute[] {
  const all = [...attempts];
  for (let sent = 0; sent < count; sent++) {
    all.push(Math.max(from, earliestMinute(ratePerHour, all), dailyCap ? capLiftsAt(dailyCap, all) : 0));
  }
  return all.slice(attempts.length);
}
