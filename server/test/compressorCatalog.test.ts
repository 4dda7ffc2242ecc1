import { crossRefQuerySchema, crossRefResponseSchema, matchDecisionRequestSchema } from '@coilside/domain';
import {
  compressorSnapshotSchema,
  createMemoryCompressorCatalog,
  lookUpReplacements,
} from '@coilside/domain/lookup';
import { beforeEach, describe, expect, it } from 'vitest';
import { gradeReplacement } from '../src/controllers/crossReference';
import {
  listMatchDecisions,
  removeMatchDecision,
  saveMatchDecision,
} from '../src/controllers/matchDecisions';
import { rebuildCompressorIndex } from '../src/models/compressorIndex';
import { createTestAccount, createTestStore, createTestUser, setTestStock } from './support/fixtures';
import { useImportFixture } from './support/importFixture';
import { startScopedServer } from './support/testServer';

const COMPRESSORS_CSV = `part_no,brand,model,refrigerant,application,capacity_btuh,evaporating_temp_f,voltage,phase
C-31,Copeland,ZP31K5E-PFV-830,R-410A,ac,31000,45,208-230,1
C-31-460,Copeland,ZP31K5E-TFD-830,R-410A,ac,31000,45,460,3
C-32,Copeland,ZP32K6E-PFV-830,R-410A,ac,32000,45,208-230,1
C-42,Copeland,ZP42K5E-PFV-830,R-410A,ac,42000,45,208-230,1
Q-30,Quill,QX-300111,R-410A,ac,30000,45,208-230,1
Q-33,Quill,QX-330222,R-410A,ac,33500,45,208-230,1
Q-COOLER,Quill,QM-110333,R-404A,medium,11000,25,208-230,1
`;
const PRODUCTS_CSV = `part_no,kind,brand,description,mfg_part_no,superseded_by,list_price
C-31,compressor,Copeland,Scroll compressor replaces 85W7654,P032-3122,,1234.56
OLD-310,part,Trane,Scroll,,C-31,
COM09376,part,Trane,"Compressor, R410A, 208-230V, 60HZ, 1PH",,,
COM11111,part,Trane,"Compressor, scroll, ZP32K3E-PFV-130",,,
BLK-31,part,Trane,Compressor sound blanket ZP31K5E-PFV,,,
`;
const MAP_HEADER =
  'brand,model,refrigerant,application,voltage,phase,min_evaporating_temp_f,max_evaporating_temp_f,min_condensing_temp_f,max_condensing_temp_f,c1,c2,c3,c4,c5,c6,c7,c8,c9,c10';
const MAP_ROW = 'Oldco,RETIRED-100,R-404A,medium,208-230,1,0,40,50,120,18000,200,-100,0,0,0,0,0,0,1.5e-09';

const fixture = useImportFixture();
const { importContent, selectRows } = fixture;
let server;

beforeEach(async () => {
  server = await startScopedServer(fixture.databaseUrl);
  await selectRows('TRUNCATE model_ratings');
  await rebuildCompressorIndex(server.database);
  await importContent('compressors', COMPRESSORS_CSV);
  await importContent('products', PRODUCTS_CSV);
});

/** Returns the server's response, after checking that the snapshot gives the same. */
async function lookUp(query) {
  const { originalPart, ...response } = crossRefResponseSchema.parse(
    (await server.guest.get('/crossref').query(query).expect(200)).body,
  );
  const snapshot = compressorSnapshotSchema.parse((await server.guest.get('/crossref/snapshot')).body);
  const deviceResult = await lookUpReplacements(
    createMemoryCompressorCatalog(snapshot),
    crossRefQuerySchema.parse(query),
    null,
  );
  expect(deviceResult).toEqual({ ...response, originalPartId: originalPart?.id ?? null });
  return { ...response, originalPart };
}

async function listMatches(model) {
  return (await lookUp({ model })).matches.map((match) => match.partNo);
}

function findProduct(partNo) {
  return server.database
    .selectFrom('products')
    .select('id')
    .where('partNo', '=', partNo)
    .executeTakeFirstOrThrow();
}

