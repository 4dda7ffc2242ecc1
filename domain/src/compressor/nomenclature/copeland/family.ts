import { UNCONFIRMED_REFRIGERANT, defineRefrigerantCode } from '../fields';
import type { FieldCode, ModelFacts } from '../modelFormat';

/** Valid capacities, the electrical codes to suggest for them, and their series when only some exist. */
export type CapacityRange = [
  minimumBtuh: number,
  maximumBtuh: number,
  commonElectricalCodes: string,
  seriesCharacters?: string,
];

/** A family whose models have the layout of `ZP31K5E-PFV-830`. */
export interface CopelandFamily extends FieldCode {
  design: 'scroll' | 'reciprocating';
  /** The valid capacity multipliers; the first applies when the input stops after the digits. */
  multipliers: string;
  /** Several multipliers are common, so digits alone state no capacity. */
  requiresMultiplier?: boolean;
  /** Sizes and series to suggest in a repair. Others decode too. */
  commonSizes?: string;
  commonSeries: string;
  ranges: CapacityRange[];
  oilCodes: Record<string, FieldCode>;
  /** What holds for a model without an oil letter, where the family's facts are those of a model with one. */
  mineralOilFacts?: ModelFacts;
  /** Series that state more than a design generation. */
  seriesCodes?: Record<string, FieldCode>;
  /** No source gives the refrigerant and the condition at which the number is rated, so it yields no capacity. */
  hasUnknownRating?: boolean;
}

export const PROPANE_OIL = defineRefrigerantCode('R-290', {
  oil: null,
  alternateDuties: [],
  ...UNCONFIRMED_REFRIGERANT,
});
