import { createApiClient } from './apiClient';

afterEach(() => jest.useRealTimers());

it('times out when a body read ignores the abort signal, as it does on Android', async () => {
  jest.useFakeTimers();
  const fetchMock = jest.fn().mockResolvedValue({
    ok: true,
    headers: new Map([['content-type', 'image/jpeg']]),
    arrayBuffer: () => new Promise(() => {}),
  });
  globalThis.fetch = fetchMock;

  const outcome = createApiClient('http://localhost')
    .downloadPhoto('token', 'find-id')
    .catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await outcome).toMatchObject({ code: 'timeout' });
  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
});
