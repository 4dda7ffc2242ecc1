import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { STORES } from '../../../test/fixtures';
import { renderRoute } from '../../../test/renderWithProviders';
import { StoreMap } from './map/StoreMap';
import { StoresScreen } from './StoresScreen';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  class MockMapView extends jest.requireActual('react').Component {
    render() {
      return this.props.children;
    }
  }
  MockMapView.prototype.animateToRegion = jest.fn();
  MockMapView.prototype.animateCamera = jest.fn();
  return { __esModule: true, default: MockMapView, Marker: () => null };
});
// Jest does not run `import()` without experimental VM modules.
jest.mock('../../features/query/useLazyModule', () => ({
  useLazyModule: (name: string) =>
    name === 'OutlineMap' ? { data: jest.requireActual('./map/outline/OutlineMap') } : {},
}));

const MAP_LAYOUT = { width: 390, height: 330 };

/** Returns the region that Google Maps shows for `camera`. */
function calculateVisibleRegion({ center, zoom }) {
  const degreesPerPoint = 360 / 256 / 2 ** zoom;
  const latitudeDelta = MAP_LAYOUT.height * degreesPerPoint * Math.cos((center.latitude * Math.PI) / 180);
  return { ...center, latitudeDelta, longitudeDelta: MAP_LAYOUT.width * degreesPerPoint };
}

async function renderStores(hasGoogleMapsKey: boolean) {
  Constants.expoConfig!.extra = { hasGoogleMapsKey };
  const device = await renderRoute('Stores', { screens: { Stores: StoresScreen } });
  await screen.findByText('Use my location');
  if (Platform.OS === 'android' && hasGoogleMapsKey) {
    const container = screen.UNSAFE_getByType(StoreMap).findByType(View);
    fireEvent(container, 'layout', { nativeEvent: { layout: MAP_LAYOUT } });
  }
  return device;
}

test('frames a marker for every store, and offers directions to the pressed one', async () => {
  const { services } = await renderStores(true);
  const markers = screen.UNSAFE_getAllByType(Marker);
  const { initialRegion, initialCamera } = screen.UNSAFE_getByType(MapView).props;
  // MapView.java passes a region to `newLatLngBounds`, which throws before Google Maps has a size.
  expect(initialRegion === undefined).toBe(Platform.OS === 'android');
  const { latitude, latitudeDelta, longitude, longitudeDelta } =
    initialRegion ?? calculateVisibleRegion(initialCamera);
  expect(longitudeDelta).toBeLessThan(1);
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

  const moveMap = MapView.prototype[Platform.OS === 'android' ? 'animateCamera' : 'animateToRegion'];
  expect(moveMap).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
  expect(moveMap).toHaveBeenCalledTimes(1);
});

test('without a Google Maps key, uses Apple Maps on iOS and the outline map on Android', async () => {
  await renderStores(false);
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  if (Platform.OS === 'ios') return;

  fireEvent(screen.getByLabelText('Store map'), 'layout', { nativeEvent: { layout: MAP_LAYOUT } });
  fireEvent.press(screen.getByLabelText('Map pin: Irving'));
  expect(screen.getByLabelText('Call Irving')).toBeTruthy();
});
