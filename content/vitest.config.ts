import { defineConfig } from 'vitest/config';

export default defineConfig({
  // No test mocks a module, so the files of a worker can share their imports.
  test: { isolate: false, maxWorkers: '100%', testTimeout: 60_000 },
});
