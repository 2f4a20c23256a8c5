import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkDraft, findEvidence, whatChanged } from './index.ts';
import { context } from './testing/labelled-drafts.ts';
import { scoreChecks } from './testing/score.ts';

test('nine faults in ten are flagged, no clean draft is stopped, and few are questioned', () => {
  const { faulty, clean, missed, stopped, questioned } = scoreChecks();
  expect(missed.length / faulty).toBeLessThanOrEqual(0.1);
  expect(stopped).toEqual([]);
  expect(questioned.length / clean).toBeLessThanOrEqual(1 / 8);
});

test('every flag points at words within its text', () => {
  const piece = fc.constantFrom(
    'Hi ',
    'Tom',
    ',',
    '\n',
    ' ',
    '{{a}}',
    '12',
    '%',
    '[a.com](http://b.com)',
    'Subject:',
    '😀',
    'É',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      const text = { subject: pieces.slice(0, 3).join(''), body: pieces.join('') };
      for (const { span } of checkDraft(text, context, new Date('2027-01-06'))) {
        expect(span.start >= 0 && span.start < span.end && span.end <= text[span.field].length).toBe(true);
      }
    }),
    { seed: 1 },
  );
});

test('evidence is a phrase shared with a note, not filler', () => {
  const text = 'You opened a second depot, and it is in the north.';
  const found = findEvidence(text, [
    { id: 'n', excerpt: 'Acme opened a second depot. So it is in the news.' },
  ]);
  expect(found.map(({ start, end }) => text.slice(start, end))).toEqual(['opened a second depot']);
});

test('what changed leaves out most of what did not', () => {
  const same = 'word '.repeat(50);
  const pieces = whatChanged(`${same}old`, `${same}new`);
  expect(pieces.map(({ change }) => change)).toEqual([null, 'removed', 'added']);
  expect(pieces[0].text.length).toBeLessThan(50);
});
