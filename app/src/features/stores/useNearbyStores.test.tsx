import { act, fireEvent, screen } from '@testing-library/react-native';
import { createProblem } from '../../../test/FakeApi';
import { createUser, STORES } from '../../../test/fixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { setUpSimulatedClock } from '../../../test/simulatedClock';
import { Button } from '../../components';
import { updatePreferences } from '../../state/preferences';
import { useNearbyStores } from './useNearbyStores';

function StoreOrder() {
  const { stores, originLabel, requestLocation } = useNearbyStores();
  return (
    <Button
      label={`${originLabel}: ${stores.map(({ name }) => name).join(', ')}`}
      onPress={requestLocation}
    />
  );
}

const skipMinutes = setUpSimulatedClock();

it('sorts by name, then from the default store, then from the device after a request', async () => {
  const { api, services } = await renderWithProviders(<StoreOrder />);
  await screen.findByText('Sorted by name: Arlington, Garland, Irving');
  act(() => updatePreferences({ defaultStoreId: '1' }));
  await screen.findByText('Distance from Garland: Garland, Irving, Arlington');
  expect(services.location.requestPermission).not.toHaveBeenCalled();
  expect(services.location.getPosition).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button'));
  await screen.findByText('Distance from you: Irving, Arlington, Garland');
  expect(api.requests).toEqual([expect.objectContaining({ route: 'GET /stores', params: {} })]);
});

it('loads the stores as a guest when their request was the one that got the 401', async () => {
  await renderWithProviders(<StoreOrder />, {
    user: createUser(),
    responses: {
      'GET /stores': ({ headers }) =>
        headers.Authorization ? createProblem(401, 'unauthenticated') : { items: STORES },
    },
  });
  await screen.findByText('SignIn {}');
  expect(await screen.findByText(/Garland, Irving/, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('measures from the default store once the last position is ten minutes old, until it gets a new one', async () => {
  const { location } = (await renderWithProviders(<StoreOrder />, { user: createUser() })).services;
  fireEvent.press(await screen.findByText(/Distance from Garland/));
  await screen.findByText(/Distance from you/);
  location.getPosition.mockRejectedValue(new Error('No position is available'));
  await skipMinutes(12);
  expect(screen.getByText('Distance from Garland: Garland, Irving, Arlington')).toBeOnTheScreen();
  location.getPosition.mockResolvedValue(STORES.find(({ name }) => name === 'Arlington'));
  await skipMinutes(1);
  expect(await screen.findByText(/Distance from you: Arlington/)).toBeOnTheScreen();
});
