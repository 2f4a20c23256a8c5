import type { AgentSettings, AgentState, DraftKind, Stage } from '@approval/domain';
import type { Generated } from 'kysely';
import type { Timestamp, WorkspaceRow } from './columns.ts';

export type AgentTables = {
  agents: WorkspaceRow &
    AgentSettings & {
      state: Generated<AgentState>;
      errorMessage: string | null;
      idleReason: string | null;
      createdAt: Timestamp;
      updatedAt: Timestamp;
    };
  subagents: WorkspaceRow & {
    agentId: string;
    contactId: string;
    stage: Stage;
    closedReason: string | null;
    /** Opened by `drafts/submit`: an outside agent does the writing. */
    isExternal: Generated<boolean>;
    /** What the agent drafts next, at `dueAt`. */
    nextStep: DraftKind | null;
    dueAt: Timestamp | null;
    /** Failed tries of the next step. */
    attempts: Generated<number>;
    /** The rejected draft that the next step rewrites. */
    rewriteOf: string | null;
    lastActivityAt: Timestamp;
  };
  researchNotes: WorkspaceRow & {
    subagentId: string;
    sourceTitle: string;
    excerpt: string;
    sourceLabel: string;
    url: string | null;
    /** The same for every copy of an excerpt, so that recalling one recalls them all. */
    fingerprint: string;
    gatheredAt: Timestamp;
    createdAt: Timestamp;
    recalledAt: Timestamp | null;
  };
};
