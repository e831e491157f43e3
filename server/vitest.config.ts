import { defineConfig } from 'vitest/config';

const TIMEOUT_MS = 60_000;

export default defineConfig({
  test: {
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    // No test mocks a module, so the files of a worker can share their imports.
    isolate: false,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
