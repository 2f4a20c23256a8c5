import type { Role, Workspace, WorkspaceSettings } from '@approval/domain';
import type { Db } from '#platform/database/db.ts';
import { newId } from '#platform/ids.ts';
import type { Tx } from '#platform/services.ts';

function workspacesOf(db: Db, userId: string) {
  return db
    .selectFrom('workspaces')
    .innerJoin('memberships', 'memberships.workspaceId', 'workspaces.id')
    .selectAll('workspaces')
    .select('role')
    .where('userId', '=', userId);
}

export function listWorkspaces(db: Db, userId: string): Promise<Workspace[]> {
  return workspacesOf(db, userId).orderBy('id').execute();
}

export function getWorkspace(db: Db, userId: string, id: string): Promise<Workspace> {
  return workspacesOf(db, userId).where('id', '=', id).executeTakeFirstOrThrow();
}

/** Someone who is a member already keeps their role. */
export async function addMember(tx: Tx, workspaceId: string, userId: string, role: Role): Promise<void> {
  await tx.db
    .insertInto('memberships')
    .values({ workspaceId, userId, role })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function createWorkspace(
  tx: Tx,
  adminId: string,
  settings: WorkspaceSettings & { isSample?: boolean },
): Promise<Workspace> {
  const id = newId();
  await tx.db
    .insertInto('workspaces')
    .values({ ...settings, id, createdAt: tx.now })
    .execute();
  await addMember(tx, id, adminId, 'admin');
  return getWorkspace(tx.db, adminId, id);
}

export async function updateWorkspace(
  tx: Tx,
  id: string,
  settings: Partial<WorkspaceSettings>,
): Promise<void> {
  await tx.db.updateTable('workspaces').set(settings).where('id', '=', id).execute();
}
