import type { InsertObject } from 'kysely';
import type { Agent } from 'supertest';
import type { ServerContext } from '../../src/context';
import { createSession } from '../../src/controllers/sessions';
import type { Tables } from '../../src/models/tables';

type Server = Pick<ServerContext, 'database' | 'clock'>;
type Row = { id: string };

let sequenceNumber = 0;

function insertRow<Table extends keyof Tables>(
  { database }: Server,
  table: Table,
  values: InsertObject<Tables, Table>,
) {
  return database.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
}

export function createTestStore(server: Server, { hours = undefined, ...overrides } = {}) {
  const code = `S${++sequenceNumber}`;
  return insertRow(server, 'stores', {
    code,
    name: `Store ${code}`,
    street: '100 Main St',
    city: 'Garland',
    state: 'TX',
    zip: '75040',
    lat: 32.9,
    lng: -96.6,
    phone: '972-555-0100',
    timeZone: 'America/Chicago',
    hours: JSON.stringify(hours ?? [1, 2, 3, 4, 5].map((day) => ({ day, open: '07:00', close: '17:00' }))),
    curbsideEnabled: true,
    ...overrides,
  });
}

export function createTestProduct(server: Server, { specs = {}, ...overrides } = {}) {
  return insertRow(server, 'products', {
    kind: 'part',
    partNo: `PART-${++sequenceNumber}`,
    description: 'Test part',
    listPriceCents: 1000,
    specs: JSON.stringify(specs),
    ...overrides,
  });
}

export function createTestAccount(server: Server, overrides = {}) {
  return insertRow(server, 'accounts', {
    accountNo: `A${++sequenceNumber}`,
    name: 'Lakeside Air',
    ...overrides,
  });
}

export async function setTestStock(
  server: Server,
  product: Row,
  store: Row,
  onHand: number,
  countedAt = server.clock.getTime(),
) {
  await server.database
    .insertInto('inventory')
    .values({ productId: product.id, storeId: store.id, onHand, countedAt })
    .onConflict((conflict) => conflict.columns(['productId', 'storeId']).doUpdateSet({ onHand, countedAt }))
    .execute();
}

interface TestUserOptions {
  account?: Row & { accountNo: string };
  staffStore?: Row;
  [profileField: string]: unknown;
}

/**
 * Creates a signed-in user: approved on `account` and staff of `staffStore`, where those are given.
 * Returns the user's fields with `token` and `client`, a supertest agent that sends it.
 */
export async function createTestUser(
  server: Server & { createClient(token: string): Agent },
  { account, staffStore, ...profile }: TestUserOptions = {},
) {
  const email = `user${++sequenceNumber}@example.com`;
  const token = await createSession(server.database, email, server.clock.getTime());
  const client = server.createClient(token);
  if (staffStore) await insertRow(server, 'staffMembers', { email, storeId: staffStore.id });
  if (account) {
    await insertRow(server, 'accountContacts', { email, accountId: account.id });
    await client.put('/me/account').send({ customerAccountNo: account.accountNo }).expect(200);
  }
  const { body: user } = await client.patch('/me').send(profile).expect(200);
  return { ...user, token, client };
}
