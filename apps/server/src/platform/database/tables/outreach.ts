import type { WriterSettings } from '@approval/domain';
import type { Timestamp } from './columns.ts';

export type OutreachTables = {
  writerSettings: WriterSettings & { workspaceId: string; sealedApiKey: string | null };
  /** `day` is in the workspace's time zone. */
  tokenUsage: { workspaceId: string; day: string; agentId: string; tokens: number };
  /** What a prospect's latest out-of-office notice said. */
  absences: { subagentId: string; backAt: Timestamp };
};
