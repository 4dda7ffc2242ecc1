import { render, waitFor } from '@testing-library/react-native';
import { mapValues, noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Animated, Text } from 'react-native';
import { Screen } from '../src/components';
import { type ScreenTable, STACK_ROUTES, TAB_ROUTES } from '../src/navigation/routes';
import { AppProviders } from '../src/shell/AppProviders';
import { RootNavigator } from '../src/shell/RootNavigator';
import { createTestDevice, type TestDeviceOptions } from './testDevice';

interface RenderOptions extends TestDeviceOptions {
  /** Real screens by route name. Every other route renders its name and params: `PartDetail {"id":"10"}`. */
  screens?: Partial<ScreenTable>;
  /** Replaces `user` and `responses`, for a test that configures the services before the first render. */
  device?: ReturnType<typeof createTestDevice>;
}

function RouteProbe({ route }: { route: { name: string; params?: object } }) {
  return <Text>{`${route.name} ${JSON.stringify(route.params ?? {})}`}</Text>;
}

/** The end of a tab transition sets state from a timer, outside `act`, so tests never start one. */
function stubTabTransitions() {
  jest.spyOn(Animated, 'parallel').mockReturnValue({ start: noop, stop: noop, reset: noop });
}

/** Renders the route `name` in the real navigator and providers, on fake services. */
export async function renderRoute(
  name: keyof ScreenTable,
  options: RenderOptions & { params?: object } = {},
) {
  const device = options.device ?? createTestDevice(options);
  const screens = { ...mapValues({ ...TAB_ROUTES, ...STACK_ROUTES }, () => RouteProbe), ...options.screens };
  const route = { name, params: options.params };
  const routes =
    name in TAB_ROUTES ? [{ name: 'Tabs', state: { routes: [route] } }] : [{ name: 'Tabs' }, route];
  const onReady = jest.fn();
  stubTabTransitions();
  render(
    <AppProviders services={device.services}>
      <RootNavigator screens={screens} initialState={{ routes }} onReady={onReady} />
    </AppProviders>,
  );
  await waitFor(() => expect(onReady).toHaveBeenCalled(), { interval: 5 });
  return device;
}

/** Renders `element` as the content of a screen. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const Home = () => <Screen>{element}</Screen>;
  return renderRoute('Home', { ...options, screens: { Home, ...options.screens } });
}
