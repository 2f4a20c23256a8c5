import { sql } from 'kysely';
import type { Clock } from './clock.ts';
import type { Db } from './database/db.ts';
import type { Jobs } from './jobs/jobs.ts';
import type { Log } from './log.ts';
import type { Secrets } from './secrets.ts';
import type { Settings } from './settings.ts';

export type Services = {
  db: Db;
  listen(channel: string, onMessage: (payload: string) => void): Promise<void>;
  jobs: Jobs;
  clock: Clock;
  secrets: Secrets;
  settings: Settings;
  log: Log;
};

/** Services whose `db` is a transaction. Using the outer `db` inside one deadlocks the embedded database. */
export type Tx = Services & { now: Date };

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;

/** `work` may run again after a deadlock, so it must touch nothing but the database. */
export async function transact<T>(services: Services, work: (tx: Tx) => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await services.db
        .transaction()
        .execute((db) => work({ ...services, db, now: services.clock() }));
    } catch (error) {
      if (attempt === DEADLOCK_TRIES || (error as { code?: string }).code !== DEADLOCK) throw error;
    }
  }
}

/** For bulk work: rows are not logged one by one. Call `publishRefetch` when the work is over. */
export function transactInBulk<T>(services: Services, work: (tx: Tx) => Promise<T>): Promise<T> {
  return transact(services, async (tx) => {
    await sql`select set_config('app.bulk', 'on', true)`.execute(tx.db);
    return work(tx);
  });
}

export async function publishRefetch({ db }: Services, workspaceId: string): Promise<void> {
  await sql`select log_change(${workspaceId}, 'refetch', null)`.execute(db);
}
