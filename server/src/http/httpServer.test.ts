import { expect, test } from 'vitest';

import { startHttpServer } from './httpServer.ts';

async function startDownload(shutdownTimeoutMs) {
  let serverResponse;
  const handleRequest = (_request, response) => {
    serverResponse = response;
    response.write('start');
  };
  const server = await startHttpServer(handleRequest, {
    host: '127.0.0.1',
    port: 0,
    shutdownTimeoutMs,
  });
  const clientResponse = await fetch(`http://127.0.0.1:${server.port}`);
  return { server, serverResponse, clientResponse };
}

test('finishes a response in progress during shutdown', async () => {
  const { server, serverResponse, clientResponse } = await startDownload();
  const shutdown = server.close();
  serverResponse.end(' end');
  await shutdown;
  expect(await clientResponse.text()).toBe('start end');
});

test('aborts a stalled response at the shutdown timeout', async () => {
  const { server, clientResponse } = await startDownload(0);
  await server.close();
  await expect(clientResponse.text()).rejects.toThrow('terminated');
});
