import { checkDraft, Draft, type DraftOutcome } from '@approval/domain';
import { sql } from 'kysely';
import type { Services } from '#platform/services.ts';
import { readReviewFacts } from './review-store.ts';
import { readDrafts, type StoredDraft } from './store.ts';

/** Flags depend on the time and on other records, so they are worked out on each read. */
export async function presentDrafts(services: Services, drafts: StoredDraft[]): Promise<Draft[]> {
  const pendingIds = drafts.filter(({ status }) => status === 'pending').map(({ id }) => id);
  const reviews = new Map((await readReviewFacts(services, pendingIds)).map((review) => [review.id, review]));
  return drafts.map((draft) => {
    const review = reviews.get(draft.id);
    const known = { texts: review?.texts ?? [], inTouch: review?.inTouch ?? null };
    const flags = review ? checkDraft(draft, { ...draft, known }, services.clock()) : [];
    return { ...draft, known, flags, lastReply: review?.lastReply ?? null };
  });
}

export async function presentDraft(services: Services, draft: StoredDraft): Promise<Draft> {
  const [presented] = await presentDrafts(services, [draft]);
  return presented as Draft;
}

export async function readLiveDrafts(
  services: Services,
  workspaceId: string,
  ids: string[],
): Promise<(Draft | DraftOutcome)[]> {
  const { rows } = await sql<DraftOutcome>`/* prepared */
    select id, status, version, edited, decided_by, decided_at,
      (select display_name from users where id = decided_by) as decided_by_name
    from drafts where id = any(${ids}::uuid[]) and workspace_id = ${workspaceId}`.execute(services.db);
  const { pending = [], other = [] } = Object.groupBy(rows, ({ status }) =>
    status === 'pending' ? status : 'other',
  );
  if (pending.length === 0) return other;
  const stored = await readDrafts(
    services,
    workspaceId,
    pending.map(({ id }) => id),
  );
  return [...other, ...(await presentDrafts(services, stored)).map((draft) => Draft.parse(draft))];
}
