import { describe, expect, it } from 'vitest';
import {
  createEntry,
  createEquipment,
  createInventory,
  createNearbyStore,
  createPair,
  createRating,
  listModels,
  listOptions,
  lookUpReplacements,
} from '../../../test/compressorFixtures';
import { sortMatches } from './availability';
import { readEquipmentFacts } from './source/equipment';
import { formatComparisonText } from './shareText';

const INSTALLATION = {
  rla: 16.7,
  lra: 79,
  oil: 'POE',
  runCapacitorMfd: 40,
  runCapacitorVolts: 370,
  suctionIn: 0.75,
  dischargeIn: 0.5,
  connection: 'stub',
  heightIn: 15.9,
  mountIn: '7.5x7.5',
};
const ORIGINAL = createEntry('ZP31K5E-PFV-830', INSTALLATION);

async function findMatch(model, columns = {}) {
  const { matches } = await lookUpReplacements({ model: 'ZP31K5E-PFV-830' }, [
    ORIGINAL,
    createEntry(model, { ...INSTALLATION, ...columns }),
  ]);
  return matches.find((match) => match.model === model);
}

describe('grades', () => {
  it.each([
    [{}, 'direct', 'No changes: same tubes, feet and capacitor'],
    [{ lra: 75, heightIn: 15 }, 'direct', 'No changes: same tubes, feet and capacitor'],
    [{ runCapacitorMfd: 45 }, 'with_changes', 'Needs a 45 µF run capacitor (was 40 µF)'],
    [{ runCapacitorVolts: 440 }, 'with_changes', 'Needs a 440 V run capacitor'],
    [{ suctionIn: 0.875, heightIn: 17 }, 'with_changes', 'Different tubes; 1.1 in taller'],
    [{ oil: 'PVE', mountIn: null }, 'with_changes', 'Different oil (PVE); check mounting'],
    [{ rla: 18, mountIn: '8x4.8' }, 'with_changes', 'Different mounting; higher amps'],
    [{ lra: null, heightIn: null, connection: null }, 'with_changes', 'Check tubes, height and amps'],
    [{ type: 'reciprocating' }, 'with_changes', 'Reciprocating for scroll'],
    [{ ratings: [createRating('R-410A', 'ac', 33_500)] }, 'with_changes', '8% larger'],
    [{ type: 'semi_hermetic' }, 'unverified', 'Semi-hermetic for scroll'],
    [
      { ratings: [createRating('R-410A', 'ac', 25_000, 35), createRating('R-410A', 'ac', 38_000, 55)] },
      'unverified',
      'Capacity estimated between two ratings',
    ],
  ])('grades %j as %s', async (columns, compatibility, changeSummary) => {
    expect(await findMatch('ZP31K6E-PFV-830', columns)).toMatchObject({
      compatibility,
      changeSummary,
      matchBasis: 'computed',
    });
  });

  it('never counts two unknown values as equal', async () => {
    const { matches } = await lookUpReplacements({ model: 'ZP31K5E-PFV' }, [
      createEntry('ZP31K5E-PFV'),
      createEntry('ZP31K6E-PFV'),
    ]);
    expect(matches.map((match) => match.compatibility)).toEqual(['direct', 'with_changes']);
    expect(matches[1].comparison).toContainEqual(
      expect.objectContaining({ label: 'Height', status: 'unknown' }),
    );
  });

  it('says that another suffix of the same model can mean other connections', async () => {
    expect(await findMatch('ZP31K5E-PFV-800', { connection: null })).toMatchObject({
      compatibility: 'direct',
      changeSummary: 'Same model; another suffix can mean other connections',
    });
    expect((await findMatch('ZP31K5E-PFV-961', { connection: 'rotalock' })).changeSummary).toBe(
      'Same model; rotalock connections (was sweat)',
    );
  });

  it('ranks by model, grade and capacity', async () => {
    const entries = [
      createEntry('SEMI', { type: 'semi_hermetic' }),
      createEntry('LARGE', { ratings: [createRating('R-410A', 'ac', 33_500)] }),
      createEntry('CLOSE'),
      createEntry('TWIN', INSTALLATION),
      createEntry('ZP31K5E-PFV-800'),
      ORIGINAL,
    ];
    expect(listModels(await lookUpReplacements({ model: 'ZP31K5E-PFV-830' }, entries))).toEqual(
      entries.map((entry) => entry.profile.model).reverse(),
    );
  });

  it('ranks the same family, then the same type, and under warranty a listed replacement first', async () => {
    const columns = { ratings: [createRating('R-22', 'ac', 32_000)] };
    const entries = [
      createEntry('AWG5532EXN', { ...columns, type: 'reciprocating', oil: 'mineral' }),
      createEntry('HRM032U1LP6', columns),
      createEntry('ZR34K5E-PFV-800', { ratings: [createRating('R-22', 'ac', 34_000)] }),
    ];
    const records = { pairs: [createPair('listed', 'ZR32K3-PFV', entries[0])] };
    expect(listModels(await lookUpReplacements({ model: 'ZR32K3-PFV' }, entries, records))).toEqual([
      'ZR34K5E-PFV-800',
      'HRM032U1LP6',
      'AWG5532EXN',
    ]);
    expect(
      (await lookUpReplacements({ model: 'ZR32K3-PFV', underWarranty: 'true' }, entries, records)).matches,
    ).toMatchObject([
      { model: 'AWG5532EXN', isWarrantyChoice: true, isSameFamily: false },
      { model: 'ZR34K5E-PFV-800', isWarrantyChoice: false, isSameFamily: true },
      { model: 'HRM032U1LP6' },
    ]);
  });

  it('cautions about a missing heat-pump rating unless the unit only cools', async () => {
    const entries = [createEntry('QX-31')];
    expect((await lookUpReplacements({ model: 'ZP31K5E-PFV' }, entries)).matches[0].cautions).toEqual([
      { kind: 'heat_pump', text: 'No heat-pump rating on file' },
    ]);
    expect(
      (await lookUpReplacements({ model: 'ZP31K5E-PFV', heatPump: 'false' }, entries)).matches[0].cautions,
    ).toEqual([]);
  });

  it('formats the comparison as text, differences first', async () => {
    const text = formatComparisonText(
      ORIGINAL.profile,
      await findMatch('ZP31K6E-PFV', { runCapacitorMfd: 45, heightIn: null }),
    );
    expect(text).toContain(
      'Original: Copeland ZP31K5E-PFV-830\nReplacement: Copeland ZP31K6E-PFV (part ZP31K6EPFV)',
    );
    expect(text).toMatch(
      /Different\n- Run capacitor: 40 µF → 45 µF.*Unknown\n- Height: 15.9 in → Not on file.*Same\n.*- Suction: 3\/4 in sweat/s,
    );
  });
});

