import { defineConfig } from 'vitest/config';

const slow = { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 20_000 } } };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts', 'tests/faults/**/*.test.ts'],
          ...slow,
        },
      },
      // Several processes can share only a real PostgreSQL.
      { test: { name: 'processes', include: ['tests/processes/**/*.test.ts'], ...slow } },
    ],
  },
});
