import { findFocusedRoute, getPathFromState } from '@react-navigation/native';
import { delay } from 'es-toolkit';
import { Linking } from 'react-native';
import { linking } from './linking';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const parsePath = (path) => linking.getStateFromPath(path, linking.config);

it('resolves the path of every route, above the tabs', () => {
  for (const [name, { path }] of Object.entries({ ...TAB_ROUTES, ...STACK_ROUTES })) {
    const state = parsePath(`/${path.replace(':id', '7')}`);
    expect([state.routes[0].name, findFocusedRoute(state).name]).toEqual(['Tabs', name]);
  }
});

it('keeps reserved characters in params through a reload', () => {
  const params = { id: '7', model: 'ZP31 K5E/PFV+830&x=50%?' };
  const path = getPathFromState({ routes: [{ name: 'PartDetail', params }] }, linking.config);
  expect(findFocusedRoute(parsePath(path)).params).toEqual(params);
});

it('gives each query parameter one string value', () => {
  expect(findFocusedRoute(parsePath('/warranty?serial=A&serial=B&model')).params).toEqual({
    serial: 'B',
    model: '',
  });
});

it('opens NotFound for an unknown path', () => {
  expect(findFocusedRoute(parsePath('/no/such/page')).name).toBe('NotFound');
});

it("waits for the launch URL beyond React Navigation's 150 ms", async () => {
  const url = 'coilside://parts?q=capacitor';
  jest.spyOn(Linking, 'getInitialURL').mockImplementationOnce(() => delay(200).then(() => url));
  expect(await linking.getInitialURL()).toBe(url);
});
