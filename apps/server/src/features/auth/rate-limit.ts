import { sql } from 'kysely';
import { refusal } from '#platform/http/errors.ts';
import { hashToken } from '#platform/secrets.ts';
import type { Services } from '#platform/services.ts';

const WINDOW_MINUTES = 15;

/** Counts a try in the database, so the limit holds across processes. Returns a function that takes the try back. */
export async function countTry(
  { db, clock }: Services,
  subject: string,
  limit: number,
): Promise<() => Promise<void>> {
  const key = hashToken(subject);
  const now = clock();
  const { rows } = await sql<{ hits: number }>`
    insert into rate_limits as old values (${key}, 1, ${new Date(now.getTime() + WINDOW_MINUTES * 60_000)})
    on conflict (key) do update set
      hits = case when old.resets_at > ${now} then old.hits + 1 else 1 end,
      resets_at = case when old.resets_at > ${now} then old.resets_at else excluded.resets_at end
    returning hits`.execute(db);
  const takeBack = async (): Promise<void> =>
    void (await db.updateTable('rateLimits').set({ hits: sql`hits - 1` }).where('key', '=', key).execute());
  if ((rows[0]?.hits ?? 0) <= limit) return takeBack;
  await takeBack();
  throw refusal('TOO_MANY_REQUESTS', `Too many tries. Wait ${WINDOW_MINUTES} minutes and try again`);
}

const FAILURES_PER_ACCOUNT = 10;
const FAILURES_PER_ADDRESS = 100;

/** A try is counted before it is checked, so parallel guesses gain nothing; one that succeeds costs nothing. */
export async function limitFailures<T>(
  services: Services,
  { secret, email, ip }: { secret: 'password' | 'code'; email: string; ip: string },
  attempt: () => Promise<T>,
): Promise<T> {
  const tries = [
    await countTry(services, `failure from ${ip}`, FAILURES_PER_ADDRESS),
    await countTry(services, `${secret} for ${email}`, FAILURES_PER_ACCOUNT),
  ];
  const result = await attempt();
  for (const takeBack of tries) await takeBack();
  return result;
}
