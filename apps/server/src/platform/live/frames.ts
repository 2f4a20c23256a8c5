import type {
  Change,
  ChangesFrame,
  Counts,
  LiveEntity,
  ReadyFrame,
  RowEntity,
  SignalEntity,
} from '@approval/domain';
import { sql } from 'kysely';
import { countsOf } from '../database/counts.ts';
import type { RowReaders } from '../feature.ts';
import type { Services } from '../services.ts';

/** Past this many changes, fetching the visible lists again is cheaper than sending the rows. */
const MAX_CHANGES_PER_FRAME = 2000;

type Logged = [position: number, entity: LiveEntity | 'refetch', rowId: string | null];

export function readyFrame({ clock }: Services, cursor: number, refetch: boolean): ReadyFrame {
  return { type: 'ready', cursor, refetch, serverTime: clock().toISOString() };
}

/** What takes a client from the cursor `from` to the present. Null stands for a client that has nothing. */
export async function readFrame(
  services: Services,
  readers: RowReaders,
  workspaceId: string,
  from: number | null,
): Promise<ChangesFrame | ReadyFrame> {
  const { rows } = await sql<{ cursor: number; logged: Logged[]; counts: Counts }>`/* prepared */
    select
      coalesce((select position from cursors where workspace_id = ${workspaceId}), 0) as cursor,
      (select coalesce(json_agg(json_build_array(position, entity, row_id)), '[]') from (
        select position, entity, row_id from changes
        where workspace_id = ${workspaceId} and position > ${from}
        order by position limit ${sql.lit(MAX_CHANGES_PER_FRAME + 1)}) log) as logged,
      ${countsOf(workspaceId)} as counts`.execute(services.db);
  const [{ cursor, logged, counts }] = rows as [(typeof rows)[number]];

  if (cursor === from) return { type: 'changes', cursor, changes: [], touched: [] };
  const isWhole = from !== null && logged[0]?.[0] === from + 1 && logged.length <= MAX_CHANGES_PER_FRAME;
  const byEntity = Map.groupBy(logged, ([, entity]) => entity);
  if (!isWhole || byEntity.has('refetch')) return readyFrame(services, cursor, true);

  const changes: Change[] = [];
  const touched: SignalEntity[] = [];
  for (const [entity, entries] of byEntity) {
    const read = readers[entity as RowEntity];
    if (!read) {
      touched.push(entity as SignalEntity);
      continue;
    }
    const ids = [...new Set(entries.flatMap(([, , id]) => id ?? []))];
    const current = new Map((await read(services, workspaceId, ids)).map((row) => [row.id, row]));
    changes.push(...ids.map((id) => ({ entity, id, row: current.get(id) ?? null }) as Change));
  }
  if (byEntity.has('draft') || byEntity.has('thread'))
    changes.push({ entity: 'counts', id: workspaceId, row: counts });
  return { type: 'changes', cursor, changes, touched };
}
