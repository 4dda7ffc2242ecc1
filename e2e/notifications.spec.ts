import type { Request } from '@playwright/test';
import { expect, openTab, test } from './support';

test('tabs share one long poll, and another takes over when its holder leaves', async ({
  technicianPage,
  technician,
  staff,
  backend,
}) => {
  const order = await backend.createOrder(technician);
  const longPolls = new Set<Request>();
  technicianPage
    .context()
    .on('request', (request) => /after=\d+&waitSeconds=25/.test(request.url()) && longPolls.add(request))
    .on('requestfinished', (request) => longPolls.delete(request))
    .on('requestfailed', (request) => longPolls.delete(request));
  const tabs = [technicianPage, await openTab(technicianPage), await openTab(technicianPage)];
  const listPollingTabIndexes = () =>
    [...longPolls].map((request) => tabs.indexOf(request.frame().page())).filter((index) => index >= 0);
  for (const [index, tab] of tabs.entries()) {
    await tab.goto('/more');
    await expect.poll(listPollingTabIndexes).toEqual([index]);
  }

  await staff.api.post(`/orders/${order.id}/transition`, { to: 'preparing' });
  await Promise.all(tabs.map((tab) => expect(tab.getByRole('alert')).toContainText('is being prepared')));

  await tabs.pop()!.goto('about:blank');
  await expect.poll(listPollingTabIndexes).toHaveLength(1);
  await staff.api.post(`/orders/${order.id}/transition`, { to: 'ready' });
  await Promise.all(tabs.map((tab) => expect(tab.getByRole('alert')).toContainText('is ready')));

  await technicianPage.getByRole('button', { name: 'View', exact: true }).click();
  await expect
    .poll(() => technician.api.get('/notifications'))
    .toMatchObject({ items: [{ read: true }, { read: false }] });
});

test('a hidden tab signals a new order with a system notification, a sound and its title', async ({
  staffPage: page,
  technician,
  backend,
}) => {
  await page.goto('/more');
  await expect(page).toHaveTitle('(4) More · Coilside');
  // Headless Chromium has no hidden tabs, notification center or speaker.
  const recorder = await page.evaluateHandle(() => {
    const recorded = { notifications: [] as { title: string; onclick?(): void }[], toneCount: 0 };
    class FakeNotification {
      static permission = 'granted';
      title: string;
      constructor(title: string) {
        this.title = title;
        recorded.notifications.push(this);
      }
      close() {}
    }
    Object.assign(window, { Notification: FakeNotification });
    OscillatorNode.prototype.stop = () => void (recorded.toneCount += 1);
    Object.defineProperties(document, { hidden: { value: true }, visibilityState: { value: 'hidden' } });
    document.dispatchEvent(new Event('visibilitychange'));
    return recorded;
  });
  await Promise.all([page.waitForRequest('**/api/staff/orders'), page.clock.fastForward(5_000)]);

  const order = await backend.createOrder(technician);
  await expect(page).toHaveTitle('(5) More · Coilside');
  await expect
    .poll(() => recorder.jsonValue())
    .toMatchObject({ notifications: [{ title: `New order ${order.number}` }], toneCount: 2 });
  await recorder.evaluate(({ notifications }) => notifications[0]!.onclick!());
  await expect(page).toHaveURL(`/staff/orders/${order.id}`);
});

test.describe('with a service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the worker shows a notification, and its click opens the order', async ({
    staffPage: page,
    technician,
    backend,
  }) => {
    await page.context().grantPermissions(['notifications']);
    await page.goto('/more');
    await expect(page).toHaveTitle('(4) More · Coilside');
    await page.clock.fastForward(5_000);
    const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
    await page.evaluate(() => void Object.defineProperty(document, 'hidden', { value: true }));

    const order = await backend.createOrder(technician);
    await expect
      .poll(() => registration.evaluate(async (handle) => (await handle.getNotifications())[0]?.title))
      .toBe(`New order ${order.number}`);
    const [worker] = page.context().serviceWorkers();
    await worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    });
    await expect(page).toHaveURL(`/staff/orders/${order.id}`);
  });
});
