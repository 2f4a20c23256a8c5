export type OutreachTables = Record<never, never>;
