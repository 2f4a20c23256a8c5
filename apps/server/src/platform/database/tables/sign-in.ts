import type { Timestamp } from './columns.ts';

export type SignInTables = {
  signInCodes: { userId: string; signature: string; tries: number; expiresAt: Timestamp };
  rateLimits: { key: string; hits: number; resetsAt: Timestamp };
};