describe('measurements', () => {
  const measurements = {
    suctionIn: 0.75,
    dischargeIn: 0.5,
    lra: 79,
    capacitorMfd: 40,
    mountIn: '7.5 x 7.5',
    clearanceIn: 18,
  };

  it.each([
    [{}, 'direct', 'No changes: same tubes, feet and capacitor'],
    [{ mountIn: '7.4x7.6', lra: 88 }, 'direct', 'No changes: same tubes, feet and capacitor'],
    [{ clearanceIn: undefined, lra: undefined }, 'with_changes', 'Check height and amps'],
    [
      { suctionIn: 0.875, lra: 72, mountIn: '8x4.8' },
      'with_changes',
      'Different tubes; different mounting; higher amps',
    ],
    [{ capacitorMfd: 45 }, 'with_changes', 'Needs a 40 µF run capacitor (was 45 µF)'],
    [{ clearanceIn: 15 }, 'unverified', '0.9 in too tall'],
    [{ model: 'ZP31K5E-PFV' }, 'direct', 'Same model'],
    [{ model: 'ZP31K5E-PFV', suctionIn: 0.875 }, 'with_changes', 'Same model; different tubes'],
    [{ model: 'ZP31K5E-PFV', clearanceIn: 15 }, 'unverified', 'Same model; 0.9 in too tall'],
  ])(
    'regrades a model without data on file, measured as %j, as %s',
    async (overrides, compatibility, changeSummary) => {
      expect(
        await lookUpReplacements({ model: 'ZP31K3E-PFV', ...measurements, ...overrides }, [ORIGINAL]),
      ).toMatchObject({
        matches: [{ compatibility, changeSummary }],
        directCount: Number(compatibility === 'direct'),
      });
    },
  );

  it('counts an oil change as a change although every measurement agrees', async () => {
    const entry = createEntry('ZR32K5E-PFV-800', {
      ...INSTALLATION,
      ratings: [createRating('R-22', 'ac', 32_000)],
    });
    expect(
      (await lookUpReplacements({ model: 'ZR32K3-PFV', ...measurements }, [entry])).matches,
    ).toMatchObject([{ compatibility: 'with_changes', changeSummary: 'Different oil (POE)' }]);
  });
});

