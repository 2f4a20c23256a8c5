import type { Feature } from '#platform/feature.ts';
import { api } from '#platform/http/api.ts';
import { publishRefetch, transact, transactInBulk } from '#platform/services.ts';
import { listMembers, removeMember, setRole } from './members.ts';

const team = {
  list: api.team.list.handler(({ input, context: { services } }) =>
    listMembers(services.db, input.workspaceId, input),
  ),
  setRole: api.team.setRole.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => setRole(tx, actor, input)),
  ),
  remove: api.team.remove.handler(({ input, context: { services, actor } }) =>
    transactInBulk(services, async (tx) => {
      await removeMember(tx, actor, input);
      await publishRefetch(tx, actor.workspaceId);
      return {};
    }),
  ),
};

export function teamFeature(): Feature {
  return { routes: { team } };
}
