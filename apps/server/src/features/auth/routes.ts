import { wholeList } from '#platform/database/paging.ts';
import { publicApi, userApi } from '#platform/http/api.ts';
import { invalid, notFound } from '#platform/http/errors.ts';
import { checkCode, checkPassword, sendCode } from './credentials.ts';
import { hashPassword } from './password.ts';
import { endOtherSessions, endSession, refreshSession, startSession } from './sessions.ts';
import { getUser, updateAccount } from './user-store.ts';

export const auth = {
  login: publicApi.auth.login.handler(async ({ input, context }) =>
    startSession(context, await checkPassword(context, input.email, input.password), input),
  ),
  requestCode: publicApi.auth.requestCode.handler(async ({ input, context }) => {
    await sendCode(context, input.email);
    return {};
  }),
  verifyCode: publicApi.auth.verifyCode.handler(async ({ input, context }) =>
    startSession(context, await checkCode(context, input.email, input.code), input),
  ),
  resetPassword: publicApi.auth.resetPassword.handler(async ({ input, context }) => {
    const userId = await checkCode(context, input.email, input.code);
    await updateAccount(context.services.db, userId, { passwordHash: await hashPassword(input.password) });
    await endOtherSessions(context.services, userId, null);
    return startSession(context, userId, input);
  }),
  refresh: publicApi.auth.refresh.handler(({ input, context }) => refreshSession(context, input)),
  logout: publicApi.auth.logout.handler(async ({ input, context }) => {
    await endSession(context, input);
    return {};
  }),
  me: userApi.auth.me.handler(({ context: { services, caller } }) => getUser(services.db, caller.userId)),
  updateProfile: userApi.auth.updateProfile.handler(async ({ input, context: { services, caller } }) => {
    await updateAccount(services.db, caller.userId, input);
    return getUser(services.db, caller.userId);
  }),
  changePassword: userApi.auth.changePassword.handler(async ({ input, context }) => {
    const { services, caller } = context;
    const { email } = await getUser(services.db, caller.userId);
    // A 401 would read as an expired session.
    await checkPassword(context, email, input.currentPassword).catch((error) => {
      throw error.status === 401 ? invalid({ currentPassword: 'That is not your password' }) : error;
    });
    await updateAccount(services.db, caller.userId, { passwordHash: await hashPassword(input.password) });
    await endOtherSessions(services, caller.userId, caller.sessionId);
    return {};
  }),
  listSessions: userApi.auth.listSessions.handler(async ({ context: { services, caller } }) => {
    const sessions = await services.db
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', caller.userId)
      .orderBy('lastUsedAt', 'desc')
      .limit(200)
      .execute();
    return wholeList(sessions.map((session) => ({ ...session, current: session.id === caller.sessionId })));
  }),
  revokeSession: userApi.auth.revokeSession.handler(async ({ input, context: { services, caller } }) => {
    await services.db
      .deleteFrom('sessions')
      .where('userId', '=', caller.userId)
      .where('id', '=', input.id)
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('session'));
    return {};
  }),
};
