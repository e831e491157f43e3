import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { describe, expect } from 'vitest';

import { createMailer } from './mailer.ts';
import { DEFAULT_RATE_LIMITS } from './rateLimits.ts';
import { test as baseTest } from '../../testing/fixtures.ts';

const EMAIL = 'user@example.com';
const TWO_PER_HOUR = { requestCount: 2, windowSec: 3600 };
const rateLimits = {
  ...DEFAULT_RATE_LIMITS,
  codesPerEmail: TWO_PER_HOUR,
  codesPerAddress: TWO_PER_HOUR,
};

const postCodeRequest = (server) => server.api.post('/auth/code').send({ email: EMAIL });

const test = baseTest.extend({
  server: async ({ startServer }, provide) => provide(await startServer({ rateLimits })),
  serverWithoutSmtp: async ({ startServer }, provide) => {
    const server = await startServer({ rateLimits });
    await server.inbox.close();
    await provide(server);
  },
  smtpHandlers: {
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`<${address}> unknown`)),
  },
  serverWithRejectingSmtp: async ({ startServer, smtpHandlers }, provide) => {
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      ...smtpHandlers,
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const mailer = createMailer(`smtp://127.0.0.1:${listener.address().port}`, 'a@moonwake.test');
    await provide(await startServer({ rateLimits, mailer }));
    await new Promise((resolve) => smtpServer.close(resolve));
  },
});

test('reports an unreachable SMTP server', async ({ serverWithoutSmtp }) => {
  const { body } = await postCodeRequest(serverWithoutSmtp).expect(503);
  expect(body.code).toBe('emailUnavailable');
});

test('counts no request during an outage toward a limit', async ({ server, serverWithoutSmtp }) => {
  await postCodeRequest(serverWithoutSmtp).expect(503);
  await postCodeRequest(serverWithoutSmtp).expect(503);
  await postCodeRequest(server).expect(204);
});

test('still counts the codes sent before an outage', async ({ server, serverWithoutSmtp }) => {
  await postCodeRequest(server).expect(204);
  await postCodeRequest(serverWithoutSmtp).expect(503);
  await postCodeRequest(server).expect(204);
  await postCodeRequest(server).expect(429);
});

test('keeps a delivered code when the next send fails', async ({ server, serverWithoutSmtp }) => {
  const code = await server.requestCode(EMAIL);
  await postCodeRequest(serverWithoutSmtp).expect(503);
  await server.verifyCode(EMAIL, code).expect(200);
});

test('counts a rejected recipient toward the client address', async ({
  serverWithRejectingSmtp,
}) => {
  await postCodeRequest(serverWithRejectingSmtp).expect(503);
  await postCodeRequest(serverWithRejectingSmtp).expect(503);
  const { body } = await postCodeRequest(serverWithRejectingSmtp).expect(429);
  expect(body.message).toContain('codesPerAddress');
});

test('logs a rejected recipient without the email', async ({ serverWithRejectingSmtp }) => {
  await postCodeRequest(serverWithRejectingSmtp).expect(503);
  const log = serverWithRejectingSmtp.logLines.join('');
  expect(log).not.toContain(EMAIL);
  expect(log).toContain('rejected the recipient with status 550');
});

describe('with an SMTP server that rejects after DATA', () => {
  test.override('smtpHandlers', {
    onData: (stream, _session, callback) =>
      stream.on('end', () => callback(new Error('Unknown recipient'))).resume(),
  });

  test('limits the client address', async ({ serverWithRejectingSmtp }) => {
    await postCodeRequest(serverWithRejectingSmtp).expect(503);
    await postCodeRequest(serverWithRejectingSmtp).expect(503);
    await postCodeRequest(serverWithRejectingSmtp).expect(429);
  });
});
