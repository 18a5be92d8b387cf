import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,agent,simulator,backend}/tests/**/*.test.ts'],
    globalSetup: 'backend/tests/support/template.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: '100%',
    expect: { poll: { timeout: 30_000 } },
  },
});
