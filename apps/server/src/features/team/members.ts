import type { CallInput, Member, Page, Paging } from '@approval/domain';
import { recordChange } from '#features/audit';
import { isMember, recordTables } from '#features/crm';
import type { Db } from '#platform/database/db.ts';
import { readPage } from '#platform/database/paging.ts';
import type { Actor } from '#platform/http/access.ts';
import { invalid, notFound, refusal } from '#platform/http/errors.ts';
import type { Tx } from '#platform/services.ts';

function membersOf(db: Db, workspaceId: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'email', 'displayName', 'role'])
    .where('workspaceId', '=', workspaceId);
}

export function listMembers(db: Db, workspaceId: string, paging: Paging): Promise<Page<Member>> {
  return readPage(membersOf(db, workspaceId), paging, {
    by: ['displayName', 'userId'],
    key: (row) => [row.displayName, row.userId],
  });
}

/** Under the workspace's lock, so two admins cannot remove each other at once. */
async function lockMember(tx: Tx, workspaceId: string, userId: string, staysAdmin: boolean): Promise<Member> {
  await tx.db.selectFrom('workspaces').select('id').where('id', '=', workspaceId).forNoKeyUpdate().execute();
  const member = await membersOf(tx.db, workspaceId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('member'));
  const otherAdmin = await membersOf(tx.db, workspaceId)
    .where('role', '=', 'admin')
    .where('userId', '<>', userId)
    .executeTakeFirst();
  if (!staysAdmin && !otherAdmin)
    throw refusal('CONFLICT', 'A workspace needs an admin. Make someone else one first');
  return member;
}

export async function setRole(
  tx: Tx,
  actor: Actor,
  { workspaceId, userId, role }: CallInput<'team.setRole'>,
): Promise<Member> {
  const member = await lockMember(tx, workspaceId, userId, role === 'admin');
  await tx.db
    .updateTable('memberships')
    .set({ role })
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .execute();
  await recordChange(tx, actor, `Changed the role of ${member.displayName} to ${role}`);
  return { ...member, role };
}

export async function removeMember(
  tx: Tx,
  actor: Actor,
  { workspaceId, userId, reassignTo = actor.userId }: CallInput<'team.remove'>,
): Promise<void> {
  const { db } = tx;
  const member = await lockMember(tx, workspaceId, userId, false);
  if (reassignTo === userId || !(await isMember(db, workspaceId, reassignTo)))
    throw invalid({ reassignTo: 'Choose a member who stays' });
  for (const table of Object.values(recordTables)) {
    await db
      .updateTable(table)
      .set({ ownerId: reassignTo })
      .where('workspaceId', '=', workspaceId)
      .where('ownerId', '=', userId)
      .execute();
  }
  await db
    .updateTable('tasks')
    .set({ assigneeId: reassignTo })
    .where('workspaceId', '=', workspaceId)
    .where('assigneeId', '=', userId)
    .execute();
  await db
    .deleteFrom('invites')
    .where('workspaceId', '=', workspaceId)
    .where('email', '=', member.email)
    .execute();
  // They have seen these keys, so the keys leave with them.
  await db
    .deleteFrom('apiKeys')
    .where('workspaceId', '=', workspaceId)
    .where('createdBy', '=', userId)
    .execute();
  await db
    .deleteFrom('memberships')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .execute();
  await recordChange(tx, actor, `Removed ${member.displayName}`);
}
