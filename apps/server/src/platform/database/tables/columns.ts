import type { ColumnType } from 'kysely';

/** Read as an ISO 8601 string. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

/** Written as JSON text, the one form that both drivers accept for every value. */
export type Json<Value> = ColumnType<Value, string, string>;
export type JsonWithDefault<Value> = ColumnType<Value, string | undefined, string>;

export type WorkspaceRow = { id: string; workspaceId: string };
