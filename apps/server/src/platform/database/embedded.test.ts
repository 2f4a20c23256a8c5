import fs from 'node:fs';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { createTestDatabase } from '#testing/database.ts';
import { createLog } from '../log.ts';
import { openDatabase } from './open.ts';
import { tidy } from './upkeep.ts';

const { env, remove } = await createTestDatabase('');
const open = () => openDatabase({ dataDir: env.DATA_DIR }, createLog());
const { db, runScript, close } = await open();
afterAll(() => close().then(remove));
await runScript('create table filler (n integer, words text)');

test('every commit reaches the disk', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 10; n++) await sql`insert into filler values (${n})`.execute(db);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(10);
});

test('a second server on the same folder is refused', async () => {
  await expect(open()).rejects.toThrow('Another server is using');
});

test('PGlite is pinned, since a minor release can change the PostgreSQL major', () => {
  expect(JSON.parse(fs.readFileSync('package.json', 'utf8')).dependencies['@electric-sql/pglite']).toBe(
    '0.6.4',
  );
});

test('upkeep stops a table from growing under updates, and lets requests in meanwhile', async () => {
  await runScript(`insert into filler select n, repeat('x', 200) from generate_series(1, 5000) n`);
  const size = async () => (await sql`select pg_relation_size('filler') as size`.execute(db)).rows[0].size;
  const first = await size();
  let turns = 0;
  for (let round = 0; round < 6; round++) {
    await runScript('update filler set n = n + 1');
    setImmediate(() => turns++);
    await tidy(db);
  }
  expect(await size()).toBeLessThan(first * 3);
  expect(turns).toBe(6);
});
