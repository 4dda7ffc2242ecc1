import { describe, expect, it } from 'vitest';
import {
  createEntry,
  createEquipment,
  createInventory,
  createNearbyStore,
  createRating,
} from '../../../test/compressorFixtures';
import { assembleKit, createKitJob, planKit } from './planKit';
import { DEFAULT_KIT_SELECTION, evaluateKit } from './selection';

const PARTS = [
  ['cap45', 'run_capacitor', { capacitance: '45 MFD ±6%', VOLTAGE: '370/440V' }],
  ['cap45/5low', 'run_capacitor', { Capacitance: '45/5 µF', Voltage: '370 V' }],
  ['cap45/5', 'run_capacitor', { 'Capacitance (µF)': '45+5', Voltage: '440' }],
  ['cap40/5', 'run_capacitor', { Capacitance: '40/5 µF', Voltage: '440 V' }],
  [
    'drierSmall',
    'liquid_line_drier',
    { Connection: '3/8 in sweat', Refrigerants: 'R-410A', Capacity: '1.5 ton' },
  ],
  ['drierR22', 'liquid_line_drier', { Connection: '3/8 in sweat', Refrigerants: 'R-22', Capacity: '5 ton' }],
  [
    'drierLarge',
    'liquid_line_drier',
    { Connection: '3/8" ODF', Refrigerants: 'R22/R410a', Capacity: '8 ton' },
  ],
  [
    'drier',
    'liquid_line_drier',
    { Connection: '3/8 in sweat', Refrigerants: 'R-410A, R-22', Capacity: '5 ton' },
  ],
  [
    'drierBiFlow',
    'liquid_line_drier',
    { Connection: '3/8 in sweat', Refrigerants: 'R-410A', Flow: 'Bi-flow' },
  ],
  ['suction', 'suction_line_drier', { Connection: '3/4 in sweat', Refrigerants: 'R-410A' }],
  ['contactor20', 'contactor', { Poles: '1', Amps: '20 A', 'Coil voltage': '24 V' }],
  ['contactor30', 'contactor', { Poles: '1', Amps: '30 A', 'Coil voltage': '24 V' }],
  ['contactor3Pole', 'contactor', { Poles: '3', Amps: '40 A', 'Coil voltage': '24 V' }],
  ['startKit', 'start_kit', { Fits: 'CS10K6E-PFV, CS12' }],
  ['relay', 'start_relay', { Fits: 'CS14' }],
  ['flush', 'flush', {}],
  ['r410a', 'refrigerant', { Refrigerant: 'R410A' }],
  ['r22', 'refrigerant', { Refrigerant: 'R-22' }],
].map(([id, category, specs]) => ({ id, category, specs }));

const SCROLL = createEntry('ZP31K5E-PFV-830', { rla: 16.7, runCapacitorMfd: 45, runCapacitorVolts: 440 });
const CONDENSER = createEquipment(
  { Application: 'Air conditioning', 'Liquid line': '3/8 in', 'Suction line': '3/4 in' },
  PARTS.filter(({ id }) => id === 'cap40/5' || id === 'contactor20'),
);

function planSlots(...jobInputs) {
  return planKit(createKitJob(...jobInputs));
}

function listDefaultPartIds(slots) {
  return Object.fromEntries(
    slots.map(({ category, options, defaultOptionLabel }) => [
      category,
      options.find(({ label }) => label === defaultOptionLabel)?.parts.map(({ id }) => id),
    ]),
  );
}

