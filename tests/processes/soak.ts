import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { CLI, startProcess } from '../../apps/server/src/testing/process.ts';
import { startSmtpServer } from '../../apps/server/src/testing/smtp-server.ts';
import { addTeam } from '../../apps/server/src/testing/team.ts';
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
  await Promise.all(
    Array.from({ length: mailboxes }, async () => {
      const team = await addTeam(server, { sendRatePerHour: RATE }, { smtpUrl: smtp.url, dailyCap: 5000 });
      await team.addDraft();
      for (let made = 0; made < sends / mailboxes; made++)
        approved.add((await team.approve(await team.addDraft())).toEmail);
    }),
  );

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

  const received = smtp.inbox.map(({ to }) => to[0].address);
  const reached = new Set(received);
  const drafts = await query(
    sql`select to_email, status, delivery_unknown from drafts where decided_by is not null`,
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
    unapproved: received.filter((address) => !approved.has(address)).length,
    overRate: overRate.length,
    lost:
      approved.size -
      drafts.filter(
        ({ toEmail, status, deliveryUnknown }) =>
          deliveryUnknown || (status === 'sent' && reached.has(toEmail)),
      ).length,
  };
}
