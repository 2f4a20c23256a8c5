import type { WaitingOn } from '@approval/domain';
import type { Insertable, Selectable } from 'kysely';
import type { Db } from '#platform/database/db.ts';
import type { Tables } from '#platform/database/tables/index.ts';
import { newId } from '#platform/ids.ts';
import type { Tx } from '#platform/services.ts';

export type StoredMessage = Selectable<Tables['messages']>;

type Filing = {
  /** Null starts a thread. */
  threadId: string | null;
  subagent: { id: string; agentId: string } | null;
  /** Null leaves it as it is. */
  waitingOn: WaitingOn | null;
};

const SNIPPET_CHARACTERS = 140;

export async function fileMessage(
  tx: Tx,
  message: Omit<Insertable<Tables['messages']>, 'id' | 'threadId' | 'read' | 'receivedAt'>,
  { threadId, subagent, waitingOn }: Filing,
): Promise<StoredMessage> {
  const { workspaceId, mailboxId, contactId, subject } = message;
  const isIncoming = message.direction === 'in';
  const latest = {
    snippet: message.bodyText.slice(0, SNIPPET_CHARACTERS).replace(/\s+/g, ' ').toWellFormed(),
    lastMessageAt: tx.now,
    ...(waitingOn && { waitingOn }),
    ...(isIncoming && { unread: true }),
    ...(subagent && { subagentId: subagent.id, agentId: subagent.agentId }),
  };
  const address = isIncoming ? message.from : message.to;
  const thread = await tx.db
    .insertInto('threads')
    .values({
      id: threadId ?? newId(),
      workspaceId,
      mailboxId,
      contactId,
      address,
      subject,
      waitingOn: 'none',
      unread: false,
      ...latest,
    })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(latest))
    .returning('id')
    .executeTakeFirstOrThrow();
  return tx.db
    .insertInto('messages')
    .values({ ...message, id: newId(), threadId: thread.id, read: !isIncoming, receivedAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The message that a follow-up or answer continues: the latest that a person wrote, on either side. */
export function findParent(
  db: Db,
  draft: { id: string; kind: string; subagentId: string; mailboxId: string },
): Promise<Pick<StoredMessage, 'threadId' | 'messageId' | 'references'> | undefined> {
  if (draft.kind === 'first') return Promise.resolve(undefined);
  return db
    .selectFrom('messages')
    .select(['threadId', 'messageId', 'references'])
    .where('threadId', 'in', db.selectFrom('threads').select('id').where('subagentId', '=', draft.subagentId))
    .where('mailboxId', '=', draft.mailboxId)
    .where('draftId', 'is distinct from', draft.id)
    .where(({ or, eb }) => or([eb('direction', '=', 'out'), eb('kind', '=', 'reply')]))
    .orderBy('receivedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}
