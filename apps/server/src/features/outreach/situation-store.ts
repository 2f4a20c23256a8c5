import type { NewResearchNote } from '@approval/domain';
import { sql } from 'kysely';
import type { Assignment, Prospect } from '#features/writers';
import type { Db } from '#platform/database/db.ts';
import { notFound } from '#platform/http/errors.ts';

const MESSAGES_READ = 8;
const MESSAGE_CHARACTERS = 4000;

export async function readProspect(
  db: Db,
  workspaceId: string,
  contactId: string,
): Promise<Prospect | undefined> {
  const { rows } = await sql<Prospect>`
    select c.name, coalesce(c.email, '') as email, c.title,
      case when co.id is not null then json_build_object('name', co.name, 'domain', co.domain) end as company,
      (select coalesce(jsonb_object_agg(label, value), '{}')
        from field_definitions f,
          lateral (select case f.entity when 'contact' then c.custom when 'company' then co.custom end ->> f.key) v (value)
        where f.workspace_id = c.workspace_id and value <> '') as details
    from contacts c
    left join companies co on co.id = c.company_id and co.deleted_at is null
    where c.workspace_id = ${workspaceId} and c.id = ${contactId} and c.deleted_at is null`.execute(db);
  return rows[0];
}

export type Sender = Pick<Assignment, 'signedBy'> & { reachesRealPeople: boolean };

export async function readSender(db: Db, workspaceId: string, mailboxId: string): Promise<Sender> {
  const { displayName, signature, kind } = await db
    .selectFrom('mailboxes')
    .select(['displayName', 'signature', 'kind'])
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', mailboxId)
    .executeTakeFirstOrThrow(() => notFound('mailbox'));
  return { signedBy: signature ? null : displayName, reachesRealPeople: kind === 'real' };
}

export type Exchange = {
  id: string;
  from: 'us' | 'them';
  text: string;
  subject: string;
  mailboxId: string;
  at: string;
};

/** The latest of what people wrote, oldest first: no notices, and no signature or footer of ours. */
export async function readExchanges(db: Db, subagentId: string): Promise<Exchange[]> {
  const { rows } = await sql<Exchange>`
    select m.id, case m.direction when 'out' then 'us' else 'them' end as "from", t.subject, m.mailbox_id, m.received_at as at,
      left(coalesce((select body from drafts where id = m.draft_id), m.body_text), ${MESSAGE_CHARACTERS}) as text
    from threads t join messages m on m.thread_id = t.id
    where t.subagent_id = ${subagentId} and (m.direction = 'out' or m.kind = 'reply')
    order by m.received_at desc, m.id desc limit ${MESSAGES_READ}`.execute(db);
  return rows.reverse();
}

/** Leaves out whatever a person marked as wrong. A page stays out even after its wording has changed. */
export async function withoutRecalled<Note extends NewResearchNote>(
  db: Db,
  workspaceId: string,
  notes: Note[],
): Promise<Note[]> {
  const recalled = await db
    .selectFrom('researchNotes')
    .select(['excerpt', 'url'])
    .where('workspaceId', '=', workspaceId)
    .where('recalledAt', 'is not', null)
    .where(sql<boolean>`(excerpt = any(${notes.map(({ excerpt }) => excerpt)}::text[])
      or url = any(${notes.flatMap(({ url }) => url ?? [])}::text[]))`)
    .execute();
  return notes.filter(
    (note) => !recalled.some(({ excerpt, url }) => excerpt === note.excerpt || (url && url === note.url)),
  );
}
