import type { CallInput } from '@approval/domain';
import { sql } from 'kysely';
import { findOpenSubagent, lockContacts, noNextStep, updateSubagent } from '#features/agents';
import { recordChange } from '#features/audit';
import type { StoredMessage } from '#features/mail';
import { planFollowUp } from '#features/outreach';
import type { Actor } from '#platform/http/access.ts';
import { refusal } from '#platform/http/errors.ts';
import type { Tx } from '#platform/services.ts';
import { applyEffects } from './effects.ts';

/** Takes off the list those whom this very message put there, and reopens the conversation that it closed. */
async function unblock(tx: Tx, actor: Actor, message: StoredMessage, addresses: string[]): Promise<void> {
  const { workspaceId, contactId, threadId, receivedAt } = message;
  const removed = await tx.db
    .deleteFrom('doNotContact')
    .where('workspaceId', '=', workspaceId)
    .where('value', 'in', addresses)
    .where(sql<boolean>`reason in ('opt_out', 'complaint', 'dead_address') and created_at = ${receivedAt}`)
    .returning('value')
    .execute();
  if (removed.length === 0) return;
  await recordChange(tx, actor, 'Corrected a message, which took its sender off the do-not-contact list');
  if (!contactId || (await findOpenSubagent(tx.db, workspaceId, contactId))) return;
  await tx.db
    .updateTable('subagents')
    .set({ stage: 'sent', closedReason: null })
    .where('id', '=', tx.db.selectFrom('threads').select('subagentId').where('id', '=', threadId))
    .execute();
}

/** If no other reply waits for an answer, the conversation is back to waiting on the prospect. */
async function withdrawReply(tx: Tx, { id, workspaceId, contactId, threadId }: StoredMessage): Promise<void> {
  await tx.db.deleteFrom('activities').where('id', '=', id).execute();
  const last = await tx.db
    .selectFrom('messages')
    .select('direction')
    .where('threadId', '=', threadId)
    .where(sql<boolean>`(direction = 'out' or kind = 'reply')`)
    .orderBy('receivedAt', 'desc')
    .orderBy('id', 'desc')
    .executeTakeFirst();
  if (last?.direction === 'in') return;
  const subagent = contactId ? await findOpenSubagent(tx.db, workspaceId, contactId) : undefined;
  await tx.db
    .updateTable('threads')
    .set({ waitingOn: last && subagent ? 'them' : 'none' })
    .where('id', '=', threadId)
    .execute();
  if (subagent?.stage !== 'replied') return;
  await updateSubagent(tx, subagent.id, { stage: last ? 'sent' : 'waiting', ...noNextStep });
  if (last) await planFollowUp(tx, subagent.id);
}

export async function reclassify(
  tx: Tx,
  actor: Actor,
  { id, kind, optOut = false }: CallInput<'inbound.reclassify'>,
): Promise<StoredMessage> {
  const before = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (before.direction === 'out') throw refusal('CONFLICT', 'Only received mail has a kind');
  const isOptOut = optOut || kind === 'complaint';
  if (before.kind === kind && before.optOut === isOptOut) return before;

  const contactIds = before.contactId ? [before.contactId] : [];
  await lockContacts(tx, contactIds);
  const contact = await tx.db
    .selectFrom('contacts')
    .select('email')
    .where('id', '=', before.contactId)
    .executeTakeFirst();
  const addresses = [contact?.email ?? before.from, ...(before.kind === 'reply' ? [before.from] : [])];
  const message = await tx.db
    .updateTable('messages')
    .set({ kind, optOut: isOptOut })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!isOptOut) await unblock(tx, actor, message, addresses);
  if (before.kind === 'reply' && kind !== 'reply') await withdrawReply(tx, message);
  // Dated as the message, so that a second correction can find what this one did.
  await applyEffects(isOptOut ? { ...tx, now: new Date(message.receivedAt) } : tx, message, {
    contactIds,
    addresses,
    deadAddress: false,
    backAt: null,
  });
  return message;
}
