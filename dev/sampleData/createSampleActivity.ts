import { createSession } from '@coilside/server/src/controllers/sessions';
import type { Database } from '@coilside/server/src/database/connection';
import { subMinutes } from 'date-fns/subMinutes';
import { type ApiClient, createApiClient } from '../server/apiClient';
import { getStaffEmail, MAIN_ACCOUNT_NO } from './accounts';
import { findStoreId } from './findIds';
import { SAMPLE_ORDERS } from './orders';
import { runOrderScenario } from './orderScenario';
import { describeCompressorPlate, renderNameplate } from './renderNameplate';
import { TEST_LOGINS } from './testLogins';

const MINUTES_PER_STEP = 8;
const MAX_UNREAD_AGE_MINUTES = 45;

const QUESTION_AGE_MINUTES = 12;
const QUESTION_LOOKUP = { model: 'CF09K6E-PFV', refrigerant: 'R-404A', lra: '82', suctionIn: '0.875' };

const USERS: [email: string, name: string, phone: string, accountNo?: string][] = [
  [TEST_LOGINS.staff.email, 'Dana Brooks', '972-555-0111'],
  [TEST_LOGINS.technician.email, 'Marcus Reed', '214-555-0142', MAIN_ACCOUNT_NO],
  ['priya@example.com', 'Priya Raman', '469-555-0118', '311562'],
  ['luis@example.com', 'Luis Ortega', '214-555-0193', '428903'],
  ['grace@example.com', 'Grace Okafor', '972-555-0157', '550274'],
  // Not a contact of the account, so this request waits for staff.
  ['tyler@example.com', 'Tyler Boone', '469-555-0164', MAIN_ACCOUNT_NO],
];

interface ActivityContext {
  apiUrl: string;
  database: Database;
  /** Sets the server's clock. */
  setTime(time: Date): void;
}

/** Creates the sample users with their orders and a question to the counter, dated back from `now`. */
export async function createSampleActivity(
  { apiUrl, database, setTime }: ActivityContext,
  now: Date,
): Promise<void> {
  const createUserApi = async (email: string): Promise<ApiClient> =>
    createApiClient(apiUrl, await createSession(database, email, now));
  const defaultStoreId = await findStoreId(database, 'GAR');
  for (const [email, name, phone, customerAccountNo] of USERS) {
    const api = await createUserApi(email);
    await api.patch('/me', { name, phone, defaultStoreId });
    if (customerAccountNo) await api.put('/me/account', { customerAccountNo });
  }

  for (const [email, ageMinutes, scenario] of SAMPLE_ORDERS) {
    let stepCount = 0;
    const advanceTime = (): void => setTime(subMinutes(now, ageMinutes - MINUTES_PER_STEP * stepCount++));
    advanceTime();
    await runOrderScenario(
      {
        database,
        technicianApi: await createUserApi(email),
        getStaffApi: () => createUserApi(getStaffEmail(scenario.storeCode)),
        onBeforeStep: advanceTime,
      },
      scenario,
    );
  }

  setTime(subMinutes(now, QUESTION_AGE_MINUTES));
  const { model, refrigerant, lra } = QUESTION_LOOKUP;
  const photo = await renderNameplate(describeCompressorPlate(model, refrigerant, lra));
  const questionQuery = new URLSearchParams({ ...QUESTION_LOOKUP, storeId: defaultStoreId });
  await (await createUserApi('luis@example.com')).post(`/questions?${questionQuery}`, photo);

  await database
    .updateTable('notifications')
    .set({ read: true })
    .where('createdAt', '<', subMinutes(now, MAX_UNREAD_AGE_MINUTES).toISOString())
    .execute();
}
