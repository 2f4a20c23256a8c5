import { TZDate } from '@date-fns/tz';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { followUpTime } from './follow-up-time.ts';

function due(sent: string, workingDays: number, timeZone = 'UTC', back?: string) {
  const awayUntil = back ? new Date(back) : null;
  return followUpTime({ lastSentAt: new Date(sent), workingDays, timeZone, awayUntil }).toISOString();
}

test('a weekend is not counted as silence', () => {
  expect(due('2027-01-07T10:00Z', 3)).toBe('2027-01-12T10:00:00.000Z');
  expect(due('2027-01-09T10:00Z', 1)).toBe('2027-01-11T10:00:00.000Z');
});

test("days are the prospect's own, across a change of the clocks", () => {
  expect(due('2027-01-07T22:00Z', 1, 'Pacific/Auckland')).toBe('2027-01-10T22:00:00.000Z');
  expect(due('2027-03-26T10:00Z', 1, 'Europe/London')).toBe('2027-03-29T09:00:00.000Z');
});

test('an absence postpones the follow-up to the first working morning back, and never hastens it', () => {
  expect(due('2027-01-04T10:00Z', 3, 'UTC', '2027-01-20T00:00Z')).toBe('2027-01-20T09:00:00.000Z');
  expect(due('2027-01-04T10:00Z', 3, 'UTC', '2027-01-16T00:00Z')).toBe('2027-01-18T09:00:00.000Z');
  expect(due('2027-01-04T10:00Z', 3, 'UTC', '2027-01-05T00:00Z')).toBe('2027-01-07T10:00:00.000Z');
});

test('a follow-up always falls on a later working day, after any absence', () => {
  const date = fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
  const silence = fc.record({
    lastSentAt: date,
    workingDays: fc.integer({ min: 1, max: 30 }),
    timeZone: fc.constantFrom('UTC', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'),
    awayUntil: fc.option(date),
  });
  fc.assert(
    fc.property(silence, (input) => {
      const time = followUpTime(input);
      expect([1, 2, 3, 4, 5]).toContain(new TZDate(time, input.timeZone).getDay());
      expect(time > input.lastSentAt && time >= (input.awayUntil ?? time)).toBe(true);
    }),
    { seed: 6 },
  );
});
