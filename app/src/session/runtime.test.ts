import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createProblem } from '../../test/FakeApi';
import { createProductSummary, createUser, NO_ACCOUNT } from '../../test/fixtures';
import { createDeferred, createTestDevice, simulateRestart } from '../../test/testDevice';
import { noContentSchema } from '../api/client';
import { loadLookupRules } from '../shell/loadLookupRules';
import { addLines, useCartStore } from '../state/cart';
import { updatePreferences, usePreferencesStore } from '../state/preferences';
import { addRecentLookup, useRecentLookupsStore } from '../state/recentLookups';
import { useSessionStore } from '../state/session';
import { startRuntime } from './runtime';

const user = createUser();
let runtime;

afterEach(() => runtime.stop());

/** Starts a signed-in runtime with a cached price, a cart line and two recent lookups. */
async function startSignedIn(responses = {}) {
  const device = createTestDevice({ user, responses });
  runtime = await startRuntime(device.services, loadLookupRules);
  runtime.queryClient.setQueryData(['price'], 1850);
  addLines([{ product: createProductSummary(), qty: 2 }]);
  addRecentLookup({ kind: 'serial', query: 'AB1234CD' });
  addRecentLookup({ kind: 'part', query: 'CAP-4505' });
  return device;
}

const getOrders = () => runtime.api.get('/orders', noContentSchema).catch((error) => error);
const getCachedPrice = () => runtime.queryClient.getQueryData(['price']);
const getLookupKinds = () => useRecentLookupsStore.getState().lookups.map(({ kind }) => kind);

describe('launch', () => {
  it('stays signed in, with the cart, through a cold start offline', async () => {
    const { services } = await startSignedIn();
    runtime.stop();
    await simulateRestart();
    services.network.setStatus('disconnected');
    runtime = await startRuntime(services, loadLookupRules);
    expect(useSessionStore.getState().user).toEqual(user);
    expect(runtime.session.getToken()).toBe('stored-token');
    expect(useCartStore.getState().lines).toEqual([{ product: createProductSummary(), qty: 2 }]);
  });

  it('starts as a guest when the user is cached but the token is missing', async () => {
    const { services } = await startSignedIn();
    runtime.stop();
    await simulateRestart();
    await services.tokenStorage.deleteToken('coilside.token');
    runtime = await startRuntime(services, loadLookupRules);
    expect(useSessionStore.getState().user).toBeNull();
    expect(useCartStore.getState().lines[0].product).not.toHaveProperty('priceCents');
  });
});

describe('after a 401', () => {
  const responses = { 'GET /orders': createProblem(401, 'unauthenticated') };

  it('clears the token and prices, and keeps the cart for the same user', async () => {
    const { services } = await startSignedIn(responses);
    await getOrders();
    expect(await services.tokenStorage.getToken('coilside.token')).toBeNull();
    expect(getCachedPrice()).toBeUndefined();
    expect(useCartStore.getState().lines[0].product).not.toHaveProperty('priceCents');
    await runtime.session.signIn({ token: 'new', user });
    expect(useCartStore.getState().lines).toMatchObject([{ qty: 2 }]);
    expect(getLookupKinds()).toEqual(['part', 'serial']);
  });

  it.each([
    ['a different user', { id: '2' }],
    [
      'a user who got the same id after a restore',
      { email: 'sam@example.com', createdAt: '2026-02-01T12:00:00.000Z' },
    ],
  ])('clears the cart and hides the lookups for %s', async (_description, userFields) => {
    await startSignedIn(responses);
    await getOrders();
    await runtime.session.signIn({ token: 'new', user: createUser(userFields) });
    expect(useCartStore.getState().lines).toEqual([]);
    expect(getLookupKinds()).toEqual([]);
  });
});

describe('account access', () => {
  it.each([
    ['succeeds', createUser(NO_ACCOUNT)],
    ['fails', createProblem(500, 'internal_error')],
  ])('purges prices after 403 account_required when the refresh %s', async (_outcome, meResponse) => {
    const { api } = await startSignedIn({ 'GET /orders': createProblem(403, 'account_required') });
    api.setResponse('GET /me', meResponse);
    await getOrders();
    await waitFor(() => expect(useSessionStore.getState().user.accountStatus).toBe('none'));
    expect(getCachedPrice()).toBeUndefined();
  });

  it('purges prices when the account changes, but not when the name does', async () => {
    await startSignedIn({ 'PUT /me/account': createUser({ customerAccountNo: 'B-200' }) });
    await runtime.profile.updateUser({ name: 'Marc' });
    expect(getCachedPrice()).toBe(1850);
    await runtime.profile.selectAccount({ customerAccountNo: 'B-200' });
    expect(getCachedPrice()).toBeUndefined();
  });
});

