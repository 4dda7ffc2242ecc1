import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { renderRoute } from '../../../test/renderWithProviders';
import { createTestDevice } from '../../../test/testDevice';
import { OrderStatusScreen } from '../../screens/orders/OrderStatusScreen';
import { createSystemNotifier } from './systemNotifier';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  clearLastNotificationResponse() {},
  dismissAllNotificationsAsync: async () => {},
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler() {},
}));

const RECORDER_PATH = path.join(__dirname, '../../../../dev/scripts/recordReadyPush.ts');

it("opens the order when a tap on the server's signed Ready push launches the app", async () => {
  const { payload, user, order } = JSON.parse(
    execFileSync('node', ['--import', 'tsx', RECORDER_PATH], { timeout: 50_000 }),
  );
  const { id, title, body, target, pushTokens } = payload;
  expect(pushTokens).toEqual([user.pushToken]);

  // The relay sends `{ id, target }` under the key `body`, which expo-notifications exposes as `content.data`.
  const request = {
    identifier: 'push-service-id',
    trigger: { type: 'push' },
    content: { title, body, data: { id, target } },
  };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({ notification: { request } });
  const device = createTestDevice({ user, responses: { [`GET /orders/${order.id}`]: order } });
  device.services.pushChannel.onOpen = createSystemNotifier().onOpen;
  await renderRoute('Home', { device, screens: { OrderStatus: OrderStatusScreen } });

  expect(await screen.findByText(`Order ${order.number}`)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Ready/)[0]).toBeOnTheScreen();
});
