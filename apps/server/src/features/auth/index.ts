import type { Feature } from '#platform/feature.ts';
import { auth } from './routes.ts';

export { checkPassword } from './credentials.ts';
export { hashPassword } from './password.ts';
export { startSession } from './sessions.ts';
export { createAccount, findAccount, getUser } from './user-store.ts';

export function authFeature(): Feature {
  return { routes: { auth } };
}
