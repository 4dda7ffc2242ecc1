import { createListSchema } from '@coilside/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { z } from 'zod';
import { createProblem } from '../../../test/FakeApi';
import { createUser } from '../../../test/fixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { setUpSimulatedClock } from '../../../test/simulatedClock';
import { createDeferred } from '../../../test/testDevice';
import { useApiInfiniteQuery, useApiQuery } from '../../api/useApiQuery';
import { Button } from '../../components';
import { useRuntime } from '../../context/RuntimeContext';
import { QueryList } from './QueryList';
import { QueryState } from './QueryState';

const priceSchema = z.object({ label: z.string() });

function Price() {
  const { session } = useRuntime();
  const [productId, setProductId] = useState('1');
  const query = useApiQuery({
    queryKey: ['price', productId],
    path: '/price',
    schema: priceSchema,
    keepsPreviousData: true,
  });
  return (
    <>
      <QueryState query={query} notFound={<Text>No record</Text>}>
        {({ label }, { isCached }) => <Text>{isCached ? `${label} (cached)` : label}</Text>}
      </QueryState>
      <Button label="Next product" onPress={() => setProductId('2')} />
      <Button label="End session" onPress={session.expireSession} />
    </>
  );
}

const renderPrice = (response) =>
  renderWithProviders(<Price />, { user: createUser(), responses: { 'GET /price': response } });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

it('shows a skeleton, then "You\'re offline" for a 5xx, then the result after Retry', async () => {
  const response = createDeferred();
  const { api } = await renderPrice(() => response.promise);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  response.resolve(createProblem(503, 'unavailable'));
  await screen.findByText("You're offline");
  expect(screen.getByText("The store's system isn't responding. Try again in a moment.")).toBeOnTheScreen();
  api.setResponse('GET /price', { label: '$18.50' });
  pressButton('Retry');
  expect(await screen.findByText('$18.50')).toBeOnTheScreen();
});

it('marks the cached result with its age while offline and refetches on reconnect', async () => {
  const { api, services } = await renderPrice({ label: '$18.50' });
  await screen.findByText('$18.50');
  act(() => services.network.setStatus('disconnected'));
  expect(screen.getByText(/Showing the result saved a moment ago/)).toBeOnTheScreen();
  expect(screen.getByText('$18.50 (cached)')).toBeOnTheScreen();
  api.setResponse('GET /price', { label: '$19.00' });
  act(() => services.network.setStatus('online'));
  expect(await screen.findByText('$19.00')).toBeOnTheScreen();
});

it.each([
  [createProblem(404, 'not_found'), 'No record'],
  [createProblem(502, 'warranty_unavailable'), 'The warranty service is not responding'],
])('shows problem %# as its own state', async (problem, expectedText) => {
  await renderPrice(problem);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("shows neither the previous viewer's placeholder nor their late response after the session ends", async () => {
  const { api } = await renderPrice({ label: '$18.50' });
  await screen.findByText('$18.50');
  const [userResponse, guestResponse] = [createDeferred(), createDeferred()];
  api.setResponse(
    'GET /price',
    ({ headers }) => (headers.Authorization ? userResponse : guestResponse).promise,
  );
  pressButton('Next product');
  expect(screen.getByText('$18.50')).toBeOnTheScreen();
  await act(async () => pressButton('End session'));
  // Sign in covers the screen, which stays mounted.
  const queryOptions = { includeHiddenElements: true };
  expect(screen.queryByText(/\$/, queryOptions)).toBeNull();
  guestResponse.resolve({ label: 'No price' });
  await screen.findByText('No price', queryOptions);
  await act(async () => userResponse.resolve({ label: '$99.00' }));
  expect(screen.getByText('No price', queryOptions)).toBeOnTheScreen();
});

function OrderList() {
  const query = useApiInfiniteQuery({
    queryKey: ['orders'],
    path: '/orders',
    schema: createListSchema(z.string()),
  });
  return (
    <QueryList query={query} renderItem={({ item }) => <Text>{item}</Text>} empty={<Text>No orders</Text>} />
  );
}

it('loads the next page at the end of a QueryList', async () => {
  const { api } = await renderWithProviders(<OrderList />, {
    responses: {
      'GET /orders': ({ params }) =>
        params.cursor ? { items: ['Order 1'] } : { items: ['Order 2'], nextCursor: '2' },
    },
  });
  await screen.findByText('Order 2');
  fireEvent(screen.getByText('Order 2'), 'endReached');
  await waitFor(() => expect(screen.getAllByText(/^Order \d/)).toHaveLength(2));
  expect(api.getRequests('GET /orders').at(-1).params.cursor).toBe('2');
});

it('shows the empty state of a QueryList', async () => {
  await renderWithProviders(<OrderList />, { responses: { 'GET /orders': { items: [] } } });
  expect(await screen.findByText('No orders')).toBeOnTheScreen();
});

describe('an old result', () => {
  const skipMinutes = setUpSimulatedClock();
  const openTab = (name) => act(async () => fireEvent.press(screen.getByRole('tab', { name })));

  it('is refetched when its tab is shown again, and each minute only while it is shown', async () => {
    const { api } = await renderPrice({ label: '$18.50' });
    await screen.findByText('$18.50');
    await openTab('More');
    api.setResponse('GET /price', { label: '$19.00' });
    await skipMinutes(3);
    expect(api.getRequests('GET /price')).toHaveLength(1);
    await openTab('Home');
    await screen.findByText('$19.00');
    api.setResponse('GET /price', { label: '$20.00' });
    await skipMinutes(1);
    expect(await screen.findByText('$20.00')).toBeOnTheScreen();
  });
});

it('offers the update in place of Retry when the server refuses this version', async () => {
  const { services } = await renderPrice(createProblem(426, 'update_required'));
  await screen.findByText('Update the app');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  pressButton('Get the new version');
  expect(services.links.openUpdate).toHaveBeenCalled();
});
