import { describe, expect, test } from 'vitest';
import { compareRatings, readPartRatings, readRequiredRatings } from './partRatings';

function compareTexts(query, description) {
  return compareRatings(readRequiredRatings({ description: query }), readPartRatings({ description }));
}

describe('readPartRatings', () => {
  test.each([
    ['CAP 35+5UF 370V RND', { family: 'capacitor', kind: 'run', mfds: [35, 5], volts: 370 }],
    ['Capacitor, Run, 370/440 Volt, 50/60HZ, 60+7.5MFD', { kind: 'run', mfds: [60, 7.5], volts: 440 }],
    ['5/45 MFD 440VAC DUAL RND', { kind: 'run', mfds: [45, 5], volts: 440 }],
    ['Motor Run Capacitor 7.5 MFD 370 V Oval', { family: 'capacitor', mfds: [7.5], volts: 370 }],
    ['CAPACITOR 88-108MFD 220/250V', { kind: 'start', mfds: [108, 88], volts: 250 }],
    ['RUN CAP 10 440 OVAL', { kind: 'run', mfds: [10], volts: 440 }],
    ['CAPACITOR 7.5/440V', { mfds: [7.5], volts: 440 }],
    ['45X5X440 DUAL RUN CAP', { mfds: [45, 5], volts: 440 }],
    ['Capacitor 25/25 MFD 440V', { kind: 'run', mfds: [25, 25] }],
    ['10 uF capacitor (10 MFD) 440V', { mfds: [10] }],
    ['CAP STRT 88 - 108 MFD', { kind: 'start', mfds: [108, 88] }],
    ['CONT 1+ POLE 30A 24V coil 600V', { poleCount: 1, amps: 30, coilVolts: 24 }],
    ['Motor 1/6 to 1/3 HP, 10/370 cap', { horsepower: { min: 0.167 }, capacitor: { mfds: [10] } }],
    ['CONTACTOR 2P 30A 24V', { family: 'contactor', poleCount: 2, amps: 30, coilVolts: 24 }],
    [
      'DP Contactor, 1.5 Pole, 30 FLA / 40A Res, 600V, 208/240V Coil',
      { poleCount: 1, amps: 30, coilVolts: 240 },
    ],
    ['Contactor three pole 40 amp 240V, coil 480V', { poleCount: 3, amps: 40, coilVolts: 480 }],
    ['24V coil contactor, double pole, 40A', { poleCount: 2, amps: 40, coilVolts: 24 }],
    ['Contactor 3P 40A 600V', { coilVolts: undefined }],
    [
      'MTR COND 1/4HP 208-230V 1075RPM 48Y CCW 5MFD/370V',
      {
        type: 'psc',
        use: 'condenser',
        volts: [208, 230],
        phase: 1,
        rpm: 1075,
        capacitor: { mfds: [5], volts: 370 },
      },
    ],
    [
      'Motor, Blower, ECM, 1/2 HP, 120/240V, 1,050 RPM',
      { type: 'ecm', use: 'blower', volts: [115, 230], rpm: 1050 },
    ],
    ['Blower motor 1/6-1/2 HP 115V 1075/3SPD', { horsepower: { min: 0.167, max: 0.5 }, rpm: 1075 }],
    ['Capacitor start motor 1 HP 1725 RPM', { family: 'motor', rpm: 1725 }],
  ])('reads %j', (description, expectedRatings) => {
    expect(readPartRatings({ description })).toMatchObject(expectedRatings);
  });

  test.each([
    'Mounting bracket for 45/5 MFD dual run capacitor',
    'Capacitor strap 45 MFD',
    'Capacitor tester, 0-1000 uF',
    'Hard start kit 88-108 MFD 330V',
    'Hex head cap screw 5/16-18',
    'Vent cap 4',
    'Contactor coil 24V',
    'TEMP CONT 120V SPST 16A',
    'Circuit breaker 2P 30A',
    'Vacuum pump, motor 1/2 HP 1725 RPM',
    'MOTOR PULLEY 1/2 BORE',
    'Compressor 1/2 HP 115V',
  ])('reads no ratings from %j', (description) => {
    expect(readPartRatings({ description })).toBeNull();
  });

  test('prefers specs to the description, and needs only a category beside them', () => {
    const specs = { 'Capacitance (µF)': '45/5 ±6%', VOLTS: '440', Weight: '370' };
    const expectedRatings = { family: 'capacitor', kind: 'run', mfds: [45, 5], volts: 440 };
    expect(readPartRatings({ description: 'Capacitor 370V', specs })).toEqual(expectedRatings);
    expect(readPartRatings({ category: 'run_capacitor', specs })).toEqual(expectedRatings);
  });
});

