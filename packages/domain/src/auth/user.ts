import * as z from 'zod';
import { Id, line, Time } from '../api/index.ts';

export const User = z.object({
  id: Id,
  email: z.string(),
  displayName: z.string(),
  workspaceIds: z.array(Id),
  canCreateWorkspaces: z.boolean(),
});
export type User = z.infer<typeof User>;

export const DisplayName = line(100);
export const Password = z.string().min(1, 'Enter your password').max(256, 'Use at most 256 characters');
export const NewPassword = z
  .string()
  .min(8, 'Use at least 8 characters')
  .max(256, 'Use at most 256 characters');
export const OneTimeCode = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'Enter the 6-digit code');

export const SignedIn = z.object({
  accessToken: z.string(),
  /** Seconds until the access token expires. */
  expiresIn: z.int(),
  /** Left out when the call asked for a cookie. */
  refreshToken: z.string().optional(),
  user: User,
});
export type SignedIn = z.infer<typeof SignedIn>;

export const Session = z.object({
  id: Id,
  device: z.string(),
  createdAt: Time,
  lastUsedAt: Time,
  current: z.boolean(),
});
export type Session = z.infer<typeof Session>;
