import { act, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { createProblem } from '../../../test/FakeApi';
import { createUser } from '../../../test/fixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { schedulePickup, usePendingPickups } from '../../state/pendingPickups';

const TRANSITION_ROUTE = 'POST /orders/7/transition';

function PickupCount() {
  return <Text>{usePendingPickups().length} pending</Text>;
}

it('sends a pickup at once when the app enters the background, and reports its refusal', async () => {
  const { api } = await renderWithProviders(<PickupCount />, {
    user: createUser({ role: 'staff', staffStoreId: '1' }),
    responses: { [TRANSITION_ROUTE]: createProblem(404, 'not_found') },
  });
  await act(async () => schedulePickup({ id: '7', number: '1042' }));
  expect(screen.getByText('1 pending')).toBeTruthy();
  expect(api.getRequests(TRANSITION_ROUTE)).toEqual([]);

  await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall![1]('background'));
  expect(api.getRequests(TRANSITION_ROUTE).map(({ body }) => body)).toEqual([{ to: 'picked_up' }]);
  expect(await screen.findByText(/Couldn't update order 1042/)).toBeTruthy();
  expect(screen.getByText('0 pending')).toBeTruthy();
});
