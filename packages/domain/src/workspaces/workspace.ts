import * as z from 'zod';
import { Id, line, Time, TimeZone, text } from '../api/index.ts';

export const Role = z.enum(['member', 'admin']);
export type Role = z.infer<typeof Role>;

export const DEFAULT_SEND_RATE = 20;

export const Workspace = z.object({
  id: Id,
  name: z.string(),
  sendRatePerHour: z.int(),
  timeZone: z.string(),
  postalAddress: z.string(),
  isSample: z.boolean(),
  /** The caller's role. */
  role: Role,
});
export type Workspace = z.infer<typeof Workspace>;

export const WorkspaceSettings = z.object({
  name: line(100),
  sendRatePerHour: z.int('Enter a whole number').min(1, 'Use 1 to 200').max(200, 'Use 1 to 200').optional(),
  timeZone: TimeZone.optional(),
  postalAddress: text(500).optional(),
});
export type WorkspaceSettings = z.infer<typeof WorkspaceSettings>;

export const Counts = z.object({
  /** The workspace's id. */
  id: Id,
  pending: z.int(),
  /** Queued, sending and failed drafts. */
  outgoing: z.int(),
  unread: z.int(),
});
export type Counts = z.infer<typeof Counts>;

export const Invite = z.object({ id: Id, email: z.string(), role: Role, createdAt: Time, expiresAt: Time });
export type Invite = z.infer<typeof Invite>;
