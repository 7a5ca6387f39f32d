import { startSentryCrashReporter } from '../../../src/platform/crashReporting/sentryCrashReporter';

function startReporter(dsn = 'https://key@sentry.test/1') {
  const sentry = {
    init: jest.fn(),
    captureException: jest.fn(),
    addBreadcrumb: jest.fn(),
  };
  const reporter = startSentryCrashReporter(sentry, dsn);
  return { sentry, reporter, options: sentry.init.mock.calls[0]?.[0] };
}

test('does not start Sentry without a DSN', () => {
  expect(startReporter('').sentry.init).not.toHaveBeenCalled();
});

test("lets the app's own breadcrumb through", () => {
  const { sentry, reporter, options } = startReporter();
  reporter.addBreadcrumb({ category: 'reroute', outcome: 'failed' });
  expect(
    options.beforeBreadcrumb(sentry.addBreadcrumb.mock.calls[0][0]),
  ).toEqual({
    category: 'reroute',
    data: { outcome: 'failed' },
  });
});

test.each(['xhr', 'console', 'touch', undefined])(
  'drops a %s breadcrumb',
  category => {
    expect(startReporter().options.beforeBreadcrumb({ category })).toBeNull();
  },
);

test('removes personal data that the SDK merged into an event', () => {
  const event = startReporter().options.beforeSend({
    level: 'error',
    breadcrumbs: [{ category: 'http', data: { url: '/places/search?q=home' } }],
    extra: { __serialized__: { note: 'Felt tense' } },
    request: { url: '/places/search?q=home' },
    user: { id: 'installation' },
  });
  expect(event).toEqual({ level: 'error', breadcrumbs: [] });
});

test('disables the native sources of request URLs', () => {
  expect(startReporter().options).toMatchObject({
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
  });
});