describe('questions', () => {
  const coolerRatings = [
    createRating('R-404A', 'medium', 21_000, 20),
    createRating('R-404A', 'high', 32_000, 45),
    createRating('R-134a', 'medium', 13_000, 20),
  ];
  const embracoColumns = { type: 'reciprocating', ratings: [createRating('R-404A', 'medium', 3500, 20)] };
  const entries = [
    ORIGINAL,
    createEntry('ZP31K5E-TFD-830', { voltage: '460', phase: 3 }),
    createEntry('ZS21KAE-PFV-818', { ratings: coolerRatings }),
    createEntry('CS20K6E-PFV-945', { ratings: coolerRatings.slice(0, 1) }),
    createEntry('NEK6213GK', { ...embracoColumns, partNo: 'NEK6213GK1', voltage: '115' }),
    createEntry('4DA3F47KE-TSK', {
      voltage: '208-230/460',
      phase: 3,
      ratings: [createRating('R-404A', 'low', 47_000, -25)],
    }),
  ];

  it('asks for a missing voltage and phase together, and shows no match', async () => {
    const result = await lookUpReplacements({ model: 'ZP31K5E' }, entries);
    expect(result).toMatchObject({
      status: 'needs_input',
      matches: [],
      sourceCompressor: { model: 'ZP31K5E', voltage: null, refrigerant: 'R-410A' },
    });
    expect(Object.keys(listOptions(result))).toEqual(['voltage', 'phase']);
    expect((await lookUpReplacements({ model: 'ZP31K5E', voltage: '460' }, entries)).matches).toMatchObject([
      { model: 'ZP31K5E-TFD-830', matchBasis: 'same_model' },
    ]);
  });

  it('asks for the voltage of an Embraco model that the catalog has in only one, but not of its part number', async () => {
    expect(listOptions(await lookUpReplacements({ model: 'NEK6213GK' }, entries))).toEqual({
      voltage: ['115', '208-230', '265'],
    });
    expect(await lookUpReplacements({ model: 'NEK6213GK', voltage: '208-230' }, entries)).toMatchObject({
      matches: [],
      originalPartId: null,
    });
    expect((await lookUpReplacements({ model: 'NEK6213GK1' }, entries)).sourceCompressor.voltage).toBe('115');
    expect(await lookUpReplacements({ model: 'NEK6213GK2' }, entries)).toMatchObject({
      matches: [],
      sourceCompressor: { voltage: '208-230' },
    });
  });

  it('asks a dual-voltage model for the supply of the site', async () => {
    const query = { model: '4DA3F47KE-TSK', refrigerant: 'R-404A', application: 'low' };
    expect(listOptions(await lookUpReplacements(query, entries))).toEqual({ voltage: ['208-230', '460'] });
  });

  it('always asks for an open refrigerant, and for the application when it changes the matches', async () => {
    expect(Object.keys(listOptions(await lookUpReplacements({ model: 'ZS21KAE-PFV' }, entries)))).toEqual([
      'refrigerant',
      'application',
    ]);
    expect(
      listOptions(await lookUpReplacements({ model: 'ZS21KAE-PFV' }, entries.slice(0, 3))),
    ).toHaveProperty('refrigerant');
    expect(
      await lookUpReplacements({ model: 'ZS21KAE-PFV', refrigerant: 'R-404A' }, entries.slice(0, 3)),
    ).toMatchObject({
      status: 'resolved',
      notices: expect.arrayContaining([expect.stringContaining('Shown for coolers')]),
    });
  });

  it('has the user confirm unconfirmed facts unless a catalog row backs them', async () => {
    expect(Object.keys(listOptions(await lookUpReplacements({ model: 'APG031KAA' }, entries)))).toEqual([
      'voltage',
      'phase',
      'refrigerant',
    ]);
    expect((await lookUpReplacements({ model: 'APG031KAB' }, [createEntry('APG031KAA')])).status).toBe(
      'resolved',
    );
  });

  it.each([
    { model: 'ZS21KAE' },
    { model: 'NEK6213GK' },
    { model: 'APG031KAA' },
    { model: 'APG031PAA' },
    { model: 'ZR22' },
    { model: 'NT6222' },
    { capacityBtuh: 21_000 },
  ])(
    'resolves %j with every combination of the offered options, given a capacity and its application',
    async (query) => {
      const { questions } = await lookUpReplacements(query, entries);
      expect(questions).not.toEqual([]);
      const queries = questions
        .filter(({ field }) => field !== 'capacityBtuh')
        .reduce(
          (partials, { field, options }) =>
            partials.flatMap((partial) => options.map((option) => ({ ...partial, [field]: option }))),
          [{ capacityBtuh: 21_000, application: 'medium', ...query }],
        );
      for (const answeredQuery of queries)
        expect((await lookUpReplacements(answeredQuery, entries)).status, JSON.stringify(answeredQuery)).toBe(
          'resolved',
        );
    },
    30_000,
  );

  it('takes answers from the equipment model', async () => {
    const equipment = createEquipment({
      REFRIGERANT: 'r404a',
      Voltage: '208/230-1-60',
      Application: 'Walk-in cooler',
    });
    expect(listModels(await lookUpReplacements({ model: 'ZS21KAE' }, entries, { equipment }))).toEqual([
      'ZS21KAE-PFV-818',
      'CS20K6E-PFV-945',
    ]);
  });

  it('reads nothing from an equipment spec that allows several values', () => {
    const specs = {
      Voltage: '208-230/460 V',
      Phase: '1 or 3',
      Refrigerant: 'R-404A, R-448A',
      Application: 'Cooler or freezer',
    };
    expect(Object.values(readEquipmentFacts(createEquipment(specs)))).toEqual([null, null, null, null, null]);
  });
});

