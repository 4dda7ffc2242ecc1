import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createUser, NO_ACCOUNT } from '../../../test/fixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { usePriceLabel } from './usePriceLabel';

const PriceLabel = ({ isCached }) => <Text>{usePriceLabel(isCached)}</Text>;

it.each([
  ['Your price', 'an approved account', createUser(), false],
  [
    'List price',
    'staff without an account',
    createUser({ ...NO_ACCOUNT, role: 'staff', staffStoreId: '1' }),
    false,
  ],
  ['Last price', 'a cached result', createUser(), true],
])('says "%s" for %s', async (expectedLabel, _viewer, user, isCached) => {
  await renderWithProviders(<PriceLabel isCached={isCached} />, { user });
  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
