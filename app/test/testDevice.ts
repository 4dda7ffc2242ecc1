import type { User } from '@coilside/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearDeviceData } from '../src/state/deviceData';
import { FakeApi, FakeResponse } from './FakeApi';
import { createFakeServices } from './fakeServices';
import { STORES } from './fixtures';

export interface TestDeviceOptions {
  /** The signed-in user. Default: a guest. */
  user?: User;
  /** API responses by route, such as `{ 'GET /products/10': product }`. */
  responses?: Record<string, Parameters<FakeApi['setResponse']>[1]>;
}

afterEach(async () => {
  await clearDeviceData();
  await AsyncStorage.clear();
});

/** Creates fake services and an API that knows the stores and `user`. */
export function createTestDevice({ user, responses = {} }: TestDeviceOptions = {}) {
  const api = new FakeApi();
  const services = createFakeServices(api);
  api.setResponse('GET /stores', { items: STORES });
  api.setResponse('POST /auth/sign-out', new FakeResponse(204));
  if (user) {
    const serverUser = { ...user };
    void services.tokenStorage.setToken('coilside.token', 'stored-token');
    api.setResponse('GET /me', serverUser);
    api.setResponse('PATCH /me', ({ body }) => Object.assign(serverUser, body));
  }
  for (const [route, response] of Object.entries(responses)) api.setResponse(route, response);
  return { api, services };
}

/** Resets every store's memory and keeps storage, as the end of the process would. */
export async function simulateRestart() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await clearDeviceData();
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value!]));
}

export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
