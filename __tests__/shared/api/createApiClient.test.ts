import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import {
  createApiClient,
  REQUEST_TIMEOUT_MS,
  UPLOAD_TIMEOUT_MS,
} from '../../../src/shared/api/createApiClient';
import { getErrorMessage } from '../../../src/shared/api/getErrorMessage';
import { unwrapResponse } from '../../../src/shared/api/unwrapResponse';
import { buildDrive } from '../../support/accountFixtures';
import { createErrorResponse } from '../../support/fakeServer';

function createClient(fetch) {
  const platform = createFakePlatform({ fetch });
  return { platform, client: createApiClient(platform, { token: 'secret' }) };
}

const stallUntilAborted = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

const getProfileError = (client, init?) =>
  unwrapResponse(client.GET('/profile', init)).catch(error => error);

afterEach(() => jest.useRealTimers());

describe('createApiClient', () => {
  it('sends the token as a bearer header', async () => {
    const fetch = jest.fn(async _request => Response.json({}));

    await createClient(fetch).client.GET('/profile');

    const [request] = fetch.mock.calls[0];
    expect(request.headers.get('Authorization')).toBe('Bearer secret');
  });

  it('times out when no response arrives', async () => {
    jest.useFakeTimers();
    const error = getProfileError(createClient(stallUntilAborted).client);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await error).toMatchObject({ code: 'timeout' });
  });

  it.each([
    [REQUEST_TIMEOUT_MS, false],
    [UPLOAD_TIMEOUT_MS, true],
  ])(
    'after %d ms, a GPX upload has isAborted=%s',
    async (elapsedMs, expected) => {
      jest.useFakeTimers();
      const fetch = jest.fn(stallUntilAborted);
      createClient(fetch)
        .client.POST('/route/import', { body: { file: '' } })
        .catch(jest.fn());

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(fetch.mock.lastCall[0].signal.aborted).toBe(expected);
    },
  );

  it('leaves no breadcrumb for a request that the app cancels', async () => {
    const controller = new AbortController();
    const { client, platform } = createClient(request => {
      const response = stallUntilAborted(request);
      controller.abort();
      return response;
    });

    await getProfileError(client, { signal: controller.signal });

    expect(platform.crashReporter.breadcrumbs).toEqual([]);
  });

  it.each([200, 403, 502])(
    'treats a %d page from a proxy as transient',
    async status => {
      const { client } = createClient(
        async () => new Response('<html>Sign in to Wi-Fi</html>', { status }),
      );

      expect((await getProfileError(client)).isTransient).toBe(true);
    },
  );

  it('gives a general message for an unfamiliar code', async () => {
    const { client } = createClient(async () =>
      createErrorResponse(400, 'a_future_code'),
    );

    expect(getErrorMessage(await getProfileError(client))).toBe(
      'Something went wrong at our end. Please try again.',
    );
  });
});

describe.each([
  ['a dropped connection', text => Promise.reject(new TypeError(text))],
  ['an unreadable body', text => new Response(text)],
  [
    'a refusal',
    message => Response.json({ code: 'invalid', message }, { status: 422 }),
  ],
])('crash report data after %s that echoes the request', (_name, respond) => {
  it('holds no coordinate, search text, email address, note or token', async () => {
    const { client, platform } = createClient(async request =>
      respond(`${request.url} ${await request.text()}`),
    );
    const query = { q: 'Carisbrooke', lat: 50.6917, lng: -1.3138 };
    const drive = buildDrive({ note: 'Panicked at the lights' });

    const errors = await Promise.all(
      [
        client.GET('/places/search', { params: { query } }),
        client.POST('/auth/email/request', {
          body: { email: 'a@example.com' },
        }),
        client.POST('/drives', { body: drive }),
      ].map(request => unwrapResponse(request).catch(error => error)),
    );

    const report = JSON.stringify([
      platform.crashReporter.breadcrumbs,
      errors.map(error => [error.message, error.cause, { ...error }]),
    ]);
    expect(report).toContain('Request failed');
    expect(report).not.toMatch(
      /Carisbrooke|50\.69|1\.31|example|Panicked|secret/,
    );
  });
});
