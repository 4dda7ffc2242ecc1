import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { expect, test, vi } from 'vitest';
import { emailStaleStock } from '../../src/jobs/emailStaleStock';
import { createTestManager } from '../support/adminFixtures';
import { createTestProduct, createTestStore, setTestStock } from '../support/fixtures';
import { createOrderScenario } from '../support/orderScenario';
import { setUpTestServer } from '../support/testServer';

const server = await setUpTestServer();
const { database, clock, sentMail } = server;
clock.offsetMs = Date.parse('2026-03-10T18:00:00Z') - Date.now();
const [manager, otherManager] = [await createTestManager(server), await createTestManager(server)];

async function setFullCountAge(store, hourCount) {
  const countedAt = subHours(clock.getTime(), hourCount);
  await database
    .insertInto('stockSnapshots')
    .values({ storeId: store.id, countedAt })
    .onConflict((conflict) => conflict.column('storeId').doUpdateSet({ countedAt }))
    .execute();
  return countedAt.toISOString();
}

async function listEmailedManagers() {
  await emailStaleStock(server.context);
  return sentMail
    .filter(({ subject }) => subject.startsWith('Stock is stale'))
    .map(({ to }) => to)
    .sort();
}

test("counts orders and the median curb wait by the stores' local day", async () => {
  const [scenario, otherScenario] = [await createOrderScenario(server), await createOrderScenario(server)];
  async function createOrder({ postOrder }, submittedAt, waitMinutes = undefined) {
    const { id } = (await postOrder().expect(201)).body;
    const pickup = waitMinutes && {
      arrivedAt: submittedAt,
      pickedUpAt: addMinutes(submittedAt, waitMinutes),
    };
    await database
      .updateTable('orders')
      .set({ submittedAt, ...pickup })
      .where('id', '=', id)
      .execute();
  }
  await createOrder(scenario, '2026-03-10T03:00:00Z', 2);
  await createOrder(scenario, '2026-03-09T14:00:00Z', 4);
  await createOrder(scenario, '2026-03-09T15:00:00Z', 300);
  await createOrder(otherScenario, '2026-03-04T06:00:00Z');
  await createOrder(otherScenario, '2026-03-04T05:00:00Z', 8);
  await scenario.postOrder({ submit: false }).expect(201);

  const { body } = await manager.client.get('/admin/activity').expect(200);
  expect(body).toMatchObject({
    firstDate: '2026-03-04',
    lastDate: '2026-03-10',
    totals: { orderCount: 4, curbWaitMinutes: 4 },
    previousTotals: { orderCount: 1, curbWaitMinutes: 8 },
  });
  expect(body.days.map(({ orderCount }) => orderCount)).toEqual([1, 0, 0, 0, 0, 3, 0]);
  expect(body.days[0]).toEqual({ date: '2026-03-04', orderCount: 1, curbWaitMinutes: null });
  const atOneStore = await manager.client
    .get('/admin/activity')
    .query({ dayCount: 30, storeId: otherScenario.store.id });
  expect(atOneStore.body.totals).toMatchObject({ orderCount: 2, curbWaitMinutes: 8 });
});

test('a partial file renews the age of a fresh store only', async () => {
  const [store, uncountedStore] = [await createTestStore(server), await createTestStore(server)];
  const getAge = async ({ code }) =>
    (await manager.client.get('/admin/stock-ages')).body.items.find(({ storeCode }) => storeCode === code);
  const partialCountAt = clock.getTime();
  await setTestStock(server, await createTestProduct(server), store, 1, partialCountAt);
  const countedAt = await setFullCountAge(store, 25);
  expect(await getAge(store)).toMatchObject({ countedAt, isStale: true });
  await setFullCountAge(store, 5);
  expect(await getAge(store)).toMatchObject({ countedAt: partialCountAt.toISOString(), isStale: false });
  expect(await getAge(uncountedStore)).toMatchObject({ countedAt: null, isStale: false });
});

test('each manager gets one email each time a store goes stale, also after a failed delivery', async () => {
  const store = await createTestStore(server, { name: 'Irving' });
  const emails = [manager.email, otherManager.email].sort();
  await setFullCountAge(store, 25);
  expect(await listEmailedManagers()).toEqual([]);

  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('Mailbox unavailable'));
  await setFullCountAge(store, 27);
  await emailStaleStock(server.context);
  await Promise.all([emailStaleStock(server.context), emailStaleStock(server.context)]);
  expect(await listEmailedManagers()).toEqual(emails);
  expect(sentMail.at(-1)).toMatchObject({
    subject: 'Stock is stale at Irving',
    text: expect.stringContaining('27 hours ago'),
  });

  await setFullCountAge(store, 1);
  expect(await listEmailedManagers()).toHaveLength(2);
  await setFullCountAge(store, 30);
  expect(await listEmailedManagers()).toHaveLength(4);
});
