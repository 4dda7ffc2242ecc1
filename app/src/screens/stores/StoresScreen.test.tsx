import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { STORES } from '../../../test/fixtures';
import { renderRoute } from '../../../test/renderWithProviders';
import { StoresScreen } from './StoresScreen';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  class MockMapView extends jest.requireActual('react').Component {
    render() {
      return this.props.children;
    }
  }
  MockMapView.prototype.animateToRegion = jest.fn();
  return { __esModule: true, default: MockMapView, Marker: () => null };
});
// Jest does not run `import()` without experimental VM modules.
jest.mock('../../features/query/useLazyModule', () => ({
  useLazyModule: (name: string) =>
    name === 'OutlineMap' ? { data: jest.requireActual('./map/outline/OutlineMap') } : {},
}));

async function renderStores(hasGoogleMapsKey: boolean) {
  Constants.expoConfig!.extra = { hasGoogleMapsKey };
  const device = await renderRoute('Stores', { screens: { Stores: StoresScreen } });
  await screen.findByText('Use my location');
  return device;
}

test('frames a marker for every store, and offers directions to the pressed one', async () => {
  const { services } = await renderStores(true);
  const markers = screen.UNSAFE_getAllByType(Marker);
  const { latitude, latitudeDelta, longitude, longitudeDelta } =
    screen.UNSAFE_getByType(MapView).props.initialRegion;
  expect(markers.map(({ props }) => props.title)).toEqual(['Arlington', 'Garland', 'Irving']);
  for (const { lat, lng } of STORES) {
    expect(Math.abs(lat - latitude)).toBeLessThan(latitudeDelta / 2);
    expect(Math.abs(lng - longitude)).toBeLessThan(longitudeDelta / 2);
  }

  fireEvent.press(markers[1]);
  fireEvent.press(screen.getByText('Directions'));
  expect(services.links.openDirections).toHaveBeenCalledWith('2150 Foundry Row, Garland, TX 75041');
});

test('shows the user location only after the permission is granted', async () => {
  await renderStores(true);
  expect(screen.UNSAFE_getByType(MapView).props.showsUserLocation).toBe(false);
  fireEvent.press(screen.getByText('Use my location'));
  await screen.findByLabelText('Call Irving');
  expect(screen.UNSAFE_getByType(MapView).props.showsUserLocation).toBe(true);

  expect(MapView.prototype.animateToRegion).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
  expect(MapView.prototype.animateToRegion).toHaveBeenCalledTimes(1);
});

test('without a Google Maps key, uses Apple Maps on iOS and the outline map on Android', async () => {
  await renderStores(false);
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  if (Platform.OS === 'ios') return;

  fireEvent(screen.getByLabelText('Store map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 330 } },
  });
  fireEvent.press(screen.getByLabelText('Map pin: Irving'));
  expect(screen.getByLabelText('Call Irving')).toBeTruthy();
});
