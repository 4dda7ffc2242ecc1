import { randomBytes } from 'node:crypto';
import { MAIN_ACCOUNT_NO } from '@coilside/dev/sampleData/accounts';
import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '@coilside/dev/server/postgres';
import type { ReceivedMail } from '@coilside/dev/server/smtpServer';
import { startBackend } from '@coilside/dev/server/startBackend';
import { createPool } from '@coilside/server/src/database/connection';
import { applyMigrations } from '@coilside/server/src/database/migrator';
import { createWebApp } from '@coilside/server/src/middleware/webApp';
import { createApiClient } from '@coilside/dev/server/apiClient';
import { findProductId, findStoreId } from '@coilside/dev/sampleData/findIds';
import { type OrderScenario, runOrderScenario } from '@coilside/dev/sampleData/orderScenario';
import { setTestStock } from '@coilside/server/test/support/fixtures';
import type { Session, User } from '@coilside/domain';
import { Router } from 'express';
import { getRunState } from './runState';
import { START_TIME } from './startTime';

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
export type TestUser = Awaited<ReturnType<TestBackend['createUser']>>;

/** Starts the real server and the stand-ins on a private copy of the sample database, or on an empty one. */
export async function startTestBackend({ hasSampleData = true } = {}) {
  const { templateName, filesDirectory, webDirectory, adminDirectory } = getRunState();
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(databaseName, hasSampleData ? templateName : undefined);
  if (!hasSampleData) {
    const pool = createPool(buildDatabaseUrl(databaseName), console.error);
    await applyMigrations(pool).finally(() => pool.end());
  }

  const sentMail: ReceivedMail[] = [];
  const clock = {
    offsetMs: START_TIME.getTime() - Date.now(),
    getTime: (): Date => new Date(Date.now() + clock.offsetMs),
  };
  const server = await startBackend({
    environment: {
      DATABASE_URL: buildDatabaseUrl(databaseName),
      FILES_DIRECTORY: filesDirectory,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    },
    clock,
    webApp: Router().use('/admin', createWebApp(adminDirectory)).use(createWebApp(webDirectory)),
    onMail: (mail) => sentMail.push(mail),
  });
  const { database } = server.context;
  const apiUrl = `http://127.0.0.1:${server.port}/api`;
  const guestApi = createApiClient(apiUrl);
  const getStoreId = (storeCode: string) => findStoreId(database, storeCode);
  const getProductId = (partNo: string) => findProductId(database, partNo);
  let userCount = 0;

  /** The email has arrived by the time that `POST /auth/request-code` answers. */
  function readLatestCode(email: string) {
    const code = sentMail.findLast((mail) => mail.to === email && mail.code)?.code;
    if (!code) throw new Error(`No sign-in code was sent to ${email}`);
    return code;
  }

  /** Signs in with an emailed code. A new email gets a user with no name, store or customer account. */
  async function createUser(email = `user${++userCount}@example.com`) {
    await guestApi.post('/auth/request-code', { email });
    const { token, user } = await guestApi.post<Session>('/auth/verify', {
      email,
      code: readLatestCode(email),
    });
    return { ...user, token, api: createApiClient(apiUrl, token) };
  }

  /** Creates an approved technician. A null `name` or `storeCode` leaves that field unset. */
  async function createTechnician({
    accountNo = MAIN_ACCOUNT_NO,
    name = 'Sam Carter' as string | null,
    storeCode = 'GAR' as string | null,
  } = {}) {
    const user = await createUser();
    const accountId = database.selectFrom('accounts').select('id').where('accountNo', '=', accountNo);
    await database.insertInto('accountContacts').values({ email: user.email, accountId }).execute();
    await user.api.patch('/me', {
      name: name ?? undefined,
      defaultStoreId: storeCode && (await getStoreId(storeCode)),
    });
    return { ...user, ...(await user.api.put<User>('/me/account', { customerAccountNo: accountNo })) };
  }

  async function createStaff(storeCode = 'GAR') {
    const user = await createUser();
    const storeId = await getStoreId(storeCode);
    await database.insertInto('staffMembers').values({ email: user.email, storeId }).execute();
    return {
      ...user,
      ...(await user.api.patch<User>('/me', { name: 'Robin Hayes', defaultStoreId: storeId })),
    };
  }

  return {
    port: server.port,
    context: server.context,
    database,
    clock,
    sentMail,
    guestApi,
    getStoreId,
    getProductId,
    readLatestCode,
    createUser,
    createTechnician,
    createStaff,
    async createOrder(technician: { api: typeof guestApi }, scenario: Partial<OrderScenario> = {}) {
      const { storeCode = 'GAR', lines = { 'CAP-455R': 2 }, state = 'submitted' } = scenario;
      return runOrderScenario(
        {
          database,
          technicianApi: technician.api,
          getStaffApi: async () => (await createStaff(storeCode)).api,
        },
        { ...scenario, storeCode, lines, state },
      );
    },
    async setStock(partNo: string, storeCode: string, onHand: number, countedAt?: Date) {
      const [product, store] = [{ id: await getProductId(partNo) }, { id: await getStoreId(storeCode) }];
      await setTestStock({ database, clock }, product, store, onHand, countedAt);
    },
    async stop() {
      await server.stop();
      await dropDatabase(databaseName);
    },
  };
}
