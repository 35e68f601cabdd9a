import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'domain/**/*.test.ts',
      'backend/**/*.test.ts',
      'dev/**/*.test.ts',
      'mobile/src/i18n/*.test.ts',
    ],
    // Each file runs a server with its own connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
