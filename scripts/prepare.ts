import { existsSync, readFileSync } from 'node:fs';
import { buildWebApps, install } from './set-up.ts';

const runtime = Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies);

if (!existsSync('node_modules/rolldown')) await install();
await buildWebApps();
const { build } = await import('rolldown');
// Node does not strip types under node_modules, so our own code is bundled. Dependencies are not: PGlite would lose its extensions.
await build({
  input: 'apps/server/src/cli.ts',
  platform: 'node',
  external: (id) => runtime.some((name) => id === name || id.startsWith(`${name}/`)),
  output: { dir: 'apps/server/dist', cleanDir: true },
});
