#!/usr/bin/env node
import { backUp, restore } from '#features/operations';
import { createLog } from '#platform/log.ts';
import { readSettings, type Settings } from '#platform/settings.ts';
import { setUpFirstRun } from './first-run.ts';
import { createServer } from './server.ts';

const USAGE = `Usage: sales-agent-approval <command>

  serve          Run the server, the phone app's web build and the console
  backup FILE    Write all data to FILE; the server may keep running
  restore FILE   Load FILE into an empty database

Settings are environment variables: PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL and more.`;

async function serve(settings: Settings): Promise<void> {
  const server = await createServer({ settings });
  await setUpFirstRun(server.services, console.log);
  const listening = await server.listen().catch((error) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${settings.port} is in use. Set PORT to another.`)
      : error;
  });
  await server.startWork();
  const url = settings.publicUrl ?? listening;
  console.log(`Ready\n  Phone app: ${url}\n  Console:   ${url}/console`);

  const { promise: stopped, resolve: stop } = Promise.withResolvers();
  // A terminal and a parent script may each pass on the same signal.
  process.on('SIGINT', stop).on('SIGTERM', stop);
  await stopped;
  await server.close();
}

async function run([command, file, ...extra]: string[]): Promise<void> {
  if (command === 'serve' && !file) return serve(readSettings(process.env));
  if ((command === 'backup' || command === 'restore') && file && extra.length === 0) {
    await (command === 'backup' ? backUp : restore)(readSettings(process.env), file, createLog());
    return console.log(
      command === 'backup'
        ? `Backed up to ${file}`
        : 'Restored. Approved emails wait in Outgoing, and real mailboxes are held.',
    );
  }
  if (command !== '--help' && command !== 'help') throw new Error(USAGE);
  console.log(USAGE);
}

try {
  await run(process.argv.slice(2));
  process.exit(0);
} catch (error) {
  console.error((error as Error).message || error);
  process.exit(1);
}
