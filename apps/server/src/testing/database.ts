import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { migrations } from '#platform/database/migrations/index.ts';
import { openDatabase } from '#platform/database/open.ts';
import { startJobs } from '#platform/jobs/jobs.ts';
import { createLog } from '#platform/log.ts';

/** Copying a migrated folder takes a fraction of the time that making one does. */
async function template() {
  const folder = join(tmpdir(), `approval-template-${hash('sha1', JSON.stringify(migrations))}`);
  if (existsSync(folder)) return folder;
  const dataDir = await mkdtemp(`${folder}-`);
  const database = await openDatabase({ dataDir }, createLog());
  await (await startJobs(database, createLog())).stop();
  await database.close();
  await rename(dataDir, folder).catch(() => rm(dataDir, { recursive: true }));
  return folder;
}

async function administer(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A fresh database: embedded, or on the PostgreSQL server that is named. Returns the settings that open it. */
export async function createTestDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'approval-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!serverUrl) {
    await cp(await template(), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR } as Record<string, string>, remove: removeFolder };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: new URL(`/${name}`, serverUrl).href },
    async remove() {
      await administer(serverUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