describe('GET /crossref/snapshot', () => {
  it('answers each kind of lookup as the server does', async () => {
    await importContent(
      'crossrefs',
      'source_model,part_no,match_notes\nZP31K3E-PFV,Q-30,New plug\nZP31K3E-PFV,BLK-31,\nAB-123456,C-32,',
    );
    const specs = { refrigerant: 'R-410A', voltage: '208-230', phase: 1, application: 'ac' };
    const models = [
      'ZP31K5E-PFV',
      'zp31k3e pfv 130',
      'OLD-310',
      'AB123456',
      'ZP31',
      'QX-300112',
      'ZP31K5E-TFS',
      'XX-9',
    ];
    const statuses = [];
    for (const query of [...models.map((model) => ({ model })), { ...specs, capacityBtuh: 18_000 }])
      statuses.push((await lookUp(query)).status);
    expect(statuses.join(' ')).toBe(
      'resolved resolved resolved resolved needs_input needs_input needs_input not_found resolved',
    );
  });

  it('holds no price, and keeps its ETag until a compressor changes', async () => {
    const { text, headers } = await server.guest.get('/crossref/snapshot').expect('Content-Encoding', 'gzip');
    expect(text).not.toMatch(/price|123456|inventory|onHand/i);
    await server.guest.get('/crossref/snapshot').set('Accept-Encoding', 'identity').expect(200, text);

    const revalidate = () =>
      server.guest
        .get('/crossref/snapshot')
        .set({ 'If-None-Match': headers.etag, 'Cache-Control': 'no-cache' });
    await importContent('products', PRODUCTS_CSV.replace('1234.56', '999'));
    await revalidate().expect(304);
    await importContent('compressors', COMPRESSORS_CSV.replace('33500', '36000'));
    await revalidate().expect(200);
    expect(await listMatches('ZP31K5E-PFV')).toEqual(['C-31', 'C-32', 'Q-30']);
  });
});

describe('another number of a compressor', () => {
  it('resolves only as an exact alias; a near miss or a number in the description is a question', async () => {
    expect((await lookUp({ model: 'Carrier p032 3122' })).sourceCompressor.model).toBe('ZP31K5E-PFV-830');
    for (const [model, number] of [
      ['P032-3123', 'P032-3122'],
      ['85W7654', '85W7654'],
    ]) {
      expect(await lookUp({ model })).toMatchObject({
        matches: [],
        questions: [{ choices: [{ value: 'ZP31K5E-PFV-830', detail: expect.stringContaining(number) }] }],
      });
    }
  });

  it('leads to the model that a plain part describes, and never takes an accessory for it', async () => {
    const { sourceCompressor, matches } = await lookUp({ model: 'COM11111' });
    expect(sourceCompressor.model).toBe('ZP32K3E-PFV-130');
    expect(matches.slice(0, 2)).toMatchObject([
      { partNo: 'COM11111', compatibility: 'direct' },
      { partNo: 'C-32' },
    ]);
    expect((await lookUp({ model: 'ZP32K3E-PFV' })).matches.at(-1)).toMatchObject({
      partNo: 'COM11111',
      compatibility: 'unverified',
    });
    expect(await listMatches('ZP31K5E-PFV')).not.toContain('BLK-31');
  });

  it('that is listed with one model leads to that one’s replacements too, all unverified', async () => {
    await importContent('crossrefs', 'source_model,part_no,match_notes\nNP-40311,C-31,Factory number');
    const { sourceCompressor, matches } = await lookUp({ model: 'np40311' });
    expect(sourceCompressor.model).toBe('ZP31K5E-PFV-830');
    expect(matches[0].matchNotes).toBe('Factory number. Listed for NP-40311: check it against the old plate');
    expect(
      matches.map(({ partNo, matchBasis, compatibility }) => `${partNo} ${matchBasis} ${compatibility}`),
    ).toEqual([
      'C-31 listed unverified',
      'C-32 computed unverified',
      'Q-30 computed unverified',
      'Q-33 computed unverified',
    ]);
  });

  it('leads into the questions that its description leaves open', async () => {
    expect(await lookUp({ model: 'COM09376' })).toMatchObject({
      status: 'needs_input',
      sourceCompressor: { brand: 'Trane', refrigerant: 'R-410A', voltage: '208-230', phase: 1 },
      questions: [{ field: 'application' }, { field: 'modulation' }],
      originalPart: { partNo: 'COM09376' },
    });
    const { matches } = await lookUp({
      model: 'COM09376',
      application: 'ac',
      modulation: 'single_stage',
      capacityBtuh: 42_000,
    });
    expect(matches).toMatchObject([{ partNo: 'COM09376' }, { partNo: 'C-42' }]);
  });
});

