import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { runSendJob } from '#features/sending';
import { addTeam } from '#testing/team.ts';
import { useServer } from '#testing/use-server.ts';
import { isOptOut } from './reading/opt-out.ts';
import { splitReply } from './reading/quotes.ts';
import { readPlainMail, readRawMail } from './reading/read-mail.ts';

const server = await useServer();

test.each([
  'Remove me from this mailing list.',
  'Kindly unsubscribe me.',
  'No thanks, please stop.',
  "Don't email me again",
  'I would like to opt out.',
  'Please take my name off your database',
  'I do not wish to receive any further emails.',
  'Put me on your do-not-contact list',
  'Bitte nehmen Sie mich aus Ihrem Verteiler.',
  'Kontaktieren Sie mich nicht mehr.',
  'Ne me contactez plus.',
  'Merci de ne plus me contacter',
  'Quiero darme de baja.',
  'Dejen de escribirme, por favor.',
  'Not interested - unsubscribe',
])('an opt-out: %s', (text) => expect(isOptOut('Re: Hello', text)).toBe(true));

test.each([
  'No need to remove me, this is useful.',
  'Can our customers opt out of these messages?',
  'Please remove me from the invite and add Jo.',
  "Don't contact me before March.",
  'We had to stop the project.',
  'Not interested at the moment.',
  'Sounds good.\n\nTo unsubscribe from our newsletter click here',
])('no opt-out: %s', (text) => expect(isOptOut('Re: Hello', text)).toBe(false));

test.each([
  [
    'auto_reply',
    'a@example.org',
    'Re: Hello',
    'I am out of the office until Monday. For urgent matters call Jo.',
  ],
  ['reply', 'a@example.org', 'Re: Hello', "I'm on holiday until Monday, but this sounds good."],
  ['reply', 'a@example.org', 'Re: Hello', 'Your last attachment could not be delivered to me.'],
  [
    'delay',
    'MAILER-DAEMON@example.org',
    'Warning: still waiting',
    'This is a warning only. We will keep trying.',
  ],
  ['bounce', 'postmaster@example.org', 'Unzustellbar: Hello', 'x@example.org 550 5.2.2 over quota'],
])('%s without any standard header (%#)', (kind, from, subject, text) => {
  expect(readPlainMail({ from, subject, text })).toMatchObject({ kind, deadAddress: false });
});

test('no word is lost between the reply and its quoted history', () => {
  const line = fc.constantFrom(
    '',
    'Yes.',
    '> old',
    'On 5 Jan 2027, Sam wrote:',
    'From: a',
    'To: b',
    'Subject: c',
    '--- Original Message ---',
    'Am Montag',
  );
  const words = (text) => text.split(/\s+/).filter(Boolean).sort();
  fc.assert(
    fc.property(fc.array(line, { maxLength: 15 }), (lines) => {
      const { text, quoted } = splitReply(lines.join('\n'));
      expect(words(`${text} ${quoted}`)).toEqual(words(lines.join(' ')));
    }),
    { seed: 1 },
  );
});

test.each(['\n', '-', '> ', 'On 1 ', 'From: a\n', ' '])(
  'a megabyte of %j is read, not stalled on',
  async (unit) => {
    const mail = await readRawMail(
      Buffer.from(`From: a@example.org\n\nHello\n${unit.repeat(1_000_000 / unit.length)}`),
    );
    expect(mail.text).toMatch(/^Hello/);
  },
);

test('the endpoint wants its own token and a real message, and takes a repeat only once', async () => {
  const team = await addTeam(server);
  const stranger = await fetch(`${server.url}/api/v1/inbound/${team.mailbox.id}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${await team.admin.token()}` },
  });
  expect([
    stranger.status,
    (await team.receive('no headers at all')).status,
    (await team.receive({ from: 'x' })).status,
  ]).toEqual([401, 400, 400]);
  const raw =
    'From: x@example.net\nSubject: Hi\nContent-Type: multipart/mixed; boundary=b\n\n--b\nContent-Type: text/html\n\n<p>New\0</p><blockquote>Old</blockquote>\n--b\nContent-Type: application/pdf; name=plan.pdf\n\nx\n--b--';
  expect(await Promise.all([team.receive(raw), team.receive(raw)])).toMatchObject(
    Array(2).fill({ kind: 'reply', text: 'New' }),
  );
  const { items } = await team.api.mail.listThreads(team);
  expect((await team.api.mail.listMessages({ threadId: items[0].id })).items).toMatchObject([
    { quotedText: '> Old', attachments: ['plan.pdf'] },
  ]);
  expect(items).toHaveLength(1);
});

test('a person can correct a classification, both ways', async () => {
  const team = await addTeam(server);
  const { toEmail, subagentId } = await team.approve(await team.addDraft());
  await runSendJob(server.services);
  await team.receive({ from: toEmail, subject: 'Automatic reply', text: 'Hello' });
  const [{ id: threadId }] = (await team.api.mail.listThreads(team)).items;
  const { id } = (await team.api.mail.listMessages({ threadId })).items[1];
  async function correct(kind, optOut) {
    await team.member.api.inbound.reclassify({ id, kind, optOut });
    return [
      (await team.api.subagents.get({ id: subagentId })).stage,
      (await team.api.mail.getThread({ id: threadId })).waitingOn,
      (await team.api.doNotContact.list(team)).items.length,
    ];
  }
  expect(await correct('reply')).toEqual(['replied', 'us', 0]);
  expect(await correct('reply', true)).toEqual(['closed', 'none', 1]);
  expect(await correct('auto_reply')).toEqual(['sent', 'them', 0]);
});
