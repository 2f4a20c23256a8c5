import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from './settings.ts';

export type Secrets = {
  key(purpose: string): Uint8Array;
  sign(purpose: string, text: string): string;
  verify(purpose: string, text: string, signature: string): boolean;
  encrypt(text: string): string;
  decrypt(sealed: string): string;
};

const IV_BYTES = 12;
const TAG_BYTES = 16;

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));
}

async function storedKey(dataDir: string): Promise<string> {
  const file = join(dataDir, 'secret-key');
  if (!existsSync(file)) {
    // A link appears whole or not at all, so processes that start together end up with one key.
    const draft = `${file}.${process.pid}`;
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await writeFile(draft, newToken(), { mode: 0o600, flush: true });
    await link(draft, file).catch((error) => (error.code === 'EEXIST' ? undefined : Promise.reject(error)));
    await rm(draft);
  }
  return (await readFile(file, 'utf8')).trim();
}

export async function loadSecrets({ secretKey, dataDir }: Settings): Promise<Secrets> {
  const master = secretKey ?? (await storedKey(dataDir));
  const keys = new Map<string, Uint8Array>();

  function key(purpose: string): Uint8Array {
    const derived = keys.get(purpose) ?? new Uint8Array(hkdfSync('sha256', master, '', purpose, 32));
    keys.set(purpose, derived);
    return derived;
  }

  const sign: Secrets['sign'] = (purpose, text) =>
    createHmac('sha256', key(purpose)).update(text).digest('base64url');

  return {
    key,
    sign,
    verify: (purpose, text, signature) => isSameSecret(signature, sign(purpose, text)),
    encrypt(text) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', key('encryption'), iv);
      return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
        'base64url',
      );
    },
    decrypt(sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv('aes-256-gcm', key('encryption'), bytes.subarray(0, IV_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
  };
}
