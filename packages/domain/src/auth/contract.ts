import * as z from 'zod';
import { anyone, ById, call, Email, Empty, pageOf, signedIn } from '../api/index.ts';
import { DisplayName, NewPassword, OneTimeCode, Password, Session, SignedIn, User } from './user.ts';

export const sessionOptions = {
  /** Browsers keep the refresh token in an HttpOnly cookie, out of any script's reach. */
  useCookie: z.boolean().optional(),
};
const RefreshToken = z.string().max(500).optional();

export const authContract = {
  login: call(anyone, 'Sign in with a password')
    .input(z.object({ email: Email, password: Password, ...sessionOptions }))
    .output(SignedIn),
  requestCode: call(anyone, 'Send a one-time code, if the account exists')
    .input(z.object({ email: Email }))
    .output(Empty),
  verifyCode: call(anyone, 'Sign in with a one-time code')
    .input(z.object({ email: Email, code: OneTimeCode, ...sessionOptions }))
    .output(SignedIn),
  resetPassword: call(anyone, 'Set a new password with a one-time code, and sign in')
    .input(z.object({ email: Email, code: OneTimeCode, password: NewPassword, ...sessionOptions }))
    .output(SignedIn),
  refresh: call(anyone, 'Trade a refresh token, or its cookie, for new tokens')
    .input(z.object({ refreshToken: RefreshToken, ...sessionOptions }))
    .output(SignedIn),
  logout: call(anyone, 'End the session of a refresh token, or of its cookie')
    .input(z.object({ refreshToken: RefreshToken }))
    .output(Empty),
  me: call(signedIn, 'The signed-in user').input(Empty).output(User),
  updateProfile: call(signedIn, 'Change your name')
    .input(z.object({ displayName: DisplayName }))
    .output(User),
  changePassword: call(signedIn, 'Change your password and sign out your other devices')
    .input(z.object({ currentPassword: Password, password: NewPassword }))
    .output(Empty),
  listSessions: call(signedIn, 'Your signed-in devices').input(Empty).output(pageOf(Session)),
  revokeSession: call(signedIn, 'Sign out one of your devices').input(ById).output(Empty),
};
