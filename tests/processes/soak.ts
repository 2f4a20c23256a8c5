import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { CLI, startProcess } from '../../apps/server/src/testing/process.ts';
import { startSmtpServer } from '../../apps/server/src/testing/smtp-server.ts';
import { addTeam } from '../../apps/server/src/testing/team.ts';
import { seed as seedWorkspace } from '../../bench/seed.ts';
import { setStage } from '../../bench/stage.ts';
import type { Postgres } from '../../scripts/postgres.ts';
import { seededRandom } from '../faults/seeded-random.ts';

const RATE = 200;
const MINUTE_MS = 1000;
const LONGEST_MS = 10 * 60_000;

/** Sends through three processes on a fast clock, while they are killed and PostgreSQL crashes at random. */
export async function soak(
  postgres: Postgres,
  { sends, mailboxes, seed }: { sends: number; mailboxes: number; seed: number },
) {
  const random = seededRandom(seed);
  const smtp = await startSmtpServer();
  const { server, env, close } = await setStage(postgres);
  const approved = new Set<string>();
  for (let made = 0; made < mailboxes; made++) {
    const team = await addTeam(server, { sendRatePerHour: RATE }, { smtpUrl: smtp.url, dailyCap: 5000 });
    await seedWorkspace(server.services, team, {
      contacts: sends / mailboxes,
      messages: 0,
      pending: sends / mailboxes,
    });
    // The newest draft, which the others were copied from, stays unapproved.
    const drafts = await server.services.db
      .selectFrom('drafts')
      .select(['id', 'version'])
      .where('workspaceId', '=', team.workspaceId)
      .where('toEmail', 'like', 'p%')
      .execute();
    for (const { id } of await Promise.all(drafts.map(team.approve))) approved.add(id);
  }

  const start = () =>
    startProcess({ ...env, QUIET: '1', EPOCH: String(epoch), MINUTE_MS: String(MINUTE_MS) }, [
      join(CLI, '../testing/fast-server.ts'),
    ]);
  const epoch = Date.now();
  const processes = await Promise.all([start(), start(), start()]);
  const query = async (statement) => (await statement.execute(server.services.db)).rows;
  const isDone = () =>
    query(sql`select 1 from drafts where status in ('queued', 'sending') limit 1`).then(
      (rows) => rows.length === 0,
      () => false,
    );
  let faults = 0;
  while (!(await isDone()) && Date.now() < epoch + LONGEST_MS) {
    await sleep(500 + random() * 2000);
    const victim = Math.floor(random() * processes.length);
    if (faults++ % 5 === 1) postgres.crashAndRestart();
    await processes[victim].kill();
    processes[victim] = await start();
  }
  await Promise.all(processes.map(({ kill }) => kill()));

  const received = smtp.inbox.map(({ messageId }) => messageId.slice(1, messageId.indexOf('@')));
  const reached = new Set(received);
  const drafts = await query(
    sql`select id, status, delivery_unknown from drafts where decided_by is not null`,
  );
  const overRate = await query(sql`
    select 1 from (
      select count(*) over (partition by mailbox_id order by minute range 59 preceding) as hourly,
        count(*) over (partition by mailbox_id, minute) as minutely
      from send_attempts where outcome <> 'not_accepted') counted
    where hourly > ${RATE} or minutely > ${Math.ceil(RATE / 60)}`);
  await Promise.all([close(), smtp.close()]);
  return {
    received: received.length,
    faults,
    deliveryUnknown: drafts.filter(({ deliveryUnknown }) => deliveryUnknown).length,
    duplicated: received.length - reached.size,
    unapproved: received.filter((id) => !approved.has(id)).length,
    overRate: overRate.length,
    lost:
      approved.size -
      drafts.filter(
        ({ id, status, deliveryUnknown }) => deliveryUnknown || (status === 'sent' && reached.has(id)),
      ).length,
  };
}
