import type { User } from '@approval/domain';
import type { Selectable } from 'kysely';
import type { Db } from '#platform/database/db.ts';
import type { Tables } from '#platform/database/tables/index.ts';
import { newId } from '#platform/ids.ts';
import type { Tx } from '#platform/services.ts';

export type Account = Selectable<Tables['users']>;

export function findAccount(db: Db, email: string): Promise<Account | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Undefined when the address, or the place of the first account, is taken. */
export function createAccount(
  tx: Tx,
  account: Pick<Account, 'email' | 'displayName' | 'passwordHash'> & { isFirst?: boolean },
): Promise<Account | undefined> {
  return tx.db
    .insertInto('users')
    .values({ ...account, id: newId(), createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function updateAccount(
  db: Db,
  id: string,
  changes: Partial<Pick<Account, 'displayName' | 'passwordHash'>>,
): Promise<void> {
  await db.updateTable('users').set(changes).where('id', '=', id).execute();
}

export async function getUser(db: Db, id: string): Promise<User> {
  const { email, displayName, isFirst } = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const memberships = await db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', id)
    .orderBy('workspaceId')
    .execute();
  return {
    id,
    email,
    displayName,
    workspaceIds: memberships.map(({ workspaceId }) => workspaceId),
    canCreateWorkspaces: isFirst || memberships.some(({ role }) => role === 'admin'),
  };
}
