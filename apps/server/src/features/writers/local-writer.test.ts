import { DraftText } from '@approval/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { greeting } from './greeting.ts';
import { localWriter } from './local-writer.ts';
import { dana, firstEmail } from './testing/assignment.ts';

async function write(contact = dana, changes = {}, keep = (_note) => true) {
  const notes = (await localWriter.research(contact)).filter(keep);
  return { notes, ...(await localWriter.draft(contact, notes, { ...firstEmail, ...changes })) };
}

test('opens with the news of a sample company, then the offer as the admin wrote it', async () => {
  const { subject, body } = await write();
  expect(subject).toBe('Quick idea for the Leeds depot');
  expect(body).toMatch(/^Hi Dana,\n\nSaw that Northwind opened a second depot in Leeds/);
  expect(body).toContain(firstEmail.brief.offer);
});

test.each([
  ['a real company of the same name', { company: { name: 'Northwind', domain: 'northwind.com' } }],
  ['a real address filed under a sample company', { email: 'dana@northwind.com' }],
])('%s gets the CRM record and no sample news', async (_name, changes) => {
  const { notes, body } = await write({ ...dana, ...changes });
  expect(notes.map((note) => note.excerpt)).toEqual(['Dana Whitfield, COO, Northwind']);
  expect(body).not.toMatch(/Leeds|\d/);
});

test('a story whose note was recalled is not told', async () => {
  const { subject, body } = await write(dana, {}, (note) => !note.excerpt.includes('Leeds'));
  expect(subject + body).not.toContain('Leeds');
  expect(body).toContain('85 vans');
});

test('follow-ups repeat no paragraph of the earlier emails', async () => {
  const thread = [];
  for (const kind of ['first', 'follow_up', 'follow_up']) {
    thread.push({ from: 'us', text: (await write(dana, { kind, thread })).body });
  }
  const paragraphs = thread.flatMap(({ text }) => text.split('\n\n').slice(1, -1));
  expect(new Set(paragraphs).size).toBe(paragraphs.length);
});

test('a rewrite differs, can be shorter, and never quotes the note', async () => {
  const first = await write();
  const other = await write(dana, { rewrite: { ...first, note: 'She is hard work' } });
  const shorter = await write(dana, { rewrite: { ...first, note: 'Shorter please' } });
  expect(other.body).not.toBe(first.body);
  expect(other.body).not.toContain('hard work');
  expect(shorter.body).not.toContain('within a week');
});

test('a no is answered without another pitch', async () => {
  const thread = [{ from: 'them', text: 'Not interested in a call, thanks.' }];
  expect((await write(dana, { kind: 'answer', thread })).body).not.toMatch(/call|talk|\?/);
});

test.each([
  ['Tomás Ferreira', 'Hi Tomás,'],
  ['Dr. Ingrid Halvorsen', 'Hi Ingrid,'],
  ['Whitfield, Dana', 'Hi Dana,'],
  ['Ravi Shah, PhD', 'Hi Ravi,'],
  ['Ms Okonkwo', 'Hello,'],
  ['J. Berg', 'Hello,'],
  ['dana@example.org', 'Hello,'],
])('%s is greeted with "%s"', (name, expected) => {
  expect(greeting(name, 'Hi')).toBe(expected);
});

test('any CRM record gives a valid email', async () => {
  const name = fc.string({ minLength: 1, maxLength: 200, size: 'max' });
  const property = fc.asyncProperty(name, name, async (person, company) => {
    const draft = await write({ ...dana, name: person, company: { name: company, domain: null } });
    expect(DraftText.safeParse(draft).success).toBe(true);
  });
  await fc.assert(property, { seed: 2 });
});
