import * as z from 'zod';
import { Id, line, Time, text } from '../api/index.ts';

export const DEFAULT_DAILY_CAP = 50;

export const MailboxHours = z.object({
  startHour: z.int().min(0).max(23),
  endHour: z.int().min(1).max(24),
  weekdaysOnly: z.boolean(),
  zone: z.enum(['contact', 'workspace']),
});
export type MailboxHours = z.infer<typeof MailboxHours>;

export const MailboxSettings = z.object({
  displayName: line(100),
  signature: text(2000),
  /** Like `sendingHours`, applies to real mailboxes only. */
  dailyCap: z.int().min(1).max(5000),
  sendingHours: MailboxHours.nullable(),
});
export type MailboxSettings = z.infer<typeof MailboxSettings>;

export const OAuthProvider = z.enum(['google', 'microsoft']);
export type OAuthProvider = z.infer<typeof OAuthProvider>;

export const Mailbox = MailboxSettings.extend({
  id: Id,
  workspaceId: Id,
  address: z.string(),
  kind: z.enum(['local', 'real']),
  oauthProvider: OAuthProvider.nullable(),
  readsImap: z.boolean(),
  /** Why nothing is sent from this mailbox until an admin releases it. */
  holdReason: z.string().nullable(),
  /** Why its mail cannot be read just now. */
  syncError: z.string().nullable(),
  syncedAt: Time.nullable(),
});
export type Mailbox = z.infer<typeof Mailbox>;
