import { describe, expect, it } from 'vitest';
import { createEntry, createRating, lookUpReplacements } from '../../../../test/compressorFixtures';
import { readStatedFacts } from './statedFacts';

const PLATE_SUPPLIES = [{ voltage: '460', phase: 3, frequencyHz: 60 }];

describe('readStatedFacts', () => {
  it.each([
    ['ZR61KCE-TFD r407c', { refrigerant: 'R-407C' }],
    ['ZR61KCE-TFD R22/R407C', {}],
    ['ZR61KCE-TFD R999', {}],
    ['ZR61KCE-TFD 1PH', { phase: 1 }],
    ['ZR61KCE-TFD single-phase', { phase: 1 }],
    ['ZR61KCE-TFD 208/230-1-60', { voltage: '208-230', phase: 1 }],
    ['ZR61KCE-TFD 460/3/60', {}],
    ['ZR61KCE-TFD 380-420V 50HZ 460V 60HZ 3 PH', {}],
    ['COM-230-1-60/R22', {}],
  ])('reads %s as %j', (model, expected) => {
    expect(readStatedFacts({ model }, PLATE_SUPPLIES)).toEqual(expected);
  });

  it('prefers an answer to the text', () => {
    const query = { model: 'ZR61KCE-TFD R22', refrigerant: 'R-407C' };
    expect(readStatedFacts(query, PLATE_SUPPLIES).refrigerant).toBe('R-407C');
  });

  it('keeps an R-22 compressor from a system that the text says runs on R-407C', () => {
    const ratings = [createRating('R-22', 'ac', 32_000)];
    const entries = ['ZR32K5E-PFV', 'H22J32BABCA'].map((model) => createEntry(model, { ratings }));
    expect(lookUpReplacements({ model: 'ZR32K5E-PFV R407C' }, entries).matches).toMatchObject([
      { model: 'ZR32K5E-PFV', refrigerant: 'R-407C' },
    ]);
  });
});