describe('refrigerants', () => {
  const r22Ratings = [createRating('R-22', 'ac', 34_000)];
  const entries = [
    createEntry('ZR34K5E-PFV-800', { ratings: r22Ratings }),
    createEntry('R22ONLY', { ratings: r22Ratings }),
    createEntry('BOTH', { ratings: [...r22Ratings, createRating('R-407C', 'ac', null)] }),
    createEntry('ZP34K5E-PFV-800', { ratings: [createRating('R-410A', 'ac', 34_000)] }),
  ];

  it('keeps the same model, and sets apart a candidate that is not listed for the refrigerant', async () => {
    const result = await lookUpReplacements({ model: 'ZR34K5E-PFV-800', refrigerant: 'R407C' }, entries);
    expect(result.matches).toMatchObject([
      { matchBasis: 'same_model' },
      { model: 'BOTH', compatibility: 'unverified', capacityBtuh: null },
    ]);
    expect(result.notRated).toMatchObject([
      { model: 'R22ONLY', reasons: ['Not rated for R-407C in this catalog. Ask the store.'] },
    ]);
    expect(result.excluded).toMatchObject([
      { model: 'ZP34K5E-PFV-800', reasons: ['For R-410A, not R-407C'] },
    ]);
  });

  it('takes the only refrigerant that the catalog rates the model on, and says so', async () => {
    expect(await lookUpReplacements({ model: 'ZR34K5E-PFV-800' }, entries)).toMatchObject({
      status: 'resolved',
      notices: [expect.stringContaining('Shown for R-22')],
      refrigerantOptions: expect.arrayContaining(['R-407C']),
    });
  });

  it('treats R-410A as no retrofit of R-22', async () => {
    expect(
      (await lookUpReplacements({ model: 'ZR34K5E-PFV-800', refrigerant: 'R-22' }, entries))
        .refrigerantOptions,
    ).not.toContain('R-410A');
    expect(
      await lookUpReplacements({ model: 'ZR34K5E-PFV-800', refrigerant: 'R-410A' }, entries),
    ).toMatchObject({
      matches: [],
      notRated: [],
      questions: [{ field: 'refrigerant', conflict: expect.stringContaining('but you gave R-410A') }],
    });
  });
});

