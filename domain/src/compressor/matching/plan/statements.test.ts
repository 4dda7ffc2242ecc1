import { describe, expect, it } from 'vitest';
import {
  createEntry,
  createEquipment,
  createRating,
  listModels,
  listOptions,
  lookUpReplacements,
} from '../../../../test/compressorFixtures';

const embracoColumns = { type: 'reciprocating', ratings: [createRating('R-404A', 'medium', 3500, 20)] };
const r22Ratings = [createRating('R-22', 'ac', 34_000)];
const ENTRIES = [
  createEntry('ZP31K5E-PFV-830'),
  createEntry('ZP31K5E-TF5-830', { phase: 3 }),
  createEntry('ZP31K5E-TFD-830', { voltage: '460', phase: 3 }),
  createEntry('NEK6213GK', { ...embracoColumns, partNo: 'NEK6213GK1', voltage: '115' }),
  createEntry('NEK6213GK', { ...embracoColumns, partNo: 'NEK6213GK2' }),
  createEntry('H22J34BABCA', { ratings: r22Ratings }),
  createEntry('ZR34K5E-PFV-800', { ratings: [...r22Ratings, createRating('R-407C', 'ac', 33_000)] }),
];

function listPartNos({ matches }) {
  return matches.map((match) => match.partNo);
}

function summarizeFacts({ facts }) {
  return Object.fromEntries(facts.map(({ field, value, origin }) => [field, `${value} ${origin}`]));
}

describe('a conflict', () => {
  it.each([
    [
      { model: 'ZP31K5E-PFV', voltage: '460' },
      null,
      'ZP31K5E-PFV is 208-230 V, but you gave 460 V.',
      ['ZP31K5EPFV830', 'ZP31K5ETFD830'],
    ],
    [
      { model: 'ZP31K5E-PFV 460V' },
      null,
      'ZP31K5E-PFV is 208-230 V, but you typed 460 V.',
      ['ZP31K5EPFV830', 'ZP31K5ETFD830'],
    ],
    [
      { model: 'ZP31K5E-PFV' },
      { Voltage: '460 V' },
      'ZP31K5E-PFV is 208-230 V, but unit UNIT-1 is on file as 460 V.',
      ['ZP31K5EPFV830', 'ZP31K5ETFD830'],
    ],
    [
      { model: 'ZP31K5E-TF', voltage: '208-230', phase: 1 },
      null,
      'is three-phase, but you gave single-phase.',
      ['ZP31K5ETF5830', 'ZP31K5EPFV830'],
    ],
    [
      { model: 'NEK6213GK 115V', voltage: '208-230' },
      null,
      'You typed 115 V, but you gave 208-230 V.',
      ['NEK6213GK1', 'NEK6213GK2'],
    ],
  ])(
    'in %j with unit %j is a question that either pick settles',
    async (query, specs, conflict, expectedPartNos) => {
      const options = { equipment: specs && createEquipment(specs) };
      const result = await lookUpReplacements(query, ENTRIES, options);
      expect(result).toMatchObject({
        status: 'needs_input',
        matches: [],
        questions: [{ conflict: expect.stringContaining(conflict) }],
      });
      const [{ field, choices }] = result.questions;
      expect(result.sourceCompressor[field]).toBeNull();
      const results = await Promise.all(
        choices.map(({ value, answers }) =>
          lookUpReplacements({ ...query, [field]: value, ...answers }, ENTRIES, options),
        ),
      );
      expect(results.map(listPartNos)).toEqual(expectedPartNos.map((partNo) => [partNo]));
    },
  );

  it('lists as options only the values that settle it without a confirmation', async () => {
    const query = { model: 'ZP31K5E-TF', phase: 1 };
    expect((await lookUpReplacements(query, ENTRIES)).questions).toMatchObject([
      { field: 'phase', options: ['3'], choices: [{ value: '3' }, { value: '1' }] },
    ]);
  });

  it('returns when a confirmed answer is changed to another wrong one', async () => {
    const query = { model: 'ZP31K5E-PFV', voltage: '575', confirmedVoltage: '460' };
    expect(listOptions(await lookUpReplacements(query, ENTRIES))).toEqual({ voltage: ['208-230'] });
  });

  it('about the refrigerant, once confirmed, drops the model’s capacity and the model itself', async () => {
    const query = {
      model: 'ZR34K5E-PFV',
      refrigerant: 'R-410A',
      confirmedRefrigerant: 'R-410A',
      application: 'ac',
    };
    expect(Object.keys(listOptions(await lookUpReplacements(query, ENTRIES)))).toEqual(['capacityBtuh']);
    expect(listModels(await lookUpReplacements({ ...query, capacityBtuh: 30_000 }, ENTRIES))).toEqual([
      'ZP31K5E-PFV-830',
    ]);
  });

  it('is not raised by the 50 Hz voltage of the same motor', async () => {
    expect(
      listModels(await lookUpReplacements({ model: 'ZP31K5E-TFD 380-420V 50HZ 460V 60HZ' }, ENTRIES)),
    ).toEqual(['ZP31K5E-TFD-830']);
  });
});

