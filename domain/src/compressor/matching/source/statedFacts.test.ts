import { describe, expect, it } from 'vitest';
import { listNonRatingWords, readStatedFacts } from './statedFacts';

describe('readStatedFacts', () => {
  it.each([
    ['ZR61KCE-TFD r407c', { refrigerants: ['R-407C'] }],
    ['ZR34K3-PFV R 407C', { refrigerants: ['R-407C'] }],
    ['ZR34K3-PFV R–407 C', { refrigerants: ['R-407C'] }],
    ['GP12TB HFC-134a', { refrigerants: ['R-134a'] }],
    ['ZR61KCE-TFD R22/R407C', { refrigerants: ['R-22', 'R-407C'] }],
    ['ZR61KCE-TFD R999', {}],
    ['ZR 22 K3', {}],
    ['ZR61KCE-TFD 1PH', { phases: [1] }],
    ['ZR61KCE-TFD single-phase', { phases: [1] }],
    ['ZR61KCE-TFD 208/230-1-60', { voltages: ['208-230'], phases: [1] }],
    ['ZR61KCE-TFD 460/3/60', { voltages: ['460'], phases: [3] }],
    ['ZR61KCE-TFD 460/60/3', { voltages: ['460'], phases: [3] }],
    ['EGAS100HLR 1/3 115/60Hz', { voltages: ['115'] }],
    ['ZR61KCE-TFD 380-420V 50HZ 460V 60HZ 3 PH', { voltages: ['380-420', '460'], phases: [3] }],
    ['NEK6213GK 220-240V 50Hz', { voltages: ['220-240'], is50HzOnly: true }],
    ['MODEL ZP42K5E-PFV-130 V 208-230 PH 1 HZ 60 LRA 112', { voltages: ['208-230'], phases: [1] }],
    ['ZR61K3 LRA 137 VOLTS: 460 PHASE: 3', { voltages: ['460'], phases: [3] }],
    ['ZR61K3 200/230 V 460 V', { voltages: ['200-230', '460'] }],
    ['ZR34K3 1 PH 3 ton', { phases: [1] }],
    ['ZR34K3-PFV 407c', { refrigerants: ['R-407C'] }],
    ['ZR34K3-PFV mo99', { refrigerants: ['R-438A'] }],
    ['YA31K1E Puron Advance', { refrigerants: ['R-454B'] }],
    ['Copeland 6RS2-401A-TSN', {}],
    ['COM-230-1-60/R22', {}],
  ])('reads %s as %j', (text, expected) => {
    expect(readStatedFacts(text)).toEqual({
      voltages: [],
      phases: [],
      refrigerants: [],
      is50HzOnly: false,
      ...expected,
    });
  });
});

it('lists the words that are no rating', () => {
  expect(listNonRatingWords('Trane COM09376,R410A,208-230V, 36,000BTU 208/230-1-60')).toEqual([
    'Trane',
    'COM09376',
  ]);
});
