import type { Agent } from 'node:https';
import type { PushMessage } from '@approval/domain';
import { sql } from 'kysely';
import { readCounts } from '#platform/database/counts.ts';
import { defineQueue } from '#platform/jobs/jobs.ts';
import type { Services } from '#platform/services.ts';
import { isTicketGone, push } from './push-services.ts';

/** News is told once it has been quiet this long, or has waited the longest wait, so a burst is one notification. */
const QUIET_MS = 20_000;
const LONGEST_WAIT_MS = 5 * 60_000;
/** Expo asks for this much time before its receipts are read. */
const RECEIPT_AFTER_SECONDS = 15 * 60;

export const receipts = defineQueue<{ ticket: string; address: string }>('push-receipts');

type News = { workspaceId: string; topic: PushMessage['topic']; threadIds: string[] };

async function forget({ db }: Services, address: string): Promise<void> {
  await db.deleteFrom('pushTargets').where('address', '=', address).execute();
}

export async function readReceipt(
  services: Services,
  { ticket, address }: { ticket: string; address: string },
): Promise<void> {
  if (await isTicketGone(services, ticket)) await forget(services, address);
}

async function describe(
  { db }: Services,
  { workspaceId, topic, threadIds }: News,
): Promise<PushMessage | null> {
  if (topic === 'replies') {
    const title = threadIds.length === 1 ? 'A prospect replied' : `${threadIds.length} prospects replied`;
    return {
      topic,
      workspaceId,
      title,
      body: 'Tap to read.',
      path: threadIds.length === 1 ? `/threads/${threadIds[0]}` : '/mail',
    };
  }
  const { pending } = await readCounts(db, workspaceId);
  return pending > 0
    ? {
        topic,
        workspaceId,
        title: pending === 1 ? '1 draft is waiting' : `${pending} drafts are waiting`,
        body: 'Tap to review.',
        path: '/',
      }
    : null;
}

/** Triggers gather the news; deleting it here makes one process, once, its teller. */
export async function announceNews(services: Services, webAgent?: Agent): Promise<void> {
  const { db, clock, log, jobs } = services;
  const ago = (ms: number): Date => new Date(clock().getTime() - ms);
  const { rows } = await sql<News>`
    with told as (
      delete from push_news where (workspace_id, topic) in (
        select workspace_id, topic from push_news group by 1, 2
        having max(at) <= ${ago(QUIET_MS)} or min(at) <= ${ago(LONGEST_WAIT_MS)})
      returning *)
    select workspace_id, topic, json_agg(distinct thread_id) as thread_ids from told group by 1, 2`.execute(
    db,
  );

  for (const news of rows) {
    const message = await describe(services, news);
    if (!message) continue;
    const devices = await db
      .selectFrom('pushTargets')
      .innerJoin('sessions', 'sessions.id', 'pushTargets.sessionId')
      .innerJoin('memberships', (join) =>
        join
          .onRef('memberships.userId', '=', 'sessions.userId')
          .on('memberships.workspaceId', '=', news.workspaceId),
      )
      .select(['address', 'target'])
      .where('pushTargets.workspaceId', '=', news.workspaceId)
      .where(news.topic, '=', true)
      .execute();
    await Promise.all(
      devices.map(async ({ address, target }) => {
        const result = await push(services, target, message, webAgent).catch((err) =>
          log.warn({ err }, 'A push was not sent'),
        );
        if (result === 'gone') await forget(services, address);
        else if (typeof result === 'object')
          await jobs.send(db, receipts, { ...result, address }, { startAfter: RECEIPT_AFTER_SECONDS });
      }),
    );
  }
}
