import * as z from 'zod';
import { Id, Time } from '../api/index.ts';

export const InboundKind = z.enum(['reply', 'auto_reply', 'bounce', 'delay', 'complaint']);
export type InboundKind = z.infer<typeof InboundKind>;

export const WaitingOn = z.enum(['us', 'them', 'none']);
export type WaitingOn = z.infer<typeof WaitingOn>;

export const Message = z.object({
  id: Id,
  threadId: Id,
  mailboxId: Id,
  contactId: Id.nullable(),
  draftId: Id.nullable(),
  direction: z.enum(['in', 'out']),
  /** Null for outgoing mail. */
  kind: InboundKind.nullable(),
  optOut: z.boolean(),
  from: z.string(),
  to: z.string(),
  subject: z.string(),
  /** The new text, without the history that `quotedText` keeps. */
  bodyText: z.string(),
  quotedText: z.string(),
  attachments: z.array(z.string()),
  /** Sent from a local mailbox, so it reached nobody. */
  notDelivered: z.boolean(),
  receivedAt: Time,
  read: z.boolean(),
});
export type Message = z.infer<typeof Message>;

export const Thread = z.object({
  id: Id,
  mailboxId: Id,
  subagentId: Id.nullable(),
  contactId: Id.nullable(),
  /** The contact's name, or else the other side's address. */
  correspondent: z.string(),
  subject: z.string(),
  snippet: z.string(),
  lastMessageAt: Time,
  waitingOn: WaitingOn,
  unread: z.boolean(),
});
export type Thread = z.infer<typeof Thread>;