describe('compareRatings', () => {
  test.each([
    ['45/5 370v', 'Capacitor 45/5 MFD 370V', 'same'],
    ['45/5', 'Capacitor 45/5 MFD 440V', 'same'],
    ['45/5 370/440', 'Capacitor 45/5 MFD 440V', 'same'],
    ['45/5 370v', 'Capacitor 45/5 MFD 440V', 'substitute'],
    ['45/5 370v', 'Capacitor 45/5 MFD', 'unconfirmed'],
    ['45/5 370/440', 'Capacitor 45/5 MFD 370V', 'violation'],
    ['cap 55/5 440v', 'Capacitor 55/5 MFD 370V', 'violation'],
    ['45/5', 'Capacitor 45/7.5 MFD 440V', 'violation'],
    ['45 uf', 'Capacitor 45/5 MFD 440V', 'violation'],
    ['run cap 50uf 250v', 'Start capacitor 50 MFD 330V', 'violation'],
    ['start cap 88-108 250v', 'Start capacitor 88-108 MFD 330V', 'substitute'],
    ['start cap 100 mfd', 'Start capacitor 88-108 MFD 330V', 'same'],
    ['2p30a 24v', 'Contactor 2P 40A 24V', 'substitute'],
    ['contactor 2p 30a 230v coil', 'Contactor 2P 30A 208-240V', 'same'],
    ['2p40a 24v', 'Contactor 2P 30A 24V', 'violation'],
    ['2p30a 24v', 'Contactor 2P 40A 120V', 'violation'],
    ['1p 30a', 'Contactor 2P 30A 24V', 'violation'],
    ['1/4 hp 1100 rpm condenser motor 240v', 'Condenser fan motor 1/4 HP 1075 RPM 208-230V', 'substitute'],
    ['.33 hp 1075 blower', 'Blower motor 1/6-1/2 HP 1075 RPM', 'same'],
    ['1/4 hp 1100 rpm', 'Condenser fan motor 1/4 HP 825 RPM', 'violation'],
    ['1/4 hp 1100 rpm', 'Condenser fan motor 1/3 HP 1075 RPM', 'violation'],
    ['1/4 hp 1100 condenser', 'Blower motor 1/4 HP 1075 RPM', 'violation'],
    ['1/4 hp 1100 rpm 460v', 'Motor 1/4 HP 1075 RPM 208-230V', 'violation'],
    ['1 hp 1140 rpm 3ph', 'PSC motor 1 HP 1075 RPM', 'violation'],
    ['psc 1/2 hp 1075 rpm', 'ECM blower motor 1/2 HP 1050 RPM', 'violation'],
    ['1/2 hp 1075 rpm', 'ECM blower motor 1/2 HP 1050 RPM', 'unconfirmed'],
    ['1/2 hp 1100 rpm 115/230v', 'Motor 1/2 HP 1075 RPM 115V', 'unconfirmed'],
  ])('%j and %j: %s', (query, description, expectedFit) => {
    expect(compareTexts(query, description).fit).toBe(expectedFit);
  });

  test('gives the reason, and what is left to check', () => {
    expect(compareTexts('2p30a', 'Contactor 2P 40A 24V').substitution).toEqual({
      reason: 'Higher amps also work',
      replaces: '30 A',
      checks: ['coil voltage'],
    });
    expect(compareTexts('1/4hp 1100rpm 230v', 'Motor 1/4 HP 1075 RPM 208-230V').substitution).toEqual({
      reason: 'Same 6-pole speed also works',
      replaces: '1100 rpm',
      checks: ['frame', 'rotation', 'shaft'],
    });
  });
});
