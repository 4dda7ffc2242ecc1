import { describe, expect, test } from 'vitest';
import { createTestAccount, createTestStore, createTestUser } from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
const store = await createTestStore(server);
const account = await createTestAccount(server);
const staff = await createTestUser(server, { staffStore: store });
const otherStaff = await createTestUser(server, { staffStore: await createTestStore(server) });

async function requestAccount(user, customerAccountNo = account.accountNo) {
  return (await user.client.put('/me/account').send({ customerAccountNo }).expect(200)).body;
}

async function findRequest(staffUser, user) {
  const { body } = await staffUser.client.get('/staff/account-requests').expect(200);
  return body.items.find((request) => request.userId === user.id);
}

const postDecision = (staffUser, request, decision) =>
  staffUser.client.post(`/staff/account-requests/${request.id}/decision`).send({ decision });
const getAccountStatus = async (user) => (await user.client.get('/me')).body.accountStatus;

test('approves an imported contact at once and lists the account', async () => {
  const user = await createTestUser(server, { account });
  expect(user).toMatchObject({ accountStatus: 'approved', accountName: account.name });
  await user.client
    .get('/me/accounts')
    .expect(200, { items: [{ accountNo: account.accountNo, name: account.name }] });
});

test('sends staff the request of a user whose approved account has closed', async () => {
  const { id, accountNo } = await createTestAccount(server);
  const user = await createTestUser(server);
  await requestAccount(user, accountNo);
  await postDecision(staff, await findRequest(staff, user), 'approve').expect(204);
  await server.database.updateTable('accounts').set({ closed: true }).where('id', '=', id).execute();
  expect((await requestAccount(user, accountNo)).accountStatus).toBe('pending');
  await postDecision(staff, await findRequest(staff, user), 'approve').expect(409);
});

test('answers the same for an existing and an unknown account number', async () => {
  const user = await createTestUser(server);
  const existingResponse = await requestAccount(user);
  expect(existingResponse).toMatchObject({ accountStatus: 'pending', accountName: null });
  expect(await requestAccount(user, 'NOPE')).toEqual({ ...existingResponse, customerAccountNo: 'NOPE' });
  await postDecision(staff, await findRequest(staff, user), 'approve').expect(409);
  expect(await getAccountStatus(user)).toBe('pending');
});

test.each([
  ['approve', 'approved', 'Account approved'],
  ['decline', 'none', 'Account request declined'],
])("lets only the default store's staff %s a request", async (decision, expectedStatus, expectedTitle) => {
  const user = await createTestUser(server, { defaultStoreId: store.id });
  await requestAccount(user);
  const request = await findRequest(staff, user);
  expect(await findRequest(otherStaff, user)).toBeUndefined();
  await postDecision(otherStaff, request, decision).expect(404);
  await postDecision(staff, request, decision).expect(204);
  expect(await getAccountStatus(user)).toBe(expectedStatus);
  expect((await user.client.get('/notifications')).body.items[0].title).toBe(expectedTitle);
  await expect
    .poll(() => server.sentMail.filter(({ to }) => to === user.email), { timeout: 20_000 })
    .toMatchObject([{ subject: expectedTitle, text: expect.stringContaining(account.accountNo) }]);
});

test('shows staff the name and phone number of a request', async () => {
  const user = await createTestUser(server);
  const contactDetails = { name: 'Tyler Brooks', phone: '214-555-0142' };
  const body = { customerAccountNo: account.accountNo, ...contactDetails };
  await user.client
    .put('/me/account')
    .send({ ...body, phone: 'none' })
    .expect(400);
  await user.client.put('/me/account').send(body).expect(200);
  expect(await findRequest(staff, user)).toMatchObject(contactDetails);
});

