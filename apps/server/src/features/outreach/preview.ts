import type { CallInput, CallOutput } from '@approval/domain';
import { getAgent } from '#features/agents';
import { notFound, refusal } from '#platform/http/errors.ts';
import type { Services } from '#platform/services.ts';
import type { Writers } from './choose-writer.ts';
import { briefOf } from './situation.ts';
import { readProspect, readSender, withoutRecalled } from './situation-store.ts';
import { STEP_TIME_LIMIT_MS } from './take-step.ts';

/** "Try it": one attempt at a first email. Only its token use is stored. */
export async function preview(
  services: Services,
  writers: Writers,
  workspaceId: string,
  { agentId, contactId, settings }: CallInput<'writer.preview'>,
): Promise<CallOutput<'writer.preview'>> {
  const { db } = services;
  const agent = { ...(await getAgent(db, workspaceId, agentId)), ...settings };
  const prospect = await readProspect(db, workspaceId, contactId);
  if (!prospect) throw notFound('contact');
  const { signedBy, reachesRealPeople } = await readSender(db, workspaceId, agent.mailboxId);
  const choice = await writers(services, { workspaceId, agentId, offer: agent.offer, reachesRealPeople });
  if ('idleReason' in choice) throw refusal('CONFLICT', choice.idleReason);

  const signal = AbortSignal.timeout(STEP_TIME_LIMIT_MS);
  const research = await withoutRecalled(db, workspaceId, await choice.writer.research(prospect, signal));
  const text = await choice.writer
    .draft(
      prospect,
      research,
      { kind: 'first', brief: briefOf(agent), signedBy, thread: [], rewrite: null },
      signal,
    )
    .catch((error: Error) => Promise.reject(refusal('CONFLICT', error.message)));
  return { ...text, research };
}
