import type { CallOutput } from '@approval/domain';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { type Selectable, sql } from 'kysely';
import type { Db } from '#platform/database/db.ts';
import type { Tables } from '#platform/database/tables/index.ts';
import type { Services } from '#platform/services.ts';

export type StoredWriterSettings = Selectable<Tables['writerSettings']>;

const DEFAULT_DAILY_TOKEN_BUDGET = 1_000_000;

export async function readWriterSettings(db: Db, workspaceId: string): Promise<StoredWriterSettings> {
  const stored = await db
    .selectFrom('writerSettings')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirst();
  return (
    stored ?? {
      workspaceId,
      provider: 'local',
      model: null,
      baseUrl: null,
      sealedApiKey: null,
      dailyTokenBudget: DEFAULT_DAILY_TOKEN_BUDGET,
    }
  );
}

export async function saveWriterSettings(db: Db, settings: StoredWriterSettings): Promise<void> {
  await db
    .insertInto('writerSettings')
    .values(settings)
    .onConflict((conflict) => conflict.column('workspaceId').doUpdateSet(settings))
    .execute();
}

export async function addTokens(
  services: Services,
  workspaceId: string,
  agentId: string,
  tokens: number,
): Promise<void> {
  await services.db
    .insertInto('tokenUsage')
    .values({ workspaceId, agentId, day: await today(services, workspaceId), tokens })
    .onConflict((conflict) =>
      conflict
        .columns(['workspaceId', 'day', 'agentId'])
        .doUpdateSet({ tokens: sql`token_usage.tokens + ${tokens}` }),
    )
    .execute();
}

export async function listTokenUse(
  services: Services,
  workspaceId: string,
): Promise<CallOutput<'writer.usage'>['items']> {
  const day = await today(services, workspaceId);
  return services.db
    .selectFrom('tokenUsage')
    .select([
      'agentId',
      sql<number>`coalesce(sum(tokens) filter (where day = ${day}), 0)`.as('today'),
      sql<number>`sum(tokens)`.as('last30Days'),
    ])
    .where('workspaceId', '=', workspaceId)
    .where('day', '>', sql<string>`${day}::date - 30`)
    .groupBy('agentId')
    .orderBy('agentId')
    .execute();
}

export async function tokensToday(services: Services, workspaceId: string): Promise<number> {
  return (await listTokenUse(services, workspaceId)).reduce((sum, { today }) => sum + today, 0);
}

async function today({ db, clock }: Services, workspaceId: string): Promise<string> {
  const { timeZone } = await db
    .selectFrom('workspaces')
    .select('timeZone')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return format(clock(), 'yyyy-MM-dd', { in: tz(timeZone) });
}
