import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  forecast,
  markdownToHtml,
  markdownToText,
  maySend,
  parseTypedNumber,
  planReminders,
  sectionOf,
  transitions,
} from './index.ts';

const seeded = { seed: 1 };
afterEach(() => vi.unstubAllEnvs());

test('whenever runs happen or are missed, no hour passes the rate and no minute its ceiling', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 200 }),
      fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 100, maxLength: 150 }),
      (rate, gaps) => {
        const sent = [];
        let minute = 1000;
        for (const gap of gaps) for (minute += gap; maySend(rate, sent, minute); ) sent.push(minute);
        const perMinute = Math.ceil(rate / 60);
        expect(
          sent.every((at, index) => !(sent[index + rate] < at + 60) && sent[index + perMinute] !== at),
        ).toBe(true);
      },
    ),
    seeded,
  );
});

test('at 20 an hour, one goes every third minute, until the daily cap', () => {
  expect(forecast(20, 3, [], 100, 4)).toEqual([100, 103, 106, 1540]);
});

test("a draft is queued only by a person's approval, or again after one", () => {
  const ways = Object.entries(transitions).filter(([, { to }]) => to === 'queued');
  expect(Object.fromEntries(ways.map(([move, { from }]) => [move, from]))).toEqual({
    approve: ['pending'],
    release: ['sending'],
    retry: ['failed'],
  });
});

test.each([
  ['America/Los_Angeles', '2027-03-14T00:30-08:00', '2027-03-14T23:59-07:00', '2027-03-15T00:00-07:00'],
  ['America/Los_Angeles', '2027-11-07T00:30-07:00', '2027-11-07T23:59-08:00', '2027-11-08T00:00-08:00'],
  ['Asia/Kolkata', '2027-01-06T00:10+05:30', '2027-01-06T23:59+05:30', '2027-01-07T00:00+05:30'],
  ['Pacific/Auckland', '2027-04-04T00:30+13:00', '2027-04-04T23:59+12:00', '2027-04-05T00:00+12:00'],
])('task sections follow the day in %s from %s', (zone, now, lastMinute, midnight) => {
  vi.stubEnv('TZ', zone);
  const sections = ['2020-01-01T00:00Z', lastMinute, midnight].map((dueAt) =>
    sectionOf({ dueAt, doneAt: null }, new Date(now)),
  );
  expect(sections).toEqual(['Overdue', 'Today', 'Upcoming']);
});

test('the soonest 60 reminders are planned, and none that is past or done', () => {
  const task = (minutes, more) => ({
    dueAt: new Date(minutes * 60_000).toISOString(),
    reminderMinutes: 15,
    done: false,
    ...more,
  });
  const tasks = [
    task(10),
    task(16, { done: true }),
    task(17, { reminderMinutes: null }),
    ...Array.from({ length: 70 }, (_, n) => task(89 - n)),
  ];
  expect(planReminders(tasks, new Date(0)).map(({ at }) => at / 60_000)).toEqual(
    Array.from({ length: 60 }, (_, n) => 5 + n),
  );
});

test('a number with its marks in the wrong places is refused, not misread', () => {
  expect([
    parseTypedNumber('1,5', '.'),
    parseTypedNumber('1.5', ','),
    parseTypedNumber('-', '.'),
    parseTypedNumber('0', '.'),
  ]).toEqual([null, null, null, 0]);
});

test('Markdown becomes only our own tags, whatever is in it', () => {
  const piece = fc.constantFrom(
    '<img src=x onerror=y>',
    '[a](javascript:b)',
    '![a](http://x.test/p)',
    '**',
    '\n',
    '> ',
    '- ',
    '`',
    '"',
    '[a](http://x.test/"a)',
    '&lt;b&gt;',
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const rest = markdownToHtml(pieces.join('')).replace(
        /<\/?(?:p|br|strong|em|s|code|blockquote|a)(?: (?:style="[^"]*"|href="http:[^"]*"))?>/g,
        '',
      );
      expect(rest).not.toMatch(/[<>]/);
    }),
    seeded,
  );
});

test('the plain part keeps line breaks, lists and link targets', () => {
  expect(markdownToText('Hi **Dana** &amp; co,\nsee [this](https://x.test).\n\n1. One\n2. ~5 to ~8')).toBe(
    'Hi Dana & co,\nsee this (https://x.test).\n\n1. One\n2. ~5 to ~8',
  );
});
