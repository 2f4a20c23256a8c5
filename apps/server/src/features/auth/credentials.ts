import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import type { RequestContext } from '#platform/http/api.ts';
import { refusal } from '#platform/http/errors.ts';
import { sendSystemMail } from '#platform/system-mail.ts';
import { isPassword } from './password.ts';
import { countTry, limitFailures } from './rate-limit.ts';
import { findAccount } from './user-store.ts';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;
const CODES_PER_ACCOUNT = 5;
const CODES_PER_ADDRESS = 100;

/** Returns the user's id. */
export function checkPassword(
  { services, request }: RequestContext,
  email: string,
  password: string,
): Promise<string> {
  return limitFailures(services, { secret: 'password', email, ip: request.ip }, async () => {
    const account = await findAccount(services.db, email);
    if ((await isPassword(password, account?.passwordHash)) && account) return account.id;
    throw refusal('UNAUTHORIZED', 'Wrong email or password');
  });
}

export async function sendCode({ services, request }: RequestContext, email: string): Promise<void> {
  await countTry(services, `code request from ${request.ip}`, CODES_PER_ADDRESS);
  await countTry(services, `code request for ${email}`, CODES_PER_ACCOUNT);

  async function issue(): Promise<void> {
    const account = await findAccount(services.db, email);
    if (!account) return;
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const row = {
      signature: services.secrets.sign('sign-in-code', `${email} ${code}`),
      tries: 0,
      expiresAt: new Date(services.clock().getTime() + CODE_MINUTES * 60_000),
    };
    await services.db
      .insertInto('signInCodes')
      .values({ userId: account.id, ...row })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
      .execute();
    const text = `Your sign-in code is ${code}. It works once, within ${CODE_MINUTES} minutes.`;
    await sendSystemMail(services, { to: email, subject: 'Your sign-in code', text });
  }

  // After the answer, whose timing would otherwise show that the account exists.
  setImmediate(() => issue().catch((err) => services.log.error({ err }, 'A sign-in code could not be sent')));
}

/** Uses the code up, and returns the user's id. */
export function checkCode(
  { services, request }: RequestContext,
  email: string,
  code: string,
): Promise<string> {
  const { db, secrets, clock } = services;
  return limitFailures(services, { secret: 'code', email, ip: request.ip }, async () => {
    const tried = await db
      .updateTable('signInCodes')
      .set({ tries: sql`tries + 1` })
      .where('userId', '=', db.selectFrom('users').select('id').where('email', '=', email))
      .where('tries', '<', CODE_TRIES)
      .where('expiresAt', '>', clock().toISOString())
      .returning('userId')
      .executeTakeFirst();
    const used =
      tried &&
      (await db
        .deleteFrom('signInCodes')
        .where('userId', '=', tried.userId)
        .where('signature', '=', secrets.sign('sign-in-code', `${email} ${code}`))
        .returning('userId')
        .executeTakeFirst());
    if (used) return used.userId;
    throw refusal('UNAUTHORIZED', 'That code is wrong or has expired');
  });
}
