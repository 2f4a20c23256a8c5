import { type CallInput, NewPassword, type SignedIn } from '@approval/domain';
import { recordChange } from '#features/audit';
import { checkPassword, createAccount, findAccount, hashPassword, startSession } from '#features/auth';
import { readPage } from '#platform/database/paging.ts';
import { authenticate, bearerToken } from '#platform/http/access.ts';
import { api, publicApi, type RequestContext } from '#platform/http/api.ts';
import { invalid, notFound, type Refusal, refusal } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { hashToken, newToken } from '#platform/secrets.ts';
import { type Services, transact } from '#platform/services.ts';
import { sendSystemMail } from '#platform/system-mail.ts';
import { addMember } from './store.ts';

const INVITE_DAYS = 7;

const usedUp = (): Refusal => refusal('NOT_FOUND', 'This invite has been used, withdrawn or has expired');

function getInvite({ db, clock }: Services, token: string) {
  return db
    .selectFrom('invites')
    .innerJoin('workspaces', 'workspaces.id', 'invites.workspaceId')
    .selectAll('invites')
    .select('workspaces.name as workspaceName')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock().toISOString())
    .executeTakeFirstOrThrow(usedUp);
}

/** An invite never takes over an account: its owner proves themselves, and nothing about it changes. */
async function proveOwnership(
  context: RequestContext,
  account: { id: string; email: string },
  password?: string,
): Promise<void> {
  const token = bearerToken(context.request.headers.authorization);
  const caller = token ? await authenticate(context.services, token).catch(() => null) : null;
  if (caller?.userId !== account.id) await checkPassword(context, account.email, password ?? '');
}

async function describeNewAccount({
  displayName,
  password,
}: CallInput<'invites.accept'>): Promise<{ displayName: string; passwordHash: string }> {
  const { data, error } = NewPassword.safeParse(password ?? '');
  if (!displayName) throw invalid({ displayName: 'Required' });
  if (!data) throw invalid({ password: error?.issues[0]?.message ?? 'Required' });
  return { displayName, passwordHash: await hashPassword(data) };
}

async function accept(context: RequestContext, input: CallInput<'invites.accept'>): Promise<SignedIn> {
  const { id, workspaceId, email, role } = await getInvite(context.services, input.token);
  const existing = await findAccount(context.services.db, email);
  if (existing) await proveOwnership(context, existing, input.password);
  const newcomer = existing ? null : await describeNewAccount(input);

  const userId = await transact(context.services, async (tx) => {
    await tx.db.deleteFrom('invites').where('id', '=', id).returning('id').executeTakeFirstOrThrow(usedUp);
    const account = newcomer ? await createAccount(tx, { email, ...newcomer }) : existing;
    if (!account)
      throw refusal('CONFLICT', 'This address has an account now. Accept again with its password');
    await addMember(tx, workspaceId, account.id, role);
    await recordChange(tx, { workspaceId, userId: account.id }, `Joined as ${role}`);
    return account.id;
  });
  return startSession(context, userId, input);
}

export const invites = {
  create: api.invites.create.handler(async ({ input, context: { services, actor } }) => {
    const { workspaceId, email, role } = input;
    const token = newToken();
    const invite = await transact(services, async (tx) => {
      const expiresAt = new Date(tx.now.getTime() + INVITE_DAYS * 86_400_000);
      await tx.db
        .deleteFrom('invites')
        .where('workspaceId', '=', workspaceId)
        .where('email', '=', email)
        .execute();
      await tx.db
        .insertInto('invites')
        .values({
          id: newId(),
          workspaceId,
          email,
          role,
          tokenHash: hashToken(token),
          createdAt: tx.now,
          expiresAt,
        })
        .execute();
      await recordChange(tx, actor, `Invited ${email} as ${role}`);
      return getInvite(tx, token);
    });

    const { publicUrl, systemSmtpUrl } = services.settings;
    if (!input.sendEmail || !publicUrl || !systemSmtpUrl) return { ...invite, token, emailed: false };
    const subject = `${actor.displayName} invited you to ${invite.workspaceName}`;
    const text = `${subject}. This link works for ${INVITE_DAYS} days:\n\n${publicUrl}/console/invite#${token}`;
    const emailed = await sendSystemMail(services, { to: email, subject, text }).catch((err) => {
      services.log.error({ err }, 'An invite could not be emailed');
      return false;
    });
    return { ...invite, token, emailed };
  }),
  list: api.invites.list.handler(({ input, context: { services } }) =>
    readPage(
      services.db
        .selectFrom('invites')
        .selectAll()
        .where('workspaceId', '=', input.workspaceId)
        .where('expiresAt', '>', services.clock().toISOString()),
      input,
      { by: ['createdAt', 'id'], key: (row) => [row.createdAt, row.id] },
    ),
  ),
  revoke: api.invites.revoke.handler(({ input, context: { services, actor } }) =>
    transact(services, async (tx) => {
      const { email } = await tx.db
        .deleteFrom('invites')
        .where('id', '=', input.id)
        .returning('email')
        .executeTakeFirstOrThrow(() => notFound('invite'));
      await recordChange(tx, actor, `Withdrew the invite to ${email}`);
      return {};
    }),
  ),
  preview: publicApi.invites.preview.handler(async ({ input, context: { services } }) => {
    const invite = await getInvite(services, input.token);
    return { ...invite, hasAccount: Boolean(await findAccount(services.db, invite.email)) };
  }),
  accept: publicApi.invites.accept.handler(({ input, context }) => accept(context, input)),
};
