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

/** A capacity that a model number encodes, and its condition. */
export interface NominalRating {
  capacityBtuh: number;
  refrigerant: string;
  application: CompressorApplication;
  evaporatingTempF: number;
  condensingTempF: number | null;
}

/** What a model number alone says about a compressor. Null or an empty array means that it does not say. */
export interface DecodedModel {
  brand: string;
  /**
   * The maker's spelling, with its suffix when one was given: `ZP31K5E-PFV-830`. It omits what a distributor
   * appends, such as Embraco's voltage digit and Bristol's `-R`.
   */
  model: string;
  /** Identifies the model up to its electrical code: `ZP31K5E`. Voltage variants share it. */
  frameKey: string;
  /**
   * Identifies frame and motor, without any suffix: `ZP31K5EPFV`, `NEK6213GK2`. Spellings of one compressor,
   * such as `MTZ160-4` and `MTZ160HW4VE`, share it.
   */
  modelKey: string;
  suffix: string | null;
  family: string;
  /** Shared by the models that a maker builds as one line: `Copeland ZR` for ZR32K3 and ZR32K5E, `Danfoss MT` for MT and MTZ. */
  familyKey: string;
  /**
   * The body of a semi-hermetic, which fixes its displacement: `3DB` for `3DB3-0750` and `3DB3F33KE`. A body is built
   * with several motors and for several applications, so models that share it are not equivalent.
   */
  bodyKey: string | null;
  type: CompressorType;
  /** Two compressors piped as one assembly. The capacity is that of both. */
  isTandem: boolean;
  /** A code of the model is in no table, so the facts that it would state are missing. */
  isPartial: boolean;
  /** Canonical names, such as `R-410A`, of every refrigerant that the model can run on. */
  refrigerants: string[];
  applications: CompressorApplication[];
  /** Several 60 Hz entries mean a dual-voltage motor. */
  supplies: PowerSupply[];
  /** Also known for some models without `supplies`: `ZP31K5E-TF`, `TAJ4519Z`. */
  phase: Phase | null;
  /** The capacity that the number encodes, at the family's rating point. */
  nominalRating: NominalRating | null;
  /**
   * What the number implies on another of `refrigerants`, or in an application that is not the family's usual one:
   * RS40C1E on R-134a, or a ZF freezer scroll in a cooler.
   */
  alternateRatings: NominalRating[];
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

export interface ModelParseOptions {
  /** The user confirmed the spelling, so nothing is repaired, and a code that is in no table states no facts. */
  isAsTyped?: boolean;
  /** The refrigerant that the user stated. It limits repairs, and takes precedence over one in the text. */
  refrigerant?: string;
}

export type ModelParseResult =
  /** The input is read as typed. It may lack its electrical code, and then `supplies` is empty. */
  | { status: 'decoded'; decoded: DecodedModel }
  /** One repair makes the input valid, and it decides none of voltage, refrigerant and capacity. */
  | { status: 'repaired'; decoded: DecodedModel }
  /** The user must choose: a repair would decide voltage, refrigerant or capacity, or several codes fit. */
  | { status: 'ambiguous'; candidates: DecodedModel[] }
  | { status: 'unrecognized' };

/** What the entry screen shows while a model number is being typed. */
export interface PartialModelDescription {
  brand: string;
  /** `Copeland scroll, about 2.5 ton`. */
  summary: string;
  /** The meaning of an unfinished last segment may be empty. */
  segments: ModelSegment[];
  /** The next required field, such as `Motor, voltage`. Null when the model is complete. */
  expectedNext: string | null;
  /** Complete models that continue the input, common ones first: `ZP31K5E-PFV`, `208-230 V · 1 ph`. */
  completions: { model: string; summary: string }[];
}