describe('planKit', () => {
  it('reads a drier that has no specs from its description', () => {
    const parts = [
      ['plain', 'DRIER 16 CU IN 3/8 SWT'],
      ['biFlow', 'DRIER 3/8 SWT BI-FLOW'],
      ['small', 'DRIER 1-1/2 TON 3/8 SWT'],
      ['r22', 'DRIER 3/8 SWT R22'],
    ].map(([id, description]) => ({ id, description, category: 'liquid_line_drier', specs: {} }));
    const listDriers = (query) =>
      planSlots(SCROLL, query, null, parts)
        .find(({ category }) => category === 'liquid_line_drier')
        .options.flatMap((option) => option.parts);
    expect(listDriers({})).toMatchObject([
      { id: 'plain', detail: 'Check its refrigerant and tons: DRIER 16 CU IN 3/8 SWT' },
      { id: 'biFlow' },
    ]);
    expect(listDriers({ heatPump: true })).toMatchObject([{ id: 'biFlow' }]);
    expect(listDriers({ refrigerant: 'R-454B' })).toEqual([]);
  });

  it.each([
    [{ Connection: '3/8', Refrigerants: 'R-410A', Capacity: '3/4 ton' }, []],
    [{ Connection: '3/8', Refrigerants: 'R-410A', Capacity: '1/2-3/4' }, []],
    [{ Connection: '3/8', Refrigerants: 'R-410A', Capacity: '2 tons on R-410A' }, []],
    [{ Connection: '3/8', Refrigerants: 'R-410A', Capacity: '16 cu in', Tons: '2' }, []],
    [{ Connection: '3/8', Refrigerants: 'R-410A', Capacity: '1-3' }, ['Liquid line · 3/8 in sweat']],
    [{ Connection: '3/8' }, ['Check its refrigerant and tons: DRIER 3/8 SWT']],
    [{ Weight: '1 lb' }, ['Check its refrigerant and tons: DRIER 3/8 SWT']],
  ])('for 2.6 tons, offers a drier with the specs %j as %j', (specs, expectedDetails) => {
    const parts = [{ id: 'drier', description: 'DRIER 3/8 SWT', category: 'liquid_line_drier', specs }];
    const { options } = planSlots(SCROLL, {}, null, parts).find(({ title }) => title === 'Filter drier');
    expect(options.flatMap((option) => option.parts).map(({ detail }) => detail)).toEqual(expectedDetails);
  });

  it('reads the models of a start kit that has no specs from its description', () => {
    const parts = ['CS10K6E-PFV', 'CS14K6E-PFV'].map((id) => ({
      id,
      description: `Start kit for ${id}`,
      category: 'start_kit',
      specs: {},
    }));
    const slots = planSlots(createEntry('CS10K6E-PFV-945', { type: 'reciprocating' }), {}, null, parts);
    expect(listDefaultPartIds(slots).start_kit).toEqual(['CS10K6E-PFV']);
  });

  it('lets the equipment model decide every pick', () => {
    const slots = planSlots(SCROLL, { originalCapacitorMfd: 40 }, CONDENSER, PARTS);
    expect(listDefaultPartIds(slots)).toEqual({
      compressor: [SCROLL.productId],
      run_capacitor: ['cap45/5'],
      liquid_line_drier: ['drier', 'drierLarge'],
      contactor: ['contactor30'],
      suction_line_drier: ['suction'],
      acid_test: [],
      flush: ['flush'],
      refrigerant: ['r410a'],
    });
    expect(slots[1].advice).toBe('Required: replaces the 40 µF');
  });

  it('leaves the fan side and the line size to the user without an equipment model', () => {
    const [, capacitor, drier] = planSlots(SCROLL, {}, null, PARTS);
    expect([capacitor.defaultOptionLabel, drier.defaultOptionLabel]).toEqual([null, null]);
    expect(capacitor.options.slice(0, 3)).toMatchObject([
      { label: 'No fan side', parts: [{ id: 'cap45' }] },
      { label: '5 µF fan', parts: [{ id: 'cap45/5' }] },
      { request: '45/7.5 µF 440 V run capacitor', parts: [] },
    ]);
  });

  it('gives a heat pump a bi-flow drier', () => {
    const heatPump = createEquipment({ Application: 'Heat pump', 'Liquid line': '3/8' });
    expect(listDefaultPartIds(planSlots(SCROLL, {}, heatPump, PARTS)).liquid_line_drier).toEqual([
      'drierBiFlow',
    ]);
  });

  it('takes a heat pump from the query, and cautions about another model without that rating', () => {
    expect(
      listDefaultPartIds(planSlots(SCROLL, { heatPump: true }, CONDENSER, PARTS)).liquid_line_drier,
    ).toEqual(['drierBiFlow']);
    const listCautions = (query) =>
      assembleKit(createKitJob(createEntry('QX-31'), query, null, PARTS), [], []).cautions;
    expect(listCautions({ heatPump: true })).toMatchObject([{ kind: 'heat_pump' }]);
    expect(listCautions({ heatPump: false })).toEqual([]);
    expect(listCautions({ heatPump: true, originalModel: 'qx31' })).toEqual([]);
  });

  it('offers no cylinder whose description only says that it replaces the refrigerant', () => {
    const parts = ['R-410A, 25 lb cylinder', 'Frostex, R410A replacement'].map((description) => ({
      id: description,
      category: 'refrigerant',
      description,
      specs: {},
    }));
    expect(listDefaultPartIds(planSlots(SCROLL, {}, null, parts)).refrigerant).toEqual([
      'R-410A, 25 lb cylinder',
    ]);
  });

  it('gives a three-phase compressor no capacitor and a 3-pole contactor', () => {
    const partIds = listDefaultPartIds(
      planSlots(createEntry('ZP31K5E-TF5', { phase: 3, rla: 10 }), {}, CONDENSER, PARTS),
    );
    expect(partIds).not.toHaveProperty('run_capacitor');
    expect(partIds.contactor).toEqual(['contactor3Pole']);
  });

  it.each([
    ['CS10K6E-PFV-945', { run_capacitor: [], start_kit: ['startKit'] }],
    ['CS14K6E-PFV-945', { run_capacitor: [], start_relay: ['relay'], start_capacitor: [] }],
    ['ASE12C4E-IAV-901', { start_kit: [] }],
  ])('plans the motor parts of reciprocating %s', (model, expected) => {
    const entry = createEntry(model, {
      type: 'reciprocating',
      ratings: [createRating('R-404A', 'medium', 10_000)],
    });
    const motorSlots = planSlots(entry, {}, null, PARTS).filter(({ category }) =>
      /^(run|start)_/.test(category),
    );
    expect(listDefaultPartIds(motorSlots)).toEqual(expected);
  });
});

