import * as z from 'zod';
import { Id, line, requiredText, Time, text, WebUrl } from '../api/index.ts';

export const AgentState = z.enum(['running', 'paused', 'error']);
export type AgentState = z.infer<typeof AgentState>;

export const AgentSettings = z.object({
  name: line(100),
  mailboxId: Id,
  instructions: text(10_000),
  /** Facts about the offer, in the admin's own words. */
  offer: text(4000),
  allowedLinks: z.array(WebUrl).max(20),
  tone: text(200),
  /** Standing rules, such as a rewrite note that an admin kept. */
  rules: z.array(requiredText(500)).max(50),
  followUpCount: z.int().min(0).max(5),
  followUpAfterWorkingDays: z.int().min(1).max(60),
  /** The agent stops drafting while this many of its drafts are pending. */
  pendingLimit: z.int().min(1).max(1000),
});
export type AgentSettings = z.infer<typeof AgentSettings>;

export const defaultAgentSettings: Omit<AgentSettings, 'name' | 'mailboxId'> = {
  instructions: '',
  offer: '',
  allowedLinks: [],
  tone: '',
  rules: [],
  followUpCount: 2,
  followUpAfterWorkingDays: 3,
  pendingLimit: 25,
};

export const AgentCounts = z.object({
  /** Prospects that are not closed. */
  active: z.int(),
  replied: z.int(),
  /** Threads that wait on either side. */
  waiting: z.int(),
  pending: z.int(),
  queued: z.int(),
});
export type AgentCounts = z.infer<typeof AgentCounts>;

export const Agent = AgentSettings.extend({
  id: Id,
  workspaceId: Id,
  state: AgentState,
  errorMessage: z.string().nullable(),
  /** Why a running agent is not drafting, such as a spent budget. */
  idleReason: z.string().nullable(),
  counts: AgentCounts,
  updatedAt: Time,
});
export type Agent = z.infer<typeof Agent>;
