import { uniqBy } from 'es-toolkit';
import { normalizePartNumber } from '../../../catalog/partNumber';
import type { ProductSummary } from '../../../schemas';
import type { DecodedModel } from '../../decodedModel';
import { decodeExactModel, parseCompressorModel } from '../../parser';
import { buildCompressorProfile, type CompressorProfile } from '../attributes/profile';
import { UNKNOWN_CAPACITY } from '../attributes/ratings';
import { type ProductSpecs, readSpec } from '../attributes/specs';
import type { ProductNumber } from '../catalog/compressorCatalog';
import { getOnlyItem } from '../getOnlyItem';
import { isNumberKey } from './nearMiss';
import { listNonRatingWords, readStatedFacts } from './statedFacts';

export interface PlainPart extends Pick<
  ProductSummary,
  'id' | 'kind' | 'partNo' | 'brand' | 'description' | 'category'
> {
  specs: ProductSpecs;
  /** `mfg_part_no` and the aliases of type `manufacturer`. */
  manufacturerNumbers: string[];
  otherAliases: string[];
}

/** Words that make "compressor" the subject of an accessory: `Compressor sound blanket`, `Plug for compressor`. */
const ACCESSORY_PATTERN = new RegExp(
  `\\b(${[
    'for|fits|kit|unit|air|tool|tester|analyzer|saver|start|starter|control|board|drive|module|sensor|switch|timer',
    'capacitor|contactor|relay|overload|protector|thermostat|plug|harness|cable|cord|wire|lead|terminal|solenoid|coil',
    'heater|blanket|cover|jacket|mount|mounting|grommet|bracket|base|pad|plate|valve|gasket|seal|adapter|fitting',
    'compressor oil|oil,? compressor|lubricant|gal|gallon|qt|quart|filter|drier|fan|unloader|muffler|tote|handle',
  ].join('|')})s?\\b`,
  'i',
);

function decodeText(text: string): DecodedModel | null {
  const parsed = parseCompressorModel(text);
  return parsed.status === 'decoded' && !parsed.decoded.isPartial ? parsed.decoded : null;
}

function buildDescribedProfile({ partNo, brand, description }: PlainPart): CompressorProfile {
  const { voltages, phases, refrigerants, is50HzOnly } = readStatedFacts(description);
  const data = {
    model: partNo,
    brand,
    voltage: getOnlyItem(voltages),
    phase: getOnlyItem(phases),
    frequenciesHz: is50HzOnly ? [50] : null,
    ratings: refrigerants.map((refrigerant) => ({ refrigerant, application: null, ...UNKNOWN_CAPACITY })),
  };
  return { ...buildCompressorProfile(data, null), isFromDescription: true };
}

/** Returns the profile of a product that has no compressor row, or null when it is no compressor. */
export function buildPlainPartProfile(part: PlainPart): CompressorProfile | null {
  const { brand, description } = part;
  const isDeclared = part.kind === 'compressor' || part.category === 'compressor';
  const isDescribed = /\bcompressor\b/i.test(description) && !ACCESSORY_PATTERN.test(description);
  const decodedNumber = [part.partNo, ...part.manufacturerNumbers].map(decodeExactModel).find(
    // A short part number can fit a pattern by chance, and a condensing unit is named after its compressor.
    (decoded) =>
      decoded &&
      (isDeclared || isDescribed || (decoded.supplies.length > 0 && !/condensing unit/i.test(description))),
  );
  if (decodedNumber) return buildCompressorProfile({ model: decodedNumber.model, brand }, decodedNumber);
  if (!isDeclared && !isDescribed) return null;

  const decoded =
    decodeText(readSpec(part.specs, 'Compressor model', 'Model') || description) ?? decodeText(part.partNo);
  if (!decoded) return buildDescribedProfile(part);
  return {
    ...buildCompressorProfile({ model: decoded.model, brand }, decoded),
    isFromDescription: !isDeclared,
  };
}

/** Lists the aliases of `part` and the numbers in its description, except those that repeat its own. */
export function listProductNumbers(part: PlainPart, { model }: CompressorProfile): ProductNumber[] {
  const ownKeys = [part.partNo, model].map(normalizePartNumber);
  const aliases = [...part.manufacturerNumbers, ...part.otherAliases];
  const describedNumbers = listNonRatingWords(part.description).filter((word) => {
    const key = normalizePartNumber(word);
    return isNumberKey(key) && !ownKeys.some((ownKey) => ownKey.startsWith(key));
  });
  return uniqBy([...aliases, ...describedNumbers], normalizePartNumber)
    .filter((number) => !ownKeys.includes(normalizePartNumber(number)))
    .map((number) => ({ productId: part.id, number, isAlias: aliases.includes(number) }));
}
