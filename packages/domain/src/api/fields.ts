import * as z from 'zod';

export const Id = z.guid('must be an id').toLowerCase();

export const Time = z.iso.datetime({ offset: true, error: 'must be an ISO 8601 time' });

export const Email = z
  .string('Enter an email address')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .regex(/^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@(?:[a-z0-9-]+\.)+[a-z0-9-]{2,}$/, 'Enter a valid email address');

export const WebUrl = z.url({ protocol: /^https?$/, error: 'Enter an http or https address' }).max(2000);

export const TimeZone = z.string().max(64).refine(isTimeZone, 'Enter a time zone such as Europe/Berlin');

export function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, `Use at most ${String(max).replace(/\B(?=(\d{3})+$)/g, ',')} characters`);
}

export function requiredText(max: number): z.ZodString {
  return text(max).min(1, 'Required');
}

/** A name or subject: it may end up in a mail header, where a line break would start another. */
export function line(max: number): z.ZodString {
  return requiredText(max).regex(/^[^\r\n]*$/, 'Keep this on one line');
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
