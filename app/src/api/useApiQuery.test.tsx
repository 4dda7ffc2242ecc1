import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { WIRING_DIAGRAM } from '../../test/documentFixtures';
import { createStore } from '../../test/fixtures';
import { renderWithProviders } from '../../test/renderWithProviders';
import { createTestDevice } from '../../test/testDevice';
import { useDocumentsQuery } from './documents';
import { createQueryClient } from './queryClient';
import { QUERY_CACHE_KEY, serializeCache } from './queryPersistence';
import { useStoresQuery } from './stores';

function CacheProbe() {
  const dayCount = useStoresQuery().data?.[0].hours.length ?? 'no';
  const modelCount = useDocumentsQuery({}).data?.[0].modelNos.length ?? 'no';
  return <Text>{`${dayCount} days, ${modelCount} models`}</Text>;
}

async function launchOffline(store, document) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['stores'], { items: [store] });
  queryClient.setQueryData(['documents', 'list', {}], { pages: [{ items: [document] }], pageParams: [null] });
  await AsyncStorage.setItem(
    QUERY_CACHE_KEY,
    serializeCache({ buster: 'guest', timestamp: Date.now(), clientState: dehydrate(queryClient) }),
  );
  const device = createTestDevice();
  device.services.network.setStatus('disconnected');
  await renderWithProviders(<CacheProbe />, { device });
}

it('shows stored results that match their schemas', async () => {
  await launchOffline(createStore(), WIRING_DIAGRAM);
  expect(await screen.findByText('5 days, 1 models')).toBeOnTheScreen();
});

it.each([
  ['result', createStore({ hours: undefined }), WIRING_DIAGRAM, 'no days, 1 models'],
  ['paged result', createStore(), { ...WIRING_DIAGRAM, modelNos: undefined }, '5 days, no models'],
])(
  'drops only the %s that another release stored with another shape',
  async (_kind, store, document, expectedText) => {
    await launchOffline(store, document);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
