import type { LiveEntity } from '@approval/domain';
import type { Generated } from 'kysely';

/** Written by triggers only. */
export type ChangeTables = {
  cursors: { workspaceId: string; position: number };
  /** `refetch` stands for a bulk write. */
  changes: {
    workspaceId: string;
    position: number;
    entity: LiveEntity | 'refetch';
    rowId: string | null;
    at: Generated<string>;
  };
  /** `unread` belongs to a workspace, the others to an agent. `unsettled` drafts are sending or failed. */
  tallies: {
    ownerId: string;
    name: 'pending' | 'queued' | 'unsettled' | 'active' | 'replied' | 'waiting' | 'unread';
    amount: number;
  };
};
