import { shareCode } from '../fields';

/** Capacity as a multiple of a body's reference capacity, by evaporating temperature in °F. */
type CapacityFactors = Record<number, number>;

/** Semi-hermetics of one valve design. Their capacity is proportional to the displacement of their body. */
interface BodyLine {
  /** Btu/h on R-404A or R-22 at 20/120 °F and 60 Hz, by `bodyKey`. */
  referenceCapacitiesBtuh: Record<string, number>;
  factorsByRefrigerant: Record<string, CapacityFactors>;
}

// Both lines are derived from a distributor's ratings of the models that are still sold. A factor is the typical ratio
// between two ratings of one body. Where a body is rated in other duties only, the factors give its reference capacity.
// No body is rated at -10/120 °F, and interpolating would overstate it, since -25 °F is rated at only 105 °F condensing.
// That catalog's hermetic piston models deliver 0.43 of their 20 °F capacity there. A Copelametic is taken to do the
// same, and a Discus to gain as much over its -25 °F rating as a Copelametic does.
const DISCUS: BodyLine = {
  referenceCapacitiesBtuh: {
    '2DC': 34_600,
    ...shareCode('2DD 2DF', 41_900),
    '2DL': 51_800,
    '2DA': 60_100,
    '2DB': 65_000,
    ...shareCode('3DA 3DE 3DH', 71_200),
    ...shareCode('3DB 3DP', 84_800),
    ...shareCode('3DF 3DG', 104_600),
    ...shareCode('3DS 3DR 3DT', 116_000),
    ...shareCode('4DA 4DE', 120_000),
    ...shareCode('4DH 4DK', 156_000),
    ...shareCode('4DL 4DP', 162_000),
    '4DR': 187_000,
    ...shareCode('4DS 4DT', 195_000),
    ...shareCode('6DH 6DK 6DP', 236_000),
    ...shareCode('6DC 6DL', 239_000),
    ...shareCode('6DE 6DT', 272_000),
    ...shareCode('6DR 6DS', 278_000),
    '8DP': 329_000,
    '8DS': 375_000,
  },
  factorsByRefrigerant: {
    'R-404A': { [-25]: 0.39, [-10]: 0.51, 0: 0.7, 20: 1 },
    'R-507A': { [-25]: 0.4, [-10]: 0.52, 0: 0.72, 20: 1.03 },
    'R-502': { [-25]: 0.38, [-10]: 0.45, 0: 0.71, 20: 1.02 },
    'R-22': { [-25]: 0.33, [-10]: 0.47, 0: 0.68, 20: 1, 45: 1.72 },
    'R-407A': { [-25]: 0.31, [-10]: 0.44, 20: 0.97, 45: 1.72 },
    'R-407C': { [-25]: 0.28, [-10]: 0.4, 20: 0.93, 45: 1.67 },
    'R-134a': { 20: 0.61, 45: 1 },
    'R-12': { 20: 0.61, 45: 0.95 },
  },
};

const COPELAMETIC: BodyLine = {
  referenceCapacitiesBtuh: {
    HAF: 2_560,
    HAG: 3_170,
    HAJ: 3_800,
    HAT: 6_000,
    KAN: 4_900,
    KAE: 6_200,
    KAR: 7_200,
    KAM: 8_100,
    KAG: 8_900,
    KAJ: 10_700,
    KAK: 12_200,
    KAA: 12_700,
    KAL: 15_600,
    KAT: 18_700,
    EAD: 18_500,
    EAB: 18_900,
    EAV: 21_200,
    EAL: 25_700,
    ERA: 11_000,
    ERC: 15_100,
    ERJ: 20_000,
    ERF: 22_500,
    '3AB': 24_600,
    '3AJ': 26_800,
    '3AH': 34_400,
    '3RA': 26_000,
    '3RK': 29_800,
    ...shareCode('MRA MRF', 47_500),
    MRH: 51_000,
    MRB: 58_900,
    '9RA': 59_700,
    '9RJ': 69_200,
    '9RC': 71_000,
    '9RB': 80_000,
    '9RS': 95_000,
    '4RE': 118_000,
    '4RK': 147_000,
    '4RR': 175_000,
    '6RN': 178_000,
    '6RP': 225_000,
    '6RS': 246_000,
  },
  factorsByRefrigerant: {
    'R-404A': { [-25]: 0.33, [-10]: 0.43, 0: 0.69, 20: 1 },
    'R-507A': { [-25]: 0.34, [-10]: 0.44, 0: 0.71, 20: 1.03 },
    'R-502': { [-25]: 0.36, [-10]: 0.43, 0: 0.68, 20: 1 },
    'R-22': { [-25]: 0.3, [-10]: 0.43, 0: 0.64, 20: 1, 45: 1.69 },
    'R-12': { [-25]: 0.19, [-10]: 0.26, 0: 0.39, 20: 0.61, 45: 1.01 },
  },
};

export const BODY_LINES: readonly BodyLine[] = [DISCUS, COPELAMETIC];
