/** What CI checks on top of `npm test`. */
import { startPostgres } from './postgres.ts';
import { step } from './steps.ts';

const postgres = await startPostgres(['fsync=off']);
await step('The server on PostgreSQL', 'vitest run --project server --project processes', {
  env: { TEST_DATABASE_URL: postgres.url },
  isLoud: true,
});
postgres.stop();
await Promise.all([
  step(
    'Exporting the iOS and Android bundles',
    `npm run build:native --workspace apps/mobile${process.arch === 'x64' ? '' : ' -- --no-bytecode'}`,
  ),
  step('Installing and running the packed release', 'node scripts/check-package.ts'),
]);
