import {
  buildErrorResponse,
  type FakeResponse,
  FakeServer,
  UNAUTHORIZED,
  UNREACHABLE,
} from '@/test/FakeServer';

import { isOfflineError } from './errors';

/** Resolves to the response, or to the error. */
async function requestWithResponse(response: FakeResponse) {
  const server = new FakeServer();
  server.setHandler('GET /content', response);
  const outcome = server.client.get('/content').catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('API client', () => {
  it('waits for a response that takes just under 20 seconds', async () => {
    expect(await requestWithResponse({ delayMs: 19_999 })).toMatchObject({ status: 200 });
  });

  it.each([{ delayMs: 20_001 }, UNREACHABLE])(
    'reads %j as "Needs a connection"',
    async (response) => {
      expect((await requestWithResponse(response)).message).toBe('Needs a connection');
    },
  );

  it.each([{ status: 404 }, { status: 500 }, UNAUTHORIZED])(
    'does not count status $status as offline',
    async (response) => {
      expect(isOfflineError(await requestWithResponse(response))).toBe(false);
    },
  );

  it('keeps the server’s code and message', async () => {
    const response = buildErrorResponse(422, 'no_face', 'No face found');
    expect(await requestWithResponse(response)).toMatchObject({
      code: 'no_face',
      message: 'No face found',
    });
  });

  it('reads the error body of a binary download', async () => {
    const body = JSON.stringify({ code: 'account_deleted', message: 'This account was deleted.' });
    const data = Uint8Array.from(Buffer.from(body)).buffer;
    expect((await requestWithResponse({ status: 401, data })).code).toBe('account_deleted');
  });

  it('does not show a proxy’s error page', async () => {
    const error = await requestWithResponse({ status: 502, data: '<h1>Bad Gateway</h1>' });
    expect(error.message).toBe('Something went wrong. Try again in a moment.');
  });
});
