import { captureException, type ErrorEvent, init } from '@sentry/react-native';
import { startCrashReporter } from './crashReporter';
import { redactBreadcrumb, redactEvent, redactText } from './redactReport';
import { startSentry } from './sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'http://key@127.0.0.1/1';
const TOKEN = Buffer.alloc(32, 0xfb).toString('base64url');

beforeEach(() => jest.clearAllMocks());

test('does not start Sentry without a DSN', async () => {
  startCrashReporter(undefined).reportError(new Error('Render failed'));
  await new Promise(setImmediate);
  expect(init).not.toHaveBeenCalled();
});

test('starts Sentry with redaction, and reports the component stack', () => {
  const error = new Error('Render failed');
  startSentry(DSN).reportError(error, { componentStack: 'at Cart' });
  expect(jest.mocked(init).mock.calls).toMatchObject([
    [{ dsn: DSN, sendDefaultPii: false, beforeSend: redactEvent, beforeBreadcrumb: redactBreadcrumb }],
  ]);
  expect(captureException).toHaveBeenCalledWith(error, {
    contexts: { react: { componentStack: 'at Cart' } },
  });
});

test.each([
  ['GET /api/warranty?serial=abcdefgh&model=X failed', 'GET /api/warranty failed'],
  ["No user o'neil+hvac@mail.example.com", 'No user [email]'],
  ['/users/tech%40example.com', '/users/[email]'],
  ['Authorization: Bearer abc.def', 'Authorization: [token]'],
  [`Revoking ${TOKEN} failed`, 'Revoking [token] failed'],
  ['No record for ab1234cd, 40021877 or ABCDEFGH', 'No record for [serial], [serial] or [serial]'],
  ['{"serial":"abcdefgh"}', '{"serial":"[serial]"}'],
  [
    "Cannot read properties of undefined (reading 'partNo')",
    "Cannot read properties of undefined (reading 'partNo')",
  ],
])('redactText(%j) is %j', (text, expected) => {
  expect(redactText(text)).toBe(expected);
});

test('redactEvent removes private values and keeps what source maps need', () => {
  const pageUrl = 'http://127.0.0.1/parts?q=AB1234CD';
  const bundleFrame = { filename: 'app:///index-8b2c23373201ad113371beb82657d635.js', function: 'parse16' };
  const event: ErrorEvent = {
    type: undefined,
    release: 'com.coilside.app@1.0.0+1',
    user: { email: 'tech@example.com' },
    request: {
      url: pageUrl,
      query_string: 'q=AB1234CD',
      headers: { Referer: pageUrl, Authorization: TOKEN },
    },
    extra: { __serialized__: { recipients: ['tech@example.com'] } },
    exception: {
      values: [{ value: 'No AB1234CD', stacktrace: { frames: [{ filename: pageUrl }, bundleFrame] } }],
    },
    breadcrumbs: [
      { category: 'navigation', data: { to: pageUrl } },
      { category: 'console', message: TOKEN, data: { arguments: [{ name: 'Marcus Reed' }] } },
      { category: 'ui.click', message: 'button[aria-label="Order of Marcus Reed"]' },
    ],
  };
  const redactedEvent = redactEvent(event);
  expect(JSON.stringify(redactedEvent)).not.toMatch(new RegExp(`AB1234CD|example.com|Marcus|${TOKEN}`));
  expect(redactedEvent.release).toBe(event.release);
  expect(redactedEvent.exception!.values![0]!.stacktrace!.frames![1]).toEqual(bundleFrame);
  expect(redactedEvent.breadcrumbs![0]!.data).toEqual({ to: 'http://127.0.0.1/parts' });
});
