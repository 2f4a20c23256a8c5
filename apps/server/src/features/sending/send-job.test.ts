import { afterAll, beforeEach, expect, test } from 'vitest';
import { createRealTransport, transportFor } from '#features/transports';
import { startSmtpServer } from '#testing/smtp-server.ts';
import { addTeam } from '#testing/team.ts';
import { useServer } from '#testing/use-server.ts';
import { runSendJob } from './send-job.ts';

const server = await useServer({ env: { PUBLIC_URL: 'https://approvals.example.com' } });
const smtp = await startSmtpServer();
afterAll(smtp.close);
server.clock.set('2030-03-04T10:00:02Z');

const silence = new Promise(() => {});
const impatient = (services, mailbox) =>
  mailbox.kind === 'real' ? createRealTransport(services, mailbox, 3000) : transportFor(services, mailbox);

async function nextMinutes(count = 1) {
  for (let minute = 0; minute < count; minute++) {
    server.clock.advance(60_000);
    await runSendJob(server.services, impatient);
  }
}

beforeEach(async () => {
  await server.services.db.updateTable('mailboxes').set({ holdReason: 'Its test is over' }).execute();
  smtp.inbox.length = 0;
  smtp.behave = () => {};
});

async function queue(count, settings = {}, mailbox = { smtpUrl: smtp.url }) {
  const team = await addTeam(server, { sendRatePerHour: 60, ...settings }, mailbox);
  const drafts = [];
  for (let made = 0; made < count; made++) drafts.push(await team.approve(await team.addDraft()));
  const outgoing = async () => (await team.api.sending.listOutgoing({ workspaceId: team.workspaceId })).items;
  return { ...team, drafts, outgoing, get: (index = 0) => team.api.drafts.get(drafts[index]) };
}

test('two hours at rates 1, 20, 60, 61 and 200 reach the rate and never pass it, with overlapping runs', async () => {
  const teams = new Map();
  for (const rate of [1, 20, 60, 61, 200])
    teams.set(rate, await queue(2 * rate + 2, { sendRatePerHour: rate }, {}));
  for (let minute = 0; minute < 120; minute++)
    await Promise.all([nextMinutes(), minute % 10 || runSendJob(server.services)]);

  for (const [rate, { workspaceId, drafts }] of teams) {
    const sent = await server.services.db
      .selectFrom('drafts')
      .select(['id', 'sentAt'])
      .where('workspaceId', '=', workspaceId)
      .where('status', '=', 'sent')
      .orderBy('id')
      .execute();
    expect(sent.map(({ id }) => id)).toEqual(drafts.slice(0, 2 * rate).map(({ id }) => id));
    const minutes = sent.map(({ sentAt }) => Math.floor(Date.parse(sentAt) / 60_000));
    const most = (span) =>
      Math.max(
        ...minutes.map((from) => minutes.filter((minute) => minute >= from && minute < from + span).length),
      );
    expect([most(60), most(1)]).toEqual([rate, Math.ceil(rate / 60)]);
  }
}, 300_000);

test('the email is the approved text in both parts, with one-click unsubscribe that only a POST triggers', async () => {
  const team = await queue(0, { postalAddress: '1 High St' }, { smtpUrl: smtp.url, signature: 'Sam <b>' });
  const draft = await team.approve(await team.addDraft({ body: '**Hello** <script>x</script>\n.\nBye' }));
  await nextMinutes();
  const [{ text, html, headers, to }] = smtp.inbox;
  expect(to[0].address).toBe(draft.toEmail);
  expect(text.trim()).toBe(`Hello <script>x</script>\n.\nBye\n\nSam <b>\n\n${draft.footer}`);
  expect(html).toContain('<strong>Hello</strong> &lt;script&gt;');
  const header = (name) => headers.find(({ key }) => key === name).value;
  expect(header('list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');

  const link = server.url + new URL(header('list-unsubscribe').slice(1, -1)).pathname;
  const blocked = async () => (await team.api.doNotContact.list(team)).items.map(({ value }) => value);
  expect([
    (await fetch(link)).status,
    (await fetch(`${link}x`, { method: 'POST' })).status,
    await blocked(),
  ]).toEqual([200, 404, []]);
  await fetch(link, { method: 'POST', body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }) });
  expect(await blocked()).toEqual([draft.toEmail]);
});

