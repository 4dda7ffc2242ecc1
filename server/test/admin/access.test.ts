import { expect, test } from 'vitest';
import { ROUTES } from '../../src/routes';
import { createTestManager } from '../support/adminFixtures';
import { formatRouteName, sendRouteRequest } from '../support/apiScenario';
import { createTestAccount, createTestStore, createTestUser } from '../support/fixtures';
import { setUpTestServer } from '../support/testServer';

const server = await setUpTestServer();
const technician = await createTestUser(server, { account: await createTestAccount(server) });
const staff = await createTestUser(server, { staffStore: await createTestStore(server) });
const [manager, removedManager] = [await createTestManager(server), await createTestManager(server)];
await manager.client.delete(`/admin/managers/${removedManager.email}`).expect(204);

const ADMIN_ROUTES = ROUTES.filter(({ path, access }) => path.startsWith('/admin') || access === 'manager');

test.each(ADMIN_ROUTES.map((route) => [formatRouteName(route), route]))(
  '%s refuses everyone but a manager, before it validates the request',
  async (_routeName, route) => {
    const request = { query: { limit: 'invalid' }, body: route.method === 'get' ? undefined : '{"invalid' };
    await sendRouteRequest(server.guest, route, request).expect(401);
    for (const { client } of [technician, staff, removedManager]) {
      const { body } = await sendRouteRequest(client, route, request).expect(403);
      expect(body.code).toBe('manager_required');
    }
    expect((await sendRouteRequest(manager.client, route, request)).status).toBeOneOf([
      200, 204, 400, 404, 415,
    ]);
  },
);

test('a manager keeps the role tech, and gets no staff or trade access', async () => {
  expect((await manager.client.get('/me')).body).toMatchObject({ isManager: true, role: 'tech' });
  expect((await staff.client.get('/me')).body.isManager).toBe(false);
  await manager.client.get('/staff/orders').expect(403);
  await manager.client.get('/crossref/availability').expect(403);
  await staff.client.patch('/me').send({ isManager: true }).expect(400);
});