describe('evaluateKit', () => {
  const storeIdsByProductId = {
    [SCROLL.productId]: ['counterOnly', 'near', 'far'],
    'cap45/5': ['counterOnly', 'partsOnly', 'far'],
    drier: ['counterOnly', 'partsOnly', 'near'],
    drierLarge: ['far'],
    suction: ['partsOnly'],
  };
  const products = [SCROLL.productId, ...PARTS.map(({ id }) => id)].map((id) => ({
    id,
    priceCents: 1000,
    inventory: createInventory(...(storeIdsByProductId[id] ?? [])),
  }));
  const stores = [
    createNearbyStore('counterOnly', 1, { curbsideEnabled: false }),
    createNearbyStore('partsOnly', 2),
    createNearbyStore('near', 3),
    createNearbyStore('far', 9),
  ];
  const evaluateSelection = (selection, equipment = CONDENSER, offers = undefined) =>
    evaluateKit(
      assembleKit(
        createKitJob(SCROLL, {}, equipment, PARTS),
        planSlots(SCROLL, {}, equipment, PARTS),
        products.map((product) => ({ ...product, offers })),
      ),
      { ...DEFAULT_KIT_SELECTION, ...selection },
      stores,
      new Date(0),
    );

  it('finds the nearest curbside store with everything, and the equivalent part that it stocks', () => {
    expect(evaluateSelection({})).toMatchObject({
      pickup: { store: { id: 'far' }, missingTitles: [] },
      products: [{ id: SCROLL.productId }, { id: 'cap45/5' }, { id: 'drierLarge' }],
      pendingSlots: [],
      totalCents: 3000,
      note: '',
    });
  });

  it('totals the kit with the offers of its pickup store', () => {
    const offers = [{ storeIds: ['far'], priceCents: 800, regularPriceCents: 1000 }];
    const getTotal = (storeId) => evaluateSelection({ storeId }, CONDENSER, offers).totalCents;
    expect(['far', 'near'].map(getTotal)).toEqual([2400, 3000]);
  });

  it('ignores an unchecked part, and names what a chosen store lacks', () => {
    expect(evaluateSelection({ checked: { run_capacitor: false } }).pickup.store.id).toBe('near');
    expect(evaluateSelection({ storeId: 'near' }).pickup.missingTitles).toEqual(['Run capacitor']);
  });

  it('adds the burnout parts, notes what the catalog lacks, and falls back on a store with the compressor', () => {
    expect(evaluateSelection({ isBurnout: true })).toMatchObject({
      pickup: { store: { id: 'far' }, missingTitles: ['Suction drier'] },
      note: 'Please add: acid test kit.',
    });
  });

  it('offers flush and refrigerant, unchecked, only for a burnout', () => {
    const listIds = (selection) => evaluateSelection(selection).products.map(({ id }) => id);
    const checked = { flush: true, refrigerant: true };
    expect(listIds({ isBurnout: true, checked })).toEqual([
      ...listIds({ isBurnout: true }),
      'flush',
      'r410a',
    ]);
    expect(listIds({ checked })).toEqual(listIds({}));
  });

  it('waits for the picks that the data cannot make', () => {
    expect(evaluateSelection({}, null).pendingSlots.map(({ category }) => category)).toEqual([
      'run_capacitor',
      'liquid_line_drier',
    ]);
    expect(
      evaluateSelection(
        { optionLabels: { run_capacitor: 'No fan side', liquid_line_drier: '1/2 in' } },
        null,
      ),
    ).toMatchObject({
      pendingSlots: [],
      note: 'Please add: 1/2 in liquid line drier for R-410A, 2.6 ton.',
    });
  });
});
