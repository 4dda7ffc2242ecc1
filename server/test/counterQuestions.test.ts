import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { deleteExpiredRows } from '../src/jobs/deleteExpiredRows';
import { refreshCompressorIndex } from '../src/models/compressorIndex';
import { createTestProduct, createTestStore } from './support/fixtures';
import { createOrderScenario, readNotifications } from './support/orderScenario';
import { BLANK_PHOTO, createBlankImage } from './support/photoFixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
const { database } = server;
const LOOKUP = { model: 'ZP31K5E-PFV', voltage: '208-230', suctionIn: 0.75, heatPump: false };

const [sameSize, tooLarge, threePhase, otherRefrigerant] = await Promise.all(
  [
    ['ZP31K6E-PFV', 'R-410A', 31_000],
    ['ZP42K5E-PFV', 'R-410A', 42_000],
    ['ZP31K5E-TFD', 'R-410A', 31_100],
    ['ZR32K5E-PFV', 'R-22', 32_000],
  ].map(async ([model, refrigerant, capacityBtuh]) => {
    const { id: productId } = await createTestProduct(server, { kind: 'compressor', partNo: model });
    await database.insertInto('compressors').values({ productId, model }).execute();
    await database
      .insertInto('compressorRatings')
      .values({ productId, refrigerant, application: 'ac', capacityBtuh })
      .execute();
    return productId;
  }),
);
await refreshCompressorIndex(database);

async function askQuestion(lookup = LOOKUP, photo = BLANK_PHOTO) {
  const scenario = await createOrderScenario(server);
  const postQuestion = (query, file = undefined) =>
    scenario.customer.client
      .post('/questions')
      .query({ storeId: scenario.store.id, ...query })
      .type('image/jpeg')
      .send(file);
  const { body: question } = await postQuestion(lookup, photo).expect(201);
  const putReply = (body) =>
    scenario.staff.client.put(`/staff/questions/${question.id}/reply`).send({ version: 1, ...body });
  const readStoredRows = () =>
    database.selectFrom('counterQuestions').select('photo').where('id', '=', question.id).execute();
  return { ...scenario, question, path: `/questions/${question.id}`, postQuestion, putReply, readStoredRows };
}

test('sends the lookup to the store once, however often it is repeated', async () => {
  const { question, staff, postQuestion } = await askQuestion();
  const repeats = await Promise.all([postQuestion(LOOKUP, BLANK_PHOTO), postQuestion(LOOKUP)]);
  expect(repeats.map(({ body }) => body)).toEqual([question, question]);
  const others = await Promise.all([1, 2, 3].map(() => postQuestion({ model: 'CF09K6E-PFV' })));
  expect((await staff.client.get('/staff/questions')).body.items).toMatchObject([
    {
      id: question.id,
      lookup: LOOKUP,
      hasPhoto: true,
      customer: { name: 'Dana Ruiz', phone: '214-555-0142' },
    },
    { id: others[0].body.id, hasPhoto: false },
  ]);
  expect(await readNotifications(staff)).toMatchObject([
    { title: 'Question: CF09K6E-PFV' },
    { title: 'Question: ZP31K5E-PFV', target: { kind: 'staff_question', id: question.id } },
  ]);
});

test('refuses a question without a subject, with a non-image, or to a store without staff', async () => {
  const { postQuestion } = await askQuestion();
  await postQuestion({ voltage: '460' }).expect(400);
  await postQuestion(LOOKUP, Buffer.from('text')).expect(415);
  const { body } = await postQuestion({ ...LOOKUP, storeId: (await createTestStore(server)).id }).expect(409);
  expect(body.code).toBe('store_unstaffed');
});

test("notifies the customer once of a reply, with the grade and the account's price for both", async () => {
  const { question, path, account, customer, putReply } = await askQuestion();
  await database
    .insertInto('accountPrices')
    .values({ accountId: account.id, productId: sameSize, priceCents: 777 })
    .execute();
  const reply = { productId: sameSize, note: 'Same feet.' };
  const { body } = await putReply(reply).expect(200);
  expect(body).toMatchObject({
    replyNote: 'Same feet.',
    replyPart: {
      product: { priceCents: 777 },
      fit: { compatibility: expect.any(String) },
      exclusionReasons: [],
    },
  });
  await putReply(reply).expect(200, body);
  await customer.client.get(path).expect(200, body);
  expect(await readNotifications(customer)).toMatchObject([
    { body: 'They suggest ZP31K6E-PFV. Same feet.', target: { kind: 'question', id: question.id } },
  ]);
  await vi.waitFor(() => expect(server.sentMail.map(({ to }) => to)).toContain(customer.email), {
    timeout: 30_000,
  });
});

