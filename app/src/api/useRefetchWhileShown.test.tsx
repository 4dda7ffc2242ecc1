import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { renderRoute } from '../../test/renderWithProviders';
import { Button } from '../components';
import { useApiQuery } from './useApiQuery';

const POLL_INTERVAL_MS = 5_000;

afterEach(() => jest.useRealTimers());

it('polls only while its screen is shown, and does not render a screen that becomes covered', async () => {
  jest.useFakeTimers();
  const onRender = jest.fn();
  function Home({ navigation }) {
    onRender();
    const { data } = useApiQuery({
      queryKey: ['label'],
      path: '/label',
      schema: z.object({ label: z.string() }),
      staleTime: 0,
      pollIntervalMs: POLL_INTERVAL_MS,
    });
    return data && <Button label={data.label} onPress={() => navigation.navigate('Settings')} />;
  }
  const Settings = ({ navigation }) => <Button label="Back" onPress={() => navigation.goBack()} />;
  const { api } = await renderRoute('Home', {
    screens: { Home, Settings },
    responses: { 'GET /label': { label: 'Cover' } },
  });
  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
  await screen.findByText('Cover');
  await advanceTime(POLL_INTERVAL_MS);
  expect(api.getRequests('GET /label')).toHaveLength(2);

  onRender.mockClear();
  fireEvent.press(screen.getByText('Cover'));
  await advanceTime(3 * POLL_INTERVAL_MS);
  expect(api.getRequests('GET /label')).toHaveLength(2);
  expect(onRender).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Back'));
  await advanceTime(0);
  expect(api.getRequests('GET /label')).toHaveLength(3);
});
