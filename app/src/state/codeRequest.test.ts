import { getPendingCodeRequest, useCodeRequestStore } from './codeRequest';

it.each([
  [false, 9, true],
  [false, 10, false],
  [true, 4, true],
  [true, 5, false],
])('with isLong %s, after %i minutes the request is pending: %s', (isLong, minuteCount, isPending) => {
  const request = { email: 'marcus@example.com', isLong };
  useCodeRequestStore.setState({ request, sentAt: Date.now() - minuteCount * 60_000 });
  expect(getPendingCodeRequest()).toEqual(isPending ? request : null);
});
