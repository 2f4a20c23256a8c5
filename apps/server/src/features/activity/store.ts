import type { Activity, Page, Paging } from '@approval/domain';
import type { Db } from '#platform/database/db.ts';
import { readPage } from '#platform/database/paging.ts';
import { newId } from '#platform/ids.ts';
import type { Tx } from '#platform/services.ts';

export type NewActivity = Pick<Activity, 'workspaceId' | 'recordType' | 'recordId' | 'kind' | 'summary'> &
  Partial<Pick<Activity, 'id' | 'actorId' | 'at'>>;

/** Repeating an id adds nothing. */
export async function recordActivity(tx: Tx, activity: NewActivity): Promise<void> {
  await tx.db
    .insertInto('activities')
    .values({ ...activity, id: activity.id ?? newId(), at: activity.at ?? tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function activitiesOf(db: Db, workspaceId: string, recordId: string) {
  return db
    .selectFrom('activities')
    .leftJoin('users', 'users.id', 'activities.actorId')
    .selectAll('activities')
    .select('users.displayName as actorName')
    .where('workspaceId', '=', workspaceId)
    .where('recordId', '=', recordId);
}

export function findActivity(
  db: Db,
  workspaceId: string,
  recordId: string,
  id: string,
): Promise<Activity | undefined> {
  return activitiesOf(db, workspaceId, recordId).where('activities.id', '=', id).executeTakeFirst();
}

export function listActivity(
  db: Db,
  workspaceId: string,
  recordId: string,
  paging: Paging,
): Promise<Page<Activity>> {
  return readPage(activitiesOf(db, workspaceId, recordId), paging, {
    by: ['activities.at', 'activities.id'],
    key: (row) => [row.at, row.id],
    descending: true,
  });
}
