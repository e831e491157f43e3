import { expect, vi } from 'vitest';

import { deleteExpiredRecords } from './expiredRecords.ts';
import { test } from '../../testing/fixtures.ts';

test.for([
  ' User@Example.com ',
  'ｕｓｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  'user@example。com',
  '\u202Auser@example.com\u202C',
])('treats "%s" as user@example.com', async (email, { server }) => {
  const { account } = await server.signIn('user@example.com');
  await server.api.post('/auth/code').send({ email }).expect(204);
  const { code } = server.inbox.getLatestMessage('user@example.com');
  expect((await server.verifyCode(email, code)).body.account).toEqual(account);
});

test.for([
  ['o’brien@example.com', "o'brien@example.com"],
  ['user@müller.example', 'user@xn--mller-kva.example'],
])('signs in %s as %s', async ([email, expectedEmail], { server }) => {
  await server.api.post('/auth/code').send({ email }).expect(204);
  const { code } = server.inbox.getLatestMessage(expectedEmail);
  expect((await server.verifyCode(email, code)).body.account.email).toBe(expectedEmail);
});

test('accepts a code pasted with direction marks and an en dash', async ({ server }) => {
  const code = await server.requestCode('user@example.com');
  await server
    .verifyCode('user@example.com', `\u202D${code.slice(0, 3)}–${code.slice(3)}\u202C`)
    .expect(200);
});

test.for(['', 'user', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 42])(
  'rejects email %j',
  async (email, { server }) => {
    const { body } = await server.api.post('/auth/code').send({ email }).expect(400);
    expect(body).toEqual({ code: 'invalidRequest', message: expect.stringMatching(/^email: /) });
  },
);

test.for([
  ['en', 'Your Moonwake sign-in code'],
  ['es-MX', 'Tu código de acceso a Moonwake'],
  ['fr', 'Votre code de connexion Moonwake'],
  ['de', 'Dein Anmeldecode für Moonwake'],
  ['it', 'Il tuo codice di accesso a Moonwake'],
  ['ja', 'Moonwakeのサインインコード'],
  ['pt', 'Your Moonwake sign-in code'],
])('titles the email for language %s "%s"', async ([language, title], { server }) => {
  await server.api.post('/auth/code').send({ email: 'user@example.com', language });
  const { subject, code } = server.inbox.getLatestMessage('user@example.com');
  expect(subject).toBe(`${code} – ${title}`);
});

test.for(['/auth/code', '/auth/verify'])(
  'does not reveal an account in the reply of %s',
  async (path, { server }) => {
    await server.signIn('known@example.com');
    const known = await server.api.post(path).send({ email: 'known@example.com', code: '123456' });
    const unknown = await server.api.post(path).send({ email: 'new@example.com', code: '123456' });
    expect([unknown.status, unknown.text]).toEqual([known.status, known.text]);
  },
);

test('stores only the hash of a token', async ({ server }) => {
  const { token } = await server.signIn();
  const { rows } = await server.database.query(
    'SELECT token_hash = sha256($1) AS is_hashed FROM sessions',
    [Buffer.from(token)],
  );
  expect(rows).toEqual([{ is_hashed: true }]);
});

test('logs no email, code or token', async ({ server }) => {
  const user = await server.signIn('user@example.com');
  const { code } = server.inbox.getLatestMessage('user@example.com');
  await server.api.post('/auth/verify').type('json').send(`{"code": "${code}"`);
  await user.getEntitlement();
  const log = server.logLines.join('');
  expect(log).toContain('"path":"/entitlement"');
  expect(log).not.toMatch(new RegExp(`user@example|\\b${code}\\b|${user.token}`));
});

test('revokes only the current session at sign-out', async ({ server }) => {
  const firstSession = await server.signIn();
  const secondSession = await server.signIn();
  await firstSession.api.post('/auth/sign-out').expect(204);
  await firstSession.api.get('/entitlement').expect(401);
  await secondSession.api.get('/entitlement').expect(200);
});

test('expires a session after 90 idle days', async ({ server }) => {
  const user = await server.signIn();
  vi.setSystemTime('2030-04-02');
  await user.api.get('/entitlement').expect(401);
});

test('extends a session that is in use', async ({ server }) => {
  const user = await server.signIn();
  vi.setSystemTime('2030-03-31');
  await user.getEntitlement();
  vi.setSystemTime('2030-06-01');
  await user.api.get('/entitlement').expect(200);
});

test('deletes the account with its sessions and its pending code', async ({ server }) => {
  const firstSession = await server.signIn();
  const secondSession = await server.signIn();
  await server.requestCode('user@example.com');
  await firstSession.api.delete('/account').expect(204);
  await secondSession.api.get('/entitlement').expect(401);
  const { rows } = await server.database.query(
    'SELECT email FROM accounts UNION SELECT email FROM sign_in_codes',
  );
  expect(rows).toEqual([]);
});

test.for([
  ['get', '/entitlement'],
  ['post', '/purchases'],
  ['delete', '/account'],
])('requires a token for %s %s', async ([method, path], { server }) => {
  const response = await server.api[method](path);
  expect([response.status, response.body.code]).toEqual([401, 'unauthorized']);
});

test('deletes expired records and keeps current ones', async ({ server }) => {
  await server.signIn('old@example.com');
  await server.requestCode('old@example.com');
  vi.setSystemTime('2030-06-01');
  await server.signIn();
  vi.setSystemTime('2030-06-02');
  await deleteExpiredRecords(server.database);
  const { rows } = await server.database.query(
    `SELECT (SELECT count(*)::int FROM sessions) AS session_count,
            (SELECT count(*)::int FROM sign_in_codes) AS code_count,
            (SELECT count(*)::int FROM rate_limits) AS limit_count`,
  );
  expect(rows).toEqual([{ session_count: 1, code_count: 0, limit_count: 0 }]);
});
