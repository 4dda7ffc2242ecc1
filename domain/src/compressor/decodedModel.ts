import type { CompressorApplication, CompressorType, Modulation, Phase } from '../schemas';

/** One electrical supply that a motor is wound for. */
export interface PowerSupply {
  /** Nominal volts, as one value or a range: `115`, `208-230`, `460`. */
  voltage: string;
  phase: Phase;
  frequencyHz: 50 | 60;
}

/** One piece of a model number and its meaning, such as `31K` and `31,000 Btu/h`. */
export interface ModelSegment {
  text: string;
  meaning: string;
}

/** What a model number alone says about a compressor. Null or an empty array means that it does not say. */
export interface DecodedModel {
  brand: string;
  /** The canonical spelling, with the suffix when one was given: `ZP31K5E-PFV-830`. */
  model: string;
  /** Letters and digits of `model` before the electrical code: `ZP31K5E`. Voltage variants share it. */
  frameKey: string;
  /** Letters and digits of `model` without its bill-of-material or OEM suffix: `ZP31K5EPFV`. */
  modelKey: string;
  suffix: string | null;
  family: string;
  type: CompressorType;
  /** Canonical names, such as `R-410A`, of every refrigerant that the model can run on. */
  refrigerants: string[];
  applications: CompressorApplication[];
  /** Several 60 Hz entries mean a dual-voltage motor. */
  supplies: PowerSupply[];
  /** The capacity that the number encodes, at the family's rating point. */
  nominalRating: {
    capacityBtuh: number;
    refrigerant: string;
    application: CompressorApplication;
    evaporatingTempF: number;
    condensingTempF: number | null;
  } | null;
  /** The condition at which the family's catalog capacities are published. */
  ratingPoint: { evaporatingTempF: number; condensingTempF: number | null } | null;
  modulation: Modulation | null;
  startingTorque: 'low' | 'high' | null;
  heatPumpRated: boolean | null;
  /** False for three-phase motors and for single-phase motors that run without one. */
  usesRunCapacitor: boolean | null;
  oil: string | null;
  /** Facts that no maker's document or catalog row confirms; the user checks them against the plate. */
  unconfirmedFacts: ('refrigerant' | 'voltage' | 'phase')[];
  segments: ModelSegment[];
}

export type ModelParseResult =
  /** The input holds a valid code. It may lack its electrical code, and then `supplies` is empty. */
  | { status: 'decoded'; decoded: DecodedModel }
  /** One repair makes the input valid, and it decides none of voltage, refrigerant and capacity. */
  | { status: 'repaired'; decoded: DecodedModel }
  /** The user must choose: a repair would decide voltage, refrigerant or capacity, or several codes fit. */
  | { status: 'ambiguous'; candidates: DecodedModel[] }
  | { status: 'unrecognized' };
