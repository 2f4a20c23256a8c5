import { type Agent, AgentSettings, defaultAgentSettings } from '@approval/domain';
import { describeChanges, recordChange } from '#features/audit';
import type { Actor } from '#platform/http/access.ts';
import { invalid, refusal } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import type { Tx } from '#platform/services.ts';
import { wakeAgent } from './queue.ts';
import { getAgent, updateAgent } from './store.ts';
import { resetAttempts } from './subagent-store.ts';

type Admin = Pick<Actor, 'workspaceId' | 'userId'>;

async function assertOwnMailbox(tx: Tx, workspaceId: string, mailboxId: string): Promise<void> {
  await tx.db
    .selectFrom('mailboxes')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', mailboxId)
    .executeTakeFirstOrThrow(() => refusal('NOT_FOUND', 'mailboxId: That mailbox does not exist'));
}

export async function createAgent(
  tx: Tx,
  admin: Admin,
  settings: Pick<AgentSettings, 'name' | 'mailboxId'> & Partial<AgentSettings>,
): Promise<Agent> {
  const { workspaceId } = admin;
  await assertOwnMailbox(tx, workspaceId, settings.mailboxId);
  const id = newId();
  await tx.db
    .insertInto('agents')
    .values({ ...defaultAgentSettings, ...settings, id, workspaceId, createdAt: tx.now, updatedAt: tx.now })
    .execute();
  await recordChange(tx, admin, `Created the agent ${settings.name}`);
  return getAgent(tx.db, workspaceId, id);
}

export async function changeAgent(
  tx: Tx,
  admin: Admin,
  id: string,
  settings: Partial<AgentSettings>,
): Promise<Agent> {
  const { workspaceId } = admin;
  if (settings.mailboxId) await assertOwnMailbox(tx, workspaceId, settings.mailboxId);
  const before = await getAgent(tx.db, workspaceId, id);
  const changes = describeChanges<AgentSettings>(before, settings);
  if (!changes) return before;
  await recordChange(tx, admin, `Changed the agent ${before.name}: ${changes}`);
  await wakeAgent(tx, workspaceId, id);
  return updateAgent(tx, workspaceId, id, settings);
}

export async function addRule(tx: Tx, admin: Admin, id: string, rule: string): Promise<Agent> {
  // The update takes the row's lock, so two rules added at once both stay.
  const { rules } = await updateAgent(tx, admin.workspaceId, id, {});
  const added = AgentSettings.shape.rules.safeParse([...new Set([...rules, rule])]);
  if (!added.success)
    throw invalid({ rule: 'This agent has as many rules as it can hold. Remove one first' });
  return changeAgent(tx, admin, id, { rules: added.data });
}

export async function setPaused(tx: Tx, admin: Admin, id: string, paused: boolean): Promise<Agent> {
  const agent = await updateAgent(tx, admin.workspaceId, id, {
    state: paused ? 'paused' : 'running',
    errorMessage: null,
  });
  await recordChange(tx, admin, `${paused ? 'Paused' : 'Resumed'} the agent ${agent.name}`);
  if (!paused) {
    await resetAttempts(tx, id);
    await wakeAgent(tx, admin.workspaceId, id);
  }
  return agent;
}
