import path from 'node:path';

import { afterEach, expect, test, vi } from 'vitest';

import { resolvePackArguments } from './packArguments';

afterEach(() => vi.unstubAllEnvs());

test('resolves --output against the directory where npm ran', () => {
  vi.stubEnv('INIT_CWD', '/project/docs');
  expect(resolvePackArguments({ output: '../pack' }, []).outputDirectory).toBe(
    path.resolve('/project/pack'),
  );
});

test('collects every id after --only', () => {
  expect(resolvePackArguments({ only: ['a'] }, ['b', 'c']).onlyIds).toEqual(['a', 'b', 'c']);
});

test('rejects an id without --only', () => {
  expect(() => resolvePackArguments({}, ['rain-light'])).toThrow(
    'Unexpected argument "rain-light"',
  );
});
