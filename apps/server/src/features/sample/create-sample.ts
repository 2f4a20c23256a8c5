import { createAgent, enroll, updateAgent } from '#features/agents';
import { decideAll, draftSummaries } from '#features/drafts';
import { readPlainMail, receiveMail } from '#features/inbound';
import { createMailbox } from '#features/mailboxes';
import { takeStep } from '#features/outreach';
import { runSendJob } from '#features/sending';
import { createWorkspace } from '#features/workspaces';
import { type DraftWriter, localWriter } from '#features/writers';
import { type Services, transact } from '#platform/services.ts';
import { type Fate, sampleAgents, sampleReplies } from './cast.ts';
import { type Admin, fillCrm } from './fill-crm.ts';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

/** Makes up a figure, as a model might, to show what the checks catch. */
const carelessWriter: DraftWriter = {
  research: localWriter.research,
  async draft(...assignment) {
    const { subject, body } = await localWriter.draft(...assignment);
    return { subject, body: body.replace('Planning routes', 'Planning routes for 120 drivers') };
  },
};

/** Plays a week of work through the real agent loop, send job and inbox, on a clock that starts in the past. */
export async function createSampleWorkspace(present: Services, userId: string): Promise<void> {
  const now = present.clock().getTime();
  let minutesAgo = 0;
  const services: Services = { ...present, clock: () => new Date(now - minutesAgo * MINUTE_MS) };

  const { admin, mailbox, contacts, agents } = await transact(services, async (tx) => {
    const settings = {
      name: 'Harbor Sales',
      postalAddress: 'Harbor Software, 1 Example Street, Exampletown',
      isSample: true,
    };
    const { id: workspaceId } = await createWorkspace(tx, userId, settings);
    const admin: Admin = { workspaceId, userId, role: 'admin' };
    const mailbox = await createMailbox(tx, admin, { address: 'sam@example.com', displayName: 'Sam Reed' });
    const agents = [];
    for (const { name, offer, people } of sampleAgents) {
      agents.push({ people, id: (await createAgent(tx, admin, { name, offer, mailboxId: mailbox.id })).id });
    }
    return { admin, mailbox, agents, contacts: await fillCrm(tx, admin) };
  });
  const { workspaceId } = admin;

  const work = (agentId: string, writer = localWriter): Promise<boolean> =>
    takeStep(services, async () => ({ writer }), { workspaceId, agentId });
  const prospects = (...fates: Fate[]) =>
    agents.flatMap(({ id: agentId, people }) =>
      people
        .filter((person) => fates.includes(person[3]))
        .map(([name]) => ({ agentId, contactId: contacts.get(name)?.id ?? '' })),
    );
  const draftTo = (contactId: string) =>
    draftSummaries(services.db, workspaceId).where('contactId', '=', contactId).executeTakeFirstOrThrow();

  async function play(
    fate: Fate,
    startMinutesAgo: number,
    until: 'drafted' | 'approved' | 'sent',
  ): Promise<void> {
    minutesAgo = startMinutesAgo;
    for (const { agentId, contactId } of prospects(fate)) {
      await transact(services, (tx) => enroll(tx, workspaceId, agentId, [contactId]));
      while (await work(agentId, fate === 'flagged' ? carelessWriter : localWriter));
      minutesAgo -= 17;
      if (until === 'drafted') continue;
      const { id, version } = await draftTo(contactId);
      await transact(services, (tx) =>
        decideAll(tx, workspaceId, [{ id, version, action: 'approve', userId }]),
      );
      if (until === 'sent') await runSendJob(services);
      else await transact(services, (tx) => updateAgent(tx, workspaceId, agentId, { state: 'paused' }));
    }
  }

  await play('silent', 7 * DAY_MINUTES, 'sent');
  await play('replied', DAY_MINUTES, 'sent');
  await play('flagged', 190, 'drafted');
  await play('sent', 170, 'sent');
  await play('pending', 110, 'drafted');
  await play('held', 40, 'approved');
  for (const [index, { agentId, contactId }] of prospects('replied').entries()) {
    minutesAgo = 95 - 40 * index;
    const { toEmail, subject, messageId } = await draftTo(contactId);
    const reply = {
      from: toEmail,
      subject: `Re: ${subject}`,
      text: sampleReplies.at(-1 - index) ?? '',
      inReplyTo: messageId ?? undefined,
    };
    await receiveMail(services, mailbox, readPlainMail(reply));
    while (await work(agentId));
  }
}
