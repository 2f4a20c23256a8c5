import type { Role } from '@approval/domain';
import type { Generated } from 'kysely';
import type { Timestamp, WorkspaceRow } from './columns.ts';

export type AccountTables = {
  users: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string;
    isFirst: Generated<boolean>;
    createdAt: Timestamp;
  };
  /** Deleting a row signs that device out at once. */
  sessions: {
    id: string;
    userId: string;
    device: string;
    generation: Generated<number>;
    createdAt: Timestamp;
    lastUsedAt: Timestamp;
    expiresAt: Timestamp;
  };
  workspaces: {
    id: string;
    name: string;
    sendRatePerHour: Generated<number>;
    timeZone: Generated<string>;
    postalAddress: Generated<string>;
    isSample: Generated<boolean>;
    createdAt: Timestamp;
  };
  memberships: { workspaceId: string; userId: string; role: Role };
  invites: WorkspaceRow & {
    email: string;
    role: Role;
    tokenHash: string;
    createdAt: Timestamp;
    expiresAt: Timestamp;
  };
  /** Settings changes. Decisions are in `draftEvents`. */
  auditEntries: WorkspaceRow & { actorId: string | null; summary: string; at: Timestamp };
  /** A key acts for `createdBy`, who owns the records it makes. */
  apiKeys: WorkspaceRow & {
    name: string;
    keyHash: string;
    hint: string;
    createdBy: string;
    createdAt: Timestamp;
  };
};