test('a temporary refusal backs off without blocking the queue, and keeps its Message-ID', async () => {
  const team = await queue(2);
  smtp.behave = (step) => step === 'data' && '451 4.3.0 Try later';
  await nextMinutes();
  smtp.behave = () => {};
  expect((await team.outgoing())[0].holdReason).toContain('Try later');
  await nextMinutes(2);
  expect(smtp.inbox.map(({ messageId }) => messageId)).toEqual(
    [1, 0].map((index) => `<${team.drafts[index].id}@example.com>`),
  );
});

test("a permanent refusal fails with the provider's words, and Retry queues it again", async () => {
  const team = await queue(1);
  smtp.behave = (step) => step === 'rcpt' && '552 5.2.2 Mailbox full';
  await nextMinutes();
  expect(await team.get()).toMatchObject({
    status: 'failed',
    deliveryUnknown: false,
    failReason: '552 5.2.2 Mailbox full',
  });
  smtp.behave = () => {};
  await team.api.drafts.retry(await team.get());
  await nextMinutes();
  expect(smtp.inbox).toHaveLength(1);
});

test.each([
  ['auth', '535 5.7.8 Bad credentials'],
  ['data', '550 5.4.5 Daily user sending limit exceeded'],
])('a refusal of the mailbox at %s holds it, and fails nothing', async (at, reply) => {
  const team = await queue(2);
  smtp.behave = (step) => step === at && reply;
  await nextMinutes();
  smtp.behave = () => {};
  await nextMinutes();
  expect(await team.outgoing()).toMatchObject(
    Array(2).fill({ status: 'queued', holdReason: expect.stringContaining(reply) }),
  );
  await team.api.mailboxes.release(team.mailbox);
  await nextMinutes();
  expect(smtp.inbox).toHaveLength(1);
});

test('silence before DATA leaves the draft queued, and delays no other mailbox', async () => {
  const slow = await queue(1);
  const quick = await queue(1);
  smtp.behave = (_, detail) => detail === slow.drafts[0].toEmail && silence;
  const run = nextMinutes();
  await expect.poll(() => quick.get()).toMatchObject({ status: 'sent' });
  expect((await slow.get()).status).toBe('sending');
  await run;
  expect((await slow.get()).status).toBe('queued');
});

test('silence after DATA is never sent again by itself, and a reply proves that it went', async () => {
  const team = await queue(1);
  smtp.behave = (step) => step === 'data' && silence;
  await nextMinutes(3);
  const draft = await team.get();
  expect(draft).toMatchObject({ status: 'failed', deliveryUnknown: true });
  await expect(team.api.drafts.retry(draft)).rejects.toThrow('may already have been delivered');
  await expect(team.api.drafts.returnToPending(draft)).rejects.toThrow('may already have been delivered');
  await team.receive({
    from: 'assistant@example.net',
    subject: 'Re: Quick idea',
    text: 'Thanks',
    inReplyTo: smtp.inbox[0].messageId,
  });
  expect([(await team.get()).status, smtp.inbox.length]).toEqual(['sent', 1]);
});

test('a paused agent, sending hours and the daily cap each hold, and say so', async () => {
  const sendingHours = { startHour: 9, endHour: 17, weekdaysOnly: false, zone: 'contact' };
  server.clock.set('2030-03-06T10:00:00Z');
  const team = await queue(3, {}, { smtpUrl: smtp.url, dailyCap: 1, sendingHours });
  await team.api.records.update({
    entity: 'contact',
    id: team.drafts[0].contactId,
    values: { timeZone: 'America/Los_Angeles' },
  });
  expect(await team.outgoing()).toMatchObject([
    { holdReason: expect.stringContaining('Outside sending hours') },
    { expectedAt: '2030-03-06T10:01:00.000Z' },
    {},
  ]);
  await team.api.agents.setPaused({ id: team.agent.id, paused: true });
  await nextMinutes();
  expect((await team.outgoing())[1].holdReason).toBe('Logistics outbound is paused');
  await team.api.agents.setPaused({ id: team.agent.id, paused: false });
  await nextMinutes(3);
  expect(smtp.inbox.map(({ to }) => to[0].address)).toEqual([team.drafts[1].toEmail]);
  expect((await team.outgoing())[1].holdReason).toContain('for the day');
});

test('a spike of bounces holds the mailbox', async () => {
  const team = await queue(6);
  await nextMinutes(5);
  for (const { toEmail } of team.drafts.slice(0, 5))
    await team.receive({
      from: 'postmaster@example.org',
      subject: 'Undeliverable',
      text: `${toEmail} 554 5.7.1 Blocked as spam`,
    });
  await nextMinutes();
  expect((await team.outgoing())[0].holdReason).toContain('5 of its recent emails bounced');
  expect((await team.api.doNotContact.list(team)).items).toEqual([]);
});