describe('import ratings', () => {
  it('sizes a retired model by its map or its rating point, and creates no product', async () => {
    const productCount = await selectRows('SELECT count(*) FROM products');
    expect(await importContent('ratings', `${MAP_HEADER}\n${MAP_ROW}`)).toMatchObject({ addedCount: 1 });
    expect(await importContent('ratings', `${MAP_HEADER}\n${MAP_ROW}`)).toMatchObject({ unchangedCount: 1 });
    await importContent(
      'ratings',
      'brand,model,refrigerant,capacity_btuh,evaporating_temp_f\nCopeland,ZP36K3E-PFV,R410A,39000,45',
    );
    expect(await selectRows('SELECT count(*) FROM products')).toEqual(productCount);
    expect(await lookUp({ model: 'retired 100' })).toMatchObject({
      matches: [{ partNo: 'Q-COOLER', capacityDifferencePercent: 0 }],
      originalPart: null,
    });
    expect(await listMatches('ZP36K3E-PFV-930')).toEqual(['C-42']);

    expect(await importContent('ratings', `${MAP_HEADER},remove\n${MAP_ROW},yes`)).toMatchObject({
      removedCount: 1,
    });
    expect((await lookUp({ model: 'RETIRED-100' })).status).toBe('not_found');
  });

  it('names what is wrong with a map', async () => {
    for (const [row, message] of [
      [MAP_ROW.replace('1.5e-09', ''), /c10.*a map needs c1 to c10/],
      [MAP_ROW.replace('0,40', '40,0'), /empty range/],
      [MAP_ROW.replace('18000,200,-100', '5.3,0.06,-0.03'), /no plausible capacity/],
      [MAP_ROW.replace('RETIRED-100', 'CS12K6E-TFD'), /contradicts model/],
      [`${MAP_ROW}\n${MAP_ROW.replace('18000', '19000')}`, /conflicts with line/],
    ]) {
      const error = await importContent('ratings', `${MAP_HEADER}\n${row}`).catch((reason) => reason);
      expect(JSON.stringify(error.problems)).toMatch(message);
    }
  });
});

describe('a match decision', () => {
  const saveDecision = (body) => saveMatchDecision(server, { body: matchDecisionRequestSchema.parse(body) });
  const block = {
    sourceModel: 'copeland zp31k5e-pfv-130',
    partNo: 'q30',
    decision: 'blocked',
    reason: 'Feet crack',
  };

  it('blocks a match for every spelling of the model, through imports and an index rebuild, until it is removed', async () => {
    const { id } = await saveDecision(block);
    await importContent('crossrefs', 'source_model,part_no\nZP31K5E-PFV,Q-30', { replace: true });
    await rebuildCompressorIndex(server.database);
    for (const model of [
      'ZP31K5E-PFV',
      'ZP31K5EPFV830',
      'C-31',
      'P032-3122',
      'OLD-310',
      'ZP31K5E 230V 1PH',
      'ZP31 230V 1PH',
    ]) {
      const { matches, excluded } = await lookUp({ model });
      expect(
        matches.map((match) => match.partNo),
        model,
      ).toEqual(['C-31', 'C-32', 'Q-33']);
      expect(excluded.find(({ partNo }) => partNo === 'Q-30').reasons).toEqual([
        'Ruled out by the distributor: Feet crack',
      ]);
    }
    expect(await listMatches('ZP32K6E-PFV')).toContain('Q-30');
    expect(await listMatchDecisions(server, { query: { sourceModel: 'C-31', limit: 5 } })).toMatchObject({
      items: [{ id, partNo: 'Q-30' }],
    });
    await removeMatchDecision(server, { params: { id }, query: {} });
    expect(await listMatches('ZP31K5E-PFV')).toContain('Q-30');
  });

  it('adds an approved pair, but never against a hard exclusion', async () => {
    await saveDecision({ sourceModel: 'XY-778899', partNo: 'C-42', decision: 'approved', reason: 'Repipe' });
    expect((await lookUp({ model: 'xy778899' })).matches).toMatchObject([
      { partNo: 'C-42', matchNotes: expect.stringMatching(/^Repipe/) },
    ]);

    const approval = { sourceModel: 'ZP31K5E-PFV', decision: 'approved' };
    await expect(saveDecision({ ...approval, partNo: 'C-31-460' })).rejects.toMatchObject({
      code: 'match_excluded',
    });
    await saveDecision({ ...approval, partNo: 'Q-33' });
    await importContent('compressors', COMPRESSORS_CSV.replace('33500', '36000'));
    expect(await listMatches('ZP31K5E-PFV')).not.toContain('Q-33');
  });

  it('refuses a stale version, and keeps the stored decision', async () => {
    await saveDecision({ ...block, version: 0 });
    await expect(saveDecision({ ...block, decision: 'approved', version: 0 })).rejects.toMatchObject({
      code: 'version_conflict',
    });
    expect(await listMatches('ZP31K5E-PFV')).not.toContain('Q-30');
    expect(await saveDecision({ ...block, decision: 'approved', version: 1 })).toMatchObject({ version: 2 });
  });
});

