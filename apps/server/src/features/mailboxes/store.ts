import type { StoredMailbox } from '#features/transports';
import type { Db } from '#platform/database/db.ts';
import { notFound } from '#platform/http/errors.ts';
import type { Services } from '#platform/services.ts';
import { sendSystemMail } from '#platform/system-mail.ts';

export function getMailbox(db: Db, id: string): Promise<StoredMailbox> {
  return db
    .selectFrom('mailboxes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('mailbox'));
}

/** Writes only when the news differs or is a minute old, since each write reaches every open app. */
export async function reportSync({ db, clock }: Services, id: string, problem: string | null): Promise<void> {
  const now = clock();
  await db
    .updateTable('mailboxes')
    .set({ syncError: problem, ...(problem === null && { syncedAt: now }) })
    .where('id', '=', id)
    .where(({ or, eb }) =>
      or([
        eb('syncError', 'is distinct from', problem),
        eb('syncedAt', 'is', null),
        eb('syncedAt', '<', new Date(now.getTime() - 60_000).toISOString()),
      ]),
    )
    .execute();
}

/** Stops all sending from a mailbox until an admin releases it, and tells the admins. */
export async function holdMailbox(
  services: Services,
  { id, workspaceId, address }: StoredMailbox,
  reason: string,
): Promise<void> {
  const { db } = services;
  const held = await db
    .updateTable('mailboxes')
    .set({ holdReason: reason })
    .where('id', '=', id)
    .where('holdReason', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!held) return;
  const admins = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('email')
    .where('workspaceId', '=', workspaceId)
    .where('role', '=', 'admin')
    .execute();
  const subject = `${address} has stopped sending`;
  for (const { email } of admins) {
    const text = `${subject}: ${reason}\nIts approved emails wait until you release it under Mailboxes in the console.`;
    await sendSystemMail(services, { to: email, subject, text }).catch((err) =>
      services.log.error({ err }, 'An admin could not be told of a hold'),
    );
  }
}
