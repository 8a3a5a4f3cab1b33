import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'] } },
      'apps/server/vitest.config.ts',
      'e2e/sync/vitest.config.ts',
    ],
  },
});
