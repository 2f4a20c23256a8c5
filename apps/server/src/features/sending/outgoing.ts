import {
  DEFAULT_PAGE_SIZE,
  type DraftSummary,
  forecast,
  minuteOf,
  type OutgoingDraft,
  type Page,
  type Paging,
  startOfMinute,
} from '@approval/domain';
import { sql } from 'kysely';
import { draftSummaries } from '#features/drafts';
import { getMailbox } from '#features/mailboxes';
import { decodeCursor, encodeCursor, readPage } from '#platform/database/paging.ts';
import type { Services } from '#platform/services.ts';
import { readHistory } from './attempt-store.ts';
import { draftHold, getPace, mailboxHold, readQueue } from './holds.ts';

const SENT_SHOWN_MS = 86_400_000;
/** An estimate further down a queue than this would be days off anyway. */
const FORECAST_DEPTH = 500;

const sections = ['failed', 'sending', 'queued', 'sent'] as const;

async function readSections(
  { db, clock }: Services,
  workspaceId: string,
  { cursor, limit = DEFAULT_PAGE_SIZE }: Paging,
): Promise<Page<DraftSummary>> {
  const [first = 0, inner = ''] = cursor ? decodeCursor(cursor, 2) : [];
  const items: DraftSummary[] = [];
  for (const [index, status] of sections.entries()) {
    if (index < Number(first)) continue;
    if (items.length === limit) return { items, nextCursor: encodeCursor([index, '']) };
    const time = status === 'sent' ? 'sentAt' : 'queuedAt';
    const drafts = draftSummaries(db, workspaceId)
      .where('status', '=', sql.lit(status))
      .$if(status === 'sent', (query) =>
        query.where('sentAt', '>', new Date(clock().getTime() - SENT_SHOWN_MS).toISOString()),
      );
    const paging = { cursor: index === first ? String(inner) : null, limit: limit - items.length };
    const page = await readPage(drafts, paging, {
      by: [time, 'id'],
      key: (row) => [row[time] ?? '', row.id],
      descending: status === 'sent',
    });
    items.push(...page.items);
    if (page.nextCursor) return { items, nextCursor: encodeCursor([index, page.nextCursor]) };
  }
  return { items, nextCursor: null };
}

type Prospects = Pick<OutgoingDraft, 'expectedAt' | 'holdReason' | 'isLocal'>;

/** Asks the same rules as the send job when each of a mailbox's queued drafts will go. */
async function foresee(
  { db, clock }: Services,
  mailboxId: string,
  hasQueue: boolean,
): Promise<(draft: DraftSummary) => Prospects> {
  const mailbox = await getMailbox(db, mailboxId);
  const nothing = { expectedAt: null, holdReason: null, isLocal: mailbox.kind === 'local' };
  if (!hasQueue) return () => nothing;

  const now = clock();
  const pace = await getPace(db, mailbox.workspaceId);
  const { counted } = await readHistory(db, mailboxId, minuteOf(now));
  const unread = mailbox.syncError && `Replies to ${mailbox.address} cannot be read. ${mailbox.syncError}`;
  const held = mailboxHold(mailbox, counted, now) ?? unread;
  const queue = await readQueue(db, mailboxId, FORECAST_DEPTH);
  const holds = new Map(queue.map((draft) => [draft.id, held ?? draftHold(draft, mailbox, pace, now)]));
  const going = queue.filter(({ id }) => !holds.get(id));
  const minutes = forecast(
    pace.sendRatePerHour,
    nothing.isLocal ? null : mailbox.dailyCap,
    counted,
    minuteOf(now) + 1,
    going.length,
  );
  const times = new Map(going.map(({ id }, place) => [id, startOfMinute(minutes[place] ?? 0).toISOString()]));
  return ({ id, status }) =>
    status === 'queued'
      ? { ...nothing, holdReason: holds.get(id) ?? held, expectedAt: times.get(id) ?? null }
      : nothing;
}

export async function listOutgoing(
  services: Services,
  workspaceId: string,
  paging: Paging,
): Promise<Page<OutgoingDraft>> {
  const { items, nextCursor } = await readSections(services, workspaceId, paging);
  const outgoing = new Map<string, OutgoingDraft>();
  for (const [mailboxId, drafts] of Map.groupBy(items, (draft) => draft.mailboxId)) {
    const prospectsOf = await foresee(
      services,
      mailboxId,
      drafts.some(({ status }) => status === 'queued'),
    );
    for (const draft of drafts) outgoing.set(draft.id, { ...draft, ...prospectsOf(draft) });
  }
  return { items: items.flatMap(({ id }) => outgoing.get(id) ?? []), nextCursor };
}
