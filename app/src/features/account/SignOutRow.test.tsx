import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeResponse } from '../../../test/FakeApi';
import { createUser } from '../../../test/fixtures';
import { createOrder } from '../../../test/orderFixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { schedulePickup, usePickupStore } from '../../state/pendingPickups';
import { useSessionStore } from '../../state/session';
import { SignOutRow } from './SignOutRow';

const TRANSITION_ROUTE = 'POST /orders/7/transition';

const pressLastButton = (name) =>
  act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));

async function signOutDuringUndoPeriod(response) {
  const device = await renderWithProviders(<SignOutRow />, {
    user: createUser({ role: 'staff', staffStoreId: '1' }),
    responses: { [TRANSITION_ROUTE]: response },
  });
  await act(async () => schedulePickup(createOrder()));
  await pressLastButton('Sign out');
  await pressLastButton('Sign out');
  return device;
}

it('sends a pending pickup before the session ends', async () => {
  const { api } = await signOutDuringUndoPeriod(createOrder({ state: 'picked_up' }));
  await waitFor(() => expect(useSessionStore.getState().user).toBeNull());
  expect(api.getRequests(TRANSITION_ROUTE)).toMatchObject([
    { body: { to: 'picked_up' }, headers: { Authorization: expect.stringMatching(/^Bearer /) } },
  ]);
  expect(usePickupStore.getState().pickups).toEqual([]);
});

it('asks again when the pickup cannot be sent, and keeps it through the sign-out', async () => {
  await signOutDuringUndoPeriod(new FakeResponse(503));
  await screen.findByText(/The pickup of order 1007 isn't saved/);
  expect(useSessionStore.getState().user).not.toBeNull();

  await pressLastButton('Sign out anyway');
  expect(useSessionStore.getState().user).toBeNull();
  expect(usePickupStore.getState().pickups).toMatchObject([{ orderId: '7' }]);
});
