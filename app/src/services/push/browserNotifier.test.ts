import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { STACK_ROUTES } from '../../navigation/routes';
import { clearUserData } from '../../state/deviceData';
import { createSystemNotifier } from './systemNotifier.web';

const WORKER_SCRIPT = readFileSync(path.join(__dirname, '../../../public/openNotification.js'), 'utf8');
const MESSAGE = {
  id: '11',
  title: 'Order 1042 is ready',
  body: 'Pick it up.',
  target: { kind: 'order', id: '7' },
};

/** A hidden tab of Chrome on Android, whose `Notification` constructor throws, with the real worker script. */
function installAndroidChrome() {
  const notifications = [];
  const pageListeners = {};
  const workerListeners = {};
  const registration = {
    active: {},
    showNotification: async (title, options) => notifications.push({ title, ...options, close: jest.fn() }),
    getNotifications: async () => notifications,
  };
  const adminTab = { url: 'http://127.0.0.1/admin/orders' };
  const appTab = {
    url: 'http://127.0.0.1/more',
    focus: jest.fn(),
    postMessage: (data) => pageListeners.message({ data }),
  };
  const clients = { matchAll: jest.fn(async () => [adminTab, appTab]), openWindow: jest.fn() };

  global.Notification = Object.assign(
    jest.fn(() => {
      throw new TypeError('Illegal constructor');
    }),
    { permission: 'granted' },
  );
  global.document = { hidden: true };
  global.navigator = {
    serviceWorker: {
      getRegistration: async () => registration,
      addEventListener: (type, listener) => (pageListeners[type] = listener),
    },
  };
  runInNewContext(WORKER_SCRIPT, {
    URL,
    self: { clients, addEventListener: (type, listener) => (workerListeners[type] = listener) },
  });

  function tapNotification() {
    return workerListeners.notificationclick({
      notification: notifications[0],
      waitUntil: (promise) => promise,
    });
  }
  return { notifications, appTab, clients, tapNotification };
}

it("notifies through the service worker, and opens the target in the app's tab", async () => {
  const { notifications, appTab, tapNotification } = installAndroidChrome();
  const notifier = createSystemNotifier();
  const handler = jest.fn();
  notifier.onOpen(handler);
  await notifier.presentNotification(MESSAGE);
  expect(notifications).toMatchObject([{ title: MESSAGE.title, body: MESSAGE.body, tag: '11' }]);

  await tapNotification();
  expect(appTab.focus).toHaveBeenCalled();
  expect(handler.mock.calls).toEqual([[MESSAGE.target, '11']]);
});

it('opens the notification list when the tab has been closed', async () => {
  const { clients, tapNotification } = installAndroidChrome();
  await createSystemNotifier().presentNotification(MESSAGE);
  clients.matchAll.mockResolvedValue([]);
  await tapNotification();
  expect(clients.openWindow).toHaveBeenCalledWith(`/${STACK_ROUTES.Notifications.path}`);
});

it("closes the previous user's notifications", async () => {
  const { notifications } = installAndroidChrome();
  await createSystemNotifier().presentNotification(MESSAGE);
  clearUserData();
  await new Promise(setImmediate);
  expect(notifications[0].close).toHaveBeenCalled();
});