describe('text beside the model', () => {
  it('gives the refrigerant of a retrofitted system, unless an answer does', async () => {
    const model = 'ZR34K3-PFV R 407C';
    expect((await lookUpReplacements({ model }, ENTRIES)).matches).toMatchObject([
      { model: 'ZR34K5E-PFV-800', refrigerant: 'R-407C' },
    ]);
    expect(listModels(await lookUpReplacements({ model, refrigerant: 'R-22' }, ENTRIES))).toContain(
      'H22J34BABCA',
    );
  });

  it('gives an open voltage, except at 50 Hz', async () => {
    expect(listPartNos(await lookUpReplacements({ model: 'NEK6213GK 115V/60Hz' }, ENTRIES))).toEqual([
      'NEK6213GK1',
    ]);
    expect(
      listOptions(await lookUpReplacements({ model: 'NEK6213GK 220-240V 50Hz' }, ENTRIES)),
    ).toHaveProperty('voltage');
  });

  it('goes with the pick of a repaired model', async () => {
    const { questions } = await lookUpReplacements({ model: 'ZR34K3-PFW R407C' }, ENTRIES);
    expect(questions[0].choices[0]).toMatchObject({ answers: { refrigerant: 'R-407C' } });
  });
});

describe('facts', () => {
  it('name the origin of every value that decides the matches', async () => {
    const equipment = createEquipment({ Application: 'Heat pump', Phase: '1' });
    const result = await lookUpReplacements({ model: 'ZR34K3 R22', voltage: '208-230' }, ENTRIES, {
      equipment,
    });
    expect(result.equipmentModelNo).toBe('UNIT-1');
    expect(summarizeFacts(result)).toEqual({
      refrigerant: 'R-22 text',
      voltage: '208-230 answer',
      phase: '1 equipment',
      application: 'ac equipment',
      heatPump: 'true equipment',
      modulation: 'single_stage model',
      capacityBtuh: '34000 model',
    });
  });

  it('state the stages that a search by specs assumes, until it gives them', async () => {
    const entries = [...ENTRIES, createEntry('ZPS30K5E-PFV')];
    const specs = {
      refrigerant: 'R-410A',
      voltage: '208-230',
      phase: 1,
      application: 'ac',
      capacityBtuh: 30_000,
    };
    const result = await lookUpReplacements(specs, entries);
    expect(summarizeFacts(result).modulation).toBe('single_stage assumed');
    expect(result).toMatchObject({
      notices: [expect.stringContaining('single-stage')],
      matches: [{ model: 'ZP31K5E-PFV-830', cautions: [{ kind: 'modulation' }] }],
    });
    expect(await lookUpReplacements({ ...specs, modulation: 'two_stage' }, entries)).toMatchObject({
      notices: [],
      matches: [{ model: 'ZPS30K5E-PFV', cautions: [] }],
    });
  });
});
