import { hash } from 'node:crypto';
import { foldName, type NewResearchNote, type ResearchNote } from '@approval/domain';
import { newId } from '#platform/ids.ts';
import type { Tx } from '#platform/services.ts';

/** Stores each excerpt once per subagent, and leaves out those that a person marked as wrong. */
export async function saveNotes(
  tx: Tx,
  { id: subagentId, workspaceId }: { id: string; workspaceId: string },
  notes: NewResearchNote[],
): Promise<ResearchNote[]> {
  const byFingerprint = new Map(
    notes.map((note) => [hash('sha256', foldName(note.excerpt), 'base64url'), note]),
  );
  if (byFingerprint.size === 0) return [];
  const recalled = await tx.db
    .selectFrom('researchNotes')
    .select('fingerprint')
    .where('workspaceId', '=', workspaceId)
    .where('fingerprint', 'in', [...byFingerprint.keys()])
    .where('recalledAt', 'is not', null)
    .execute();
  for (const { fingerprint } of recalled) byFingerprint.delete(fingerprint);
  if (byFingerprint.size === 0) return [];

  return tx.db
    .insertInto('researchNotes')
    .values(
      [...byFingerprint].map(([fingerprint, { sourceTitle, excerpt, sourceLabel, url, gatheredAt }]) => ({
        id: newId(),
        workspaceId,
        subagentId,
        sourceTitle,
        excerpt,
        sourceLabel,
        url,
        fingerprint,
        gatheredAt: gatheredAt ?? tx.now,
        createdAt: tx.now,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['subagentId', 'fingerprint'])
        .doUpdateSet((row) => ({ gatheredAt: row.ref('excluded.gatheredAt') })),
    )
    .returningAll()
    .execute();
}

/** Marks a note and every copy of its excerpt in the workspace. */
export function recallNotes(
  tx: Tx,
  workspaceId: string,
  noteId: string,
): Promise<{ id: string; subagentId: string }[]> {
  return tx.db
    .updateTable('researchNotes')
    .set({ recalledAt: tx.now })
    .where('workspaceId', '=', workspaceId)
    .where(
      'fingerprint',
      '=',
      tx.db.selectFrom('researchNotes').select('fingerprint').where('id', '=', noteId),
    )
    .returning(['id', 'subagentId'])
    .execute();
}
