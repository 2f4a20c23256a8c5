import { capLiftsAt, isWithinHours, type Minute, minuteOf } from '@approval/domain';
import { sql } from 'kysely';
import type { StoredMailbox } from '#features/transports';
import type { Db } from '#platform/database/db.ts';

export type Pace = { sendRatePerHour: number; timeZone: string };

export function getPace(db: Db, workspaceId: string): Promise<Pace> {
  return db
    .selectFrom('workspaces')
    .select(['sendRatePerHour', 'timeZone'])
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
}

/** What decides whether a queued draft may go now. */
export type Waiting = {
  id: string;
  queuedAt: string;
  agentName: string;
  isPaused: boolean;
  timeZone: string | null;
  notBefore: string | null;
  failReason: string | null;
};

export async function readQueue(
  db: Db,
  mailboxId: string,
  limit: number,
  after?: Waiting,
): Promise<Waiting[]> {
  const { rows } = await sql<Waiting>`
    select d.id, d.queued_at, a.name as agent_name, a.state = 'paused' as is_paused, d.not_before, d.fail_reason,
      (select time_zone from contacts where id = d.contact_id)
    from drafts d join agents a on a.id = d.agent_id
    where d.mailbox_id = ${mailboxId} and d.status = 'queued'
      ${after ? sql`and (d.queued_at, d.id) > (${after.queuedAt}, ${after.id})` : sql``}
    order by d.queued_at, d.id limit ${limit}`.execute(db);
  return rows;
}

export function mailboxHold(mailbox: StoredMailbox, attempts: Minute[], now: Date): string | null {
  if (mailbox.holdReason)
    return `${mailbox.address} is held until an admin releases it. ${mailbox.holdReason}`;
  if (mailbox.kind === 'real' && capLiftsAt(mailbox.dailyCap, attempts) > minuteOf(now)) {
    return `${mailbox.address} has sent its ${mailbox.dailyCap} emails for the day`;
  }
  return null;
}

/** A held draft never blocks those behind it. */
export function draftHold(
  draft: Omit<Waiting, 'id' | 'queuedAt'>,
  mailbox: StoredMailbox,
  { timeZone }: Pace,
  now: Date,
): string | null {
  if (draft.isPaused) return `${draft.agentName} is paused`;
  const hours = mailbox.kind === 'real' ? mailbox.sendingHours : null;
  const zone = (hours?.zone === 'contact' && draft.timeZone) || timeZone;
  if (hours && !isWithinHours(hours, zone, now)) {
    return `Outside sending hours (${hours.weekdaysOnly ? 'weekdays ' : ''}${hours.startHour}:00–${hours.endHour}:00, ${zone})`;
  }
  return draft.notBefore && new Date(draft.notBefore) > now
    ? `Trying again later: ${draft.failReason}`
    : null;
}
