import { crossRefResponseSchema, kitSchema, normalizePartNumber } from '@coilside/domain';
import { describe, expect, it } from 'vitest';
import { refreshCompressorIndex } from '../src/models/compressorIndex';
import { selectFailingListedPairs } from '../src/models/crossReferences';
import {
  createTestAccount,
  createTestProduct,
  createTestStore,
  createTestUser,
  setTestStock,
} from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
const { database } = server;

/** Each of `ratings` is `[refrigerant, application, capacityBtuh, evaporatingTempF]`. */
async function createTestCompressor(
  model,
  ratings,
  { voltage = '208-230', phase = 1, runCapacitorMfd = null, ...columns } = {},
) {
  const product = await createTestProduct(server, {
    kind: 'compressor',
    partNo: normalizePartNumber(model),
    ...columns,
  });
  const productId = product.id;
  await database
    .insertInto('compressors')
    .values({ productId, model, voltage, phase, runCapacitorMfd, frequenciesHz: [60] })
    .execute();
  await database
    .insertInto('compressorRatings')
    .values(
      ratings.map(([refrigerant, application, capacityBtuh, evaporatingTempF]) => ({
        productId,
        refrigerant,
        application,
        capacityBtuh,
        evaporatingTempF,
      })),
    )
    .execute();
  await refreshCompressorIndex(database, [productId]);
  return product;
}

function createListedPair(sourceModel, replacement, matchNotes = '') {
  return database
    .insertInto('crossReferences')
    .values({ sourceModel, replacementId: replacement.id, matchNotes })
    .execute();
}

async function lookUpReplacements(query, client = server.guest) {
  return crossRefResponseSchema.parse((await client.get('/crossref').query(query).expect(200)).body);
}

function listPartNos(items) {
  return items.map((item) => item.partNo);
}

const THREE_PHASE_460 = { voltage: '460', phase: 3 };
const store = await createTestStore(server);
await createTestStore(server);
const technician = await createTestUser(server, {
  account: await createTestAccount(server, { discountPercent: 10 }),
});
const original = await createTestCompressor('ZP31K5E-PFV-830', [['R-410A', 'ac', 31_000]], {
  partNo: 'P032-3122',
});
const lgScroll = await createTestCompressor('APG031KAA', [['R-410A', 'ac', 31_500]], { runCapacitorMfd: 45 });
const threePhase = await createTestCompressor('ZP31K5E-TFD-830', [['R-410A', 'ac', 31_000]], THREE_PHASE_460);
await createTestCompressor('ZR31K5E-PFV-800', [['R-22', 'ac', 31_000]]);
await createTestCompressor('2DF3F16KE-TFD', [['R-404A', 'low', 16_000, -25]], THREE_PHASE_460);
await setTestStock(server, lgScroll, store, 3);
await setTestStock(server, threePhase, store, 9);

