import { CamelCasePlugin, type Dialect, Kysely } from 'kysely';
import type { ConstructorOptions } from 'pg-boss';
import type { Tables } from './tables/index.ts';

export type Db = Kysely<Tables>;

export type Database = {
  db: Db;
  listen(channel: string, onMessage: (payload: string) => void): Promise<void>;
  /** Runs several statements as one transaction. */
  runScript(script: string): Promise<void>;
  jobsConnection: ConstructorOptions;
  close(): Promise<void>;
};

const INT8 = 20;
const DATE = 1082;
const TIMESTAMPTZ = 1184;
const NUMERIC = 1700;

/** The two drivers disagree on these types, so both take their text and parse it here. */
export const parsers: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: (text) => text,
  [TIMESTAMPTZ]: (text) => new Date(text.replace(' ', 'T').replace(/\+00$/, 'Z')).toISOString(),
};

export function createDb(dialect: Dialect): Db {
  return new Kysely({ dialect, plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })] });
}
