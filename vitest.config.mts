import { defineConfig } from 'vitest/config';

const shared = { testTimeout: 60_000, hookTimeout: 60_000 };
const SLOW = 'server/**/*.slow.*';
const server = (engine, only, not) => ({
  test: {
    ...shared,
    name: engine,
    include: process.env.TEST_SLOW ? [SLOW] : ['server/**/*.test.ts', ...only],
    exclude: [`server/**/*.${not}.test.ts`, ...(process.env.TEST_SLOW ? [] : [SLOW])],
    // As in testing/command.ts.
    execArgv: ['--liftoff-only'],
    maxWorkers: '100%',
    env: { TEST_ENGINE: engine, TZ: 'UTC' },
  },
});

export default defineConfig({
  test: {
    projects: [
      server('embedded', ['contract/*.test.ts', 'console/**/*.test.ts'], 'postgres'),
      ...(process.env.TEST_DATABASE_URL ? [server('postgres', [], 'embedded')] : []),
      { test: { ...shared, name: 'browser', include: ['e2e/*.test.ts'], testTimeout: 180_000 } },
    ],
  },
});
