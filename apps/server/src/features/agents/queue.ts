import { defineQueue } from '#platform/jobs/jobs.ts';
import type { Services } from '#platform/services.ts';

/** At most one run and one waiting wake-up per agent, so it works on one prospect at a time. */
export const agentWork = defineQueue<{ workspaceId: string; agentId: string }>('agent-work', {
  policy: 'stately',
});

export async function wakeAgent({ jobs, db }: Services, workspaceId: string, agentId: string): Promise<void> {
  await jobs.send(db, agentWork, { workspaceId, agentId }, { singletonKey: agentId });
}
