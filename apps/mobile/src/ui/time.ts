import { create } from 'zustand';

const MINUTE_MS = 60_000;

/** Changes at the start of each minute, and so at midnight. */
const useMinute = create<number>(() => Date.now());
(function tickAtNextMinute(): void {
  setTimeout(
    () => {
      useMinute.setState(Date.now(), true);
      tickAtNextMinute();
    },
    MINUTE_MS - (Date.now() % MINUTE_MS),
  );
})();

export function useNow(): Date {
  useMinute();
  return new Date();
}

const clock = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const day = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dayOfYear = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

export function formatDay(time: string | Date, now: Date = new Date()): string {
  const date = new Date(time);
  return (date.getFullYear() === now.getFullYear() ? day : dayOfYear).format(date);
}

/** The time alone for today, and with its day otherwise. */
export function formatWhen(time: string, now: Date = new Date()): string {
  const date = new Date(time);
  return date.toDateString() === now.toDateString()
    ? clock.format(date)
    : `${formatDay(date, now)}, ${clock.format(date)}`;
}

export function formatAge(time: string, now: Date): string {
  const minutes = Math.floor((now.getTime() - Date.parse(time)) / MINUTE_MS);
  if (minutes < 1) return 'now';
  if (minutes < 60) return `${minutes} min`;
  return minutes < 24 * 60 ? `${Math.floor(minutes / 60)} h` : `${Math.floor(minutes / (24 * 60))} d`;
}
