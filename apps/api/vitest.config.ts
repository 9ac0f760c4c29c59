import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Each test file starts a server and a database of its own.
  test: { include: ['src/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 120_000 },
});
