import { setImmediate } from 'node:timers/promises';
import { agentWork, wakeAgent } from '#features/agents';
import type { Stop } from '#platform/feature.ts';
import { defineQueue } from '#platform/jobs/jobs.ts';
import type { Services } from '#platform/services.ts';
import type { Writers } from './choose-writer.ts';
import { listAgentsWithWork } from './step-store.ts';
import { takeStep } from './take-step.ts';

const AGENTS_AT_ONCE = 4;
/** After this an agent goes to the back of the queue, so a long list of prospects starves no other agent. */
const TURN_MS = 10_000;

/** Follow-ups, retries and a new day's budget fall due with no event to announce them. */
const agentRounds = defineQueue('agent-rounds', { policy: 'stately' });

export async function wakeAgentsWithWork(services: Services, workspaceId?: string): Promise<void> {
  for (const agent of await listAgentsWithWork(services, workspaceId))
    await wakeAgent(services, agent.workspaceId, agent.id);
}

export async function startWorker(services: Services, writers: Writers): Promise<Stop> {
  const shutdown = new AbortController();

  async function takeTurn({ workspaceId, agentId }: { workspaceId: string; agentId: string }): Promise<void> {
    const turnEnds = performance.now() + TURN_MS;
    while (await takeStep(services, writers, { workspaceId, agentId }, shutdown.signal)) {
      if (performance.now() > turnEnds) return wakeAgent(services, workspaceId, agentId);
      // The embedded database answers without yielding, and requests must get their turn.
      await setImmediate();
    }
  }

  await services.jobs.work(agentWork, takeTurn, { concurrency: AGENTS_AT_ONCE });
  await services.jobs.work(agentRounds, () => wakeAgentsWithWork(services));
  await services.jobs.schedule(agentRounds, '* * * * *');
  await wakeAgentsWithWork(services);
  return () => shutdown.abort();
}