describe("another tab's sign-out, before its storage event", () => {
  const SIGNED_OUT_STATE = { user: null, owner: null, deletionSentAt: null };
  const readStoredState = async () => JSON.parse(await AsyncStorage.getItem('coilside.session')).state;

  async function signOutInOtherTab({ services }) {
    await AsyncStorage.setItem('coilside.session', JSON.stringify({ state: SIGNED_OUT_STATE, version: 1 }));
    await services.tokenStorage.deleteToken('coilside.token');
  }

  it('is not taken for an expiry after a 401', async () => {
    await signOutInOtherTab(await startSignedIn({ 'GET /orders': createProblem(401, 'unauthenticated') }));
    await getOrders();
    expect(useSessionStore.getState()).toEqual(SIGNED_OUT_STATE);
    expect(await readStoredState()).toEqual(SIGNED_OUT_STATE);
  });

  it('is not undone by a refresh of the user', async () => {
    await signOutInOtherTab(await startSignedIn({ 'GET /me': user }));
    await runtime.profile.refreshUser();
    expect(await readStoredState()).toEqual(SIGNED_OUT_STATE);
  });
});

describe('sign-out', () => {
  it('works offline and revokes the token after reconnecting', async () => {
    const { api, services } = await startSignedIn();
    services.network.setStatus('disconnected');
    await runtime.session.signOut();
    expect(await services.tokenStorage.getToken('coilside.token')).toBeNull();
    expect(getCachedPrice()).toBeUndefined();
    expect(useCartStore.getState().lines).toEqual([]);
    services.network.setStatus('online');
    await waitFor(async () =>
      expect(await services.tokenStorage.getToken('coilside.signedOutToken')).toBeNull(),
    );
    expect(api.getRequests('POST /auth/sign-out')[0].headers.Authorization).toBe('Bearer stored-token');
  });

  it('is not undone by a profile response that was in flight', async () => {
    const { api } = await startSignedIn();
    const response = createDeferred();
    api.setResponse('GET /me', () => response.promise);
    const refresh = runtime.profile.refreshUser();
    await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(2));
    await runtime.session.signOut();
    response.resolve(user);
    await expect(refresh).rejects.toMatchObject({ kind: 'cancelled' });
    expect(useSessionStore.getState().user).toBeNull();
  });
});

describe('preferences', () => {
  it('sends a change to the server', async () => {
    const { api } = await startSignedIn();
    updatePreferences({ units: 'metric', theme: 'dark' });
    await waitFor(() => expect(usePreferencesStore.getState().unsyncedFields).toEqual([]));
    expect(api.getRequests('PATCH /me').map(({ body }) => body)).toEqual([{ units: 'metric' }]);
  });

  const guestChoices = { units: 'metric', defaultRefrigerant: 'R-22', defaultStoreId: '2' };

  it.each([
    ['an existing profile', { user }, {}],
    ['a profile without a store', { user: createUser({ defaultStoreId: null }) }, { defaultStoreId: '2' }],
    ['a new user', { user: createUser({ defaultStoreId: null }), isNewUser: true }, guestChoices],
  ])("gives %s only the guest's choices that replace nothing", async (_profile, session, expectedChanges) => {
    const { api, services } = createTestDevice({
      responses: { 'GET /me': session.user, 'PATCH /me': ({ body }) => ({ ...session.user, ...body }) },
    });
    runtime = await startRuntime(services, loadLookupRules);
    updatePreferences(guestChoices);
    await runtime.session.signIn({ token: 'new', ...session });
    await runtime.profile.refreshUser();
    expect(api.getRequests('PATCH /me')[0]?.body ?? {}).toEqual(expectedChanges);
    expect(usePreferencesStore.getState()).toMatchObject({
      units: 'imperial',
      defaultStoreId: '1',
      ...expectedChanges,
    });
  });

  it("returns to the server's value when the server refuses a change", async () => {
    await startSignedIn({ 'PATCH /me': createProblem(422, 'unknown_store') });
    updatePreferences({ defaultStoreId: '99' });
    await waitFor(() => expect(usePreferencesStore.getState().defaultStoreId).toBe('1'));
  });
});

it('fails a mutation offline and does not send it after reconnecting', async () => {
  const { api, services } = await startSignedIn();
  services.network.setStatus('disconnected');
  const mutation = new MutationObserver(runtime.queryClient, {
    mutationFn: () => runtime.api.post('/orders', noContentSchema),
  });
  await expect(mutation.mutate()).rejects.toMatchObject({ kind: 'offline' });
  services.network.setStatus('online');
  await runtime.queryClient.resumePausedMutations();
  expect(api.getRequests('POST /orders')).toEqual([]);
});
