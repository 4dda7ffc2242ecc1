import type { DecodedModel } from '../decodedModel';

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
  /** A plausible code that no source lists. It is read as typed, and no repair produces it. */
  isUnlisted?: boolean;
}

export interface FieldOptions {
  /** Tells the user what to type next. */
  label: string;
  /** `frame` and `electrical` fields form the model key; `suffix` fields are always optional. */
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
  /** An addition by a distributor or an equipment maker, which the canonical spelling omits. */
  isAnnotation?: boolean;
}

export interface ModelField extends FieldOptions {
  /** The accepted texts, each as a sequence of character sets. */
  shapes: string[][];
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
}

export interface ModelFormat extends FormatDefinition {
  brand: string;
}

/** One maker's model numbers. */
export interface BrandNomenclature {
  name: string;
  /** Other single words that name the maker on plates and in listings, in lower case. */
  aliases: string[];
  /** Called on the first decode, so that loading the app builds no table. */
  defineFormats: () => FormatDefinition[];
}
