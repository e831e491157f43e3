import { createApiClient } from './apiClient';

const configuration = { apiUrl: 'http://api.test' };
const getHealth = (client) => client.GET('/health');

function createClientAnswering(response) {
  return createApiClient({ configuration, sendRequest: async () => response });
}

function createUnresponsiveClient() {
  const sendRequest = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  return createApiClient({ configuration, sendRequest });
}

afterEach(() => jest.useRealTimers());

test('returns the data and headers of a successful response', async () => {
  const api = createClientAnswering(Response.json({ status: 'ok' }, { headers: { ETag: '"1"' } }));

  const result = await api.send(getHealth);

  expect(result).toMatchObject({ isOk: true, data: { status: 'ok' } });
  expect(result.headers.get('ETag')).toBe('"1"');
});

test('sends the given headers to the configured server', async () => {
  const sendRequest = jest.fn(async () => Response.json({}));

  await createApiClient({ configuration, sendRequest }).send(getHealth, {
    Authorization: 'Bearer 1',
  });

  const [request] = sendRequest.mock.calls[0];
  expect(request.url).toBe('http://api.test/health');
  expect(request.headers.get('Authorization')).toBe('Bearer 1');
});

test('reports the error code and Retry-After of a refusal', async () => {
  const api = createClientAnswering(
    Response.json({ code: 'rateLimited' }, { status: 429, headers: { 'Retry-After': '90' } }),
  );

  expect(await api.send(getHealth)).toMatchObject({ code: 'rateLimited', retryAfterSec: 90 });
});

test('reports status 304 as notModified', async () => {
  const api = createClientAnswering(new Response(null, { status: 304 }));

  expect(await api.send(getHealth)).toEqual({ isOk: false, code: 'notModified' });
});

test.each([200, 401, 502])(
  'reports an HTML response with status %i as unreachable',
  async (status) => {
    const api = createClientAnswering(new Response('<h1>Hotel Wi-Fi</h1>', { status }));

    expect(await api.send(getHealth)).toMatchObject({ isOk: false, code: 'unreachable' });
  },
);

test('reports a network failure as unreachable', async () => {
  const api = createApiClient({
    configuration,
    sendRequest: () => Promise.reject(new TypeError()),
  });

  expect(await api.send(getHealth)).toMatchObject({ isOk: false, code: 'unreachable' });
});

test('times out after 10 seconds', async () => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  void createUnresponsiveClient().send(getHealth).then(onResult);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
});

test('dispose aborts a request in progress', async () => {
  jest.useFakeTimers();
  const api = createUnresponsiveClient();
  const result = api.send(getHealth);

  api.dispose();

  expect(await result).toMatchObject({ code: 'unreachable' });
});

test('sends nothing after dispose', async () => {
  const sendRequest = jest.fn();
  const api = createApiClient({ configuration, sendRequest });

  api.dispose();
  await api.send(getHealth);

  expect(sendRequest).not.toHaveBeenCalled();
});