describe('a request for a second account', () => {
  const firstAccountFields = { accountStatus: 'approved', customerAccountNo: account.accountNo };

  async function requestSecondAccount() {
    const user = await createTestUser(server, { account });
    const secondAccount = await createTestAccount(server);
    const response = await requestAccount(user, secondAccount.accountNo);
    const getUser = async () => (await user.client.get('/me')).body;
    return { user, secondAccount, response, getUser, request: await findRequest(staff, user) };
  }

  test.each(['approve', 'decline'])('keeps the first one before and after staff %s it', async (decision) => {
    const { user, secondAccount, response, request, getUser } = await requestSecondAccount();
    const waitingFields = { ...firstAccountFields, pendingAccountNo: secondAccount.accountNo };
    expect(response).toMatchObject(waitingFields);
    expect(await requestAccount(user)).toMatchObject(waitingFields);
    await postDecision(staff, request, decision).expect(204);
    expect(await getUser()).toMatchObject({ ...firstAccountFields, pendingAccountNo: null });
    expect((await requestAccount(user, secondAccount.accountNo)).customerAccountNo).toBe(
      (decision === 'approve' ? secondAccount : account).accountNo,
    );
  });

  test('is selected at approval when the first one was revoked meanwhile', async () => {
    const { user, secondAccount, request, getUser } = await requestSecondAccount();
    await staff.client
      .post('/staff/account-revocations')
      .send({ userId: user.id, ...account })
      .expect(204);
    expect(await getUser()).toMatchObject({ accountStatus: 'pending' });
    await postDecision(staff, request, 'approve').expect(204);
    expect(await getUser()).toMatchObject({
      accountStatus: 'approved',
      customerAccountNo: secondAccount.accountNo,
    });
  });

  test('stops waiting when an import makes the user a contact', async () => {
    const { user, secondAccount, getUser } = await requestSecondAccount();
    await server.database
      .insertInto('accountContacts')
      .values({ email: user.email, accountId: secondAccount.id })
      .execute();
    expect(await getUser()).toMatchObject({ ...firstAccountFields, pendingAccountNo: null });
  });
});

test('finds contacts and approved users by name or company, in pages, without revoked ones', async () => {
  const company = await createTestAccount(server, { name: '100% Cooling' });
  const contact = await createTestUser(server, { account: company, name: 'Priya Nair' });
  const revokedUser = await createTestUser(server, { account: company });
  const approvedUser = await createTestUser(server);
  await requestAccount(await createTestUser(server), company.accountNo);
  await requestAccount(approvedUser, company.accountNo);
  await postDecision(staff, await findRequest(staff, approvedUser), 'approve').expect(204);
  await staff.client
    .post('/staff/account-revocations')
    .send({ userId: revokedUser.id, ...company })
    .expect(204);
  const searchMembers = async (query) => (await staff.client.get('/staff/account-members').query(query)).body;

  const firstPage = await searchMembers({ q: '0% cool', limit: 1 });
  expect(firstPage.items).toMatchObject([{ userId: approvedUser.id }]);
  const secondPage = await searchMembers({ q: '%', limit: 1, cursor: firstPage.nextCursor });
  expect(secondPage).toEqual({ items: [expect.objectContaining({ userId: contact.id })] });
  expect(await searchMembers({ q: 'PRIYA n' })).toEqual(secondPage);
  expect((await searchMembers({ limit: 1 })).items).toEqual(firstPage.items);
});

test('lets a colleague, but not the staff member, decide their own request', async () => {
  const requester = await createTestUser(server, { staffStore: store, defaultStoreId: store.id });
  await requestAccount(requester);
  const request = await findRequest(staff, requester);
  expect(await findRequest(requester, requester)).toBeUndefined();
  await postDecision(requester, request, 'approve').expect(404);
  await postDecision(staff, request, 'approve').expect(204);
});

test('keeps a revoked contact out until staff approve a new request', async () => {
  const user = await createTestUser(server, { account });
  const { body: members } = await staff.client
    .get('/staff/account-members')
    .query({ q: user.email })
    .expect(200);
  expect(members.items).toMatchObject([{ userId: user.id, accountNo: account.accountNo }]);
  await staff.client.post('/staff/account-revocations').send(members.items[0]).expect(204);
  expect(await getAccountStatus(user)).toBe('none');
  expect((await requestAccount(user)).accountStatus).toBe('pending');
  const request = await findRequest(staff, user);
  expect(request.wasRevoked).toBe(true);
  await postDecision(staff, request, 'approve').expect(204);
  expect(await getAccountStatus(user)).toBe('approved');
});

test('moves a device token to the user who registered it last', async () => {
  const firstUser = await createTestUser(server, { pushToken: 'device-1' });
  const secondUser = await createTestUser(server, { pushToken: 'device-1' });
  expect(secondUser.pushToken).toBe('device-1');
  expect((await firstUser.client.get('/me')).body.pushToken).toBeNull();
});

test('ends the access to a closed account, and approves no request for it', async () => {
  const closedAccount = await createTestAccount(server);
  const user = await createTestUser(server, { account: closedAccount });
  await server.database
    .updateTable('accounts')
    .set({ closed: true })
    .where('id', '=', closedAccount.id)
    .execute();
  expect(await getAccountStatus(user)).toBe('none');
  await requestAccount(user, closedAccount.accountNo);
  const { body } = await postDecision(staff, await findRequest(staff, user), 'approve').expect(409);
  expect(body.code).toBe('unknown_account');
});
