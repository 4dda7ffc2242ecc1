import { AxiosError } from 'axios';
import { z } from 'zod';
import { createProblem, FakeApi, FakeResponse } from '../../test/FakeApi';
import { createApiClient } from './client';
import { describeError } from './describeError';
import { encodePath, resolveServerUrl } from './urls';

const bodySchema = z.object({ value: z.number(), state: z.enum(['ready']).optional() });

function createClient(response, overrides = {}) {
  const api = new FakeApi();
  api.setResponse('GET /value', response);
  const onProblem = jest.fn();
  const client = createApiClient({
    apiUrl: 'http://127.0.0.1/api',
    httpAdapter: api.adapter,
    isDisconnected: () => false,
    getToken: () => 'token',
    getViewerScope: () => 'scope',
    onProblem,
    ...overrides,
  });
  return { api, onProblem, getValue: (options?) => client.get('/value', bodySchema, options) };
}

it('sends the bearer token and returns the parsed body', async () => {
  const { api, getValue } = createClient({ value: 1 });
  await expect(getValue()).resolves.toEqual({ value: 1 });
  expect(api.requests[0].headers.Authorization).toBe('Bearer token');
});

it('returns cachedBody for an equal response, and validates any other', async () => {
  const cachedBody = { value: 1 };
  await expect(createClient({ value: 1 }).getValue({ cachedBody })).resolves.toBe(cachedBody);
  await expect(createClient({ value: 2 }).getValue({ cachedBody })).resolves.toEqual({ value: 2 });
  await expect(createClient({}).getValue({ cachedBody })).rejects.toMatchObject({ kind: 'server' });
});

it('sends no Authorization header for a guest', async () => {
  const { api, getValue } = createClient({ value: 1 }, { getToken: () => null });
  await getValue();
  expect(api.requests[0].headers).not.toHaveProperty('Authorization');
});

it('sets a 10 s timeout and reports its expiry', async () => {
  const httpAdapter = jest.fn(() => Promise.reject(new AxiosError('timeout', 'ETIMEDOUT')));
  await expect(createClient({}, { httpAdapter }).getValue()).rejects.toMatchObject({ kind: 'timeout' });
  expect(httpAdapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 10_000 }));
});

it('sends nothing while the device is disconnected', async () => {
  const { api, getValue } = createClient({ value: 1 }, { isDisconnected: () => true });
  await expect(getValue()).rejects.toMatchObject({ kind: 'offline' });
  expect(api.requests).toEqual([]);
});

it('rejects an aborted request as cancelled', async () => {
  const controller = new AbortController();
  const request = createClient({ value: 1 }).getValue({ signal: controller.signal });
  controller.abort();
  await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
});

it.each([
  ['network', "You're offline", () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'))],
  ['server', "You're offline", createProblem(500, 'internal_error')],
  ['server', "You're offline", new FakeResponse(502, '<h1>Bad Gateway</h1>')],
  ['server', "You're offline", new FakeResponse(200, '<h1>Hotel Wi-Fi</h1>')],
  ['problem', 'The warranty service is not responding', createProblem(502, 'warranty_unavailable')],
  ['problem', "We couldn't send the email", createProblem(502, 'mail_unavailable')],
  ['problem', 'Too many tries', createProblem(429, 'rate_limited')],
])('classifies failure %# as %s with the title "%s"', async (expectedKind, expectedTitle, response) => {
  const error = await createClient(response)
    .getValue()
    .catch((rejection) => rejection);
  expect(error.kind).toBe(expectedKind);
  expect(describeError(error).title).toBe(expectedTitle);
});

it('keeps the extension members of a problem', async () => {
  const { getValue } = createClient(createProblem(409, 'idempotency_conflict', { orderId: '7' }));
  await expect(getValue()).rejects.toMatchObject({ code: 'idempotency_conflict', problem: { orderId: '7' } });
});

it('does not report a 401 for a token that was replaced meanwhile', async () => {
  let token = 'old';
  const { onProblem, getValue } = createClient(createProblem(401, 'unauthenticated'), {
    getToken: () => token,
  });
  const request = getValue();
  token = 'new';
  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(onProblem).not.toHaveBeenCalled();
});

it('discards a response that arrives after the viewer changed', async () => {
  let viewerScope = 'first';
  const request = createClient({ value: 1 }, { getViewerScope: () => viewerScope }).getValue();
  viewerScope = 'second';
  await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
});

it('encodes path values and resolves server paths', () => {
  expect(encodePath`/orders/${'1/../../me?x'}/arrival`).toBe('/orders/1%2F..%2F..%2Fme%3Fx/arrival');
  expect(resolveServerUrl('http://127.0.0.1:81/api', '/api/files/x')).toBe('http://127.0.0.1:81/api/files/x');
  expect(resolveServerUrl('/api', '/api/files/x')).toBe('/api/files/x');
});

it.each([
  ['problem', createProblem(426, 'update_required')],
  ['outdated', { value: 1, state: 'on_hold' }],
])(
  'reports a failure of kind %s that needs an update, and not as offline',
  async (expectedKind, response) => {
    const onUpdateNeeded = jest.fn();
    const error = await createClient(response, { onUpdateNeeded })
      .getValue()
      .catch((rejection) => rejection);
    expect(error).toMatchObject({ kind: expectedKind, isUnreachable: false });
    expect(describeError(error).title).toBe('Update the app');
    expect(onUpdateNeeded).toHaveBeenCalled();
  },
);
