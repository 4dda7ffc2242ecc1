import { expect, test } from 'vitest';
import { createTestManager, listAuditSummaries } from '../support/adminFixtures';
import { createTestStore } from '../support/fixtures';
import { setUpTestServer } from '../support/testServer';

const server = await setUpTestServer();

async function createScenario() {
  const manager = await createTestManager(server);
  const { id } = await createTestStore(server, { name: 'Plano' });
  const { body: store } = await manager.client.get(`/admin/stores/${id}`).expect(200);
  const putStore = (overrides) => manager.client.put(`/admin/stores/${id}`).send({ ...store, ...overrides });
  const getPublicStore = async () =>
    (await server.guest.get('/stores')).body.items.find((item) => item.id === id);
  return { manager, client: manager.client, store, putStore, getPublicStore };
}

test('an edit reaches the app and the audit log', async () => {
  const { manager, store, putStore, getPublicStore } = await createScenario();
  await putStore({}).expect(200);
  const sunday = { day: 0, open: '00:00', close: '24:00' };
  const values = {
    curbsideEnabled: false,
    afterHoursPhone: '972-555-0199',
    elevationFt: 5280,
    pickupNote: 'Bay 2',
  };
  await putStore({ ...values, hours: [...store.hours, sunday] }).expect(200);
  expect(await getPublicStore()).toMatchObject({ ...values, hours: [sunday, ...store.hours] });
  expect(await listAuditSummaries(manager)).toEqual([
    'Changed store Plano: after-hours phone from none to "972-555-0199", curbside from yes to no, ' +
      'pickup note from none to "Bay 2", elevation from none to 5280, Sun from Closed to Open 24 hours',
  ]);
});

test('an edit of a store that another writer changed is a conflict', async () => {
  const { store, putStore } = await createScenario();
  await server.database
    .updateTable('stores')
    .set({ phone: '972-555-0177' })
    .where('id', '=', store.id)
    .execute();
  const { current } = (await putStore({ elevationFt: 600 }).expect(409)).body;
  expect(current).toMatchObject({ phone: '972-555-0177', elevationFt: null });
  await putStore({ ...current, elevationFt: 600 }).expect(200);
});

test.each([
  [{ phone: 'none' }, 'phone'],
  [{ elevationFt: 52_800 }, 'elevationFt'],
  [{ hours: [{ day: 1, open: '07:00', close: '05:00' }] }, 'hours.0.close'],
  [{ hours: [1, 1].map((day) => ({ day, open: '07:00', close: '17:00' })) }, 'hours'],
])('refuses %j', async (overrides, path) => {
  const { putStore } = await createScenario();
  expect((await putStore(overrides).expect(400)).body.errors).toMatchObject([{ path }]);
});

test('adds, edits and removes a closure, with one for each date and store', async () => {
  const { manager, client, store, getPublicStore } = await createScenario();
  const postClosure = (overrides) =>
    client
      .post('/admin/closures')
      .send({ date: '2099-12-24', storeId: null, name: 'Christmas Eve', hours: null, ...overrides });
  await postClosure({ date: '2020-12-24' }).expect(422);
  await postClosure({ storeId: '999999' }).expect(422);
  expect((await Promise.all([postClosure({}), postClosure({})])).map(({ status }) => status).sort()).toEqual([
    204, 409,
  ]);
  await postClosure({ storeId: store.id }).expect(204);
  const [, closure] = (await client.get('/admin/closures').query({ storeId: store.id })).body.items;
  expect((await client.get('/admin/closures?storeId=999999')).body.items).toMatchObject([{ storeId: null }]);

  const path = `/admin/closures/${closure.id}`;
  const hours = { open: '07:00', close: '12:00' };
  expect(
    (
      await client
        .put(path)
        .send({ ...closure, storeId: null })
        .expect(409)
    ).body.code,
  ).toBe('closure_exists');
  await client
    .put(path)
    .send({ ...closure, hours })
    .expect(204);
  expect((await client.put(path).send(closure).expect(409)).body.code).toBe('version_conflict');
  expect((await getPublicStore()).closures).toMatchObject([{ hours }]);
  await client.delete(path).expect(204);
  expect((await getPublicStore()).closures).toMatchObject([{ hours: null }]);
  expect(await listAuditSummaries(manager)).toEqual([
    'Added closure Dec 24, 2099 · all stores · Christmas Eve · Closed',
    'Added closure Dec 24, 2099 · Plano · Christmas Eve · Closed',
    'Changed closure Dec 24, 2099 · Plano · Christmas Eve · Closed to Dec 24, 2099 · Plano · Christmas Eve · 7 AM – 12 PM',
    'Removed closure Dec 24, 2099 · Plano · Christmas Eve · 7 AM – 12 PM',
  ]);
});
