import { sql } from 'kysely';
import { recordChange } from '#features/audit';
import { stopContacting, stopWork } from '#features/drafts';
import type { Actor } from '#platform/http/access.ts';
import { notFound } from '#platform/http/errors.ts';
import type { Tx } from '#platform/services.ts';

/** Removes a person's record, duplicates, mail, drafts and history. Their address stays on the list, or an import would bring them back. */
export async function erase(tx: Tx, actor: Actor, contactId: string): Promise<void> {
  const { db } = tx;
  const { workspaceId } = actor;
  const contacts = db.selectFrom('contacts').where('workspaceId', '=', workspaceId);
  const { email } = await contacts
    .select('email')
    .where('id', '=', contactId)
    .executeTakeFirstOrThrow(() => notFound('contact'));
  const ids = email
    ? (await contacts.select('id').where('email', '=', email).execute()).map(({ id }) => id)
    : [contactId];
  if (email) await stopContacting(tx, workspaceId, [email], 'erased');
  await stopWork(tx, workspaceId, ids, 'Erased');

  await db
    .deleteFrom('threads')
    .where('workspaceId', '=', workspaceId)
    .where(sql<boolean>`(contact_id = any(${ids}::uuid[]) or address = ${email})`)
    .execute();
  await db.deleteFrom('messages').where('contactId', 'in', ids).execute();
  await db
    .updateTable('threads')
    .set({ subagentId: null })
    .where('subagentId', 'in', db.selectFrom('subagents').select('id').where('contactId', 'in', ids))
    .execute();
  await db.deleteFrom('subagents').where('contactId', 'in', ids).execute();
  await db.deleteFrom('activities').where('recordId', 'in', ids).execute();
  await db
    .updateTable('tasks')
    .set({ title: 'Erased', notes: null, deletedAt: tx.now })
    .where('relatedId', 'in', ids)
    .execute();
  const blank = {
    name: '',
    foldedName: '',
    email: null,
    phone: null,
    title: null,
    timeZone: null,
    companyId: null,
    custom: '{}',
  };
  await db
    .updateTable('contacts')
    .set({ ...blank, deletedAt: tx.now })
    .where('id', 'in', ids)
    .execute();
  await recordChange(tx, actor, 'Erased a person on request');
}
