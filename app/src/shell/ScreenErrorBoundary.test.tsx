import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Text } from 'react-native';
import { renderRoute } from '../../test/renderWithProviders';
import { createTestDevice } from '../../test/testDevice';
import { AppProviders } from './AppProviders';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

let renderError: Error | null;

function FailingScreen() {
  if (renderError) throw renderError;
  return <Text>Recovered</Text>;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  renderError = new Error('Render failed');
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('reports the error of a screen, and leads back to Home', async () => {
  const { services } = await renderRoute('Stores', { screens: { Stores: FailingScreen } });
  expect(services.crashReporter.reportError.mock.calls).toEqual([[renderError, expect.anything()]]);
  pressButton('Go to Home');
  expect(await screen.findByText('Home {}')).toBeOnTheScreen();
  expect(screen.queryByText('This screen stopped working')).toBeNull();
});

test('a chunk that failed to load is not reported, and Retry reloads only when online', async () => {
  renderError = Object.assign(new Error('Loading module failed'), { name: 'AsyncRequireError' });
  const device = createTestDevice();
  device.services.network.setStatus('disconnected');
  await renderRoute('Stores', { device, screens: { Stores: FailingScreen } });
  pressButton('Retry');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  act(() => device.services.network.setStatus('online'));
  pressButton('Retry');
  expect(reloadAppAsync).toHaveBeenCalled();
  expect(device.services.crashReporter.reportError).not.toHaveBeenCalled();
});

test('reports an error outside every screen, and restarts on Retry', async () => {
  const { services } = createTestDevice();
  render(
    <AppProviders services={services}>
      <FailingScreen />
    </AppProviders>,
  );
  expect(await screen.findByText('Coilside stopped working')).toBeOnTheScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledTimes(1);
  renderError = null;
  pressButton('Retry');
  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