describe('GET /crossref', () => {
  it('returns matches, lookalikes with reasons and the original part, without price or stock for a guest', async () => {
    const response = await lookUpReplacements({ model: 'copeland zp31k5e pfv 830' });
    expect(response).toMatchObject({
      status: 'resolved',
      sourceCompressor: { brand: 'Copeland', model: 'ZP31K5E-PFV-830', capacityBtuh: 31_000 },
      matches: [
        { partNo: 'P032-3122', compatibility: 'direct', matchBasis: 'same_model' },
        {
          partNo: 'APG031KAA',
          compatibility: 'with_changes',
          matchBasis: 'computed',
          capacityDifferencePercent: 1.6,
        },
      ],
      excluded: [
        {
          model: 'ZP31K5E-TFD-830',
          reasons: ['Three-phase; yours is single-phase', '460 V only; yours is 208-230 V'],
        },
        { model: 'ZR31K5E-PFV-800', reasons: ['For R-22, not R-410A'] },
      ],
      originalPart: { id: original.id },
    });
    expect(JSON.stringify(response)).not.toMatch(/priceCents|inventory/);
  });

  it('sends an approved account its price and the current stock of the stores that have any', async () => {
    const findLgMatch = async () =>
      (await lookUpReplacements({ model: 'ZP31K5E-PFV' }, technician.client)).matches[1];
    expect(await findLgMatch()).toMatchObject({
      priceCents: 900,
      inventory: [{ storeId: store.id, onHand: 3 }],
    });
    await setTestStock(server, lgScroll, store, 1);
    expect((await findLgMatch()).inventory).toMatchObject([{ onHand: 1 }]);
  });

  it('sends no price or stock to a user without an approved account', async () => {
    const { client } = await createTestUser(server);
    expect(JSON.stringify(await lookUpReplacements({ model: 'ZP31K5E-PFV' }, client))).not.toMatch(
      /priceCents|inventory/,
    );
  });

  it('resolves an equipment maker’s part number, also through supersession and among other words', async () => {
    const middle = await createTestProduct(server, { supersededById: original.id });
    await createTestProduct(server, { partNo: 'B13400-238', supersededById: middle.id });
    for (const model of ['p0323122', 'Carrier P032-3122 compressor', 'B13400-238']) {
      expect((await lookUpReplacements({ model })).sourceCompressor.model).toBe('ZP31K5E-PFV-830');
    }
  });

  it('finds the same model among plain parts', async () => {
    await createTestProduct(server, { partNo: 'ZB21KCETF5930', description: '3 HP 200-230V' });
    await createTestProduct(server, {
      partNo: 'COM-77',
      category: 'compressor',
      description: 'Scroll ZB21KCE-TF5-940',
    });
    await refreshCompressorIndex(database);
    const { matches } = await lookUpReplacements({ model: 'ZB21KCE-TF5-930', refrigerant: 'R-404A' });
    expect(listPartNos(matches)).toEqual(['ZB21KCETF5930', 'COM-77']);
  });

  it('does not take a short part number of another trade for a model', async () => {
    await createTestProduct(server, { partNo: 'SM120-4', brand: 'Acme', description: 'Sheet metal screw' });
    await refreshCompressorIndex(database);
    expect((await lookUpReplacements({ model: 'SM120S4VC', refrigerant: 'R-22' })).matches).toEqual([]);
  });

  it('sizes a truncated model by the catalog models that complete it', async () => {
    await createTestCompressor('NT6222GKV', [['R-404A', 'medium', 6200, 20]], { voltage: '115', phase: 1 });
    const { matches } = await lookUpReplacements({
      model: 'NT6222',
      voltage: '115',
      refrigerant: 'R-404A',
      application: 'medium',
    });
    expect(matches).toMatchObject([{ model: 'NT6222GKV', matchBasis: 'computed' }]);
  });

  it('sizes a rating without a condition at its rating point, not at another model’s 0 °F', async () => {
    const createCurve = (zeroBtuh, warmBtuh) => [
      ['R-404A', 'medium', zeroBtuh, 0],
      ['R-404A', 'medium', warmBtuh, 25],
    ];
    await createTestCompressor('MLZ021T4LP9', [['R-404A', 'medium', 19_700]], THREE_PHASE_460);
    await createTestCompressor('MTZ56HL4', createCurve(19_500, 35_000), THREE_PHASE_460);
    await createTestCompressor('MTZ36JG4', createCurve(12_000, 22_000), THREE_PHASE_460);
    const { matches } = await lookUpReplacements({ model: 'MLZ021T4LP9', refrigerant: 'R-404A' });
    expect(matches).toMatchObject([
      { partNo: 'MLZ021T4LP9' },
      { partNo: 'MTZ36JG4', compatibility: 'unverified' },
    ]);
  });

  it('asks which voltage a misread electrical code means', async () => {
    const { status, questions, matches } = await lookUpReplacements({ model: 'ZP31K5E-TFS' });
    expect({ status, matches }).toEqual({ status: 'needs_input', matches: [] });
    expect(questions).toMatchObject([{ field: 'model', options: expect.arrayContaining(['ZP31K5E-TF5']) }]);
    for (const { value, answers } of questions[0].choices)
      expect((await lookUpReplacements({ model: value, ...answers })).status).toBe('resolved');
  });

  it.each(['2DF3FI6KE-TFD', '2DF3F16EK-TFD', '2DF3F16K', 'Discus 2DF3F16K-TFD'])(
    'suggests the catalog model for near miss %s',
    async (model) => {
      expect((await lookUpReplacements({ model })).questions[0]).toMatchObject({
        field: 'model',
        options: ['2DF3F16KE-TFD'],
      });
    },
  );

  it('applies the exclusions to listed pairs, whatever the suffix of their source', async () => {
    await createListedPair('ZP32K3E-PFV-930', lgScroll, 'Use the new plug.');
    await createListedPair('ZP32K3E-PFV-930', threePhase);
    const { matches, excluded } = await lookUpReplacements({ model: 'ZP32K3E-PFV-130', underWarranty: true });
    expect(matches[0]).toMatchObject({
      partNo: 'APG031KAA',
      matchBasis: 'listed',
      matchNotes: expect.stringMatching(/^Use the new plug\. /),
    });
    expect(listPartNos(excluded)).toEqual([threePhase.partNo]);
    const pairs = [lgScroll, threePhase].map(({ partNo }) => ({ sourceModel: 'ZP32K3E-PFV-930', partNo }));
    expect(await selectFailingListedPairs(database, pairs)).toEqual([
      { ...pairs[1], reasons: excluded[0].reasons },
    ]);
  });

  it('offers the listed replacements of an unknown source unverified, and asks when their supplies differ', async () => {
    await createListedPair('OLD-4471', lgScroll);
    expect((await lookUpReplacements({ model: 'old4471' })).matches).toMatchObject([
      { matchBasis: 'listed', compatibility: 'unverified' },
      { matchBasis: 'computed', compatibility: 'unverified' },
    ]);
    await createListedPair('OLD-4471', threePhase);
    expect((await lookUpReplacements({ model: 'OLD-4471' })).questions).toMatchObject([
      { field: 'voltage' },
      { field: 'phase' },
    ]);
    expect(listPartNos((await lookUpReplacements({ model: 'OLD-4471', voltage: '460' })).matches)).toEqual([
      threePhase.partNo,
    ]);
  });

  it('offers a discontinued compressor only while a store has it, and its successor as listed', async () => {
    const successor = await createTestCompressor('ZP54K6E-PFV', [['R-410A', 'ac', 54_000]]);
    const discontinued = await createTestCompressor('ZP54K5E-PFV', [['R-410A', 'ac', 54_000]], {
      discontinued: true,
      supersededById: successor.id,
    });
    expect((await lookUpReplacements({ model: 'ZP54K5E-PFV' })).matches).toMatchObject([
      { productId: successor.id, matchBasis: 'listed' },
    ]);
    await setTestStock(server, discontinued, store, 1);
    expect((await lookUpReplacements({ model: 'ZP54K5E-PFV' })).matches).toHaveLength(2);
  });

  it('searches by specs', async () => {
    const specs = { refrigerant: 'R-410A', voltage: '208-230', phase: 1, application: 'ac' };
    expect(listPartNos((await lookUpReplacements({ ...specs, capacityBtuh: 30_000 })).matches)).toEqual([
      'P032-3122',
      'APG031KAA',
    ]);
    expect((await lookUpReplacements({ ...specs, capacityBtuh: 12_000 })).noMatchReason).toContain(
      'within 10%',
    );
  });

  it.each(['no such thing', '---', '%'])('answers not_found for %s', async (model) => {
    expect(await lookUpReplacements({ model })).toMatchObject({
      status: 'not_found',
      matches: [],
      questions: [],
    });
  });

  it.each([
    {},
    { model: 'Z'.repeat(101) },
    { model: 'ZP31', phase: 2 },
    { model: 'ZP31', voltage: 'high' },
    { capacityBtuh: -5 },
  ])('returns 400 for %j', (query) => server.guest.get('/crossref').query(query).expect(400));
});

