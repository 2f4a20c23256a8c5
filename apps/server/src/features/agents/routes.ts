import { recordChange } from '#features/audit';
import { api } from '#platform/http/api.ts';
import { transact } from '#platform/services.ts';
import { addRule, changeAgent, createAgent, setPaused } from './configure.ts';
import { enroll } from './enroll.ts';
import { getAgent, listAgents, pauseAgents } from './store.ts';

export const agents = {
  list: api.agents.list.handler(({ input, context: { services } }) =>
    listAgents(services.db, input.workspaceId, input),
  ),
  get: api.agents.get.handler(({ input, context: { services, actor } }) =>
    getAgent(services.db, actor.workspaceId, input.id),
  ),
  create: api.agents.create.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => createAgent(tx, actor, input)),
  ),
  update: api.agents.update.handler(({ input: { id, ...settings }, context: { services, actor } }) =>
    transact(services, (tx) => changeAgent(tx, actor, id, settings)),
  ),
  addRule: api.agents.addRule.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => addRule(tx, actor, input.id, input.rule)),
  ),
  setPaused: api.agents.setPaused.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => setPaused(tx, actor, input.id, input.paused)),
  ),
  pauseAll: api.agents.pauseAll.handler(({ context: { services, actor } }) =>
    transact(services, async (tx) => {
      await pauseAgents(tx, actor.workspaceId);
      await recordChange(tx, actor, 'Paused every agent');
      return {};
    }),
  ),
  enroll: api.agents.enroll.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => enroll(tx, actor.workspaceId, input.agentId, input.contactIds)),
  ),
};
