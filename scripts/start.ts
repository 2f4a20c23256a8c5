import { buildWebApps, install } from './set-up.ts';

await install();
await buildWebApps();
console.log('• Starting the server');
process.argv.splice(2, Infinity, ...(process.argv.length > 2 ? process.argv.slice(2) : ['serve']));
await import(new URL('../apps/server/src/cli.ts', import.meta.url).href);