describe('sortMatches', () => {
  const now = new Date('2027-01-07T18:00:00Z');
  const stores = [
    createNearbyStore('closed', 1, { isOpen: false }),
    createNearbyStore('near', 3),
    createNearbyStore('far', 20),
  ];
  const matches = [
    {
      model: 'reserved',
      compatibility: 'direct',
      inventory: [{ storeId: 'near', onHand: 1, reserved: 1, updatedAt: null }],
    },
    { model: 'closed', compatibility: 'direct', inventory: createInventory('closed') },
    { model: 'far', compatibility: 'direct', inventory: createInventory('closed', 'far') },
    {
      model: 'near',
      compatibility: 'with_changes',
      inventory: [{ storeId: 'near', onHand: 3, reserved: 1, updatedAt: '2027-01-05T00:00:00Z' }],
    },
    { model: 'unverified', compatibility: 'unverified', inventory: createInventory('near') },
  ];

  it('puts confirmed fits at an open store first, by distance', () => {
    const sorted = sortMatches(matches, 'today', stores, now);
    expect(listModels({ matches: sorted })).toEqual(['near', 'far', 'closed', 'unverified', 'reserved']);
    expect(sorted[0].pickup).toMatchObject({ store: { id: 'near' }, availableCount: 2, isStale: true });
  });

  it('prices a match with the offer of its pickup store', () => {
    const offers = [{ storeIds: ['far'], priceCents: 800, regularPriceCents: 1000 }];
    const offeredMatches = matches.map((match) => ({ ...match, priceCents: 800, offers }));
    expect(sortMatches(offeredMatches, 'today', stores, now).slice(0, 2)).toMatchObject([
      { model: 'near', priceCents: 1000, offer: null },
      { model: 'far', priceCents: 800, offer: offers[0] },
    ]);
  });

  it('keeps a warranty choice ahead of nearer stock', () => {
    const warrantyMatches = matches.map((match) => ({
      ...match,
      isWarrantyChoice: match.model === 'reserved',
    }));
    expect(listModels({ matches: sortMatches(warrantyMatches, 'today', stores, now) }).slice(0, 2)).toEqual([
      'reserved',
      'near',
    ]);
  });

  it('ignores stock for best fit', () => {
    expect(listModels({ matches: sortMatches(matches, 'best_fit', stores, now) })).toEqual(
      listModels({ matches }),
    );
  });
});
