import { afterAll } from 'vitest';
import { startTestServer } from './server.ts';

/** One server for a test file. */
export async function useServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}
