import { expect, test } from 'vitest';
import { isLocalRequest } from './isLocalRequest';

test.each([
  ['127.0.0.1', 'localhost', true],
  ['::ffff:127.0.0.1', '127.0.0.1', true],
  ['::1', '[::1]', true],
  ['192.0.2.20', '192.0.2.10', false],
  ['::ffff:192.0.2.20', 'localhost', false],
  ['127.0.0.1', 'tunnel.example.com', false],
  [undefined, 'localhost', false],
])('a request from %s to the host %s is local: %s', (remoteAddress, hostname, expected) => {
  expect(isLocalRequest({ socket: { remoteAddress }, hostname })).toBe(expected);
});
