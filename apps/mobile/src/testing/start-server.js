const { spawn } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { createInterface } = require('node:readline');

/** The screens are tested against the real server. */
module.exports = async () => {
  const account = { ADMIN_EMAIL: 'first@example.com', ADMIN_PASSWORD: crypto.randomUUID() };
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'approval-native-'));
  const env = { ...account, DATA_DIR, PORT: '0', SAMPLE_WORKSPACE: 'false' };
  const server = spawn(process.execPath, [join(__dirname, '../../../server/src/cli.ts'), 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.running = { server, DATA_DIR };
  for await (const line of createInterface(server.stdout)) {
    const SERVER_URL = /Phone app: (\S+)/.exec(line)?.[1];
    if (SERVER_URL) return void Object.assign(process.env, account, { SERVER_URL });
  }
  throw new Error('The server did not start');
};
