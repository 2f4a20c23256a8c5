import type { Enrolment } from '@approval/domain';
import { refusal } from '#platform/http/errors.ts';
import type { Tx } from '#platform/services.ts';
import { findObstacle, lockProspects, openSubagents } from './prospect-store.ts';
import { wakeAgent } from './queue.ts';

export async function enroll(
  tx: Tx,
  workspaceId: string,
  agentId: string,
  contactIds: string[],
): Promise<Enrolment> {
  const prospects = new Map(
    (await lockProspects(tx, workspaceId, contactIds)).map((prospect) => [prospect.id, prospect]),
  );
  const idByAddress = new Map<string | null, string>();
  const skipped: Enrolment['skipped'] = [];

  for (const contactId of new Set(contactIds)) {
    const prospect = prospects.get(contactId);
    if (!prospect) throw refusal('NOT_FOUND', `contactIds: The contact ${contactId} does not exist`);
    const reason =
      findObstacle(prospect) ??
      (prospect.busyWith && `${prospect.busyWith.agentName} is already working on them`) ??
      (idByAddress.has(prospect.email) ? 'Another contact chosen has the same address' : null);
    if (reason) skipped.push({ contactId, name: prospect.name, reason });
    else idByAddress.set(prospect.email, contactId);
  }

  await openSubagents(tx, { id: agentId, workspaceId }, [...idByAddress.values()], 'built-in');
  await wakeAgent(tx, workspaceId, agentId);
  return { enrolled: idByAddress.size, skipped };
}
