import { act, fireEvent, screen } from '@testing-library/react-native';
import { createProblem, FakeResponse } from '../../../test/FakeApi';
import { createProductSummary, createUser } from '../../../test/fixtures';
import { createOrder } from '../../../test/orderFixtures';
import { renderRoute } from '../../../test/renderWithProviders';
import { addLines } from '../../state/cart';
import { SignInScreen } from '../signIn/SignInScreen';
import { CartScreen } from './CartScreen';

const user = createUser();
const product = createProductSummary();

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function renderCart() {
  const device = await renderRoute('Cart', {
    user,
    screens: { Cart: CartScreen, SignIn: SignInScreen },
    responses: {
      'GET /availability': { items: [product] },
      'POST /orders': createOrder(),
      'POST /auth/request-code': new FakeResponse(204),
      'POST /auth/verify': { token: 'new-token', user },
    },
  });
  act(() => void addLines([{ product, qty: 2 }]));
  await screen.findByText('Pick up at Garland');
  return device;
}

it('places one order for a double tap while the notification prompt is unanswered', async () => {
  const { api, services } = await renderCart();
  const register = jest.spyOn(services.pushChannel, 'register').mockReturnValue(new Promise(() => {}));
  const submitButton = screen.getByRole('button', { name: 'Submit order' });
  fireEvent.press(submitButton);
  fireEvent.press(submitButton);

  await screen.findByText('OrderStatus {"id":"7"}');
  expect(register).toHaveBeenCalledTimes(1);
  expect(api.getRequests('POST /orders')).toHaveLength(1);
});

it('keeps the input and waits for another tap when the session expires during a submit', async () => {
  const { api } = await renderCart();
  for (const route of ['POST /orders', 'PATCH /me']) {
    api.setResponse(route, ({ headers }) =>
      headers.Authorization === 'Bearer new-token' ? user : createProblem(401, 'unauthenticated'),
    );
  }
  fireEvent.changeText(screen.getByLabelText('PO or job name'), 'Alvarez');
  await pressButton('Submit order');
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123456');

  await screen.findByText('$37.00');
  expect(screen.getByLabelText('PO or job name')).toHaveDisplayValue('Alvarez');
  expect(api.getRequests('POST /orders')).toHaveLength(1);
});
