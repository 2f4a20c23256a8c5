import type { WorkspaceSettings } from '@approval/domain';
import { describeChanges, recordChange } from '#features/audit';
import { getUser } from '#features/auth';
import { recheckDrafts } from '#features/drafts';
import { readCounts } from '#platform/database/counts.ts';
import { wholeList } from '#platform/database/paging.ts';
import { api, userApi } from '#platform/http/api.ts';
import { refusal } from '#platform/http/errors.ts';
import { transact } from '#platform/services.ts';
import { createWorkspace, getWorkspace, listWorkspaces, updateWorkspace } from './store.ts';

export const workspaces = {
  list: userApi.workspaces.list.handler(async ({ context: { services, caller } }) =>
    wholeList(await listWorkspaces(services.db, caller.userId)),
  ),
  get: api.workspaces.get.handler(({ context: { services, actor } }) =>
    getWorkspace(services.db, actor.userId, actor.workspaceId),
  ),
  counts: api.workspaces.counts.handler(({ context: { services, actor } }) =>
    readCounts(services.db, actor.workspaceId),
  ),
  create: userApi.workspaces.create.handler(({ input, context: { services, caller } }) =>
    transact(services, async (tx) => {
      const { canCreateWorkspaces } = await getUser(tx.db, caller.userId);
      if (!canCreateWorkspaces) throw refusal('FORBIDDEN', 'Only an admin can create a workspace');
      const workspace = await createWorkspace(tx, caller.userId, input);
      await recordChange(
        tx,
        { workspaceId: workspace.id, userId: caller.userId },
        `Created the workspace ${workspace.name}`,
      );
      return workspace;
    }),
  ),
  update: api.workspaces.update.handler(
    ({ input: { workspaceId, ...settings }, context: { services, actor } }) =>
      transact(services, async (tx) => {
        const before = await getWorkspace(tx.db, actor.userId, workspaceId);
        const changes = describeChanges<WorkspaceSettings>(before, settings);
        if (!changes) return { ...before, returnedDrafts: 0 };
        await updateWorkspace(tx, workspaceId, settings);
        await recordChange(tx, actor, `Changed the workspace: ${changes}`);
        const after = await getWorkspace(tx.db, actor.userId, workspaceId);
        const returnedDrafts =
          after.postalAddress === before.postalAddress ? 0 : await recheckDrafts(tx, workspaceId);
        return { ...after, returnedDrafts };
      }),
  ),
};
