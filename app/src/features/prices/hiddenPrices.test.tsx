import { fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/fixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { Banner, Button, PriceText, useToast } from '../../components';
import { ScreenHeader } from '../header/ScreenHeader';

const OFFER = {
  promotionId: '1',
  title: 'Motors',
  discountPercent: 15,
  validTo: '2030-01-01',
  priceCents: 850,
  regularPriceCents: 1000,
};

function PricedContent() {
  const { showToast } = useToast();
  return (
    <>
      <ScreenHeader showPriceToggle />
      <PriceText showDiscount priceCents={850} offer={OFFER} />
      <Banner message="CAP-405R: $12.90 → $14.48" />
      <Button label="Notify" onPress={() => showToast({ message: '$50 off pumps' })} />
    </>
  );
}

test('one tap hides prices, offers and the amounts inside sentences, and the next shows them', async () => {
  await renderWithProviders(<PricedContent />, { user: createUser() });
  fireEvent.press(await screen.findByLabelText('Hide prices'));
  fireEvent.press(screen.getByText('Notify'));
  expect(screen.getByText('CAP-\u2060405R: $••• → $•••')).toBeTruthy();
  expect(screen.getByText('$••• off pumps')).toBeTruthy();
  expect([...screen.queryAllByText(/\$\d|15%/), ...screen.queryAllByLabelText(/\$\d/)]).toEqual([]);

  fireEvent.press(screen.getByLabelText('Show prices'));
  expect(screen.getByText('$8.50')).toBeTruthy();
});
