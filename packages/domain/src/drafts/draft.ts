import * as z from 'zod';
import { ResearchNote } from '../agents/index.ts';
import { Id, line, requiredText, Time } from '../api/index.ts';
import { Flag, KnownFacts } from '../review/index.ts';

export const DraftStatus = z.enum(['pending', 'queued', 'sending', 'sent', 'rejected', 'failed']);
export type DraftStatus = z.infer<typeof DraftStatus>;

export const DraftKind = z.enum(['first', 'follow_up', 'answer']);
export type DraftKind = z.infer<typeof DraftKind>;

export const DraftText = z.object({ subject: line(200), body: requiredText(20_000) });
export type DraftText = z.infer<typeof DraftText>;

/** All that a recipient will read. A version of a draft stores it, and sending uses only that copy. */
export const DraftEmail = z.object({
  fromName: z.string(),
  fromEmail: z.string(),
  toEmail: z.string(),
  subject: z.string(),
  body: z.string(),
  signature: z.string(),
  footer: z.string(),
});
export type DraftEmail = z.infer<typeof DraftEmail>;

/** What the live channel says of a draft that is no longer pending. */
export const DraftOutcome = z.object({
  id: Id,
  status: DraftStatus,
  version: z.int(),
  edited: z.boolean(),
  decidedBy: Id.nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: Time.nullable(),
});
export type DraftOutcome = z.infer<typeof DraftOutcome>;

export const DraftSummary = DraftOutcome.extend({
  workspaceId: Id,
  subagentId: Id,
  agentId: Id,
  agentName: z.string(),
  mailboxId: Id,
  contactId: Id,
  contactName: z.string(),
  companyName: z.string().nullable(),
  kind: DraftKind,
  /** 1 for the first follow-up; 0 for other kinds. */
  followUpNumber: z.int(),
  fromEmail: z.string(),
  toEmail: z.string(),
  subject: z.string(),
  rejectReason: z.string().nullable(),
  failReason: z.string().nullable(),
  /** The send failed in a way that may have delivered the email. */
  deliveryUnknown: z.boolean(),
  providerMessageId: z.string().nullable(),
  createdAt: Time,
  queuedAt: Time.nullable(),
  sentAt: Time.nullable(),
});
export type DraftSummary = z.infer<typeof DraftSummary>;

export const Draft = DraftSummary.extend({
  ...DraftEmail.shape,
  contactTitle: z.string().nullable(),
  contactOwnerId: Id,
  research: z.array(ResearchNote),
  /** The contact's latest message: the one that an answer answers, or that brought the draft back. */
  lastReply: z.object({ id: Id, threadId: Id, text: z.string(), receivedAt: Time }).nullable(),
  /** Why the draft needs another look. */
  notice: z.string().nullable(),
  /** The email as a person last saw it, when this is a second look. */
  previous: DraftEmail.nullable(),
  /** Empty unless the draft is pending. */
  flags: z.array(Flag),
  known: KnownFacts,
});
export type Draft = z.infer<typeof Draft>;

export const ALREADY_HANDLED = 'Already handled by a teammate';

/** "Approved by Priya", or null when no person decided. */
export function describeDecision(draft: DraftOutcome, viewerId?: string): string | null {
  if (draft.decidedBy === null) return null;
  const who = draft.decidedBy === viewerId ? 'you' : (draft.decidedByName ?? 'a teammate');
  if (draft.status === 'rejected') return `Rejected by ${who}`;
  return `${draft.edited ? 'Edited and approved' : 'Approved'} by ${who}`;
}
