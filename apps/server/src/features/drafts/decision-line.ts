import { type Services, transact } from '#platform/services.ts';
import { decideAll, type UserDecision } from './decide.ts';
import type { StoredDraft } from './store.ts';

const MAX_PER_COMMIT = 100;

type Waiting = { decision: UserDecision } & PromiseWithResolvers<StoredDraft>;

export type Decide = (
  services: Services,
  workspaceId: string,
  decision: UserDecision,
) => Promise<StoredDraft>;

/**
 * A workspace commits one write per disk flush. A decision that finds none under way commits at once; those
 * that arrive meanwhile share the next transaction. Nobody is answered before the commit.
 */
export function createDecisionLine(): Decide {
  const lines = new Map<string, Waiting[]>();

  function takeBatch(workspaceId: string): Waiting[] {
    const batch = new Map<string, Waiting>();
    const rest: Waiting[] = [];
    for (const waiting of lines.get(workspaceId) ?? []) {
      if (batch.size < MAX_PER_COMMIT && !batch.has(waiting.decision.id))
        batch.set(waiting.decision.id, waiting);
      else rest.push(waiting);
    }
    lines.set(workspaceId, rest);
    return [...batch.values()];
  }

  async function serve(services: Services, workspaceId: string): Promise<void> {
    for (let batch = takeBatch(workspaceId); batch.length > 0; batch = takeBatch(workspaceId)) {
      try {
        const decisions = batch.map(({ decision }) => decision);
        const answers = await transact(services, (tx) => decideAll(tx, workspaceId, decisions));
        for (const [index, answer] of answers.entries()) {
          if (answer instanceof Error) batch[index]?.reject(answer);
          else batch[index]?.resolve(answer);
        }
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    lines.delete(workspaceId);
  }

  return (services, workspaceId, decision) => {
    const waiting = { decision, ...Promise.withResolvers<StoredDraft>() };
    const line = lines.get(workspaceId);
    if (line) {
      line.push(waiting);
    } else {
      lines.set(workspaceId, [waiting]);
      void serve(services, workspaceId);
    }
    return waiting.promise;
  };
}
