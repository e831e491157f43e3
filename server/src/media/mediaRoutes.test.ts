import { rm } from 'node:fs/promises';

import { expect, vi } from 'vitest';

import { test } from '../../testing/fixtures.ts';
import { ALL_FILES, buildTrack } from '../../testing/packBuilder.ts';
import { buildFakeReceipt } from '../../testing/testServer.ts';

const RESTRICTED_PATHS = ['/tracks/story/file', '/tracks/story/transcript'];

async function signInAsSubscriber(server) {
  const user = await server.signIn('subscriber@example.com');
  await user.submitPurchase('appStore', buildFakeReceipt()).expect(200);
  return user;
}

test.beforeEach(async ({ importTracks }) => {
  await importTracks([buildTrack(), buildTrack({ id: 'story', premium: true, files: ALL_FILES })]);
});

test('serves a free file whatever the token', async ({ server }) => {
  const { headers } = await server.api
    .get('/tracks/rain/file')
    .set('Authorization', 'Bearer stale')
    .expect(200);
  expect(headers).toMatchObject({ 'content-type': 'audio/wav', 'content-length': '1000' });
});

test.for([
  ['cover', 'image/png'],
  ['preview', 'audio/wav'],
])("serves a premium track's %s without a token", async ([segment, type], { server }) => {
  await server.api.get(`/tracks/story/${segment}`).expect(200).expect('Content-Type', type);
});

test.for(RESTRICTED_PATHS)('requires a token for %s', async (path, { server }) => {
  expect((await server.api.get(path).expect(401)).body.code).toBe('unauthorized');
});

test.for(RESTRICTED_PATHS)(
  "requires the caller's own entitlement for %s",
  async (path, { server }) => {
    await signInAsSubscriber(server);
    const freeUser = await server.signIn();
    expect((await freeUser.api.get(path).expect(403)).body.code).toBe('premiumRequired');
  },
);

test.for(RESTRICTED_PATHS)(
  'serves %s to a subscriber, for private caches only',
  async (path, { server }) => {
    const user = await signInAsSubscriber(server);
    await user.api.get(path).expect(200).expect('Cache-Control', 'private, no-cache');
  },
);

test('refuses to revalidate a premium file after expiry', async ({ server }) => {
  const user = await signInAsSubscriber(server);
  const { etag } = (await user.api.get('/tracks/story/file')).headers;
  vi.setSystemTime('2030-01-04');
  await user.api.get('/tracks/story/file').set('If-None-Match', etag).expect(403);
});

test('refuses an expired session', async ({ server }) => {
  const user = await signInAsSubscriber(server);
  vi.setSystemTime('2030-06-01');
  await user.api.get('/tracks/story/file').expect(401);
});

test('serves a byte range', async ({ server }) => {
  const response = await server.api.get('/tracks/rain/file').set('Range', 'bytes=8-11').expect(206);
  expect(response.headers['content-range']).toBe('bytes 8-11/1000');
  expect(response.body.toString()).toBe('WAVE');
});

test('serves the whole file when If-Range is stale', async ({ server }) => {
  await server.api
    .get('/tracks/rain/file')
    .set({ Range: 'bytes=8-11', 'If-Range': '"old"' })
    .expect(200);
});

test('reports an unsatisfiable range', async ({ server }) => {
  const response = await server.api
    .get('/tracks/rain/file')
    .set('Range', 'bytes=1000-')
    .expect(416);
  expect(response.headers['content-range']).toBe('bytes */1000');
  expect(response.body.code).toBe('rangeNotSatisfiable');
});

test.for([{}, { 'Cache-Control': 'no-cache' }])(
  'revalidates a file by ETag with headers %j',
  async (headers, { server }) => {
    const { etag } = (await server.api.head('/tracks/rain/file')).headers;
    await server.api
      .get('/tracks/rain/file')
      .set({ ...headers, 'If-None-Match': etag })
      .expect(304);
  },
);

test('marks only the current version as immutable', async ({ server }) => {
  const [{ url }] = (await server.api.get('/tracks')).body.tracks;
  await server.api.get(url).expect('Cache-Control', 'public, max-age=31536000, immutable');
  await server.api.get('/tracks/rain/file?v=old').expect('Cache-Control', 'public, no-cache');
});

test.for(['/tracks/unknown/file', '/tracks/rain/cover'])(
  'reports %s as not found',
  async (path, { server }) => {
    expect((await server.api.get(path).expect(404)).body.code).toBe('notFound');
  },
);

test('logs a file missing from the media directory without exposing its path', async ({
  server,
}) => {
  await rm(server.mediaDirectory, { recursive: true });
  await server.api
    .get('/tracks/rain/file')
    .expect(500, { code: 'internalError', message: 'Unexpected server error.' });
  expect(server.logLines.join('')).toContain('ENOENT');
});
