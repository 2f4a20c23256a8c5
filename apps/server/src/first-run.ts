import { randomBytes } from 'node:crypto';
import { createAccount, hashPassword } from '#features/auth';
import { createSampleWorkspace } from '#features/sample';
import { type Services, transact } from '#platform/services.ts';

/** On an empty database, makes the first account and its sample workspace. */
export async function setUpFirstRun(services: Services, print: (text: string) => void): Promise<void> {
  const { adminEmail = 'admin@example.com', adminPassword, sampleWorkspace } = services.settings;
  if (await services.db.selectFrom('users').select('id').executeTakeFirst()) return;
  const password = adminPassword ?? randomBytes(12).toString('base64url');
  const account = {
    email: adminEmail,
    displayName: 'Admin',
    passwordHash: await hashPassword(password),
    isFirst: true,
  };
  const admin = await transact(services, (tx) => createAccount(tx, account));
  // Another process got there first.
  if (!admin) return;

  print(
    `\nFirst sign-in${adminPassword ? '' : ' (shown only this once)'}\n  Email:    ${adminEmail}\n  Password: ${adminPassword ? 'the one in ADMIN_PASSWORD' : password}\n`,
  );
  if (sampleWorkspace) await createSampleWorkspace(services, admin.id);
}
