import * as z from 'zod';
import { Id, requiredText, Time, WebUrl } from '../api/index.ts';

/** `waiting` is for a prospect in line for the agent, or whose approved email has yet to go. */
export const Stage = z.enum([
  'researching',
  'drafting',
  'awaiting_approval',
  'sent',
  'replied',
  'waiting',
  'closed',
]);
export type Stage = z.infer<typeof Stage>;

export const Subagent = z.object({
  id: Id,
  agentId: Id,
  agentName: z.string(),
  contactId: Id,
  contactName: z.string(),
  companyName: z.string().nullable(),
  stage: Stage,
  closedReason: z.string().nullable(),
  threadId: Id.nullable(),
  lastActivityAt: Time,
});
export type Subagent = z.infer<typeof Subagent>;

export const MAX_NOTES_PER_DRAFT = 20;

export const NewResearchNote = z.object({
  sourceTitle: requiredText(300),
  excerpt: requiredText(1000),
  sourceLabel: requiredText(200),
  url: WebUrl.nullish(),
  gatheredAt: Time.optional(),
});
export type NewResearchNote = z.infer<typeof NewResearchNote>;

export const ResearchNote = z.object({
  id: Id,
  subagentId: Id,
  sourceTitle: z.string(),
  excerpt: z.string(),
  sourceLabel: z.string(),
  url: z.string().nullable(),
  gatheredAt: z.string(),
});
export type ResearchNote = z.infer<typeof ResearchNote>;
