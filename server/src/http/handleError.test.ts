import { expect } from 'vitest';

import { test } from '../../testing/fixtures.ts';

test.for([
  ['an unknown route', 404, 'notFound', (api) => api.get('/unknown')],
  ['a development route', 404, 'notFound', (api) => api.post('/dev/expire-purchases')],
  ['a malformed path', 400, 'invalidRequest', (api) => api.get('/tracks/%E0/file')],
  ['an invalid track id', 400, 'invalidRequest', (api) => api.get('/tracks/a%00/file')],
  ['a missing body', 400, 'invalidRequest', (api) => api.post('/auth/code')],
  ['malformed JSON', 400, 'invalidRequest', (api) => api.post('/auth/code').type('json').send('{')],
  [
    'an oversized body',
    413,
    'payloadTooLarge',
    (api) => api.post('/auth/code').send({ email: 'a'.repeat(40_000) }),
  ],
])('answers %s with %i %s', async ([, status, code, sendRequest], { server }) => {
  const { body } = await sendRequest(server.api).expect(status);
  expect(body).toEqual({ code, message: expect.any(String) });
});
