import { expect, test } from 'vitest';
import { createTestManager, listAuditSummaries } from '../support/adminFixtures';
import { createTestAccount, createTestStore, createTestUser } from '../support/fixtures';
import { setUpTestServer } from '../support/testServer';

const server = await setUpTestServer();
const readProfile = async ({ client }) => (await client.get('/me')).body;
const listManagers = () => server.database.selectFrom('managers').select('email').execute();

test('one manager remains when two remove each other, or the last deletes their user', async () => {
  await server.database.deleteFrom('managers').execute();
  const managers = [await createTestManager(server), await createTestManager(server)];
  await Promise.all(
    managers.map(({ client }, index) => client.delete(`/admin/managers/${managers[1 - index].email}`)),
  );
  const remaining = await listManagers();
  expect(remaining).toHaveLength(1);

  const { client, email } = managers.find((manager) => manager.email === remaining[0].email);
  expect((await client.delete(`/admin/managers/${email.toUpperCase()}`).expect(409)).body.code).toBe(
    'last_manager',
  );
  await client.delete('/me').expect(204);
  expect(await listManagers()).toEqual(remaining);
});

test('adds, moves, removes and restores staff, and logs only what succeeded', async () => {
  const [manager, user] = [await createTestManager(server), await createTestUser(server)];
  const [garland, irving] = [
    await createTestStore(server, { name: 'Garland' }),
    await createTestStore(server, { name: 'Irving' }),
  ];
  const path = `/admin/staff/${user.email}`;
  const addStaff = (storeId) => manager.client.post('/admin/staff').send({ email: user.email, storeId });
  await addStaff('999999').expect(422);
  await addStaff(garland.id).expect(204);
  await addStaff(irving.id).expect(409);

  const [{ version }] = (await manager.client.get('/admin/staff')).body.items;
  await manager.client.put(path).send({ storeId: irving.id, version }).expect(204);
  const { body: conflict } = await manager.client
    .put(path)
    .send({ storeId: garland.id, version })
    .expect(409);
  expect(conflict.current.storeId).toBe(irving.id);

  await manager.client.delete(path).expect(204);
  expect((await readProfile(user)).role).toBe('tech');
  expect((await manager.client.get('/admin/staff')).body.items).toMatchObject([{ isRevoked: true }]);
  await manager.client.post(`${path}/restore`).expect(204);
  expect((await readProfile(user)).staffStoreId).toBe(irving.id);
  expect(await listAuditSummaries(manager)).toEqual([
    `Added ${user.email} to the staff of Garland`,
    `Moved ${user.email} to the staff of Irving`,
    `Removed ${user.email} from the staff`,
    `Restored ${user.email} to the staff`,
  ]);
});

test("an edit of an account is stale after any other writer's change", async () => {
  const manager = await createTestManager(server);
  const values = { accountNo: 'c-77', name: 'Ridge', discountPercent: 12.5 };
  const { id } = (await manager.client.post('/admin/accounts').send(values).expect(201)).body;
  await manager.client
    .post('/admin/accounts')
    .send({ ...values, accountNo: 'C-77' })
    .expect(409);
  const { body: account } = await manager.client.get(`/admin/accounts/${id}`);
  await server.database.updateTable('accounts').set({ discountPercent: 20 }).where('id', '=', id).execute();

  const saveAccount = (edit) => manager.client.put(`/admin/accounts/${id}`).send({ ...edit, closed: true });
  const { current } = (await saveAccount(account).expect(409)).body;
  expect(current).toMatchObject({ discountPercent: 20, closed: false });
  await saveAccount(current).expect(204);
  expect(await listAuditSummaries(manager)).toEqual([
    'Added account C-77, Ridge, with 12.5% off list',
    'Changed account C-77: closed from no to yes',
  ]);
});

test('approves, removes and restores members, whatever their store', async () => {
  const [manager, account, store] = [
    await createTestManager(server),
    await createTestAccount(server),
    await createTestStore(server),
  ];
  await server.database
    .insertInto('staffMembers')
    .values({ email: 'approver@example.com', storeId: store.id })
    .execute();
  const user = await createTestUser(server, { defaultStoreId: store.id });
  await user.client.put('/me/account').send({ customerAccountNo: account.accountNo }).expect(200);
  const memberPath = `/admin/accounts/${account.id}/members/${user.email}`;
  async function expectStatuses(memberStatus, accountStatus) {
    const { members } = (await manager.client.get(`/admin/accounts/${account.id}`)).body;
    expect(members).toMatchObject([{ email: user.email, status: memberStatus }]);
    expect(await readProfile(user)).toMatchObject({ accountStatus });
  }

  await expectStatuses('pending', 'pending');
  await manager.client.get('/admin/account-requests/count').expect({ count: 1 });
  const [request] = (await manager.client.get('/admin/account-requests')).body.items;
  await manager.client
    .post(`/admin/account-requests/${request.id}/decision`)
    .send({ decision: 'approve' })
    .expect(204);
  await expectStatuses('approved', 'approved');
  expect((await manager.client.get('/admin/accounts').query({ q: user.email })).body.items).toMatchObject([
    { id: account.id },
  ]);
  await manager.client.delete(memberPath).expect(204);
  await expectStatuses('revoked', 'none');
  expect((await user.client.get('/notifications')).body.items[0].title).toBe('Account access removed');
  await manager.client.put(memberPath).expect(204);
  await expectStatuses('contact', 'approved');
  expect(await listAuditSummaries(manager)).toHaveLength(3);
});

test('pages accounts by name, also where names repeat', async () => {
  const { client } = await createTestManager(server);
  for (const [accountNo, name] of [
    ['P1', '100% B'],
    ['P2', '100% A'],
    ['P3', '100% B'],
    ['P4', '1000'],
  ]) {
    await client.post('/admin/accounts').send({ accountNo, name, discountPercent: 0 }).expect(201);
  }
  const { body: firstPage } = await client.get('/admin/accounts').query({ q: '100%', limit: 2 });
  const { body: secondPage } = await client
    .get('/admin/accounts')
    .query({ q: '100%', cursor: firstPage.nextCursor });
  expect([...firstPage.items, ...secondPage.items].map(({ accountNo }) => accountNo)).toEqual([
    'P2',
    'P1',
    'P3',
  ]);
});

test("the audit log keeps a decision on a deleted user's request, without the email", async () => {
  const manager = await createTestManager(server);
  const user = await createTestUser(server);
  await user.client.put('/me/account').send({ customerAccountNo: '9090' }).expect(200);
  const { items } = (await manager.client.get('/admin/account-requests')).body;
  const { id } = items.find(({ email }) => email === user.email);
  await manager.client
    .post(`/admin/account-requests/${id}/decision`)
    .send({ decision: 'decline' })
    .expect(204);

  await user.client.delete('/me').expect(204);
  expect(await listAuditSummaries(manager)).toEqual([
    'Declined the request of a deleted user for account 9090',
  ]);
});
