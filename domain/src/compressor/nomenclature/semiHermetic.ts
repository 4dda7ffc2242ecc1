import { normalizePartNumber } from '../../catalog/partNumber';
import type { DecodedModel } from '../decodedModel';

/** Cylinder count, D, displacement, variant, then a capacity (`R10M`) or the earlier horsepower (`030E`). */
const DISCUS_PATTERN = /^[23468]D[A-Z]([A-Z0-9])(?:[FRS]\d\d[KM]|\d{3}[\dEL])/;

/** Copelametic: family, cooling, displacement, variant, horsepower and electrical code, as in `NRD1-032E-TFC`. */
const COPELAMETIC_PATTERN = /^[EHKLMN3469][ARTW][A-Z][A-Z0-9]\d{3}[\dAEL][CFIT][AFS][A-Z]/;

/** Returns what the number of a Copeland semi-hermetic states, or null for any other model. These decode no further. */
export function classifySemiHermeticModel(
  model: string,
): Pick<DecodedModel, 'brand' | 'type' | 'modulation'> | null {
  const key = normalizePartNumber(model);
  const discusVariant = DISCUS_PATTERN.exec(key)?.[1];
  if (!discusVariant && !COPELAMETIC_PATTERN.test(key)) return null;
  return { brand: 'Copeland', type: 'semi_hermetic', modulation: discusVariant === 'D' ? 'digital' : null };
}
