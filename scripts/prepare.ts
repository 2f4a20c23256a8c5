import { readFileSync } from 'node:fs';
import { build } from 'rolldown';
import { buildWebApps } from './set-up.ts';

const runtime = Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies);

await buildWebApps();
// Node does not strip types under node_modules, so our own code is bundled. Dependencies are not: PGlite would lose its extensions.
await build({
  input: 'apps/server/src/cli.ts',
  platform: 'node',
  external: (id) => runtime.some((name) => id === name || id.startsWith(`${name}/`)),
  output: { dir: 'apps/server/dist', cleanDir: true },
});
