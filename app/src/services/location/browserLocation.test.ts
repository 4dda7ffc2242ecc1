import AsyncStorage from '@react-native-async-storage/async-storage';
import { location } from './location.web';

const PERMISSION_DENIED = 1;
const TIMEOUT = 3;

/** Safari's Permissions API reports `prompt` whatever the answer: https://github.com/mdn/browser-compat-data/issues/25032 */
function installBrowser({ vendor = 'Apple Computer, Inc.', errorCode = 0 } = {}) {
  global.navigator = {
    vendor,
    permissions: { query: async () => ({ state: 'prompt' }) },
    geolocation: {
      getCurrentPosition: (onSuccess, onError) =>
        errorCode
          ? onError({ code: errorCode, PERMISSION_DENIED })
          : onSuccess({ coords: { latitude: 32.9, longitude: -96.6 } }),
    },
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => void jest.useRealTimers());

it.each([0, TIMEOUT])('keeps a grant in Safari for 24 hours (error code %i)', async (errorCode) => {
  installBrowser({ errorCode });
  expect(await location.getPermission()).toBe('undetermined');
  expect(await location.requestPermission()).toBe('granted');
  jest.advanceTimersByTime(23 * 60 * 60_000);
  expect(await location.getPermission()).toBe('granted');
  jest.advanceTimersByTime(60 * 60_000);
  expect(await location.getPermission()).toBe('undetermined');
});

it('discards the grant once Safari denies a position', async () => {
  installBrowser();
  await location.requestPermission();
  installBrowser({ errorCode: PERMISSION_DENIED });
  await expect(location.getPosition()).rejects.toMatchObject({ code: PERMISSION_DENIED });
  expect(await location.getPermission()).toBe('undetermined');
  expect(await location.requestPermission()).toBe('blocked');
});

it("trusts Chrome's `prompt` after a one-time grant has expired", async () => {
  installBrowser({ vendor: 'Google Inc.' });
  await location.requestPermission();
  expect(await location.getPermission()).toBe('undetermined');
});