it('grades one product against a lookup, whose questions may be open', async () => {
  for (const [query, partNo, compatibility, failsRefrigerantOrSupply] of [
    [{ model: 'C-31' }, 'C-32', 'with_changes', false],
    [{ model: 'C-31' }, 'C-42', null, false],
    [{ model: 'C-31' }, 'BLK-31', null, false],
    [{ model: 'C-31' }, 'C-31-460', null, true],
    [{ model: 'C-31' }, 'COM09376', 'unverified', false],
    [{ model: 'ZP31K5E' }, 'C-31-460', 'unverified', false],
    [{ model: 'ZP31K5E' }, 'Q-COOLER', null, true],
    [{ model: 'ZP31K5E-PFV', voltage: '460' }, 'C-31-460', 'unverified', false],
    [{ model: 'XX-9 R22' }, 'C-31', null, true],
  ]) {
    const grade = await gradeReplacement(server.database, query, (await findProduct(partNo)).id);
    expect(grade, `${query.model} ${partNo}`).toMatchObject({ compatibility, failsRefrigerantOrSupply });
  }
});

it('finds a kit’s parts by their descriptions when the catalog has no categories', async () => {
  await importContent(
    'compressors',
    'part_no,brand,model,refrigerant,run_capacitor_mfd\nC-31,Copeland,ZP31K5E-PFV-830,R-410A,45',
  );
  await importContent(
    'products',
    'part_no,kind,description\nK-1,part,45/5 MFD 440V DUAL RND\nK-2,part,45/5 MFD 370V DUAL RND\nK-3,part,DRIER LIQ 3/8 SWT\nK-4,part,R410A 25 LB\nK-5,part,R22 30 LB',
  );
  const { body } = await server.guest
    .get('/crossref/kit')
    .query({ productId: (await findProduct('C-31')).id });
  expect(body.slots[1].options.find(({ label }) => label === '5 µF fan').products).toMatchObject([
    { partNo: 'K-1' },
  ]);
  const options = body.slots.slice(2).flatMap((slot) => slot.options);
  expect(options.flatMap((option) => option.products)).toMatchObject([{ partNo: 'K-3' }, { partNo: 'K-4' }]);
});

it('puts each store’s best confirmed fit in stock on the first page', async () => {
  const { client } = await createTestUser(server, { account: await createTestAccount(server) });
  await setTestStock(server, await findProduct('Q-33'), await createTestStore(server), 1);
  const getPage = async (cursor) =>
    (await client.get('/crossref').query({ model: 'C-31', limit: 2, cursor }).expect(200)).body;
  const firstPage = await getPage();
  expect(firstPage).toMatchObject({
    matchCount: 4,
    matches: [{ partNo: 'C-31' }, { partNo: 'Q-33', rank: 3, inventory: [{ onHand: 1 }] }],
  });
  const lastPage = await getPage(firstPage.nextCursor);
  expect(lastPage).toMatchObject({ matches: [{ partNo: 'C-32' }, { partNo: 'Q-30' }] });
  expect(lastPage).not.toHaveProperty('nextCursor');
});
