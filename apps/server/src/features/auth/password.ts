import { argon2, randomBytes, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const cost = { memory: 19_456, passes: 2, parallelism: 1 };

function derive(password: string, nonce: Buffer, parameters: typeof cost): Promise<Buffer> {
  return promisify(argon2)('argon2id', {
    ...parameters,
    message: password.normalize('NFKC'),
    nonce,
    tagLength: 32,
  });
}

/** The cost is stored with the hash, so it can rise without locking anyone out. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16);
  const tag = await derive(password, salt, cost);
  return [
    'argon2id',
    cost.memory,
    cost.passes,
    cost.parallelism,
    salt.toString('base64'),
    tag.toString('base64'),
  ].join('$');
}

/** Takes as long for an account that does not exist. */
export async function isPassword(password: string, stored: string | undefined): Promise<boolean> {
  if (!stored) return hashPassword(password).then(() => false);
  const [, memory, passes, parallelism, salt = '', tag = ''] = stored.split('$');
  const parameters = { memory: Number(memory), passes: Number(passes), parallelism: Number(parallelism) };
  return timingSafeEqual(
    await derive(password, Buffer.from(salt, 'base64'), parameters),
    Buffer.from(tag, 'base64'),
  );
}