test("keeps a colleague's answer unless it is knowingly corrected", async () => {
  const { customer, putReply } = await askQuestion();
  await putReply({}).expect(400);
  await putReply({ productId: sameSize }).expect(200);
  expect((await putReply({ note: 'Call us' }).expect(409)).body.code).toBe('version_conflict');
  expect((await putReply({ note: 'Call us', version: 2 }).expect(200)).body.replyPart).toBeNull();
  expect((await readNotifications(customer))[0].title).toContain('changed its answer');
});

test.each([
  ['a model', LOOKUP],
  ['a photo and answers alone', { refrigerant: 'R-410A', voltage: '208-230', phase: 1 }],
])('refuses a part that fails on refrigerant or supply, given %s', async (_name, lookup) => {
  const { customer, putReply } = await askQuestion(lookup);
  for (const productId of [threePhase, otherRefrigerant]) {
    expect((await putReply({ productId }).expect(409)).body.code).toBe('replacement_excluded');
  }
  expect(await readNotifications(customer)).toEqual([]);
  await putReply({ productId: sameSize }).expect(200);
});

test('confirms no fit for a photo alone', async () => {
  const { putReply } = await askQuestion({});
  expect((await putReply({ productId: threePhase }).expect(200)).body.replyPart.fit.compatibility).toBe(
    'unverified',
  );
});

test('shows any other exclusion to both parties', async () => {
  const { path, customer, staff, putReply } = await askQuestion();
  const expectedPart = { fit: null, exclusionReasons: [expect.stringContaining('too large')] };
  expect((await staff.client.get(`/staff${path}/grade`).query({ productId: tooLarge })).body).toMatchObject(
    expectedPart,
  );
  await putReply({ productId: tooLarge }).expect(200);
  expect((await customer.client.get(path)).body.replyPart).toMatchObject(expectedPart);
  expect((await readNotifications(customer))[0].body).toContain('too large');
});

test('stores the photo upright, reduced and without its metadata', async () => {
  const exif = { IFD0: { Artist: 'PRIVATE' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '32/1 54/1 0/1' } };
  const photo = await createBlankImage(3200, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge(exif)
    .jpeg()
    .toBuffer();
  expect(photo.includes('PRIVATE')).toBe(true);
  const { path, staff } = await askQuestion(LOOKUP, photo);
  const { body } = await staff.client.get(`${path}/photo`).expect(200).expect('Content-Type', 'image/jpeg');
  const { width, height, exif: storedExif, xmp, icc } = await sharp(body).metadata();
  expect([width, height, storedExif, xmp, icc]).toEqual([800, 1600, undefined, undefined, undefined]);
});

test.each(['the question', 'the user'])('deletes the photo with %s, also during a reply', async (subject) => {
  const { path, customer, staff, putReply, readStoredRows } = await askQuestion();
  const [reply] = await Promise.all([
    putReply({ note: 'Call us' }),
    customer.client.delete(subject === 'the user' ? '/me' : path).expect(204),
  ]);
  expect([200, 404]).toContain(reply.status);
  expect(await readStoredRows()).toEqual([]);
  expect(JSON.stringify(await readNotifications(staff))).not.toContain('Dana');
});

test('deletes the photo after 30 days, and keeps the question', async () => {
  const { path, customer, readStoredRows } = await askQuestion();
  onTestFinished(() => void (server.clock.offsetMs = 0));
  server.clock.offsetMs = 29.9 * 86_400_000;
  await deleteExpiredRows(server.context);
  await customer.client.get(`${path}/photo`).expect(200);
  server.clock.offsetMs = 30.1 * 86_400_000;
  await customer.client.get(`${path}/photo`).expect(404);
  await deleteExpiredRows(server.context);
  expect(await readStoredRows()).toEqual([{ photo: null }]);
});
