import type { Actor } from '#platform/http/access.ts';
import { newId } from '#platform/ids.ts';
import type { Tx } from '#platform/services.ts';

/** Every settings change is recorded, in a sentence that holds no secret. */
export async function recordChange(
  tx: Tx,
  actor: Pick<Actor, 'workspaceId' | 'userId'>,
  summary: string,
): Promise<void> {
  await tx.db
    .insertInto('auditEntries')
    .values({ id: newId(), workspaceId: actor.workspaceId, actorId: actor.userId, summary, at: tx.now })
    .execute();
}
