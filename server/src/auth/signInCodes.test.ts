import { countBy, range } from 'es-toolkit';
import { expect, vi } from 'vitest';

import { test } from '../../testing/fixtures.ts';

const EMAIL = 'user@example.com';
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

test('exchanges the emailed code for a token and an account', async ({ server }) => {
  const response = await server.verifyCode(EMAIL, await server.requestCode(EMAIL));
  expect(response.body).toEqual({
    token: expect.stringMatching(/^[\w-]{43}$/),
    account: { id: expect.stringMatching(/^[0-9a-f-]{36}$/), email: 'user@example.com' },
  });
});

test('accepts a code once under concurrent requests', async ({ server }) => {
  const code = await server.requestCode(EMAIL);
  const responses = await Promise.all(range(10).map(() => server.verifyCode(EMAIL, code)));
  expect(countBy(responses, ({ body }) => body.code ?? 'accepted')).toEqual({
    accepted: 1,
    expiredCode: 9,
  });
});

test('accepts a code just before ten minutes', async ({ server }) => {
  const code = await server.requestCode(EMAIL);
  vi.setSystemTime('2030-01-01T00:09:59Z');
  await server.verifyCode(EMAIL, code).expect(200);
});

test('rejects a code after ten minutes', async ({ server }) => {
  const code = await server.requestCode(EMAIL);
  vi.setSystemTime('2030-01-01T00:10:00Z');
  expect((await server.verifyCode(EMAIL, code)).body.code).toBe('expiredCode');
});

test('accepts the correct code on the fifth attempt', async ({ server }) => {
  const code = await server.requestCode(EMAIL);
  await Promise.all(range(4).map(() => server.verifyCode(EMAIL, getWrongCode(code))));
  await server.verifyCode(EMAIL, code).expect(200);
});

test('rejects the correct code on the sixth attempt', async ({ server }) => {
  const code = await server.requestCode(EMAIL);
  await Promise.all(range(5).map(() => server.verifyCode(EMAIL, getWrongCode(code))));
  expect((await server.verifyCode(EMAIL, code)).body.code).toBe('tooManyAttempts');
});

test('counts every attempt under concurrent requests', async ({ server }) => {
  const wrongCode = getWrongCode(await server.requestCode(EMAIL));
  const responses = await Promise.all(range(20).map(() => server.verifyCode(EMAIL, wrongCode)));
  expect(countBy(responses, ({ body }) => body.code)).toEqual({
    wrongCode: 4,
    tooManyAttempts: 16,
  });
});

test('resets the attempt count with a new code', async ({ server }) => {
  const wrongCode = getWrongCode(await server.requestCode(EMAIL));
  await Promise.all(range(5).map(() => server.verifyCode(EMAIL, wrongCode)));
  await server.verifyCode(EMAIL, await server.requestCode(EMAIL)).expect(200);
});

test('rejects a code that was sent to another email', async ({ server }) => {
  await server.verifyCode('other@example.com', await server.requestCode(EMAIL)).expect(400);
});

test('accepts a code pasted with spaces', async ({ server }) => {
  const code = await server.requestCode(EMAIL);
  await server.verifyCode(EMAIL, ` ${code.slice(0, 3)} ${code.slice(3)}\n`).expect(200);
});

test('accepts a code on another instance', async ({ server, startServer }) => {
  const otherServer = await startServer();
  await otherServer.verifyCode(EMAIL, await server.requestCode(EMAIL)).expect(200);
});

test('stores a code as a hash that depends on the secret', async ({ server, startServer }) => {
  const otherServer = await startServer({ signInCodeSecret: 'other' });
  const response = await otherServer.verifyCode(EMAIL, await server.requestCode(EMAIL));
  expect(response.body.code).toBe('wrongCode');
});
