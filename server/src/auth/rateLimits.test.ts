import { countBy, range } from 'es-toolkit';
import { expect, vi } from 'vitest';

import { test } from '../../testing/fixtures.ts';

const ONE_PER_MINUTE = { requestCount: 1, windowSec: 60 };
const rateLimits = {
  codesPerEmail: ONE_PER_MINUTE,
  codesPerAddress: ONE_PER_MINUTE,
  verificationsPerAddress: ONE_PER_MINUTE,
};

const requestCode = (server, email, forwardedAddress = '192.0.2.1') =>
  server.api.post('/auth/code').set('X-Forwarded-For', forwardedAddress).send({ email });

test('sends five codes per email across instances', async ({ server, startServer }) => {
  const servers = [server, await startServer()];
  const responses = await Promise.all(
    range(8).map((index) => requestCode(servers[index % 2], 'a@example.com')),
  );
  expect(countBy(responses, ({ status }) => status)).toEqual({ 204: 5, 429: 3 });
});

test('reports the remaining window in Retry-After', async ({ startServer }) => {
  const server = await startServer({ rateLimits });
  await requestCode(server, 'a@example.com');
  vi.setSystemTime('2030-01-01T00:00:20Z');
  const response = await requestCode(server, 'a@example.com').expect('Retry-After', '40');
  expect(response.body.code).toBe('rateLimited');
});

test('accepts requests again after the window', async ({ startServer }) => {
  const server = await startServer({ rateLimits });
  await requestCode(server, 'a@example.com');
  vi.setSystemTime('2030-01-01T00:01:00Z');
  await requestCode(server, 'a@example.com').expect(204);
});

test('limits verifications per client address', async ({ startServer }) => {
  const server = await startServer({ rateLimits });
  await server.verifyCode('a@example.com', '123456').expect(400);
  await server.verifyCode('b@example.com', '123456').expect(429);
});

test('ignores X-Forwarded-For without a trusted proxy', async ({ startServer }) => {
  const server = await startServer({ rateLimits });
  await requestCode(server, 'a@example.com', '192.0.2.1');
  await requestCode(server, 'b@example.com', '192.0.2.2').expect(429);
});

test.for([
  ['192.0.2.1', '192.0.2.2', 204],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 204],
])(
  'after proxied client %s, client %s gets status %i',
  async ([firstAddress, secondAddress, status], { startServer }) => {
    const server = await startServer({ rateLimits, trustedProxyCount: 1 });
    await requestCode(server, 'a@example.com', firstAddress);
    await requestCode(server, 'b@example.com', secondAddress).expect(status);
  },
);
