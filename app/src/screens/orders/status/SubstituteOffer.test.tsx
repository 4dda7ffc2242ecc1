import { createPricedItem } from '@coilside/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createProductSummary, createUser } from '../../../../test/fixtures';
import { createOrder } from '../../../../test/orderFixtures';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { updatePreferences } from '../../../state/preferences';
import { SubstituteOffer } from './SubstituteOffer';

test('with prices hidden, a substitute at another price is accepted only after that is shown', async () => {
  const order = createOrder();
  const item = createPricedItem(createProductSummary({ id: '11', priceCents: 9900 }), 1);
  const substitute = { ...item, id: '1', note: null, fit: null, proposedAt: order.createdAt };
  await renderWithProviders(<SubstituteOffer order={order} line={order.lines[0]} substitute={substitute} />, {
    user: createUser(),
  });
  await act(async () => updatePreferences({ arePricesHidden: true }));
  expect(screen.queryByText(/\$|^Accept$/)).toBeNull();

  fireEvent.press(screen.getByText('Show price'));
  expect(screen.getByText(/^\$99\.00 \(\+\$\d/)).toBeTruthy();
  expect(screen.getByText('Accept')).toBeTruthy();
});
