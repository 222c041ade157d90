import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Each file has its own database and server, so files can share the loaded modules.
    isolate: false,
    // Tests mostly wait for PostgreSQL and for job workers, so three workers help on two cores too.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
