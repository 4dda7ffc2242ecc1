import { TEST_LOGINS } from '@coilside/dev/sampleData/testLogins';
import type { TestBackend } from '../support/backend';
import { WIRING_TITLE } from '../support/documents';

export type Viewer = 'guest' | 'technician' | 'staff';
export type SampleIds = Awaited<ReturnType<typeof prepareSampleState>>['ids'];

/** Gives the sample technician two more orders and a question, and looks up the ids that screen paths need. */
export async function prepareSampleState(backend: TestBackend) {
  async function findIdByTitle(table: 'documents' | 'promotions', title: string) {
    const query = backend.database.selectFrom(table).select('id').where('title', '=', title);
    return (await query.executeTakeFirstOrThrow()).id;
  }

  const technician = await backend.createUser(TEST_LOGINS.technician.email);
  const submittedOrder = await backend.createOrder(technician);
  const readyOrder = await backend.createOrder(technician, {
    state: 'ready',
    poName: 'Alvarez, 418 Pecan St',
    lines: { APG031KAA: 1, 'CAP-455R': 1, 'DRI-083S': 1 },
  });
  const staff = await backend.createStaff();
  const { items: waitingQuestions } = await staff.api.get<{ items: [{ id: string }] }>('/staff/questions');
  const question = await technician.api.post<{ id: string }>(
    `/questions?model=CF09K6E-PFV&storeId=${await backend.getStoreId('GAR')}`,
  );
  const reply = {
    productId: await backend.getProductId('CF12K6E-PFV-945'),
    note: 'Call us first.',
    version: 1,
  };
  await staff.api.put(`/staff/questions/${question.id}/reply`, reply);
  return {
    users: { technician, staff },
    ids: {
      model: await backend.getProductId('NAC14030A'),
      capacitor: await backend.getProductId('CAP-455R'),
      compressor: await backend.getProductId('APG031KAA'),
      store: await backend.getStoreId('GAR'),
      wiringDiagram: await findIdByTitle('documents', WIRING_TITLE),
      promotion: await findIdByTitle('promotions', '15% off condenser fan motors'),
      submittedOrder: submittedOrder.id,
      readyOrder: readyOrder.id,
      waitingQuestion: waitingQuestions[0].id,
      answeredQuestion: question.id,
    },
  };
}
