import type { DecodedModel, NominalRating } from '../decodedModel';

/** A refrigerant and condition at which a family delivers `capacityFactor` times the capacity in its number. */
export interface AlternateDuty extends Omit<NominalRating, 'capacityBtuh'> {
  capacityFactor: number;
}

/** What a code states. A later field overrides an earlier one; `unconfirmedFacts` accumulate. */
export interface ModelFacts extends Partial<
  Pick<
    DecodedModel,
    | 'type'
    | 'isTandem'
    | 'refrigerants'
    | 'applications'
    | 'supplies'
    | 'phase'
    | 'ratingPoint'
    | 'modulation'
    | 'startingTorque'
    | 'heatPumpRated'
    | 'usesRunCapacitor'
    | 'oil'
    | 'unconfirmedFacts'
  >
> {
  /** Nominal capacity at `ratingPoint`, for the first entries of `refrigerants` and `applications`. */
  capacityBtuh?: number;
  /** Only those on one of `refrigerants` apply. */
  alternateDuties?: AlternateDuty[];
  /** The name that several families share in `familyKey`: `MT` for MT and MTZ. */
  familyGroup?: string;
}

/** One valid value of a field. */
export interface FieldCode extends ModelFacts {
  /** Shown under the segment; at most two short lines. */
  meaning: string;
  /** The canonical spelling, when it has punctuation: `7.5`. */
  spelling?: string;
  /** Replaces the text in `frameKey` and `modelKey`, so that two spellings share one key. */
  keyText?: string;
  /** A shortened code that no other field may follow: the `22` of `ZR22`. */
  isTerminal?: boolean;
  /** The code is accepted as typed, but a repair never guesses one of its characters. */
  isRare?: boolean;
  /** A plausible code whose meaning no source gives. */
  isUnlisted?: boolean;
  /** The code is valid only when the rest of the input, without separators, matches. */
  followedBy?: RegExp;
}

export interface FieldOptions {
  /** Tells the user what to type next. */
  label: string;
  /** `frame` and `electrical` fields form the model key; `suffix` fields do not. */
  role: 'frame' | 'electrical' | 'suffix';
  /** A `usual` field may be absent, but repairs and completions include it. */
  presence: 'required' | 'usual' | 'optional';
  /** Whether the field sets voltage, refrigerant or capacity, so that the user must confirm its repair. */
  isCritical: boolean;
  /** The codes to suggest, most common first. Other valid codes still decode. */
  commonCodes?: string[];
  /** The canonical spelling has a hyphen before this field when the text before it matches. */
  hyphenAfter?: RegExp;
  /** For a last frame field with one possible code: the keys have this text even when the input omits it. */
  impliedKeyText?: string;
  /** What a complete frame states by omitting this field: a ZB without its oil letter is an R-22 model. */
  omittedFacts?: ModelFacts;
  /** An addition by a distributor or an equipment maker, which the canonical spelling omits. */
  isAnnotation?: boolean;
}

export interface ModelField extends FieldOptions {
  /** Returns the accepted texts, each as a sequence of character sets. */
  listShapes: () => string[][];
  /** Returns null when `text` has an accepted shape and is still invalid, such as a size out of range. */
  decodeText: (text: string) => FieldCode | null;
}

/** The grammar of one family of model numbers. The first field names the family. */
export interface FormatDefinition {
  type: DecodedModel['type'];
  fields: ModelField[];
  /** How many leading fields identify a truncated model, such as `ZR22`. */
  minimumFieldCount: number;
  /** How many leading fields form `bodyKey`. */
  bodyFieldCount?: number;
  /**
   * The fields accept so many texts that being one edit away from a model proves nothing. Such a model is repaired
   * only for lookalikes, and an optional field is never taken from the next word.
   */
  isPermissive?: boolean;
  /** Without the brand's name in the input, such a number is another maker's or no model at all. */
  requiresBrandName?: boolean;
}

export interface ModelFormat extends FormatDefinition {
  brand: string;
}

/** One maker's model numbers. */
export interface BrandNomenclature {
  name: string;
  /** Other single words that name the maker on plates and in listings, in lower case. */
  aliases: string[];
  /** The maker also builds units around other makers' compressors. */
  isEquipmentMaker?: boolean;
  /** Called on the first decode, so that loading the app builds no table. */
  defineFormats: () => FormatDefinition[];
}