describe('GET /crossref/kit', () => {
  it('preselects parts from the equipment model, with price and stock', async () => {
    const createCapacitor = (Capacitance, columns = {}) =>
      createTestProduct(server, {
        category: 'run_capacitor',
        specs: { Capacitance, Voltage: '440 V' },
        ...columns,
      });
    const oldCapacitor = await createCapacitor('40/5 µF');
    const capacitor = await createCapacitor('45/5 µF');
    await createCapacitor('45/5 µF', { discontinued: true });
    const equipment = await createTestProduct(server, {
      kind: 'model',
      specs: { Voltage: '208-230 V', Phase: '1', 'Liquid line': '3/8 in' },
    });
    await database
      .insertInto('modelComponents')
      .values({ modelId: equipment.id, partId: oldCapacitor.id, qtyPerUnit: 1 })
      .execute();
    await setTestStock(server, capacitor, store, 7);
    expect((await lookUpReplacements({ model: 'ZP31K5E', equipmentId: equipment.id })).status).toBe(
      'resolved',
    );

    const query = { productId: lgScroll.id, refrigerant: 'R-410A', equipmentId: equipment.id };
    const { slots } = kitSchema.parse(
      (await technician.client.get('/crossref/kit').query(query).expect(200)).body,
    );
    const requiredOptions = slots
      .filter((slot) => slot.inclusion === 'required')
      .map((slot) => slot.options.find((option) => option.label === slot.defaultOptionLabel));
    expect(requiredOptions).toMatchObject([
      { products: [{ id: lgScroll.id }] },
      { products: [{ id: capacitor.id, priceCents: 900, inventory: [{ onHand: 7 }] }] },
      { products: [], request: '3/8 in liquid line drier for R-410A, 2.6 ton' },
    ]);
    expect((await server.guest.get('/crossref/kit').query(query).expect(200)).text).not.toMatch(
      /priceCents|inventory/,
    );
  });

  it('returns 404 for an unknown product or equipment model', async () => {
    await server.guest.get('/crossref/kit').query({ productId: '999999' }).expect(404);
    await server.guest
      .get('/crossref/kit')
      .query({ productId: lgScroll.id, equipmentId: lgScroll.id })
      .expect(404);
  });
});
