import { defineConfig } from 'vitest/config';

const TIMEOUT_MS = 60_000;

export default defineConfig({
  // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
  test: { maxWorkers: 2, testTimeout: TIMEOUT_MS, hookTimeout: TIMEOUT_MS },
});
