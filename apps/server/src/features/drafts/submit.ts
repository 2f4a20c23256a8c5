import type { DraftKind, Submission } from '@approval/domain';
import {
  findObstacle,
  findOpenSubagent,
  getAgent,
  lockProspects,
  openSubagents,
  type StoredSubagent,
  saveNotes,
} from '#features/agents';
import { refusal } from '#platform/http/errors.ts';
import type { Tx } from '#platform/services.ts';
import { createDraft } from './create.ts';
import { draftSummaries } from './store.ts';

async function nextKind(tx: Tx, { id, workspaceId, stage }: StoredSubagent): Promise<DraftKind> {
  if (stage === 'replied') return 'answer';
  const sent = await draftSummaries(tx.db, workspaceId)
    .where('subagentId', '=', id)
    .where('status', '=', 'sent')
    .executeTakeFirst();
  return sent ? 'follow_up' : 'first';
}

/** Takes a draft from an outside agent, and returns its id. */
export async function submit(tx: Tx, workspaceId: string, submission: Submission): Promise<string> {
  const { agentId, contactId, subject, body, research = [], idempotencyKey } = submission;
  const [prospect] = await lockProspects(tx, workspaceId, [contactId]);
  if (!prospect || prospect.deletedAt) throw refusal('NOT_FOUND', 'contactId: That contact does not exist');

  const earlier =
    idempotencyKey &&
    (await draftSummaries(tx.db, workspaceId)
      .where('idempotencyKey', '=', idempotencyKey)
      .executeTakeFirst());
  if (earlier) {
    if (earlier.contactId === contactId && earlier.agentId === agentId) return earlier.id;
    throw refusal('CONFLICT', 'idempotencyKey: This key was used for another contact or agent');
  }

  const agent = await getAgent(tx.db, workspaceId, agentId);
  if (agent.state !== 'running') {
    throw refusal(
      'CONFLICT',
      `${agent.name} ${agent.state === 'paused' ? 'is paused' : 'has stopped on an error'}`,
    );
  }
  const obstacle = findObstacle(prospect);
  if (obstacle) throw refusal('CONFLICT', `${prospect.name} cannot be emailed. ${obstacle}`);
  const { busyWith } = prospect;
  if (busyWith && (busyWith.agentId !== agentId || busyWith.contactId !== contactId)) {
    throw refusal('CONFLICT', `${busyWith.agentName} is already working on ${prospect.email}`);
  }

  const open = await findOpenSubagent(tx.db, workspaceId, contactId);
  const subagent = open ?? ((await openSubagents(tx, agent, [contactId], 'external'))[0] as StoredSubagent);
  const notes = await saveNotes(tx, subagent, research);
  const kind = open ? await nextKind(tx, open) : 'first';
  return createDraft(tx, subagent, {
    kind,
    subject,
    body,
    noteIds: notes.map(({ id }) => id),
    idempotencyKey,
  });
}
