import { uniq } from 'es-toolkit';
import type { DecodedModel } from '../../decodedModel';
import { decodeExactModel } from '../../parser';
import {
  buildCompressorProfile,
  type CatalogEntry,
  completesModel,
  type CompressorProfile,
} from '../attributes/profile';
import type { SourceRecords } from '../catalog/compressorCatalog';

/** The old compressor, as far as the input identifies it. */
export interface CrossRefSource {
  /**
   * `listed`: only a list of replacements names it. `unknown`: its number says nothing, so the user describes it.
   * `specs`: the user gave no number.
   */
  kind: 'model' | 'listed' | 'unknown' | 'specs';
  /** What the input itself says: the decoded model, or the catalog row of a part number. */
  plate: CompressorProfile;
  decoded: DecodedModel | null;
  /** The catalog's products of the same frame, or that complete a truncated one; a typed part number first. */
  frameEntries: CatalogEntry[];
  /** The models of the same frame that have ratings and no product. */
  ratedModels: CompressorProfile[];
  /** The typed number, when the rest describes the only replacement that is listed for it. */
  listedNumber?: string;
}

function selectFrame(
  frameKey: string,
  { entries, ratedModels }: SourceRecords,
): Pick<CrossRefSource, 'frameEntries' | 'ratedModels'> {
  return {
    frameEntries: entries.filter(({ profile }) => profile.frameKey === frameKey),
    ratedModels: ratedModels.filter((profile) => profile.frameKey === frameKey),
  };
}

export function createDecodedSource(decoded: DecodedModel, records: SourceRecords): CrossRefSource {
  const plate = buildCompressorProfile({ model: decoded.model }, decoded);
  const source: CrossRefSource = { kind: 'model', plate, decoded, ...selectFrame(decoded.frameKey, records) };
  if (source.frameEntries.length + source.ratedModels.length > 0) return source;
  return { ...source, frameEntries: records.entries.filter(({ profile }) => completesModel(profile, plate)) };
}

/** Creates the source for a product or rated model, which the user typed as `key`. */
export function createCatalogSource(
  row: CatalogEntry | Pick<CatalogEntry, 'profile'>,
  key: string,
  records: SourceRecords,
): CrossRefSource {
  const { profile } = row;
  // A model without an electrical code leaves the voltage open, even where the catalog stocks only one.
  const isVoltageOpen = !profile.hasElectricalCode && key === profile.modelKey;
  const decoded = decodeExactModel(profile.model);
  const { frameEntries, ratedModels } = selectFrame(profile.frameKey, records);
  const source: CrossRefSource = {
    kind: profile.isFromDescription && !profile.familyKey ? 'unknown' : 'model',
    plate: { ...profile, model: decoded?.model ?? profile.model },
    decoded,
    frameEntries: 'productId' in row ? uniq([row, ...frameEntries]) : frameEntries,
    ratedModels,
  };
  return isVoltageOpen ? removeSupply(source) : source;
}

export function createUndecodedSource(
  kind: Exclude<CrossRefSource['kind'], 'model'>,
  model: string,
): CrossRefSource {
  return {
    kind,
    plate: buildCompressorProfile({ model }, null),
    decoded: null,
    frameEntries: [],
    ratedModels: [],
  };
}

/** Returns `source` as its frame alone, which equals each of its voltage variants. */
export function removeSupply(source: CrossRefSource): CrossRefSource {
  const { partialSupply, ...plate } = source.plate;
  return { ...source, plate: { ...plate, modelKey: plate.frameKey, hasElectricalCode: false, supplies: [] } };
}

/** Returns `source` without its refrigerants and the capacities that hold only on those. */
export function removeRatings(source: CrossRefSource): CrossRefSource {
  const plate = { ...source.plate, ratings: [], hasCatalogRatings: false };
  return { ...source, plate, decoded: null, frameEntries: [], ratedModels: [] };
}
