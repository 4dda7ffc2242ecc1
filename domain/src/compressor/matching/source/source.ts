import { uniqBy } from 'es-toolkit';
import type { DecodedModel } from '../../decodedModel';
import { agreesWithSupply, type Duty, preferFrequency } from '../attributes/duty';
import {
  buildCompressorProfile,
  type CatalogEntry,
  completesModel,
  type CompressorProfile,
  type InstallationData,
  isIdenticalModel,
  isSameModel,
} from '../attributes/profile';
import { listDecodedRatings, type Rating } from '../attributes/ratings';

/** The old compressor, as far as the input identifies it. */
export interface CrossRefSource {
  /** `listed`: only a published list names it. `specs`: the user described it. */
  kind: 'model' | 'listed' | 'specs';
  /** What the input itself says: the decoded model, or the catalog row of a part number. */
  plate: CompressorProfile;
  decoded: DecodedModel | null;
  /** The catalog's products of the same frame, or that complete a truncated one; a typed part number first. */
  frameEntries: CatalogEntry[];
}

const SUFFIX_DEPENDENT_FIELDS = ['suctionIn', 'dischargeIn', 'connection'] as const;

export function createDecodedSource(decoded: DecodedModel, entries: readonly CatalogEntry[]): CrossRefSource {
  const plate = buildCompressorProfile({ model: decoded.model }, decoded);
  const exactEntries = entries.filter(({ profile }) => profile.frameKey === decoded.frameKey);
  const frameEntries =
    exactEntries.length > 0 ? exactEntries : entries.filter(({ profile }) => completesModel(profile, plate));
  return { kind: 'model', plate, decoded, frameEntries };
}

export function createUndecodedSource(kind: 'listed' | 'specs', model: string): CrossRefSource {
  return { kind, plate: buildCompressorProfile({ model }, null), decoded: null, frameEntries: [] };
}

/** Returns the catalog's products of the source's own model on `supply`, the closest first. */
export function listOriginalEntries(
  { plate, frameEntries }: CrossRefSource,
  supply: Partial<Duty> = {},
): CatalogEntry[] {
  // A catalog row with the same electrical code outranks an unconfirmed reading of that code.
  const isPlateDecisive = plate.supplies.length > 0 && (plate.isSupplyConfirmed || !plate.hasElectricalCode);
  const supplies = isPlateDecisive && !supply.voltage ? preferFrequency(plate.supplies) : [supply];
  const runsOnSupply = ({ supplies: ownSupplies }: CompressorProfile): boolean =>
    ownSupplies.length === 0 ||
    preferFrequency(ownSupplies).some((own) => supplies.some((stated) => agreesWithSupply(own, stated)));
  const rankEntry = ({ profile }: CatalogEntry): number => Number(!isIdenticalModel(plate, profile));
  return frameEntries
    .filter(({ profile }) => isSameModel(plate, profile) && runsOnSupply(profile))
    .sort((left, right) => rankEntry(left) - rankEntry(right));
}

/** Keeps, for each refrigerant and application, the ratings of the first list that has any. */
function mergeRatings(ratingLists: readonly Rating[][]): Rating[] {
  return ratingLists.reduce((merged, ratings) => {
    const isNew = (rating: Rating): boolean =>
      !merged.some(
        (known) => known.refrigerant === rating.refrigerant && known.application === rating.application,
      );
    return [...merged, ...ratings.filter(isNew)];
  }, []);
}

/** Published ratings come first; the model number adds the refrigerants and applications that they omit. */
function collectRatings({ plate, decoded }: CrossRefSource, rows: readonly CompressorProfile[]): Rating[] {
  const published = mergeRatings(rows.map((row) => row.ratings));
  if (published.length === 0) return plate.ratings;
  const nominal = decoded ? listDecodedRatings(decoded) : [];
  if (published.every((rating) => rating.capacityBtuh === null)) return mergeRatings([nominal, published]);
  // Where a family's refrigerant varies by model, the number may encode a capacity on another one.
  const isNominalApplicable = published.some(
    (rating) => rating.refrigerant === decoded?.nominalRating?.refrigerant,
  );
  return mergeRatings([
    published,
    isNominalApplicable ? nominal : nominal.map((rating) => ({ ...rating, capacityBtuh: null })),
  ]);
}

/** The suffix selects the connections, so rows with other suffixes do not say which the original has. */
function clearUncertainConnections(
  { plate }: CrossRefSource,
  rows: readonly CompressorProfile[],
): Partial<InstallationData> {
  if (rows[0] && isIdenticalModel(plate, rows[0])) return {};
  const uncertainFields = SUFFIX_DEPENDENT_FIELDS.filter(
    (field) => plate.suffix || uniqBy(rows, (row) => row[field]).length > 1,
  );
  return Object.fromEntries(uncertainFields.map((field) => [field, null]));
}

/**
 * Combines the plate with the catalog rows of the same model on `supply`. Without such a row, the ratings come from
 * another voltage of the same frame, and last from the model number.
 */
export function buildOriginalProfile(source: CrossRefSource, supply?: Partial<Duty>): CompressorProfile {
  const { plate } = source;
  const listRows = (entries: CatalogEntry[]): CompressorProfile[] =>
    entries.map((entry) => entry.profile).filter((profile) => profile.hasCatalogRatings);
  const rows = listRows(listOriginalEntries(source, supply));
  const [closestRow] = rows;
  const ratedRows = closestRow ? rows : listRows(source.frameEntries);
  const hasRowSupply = plate.supplies.length > 0 || plate.hasElectricalCode;
  const supplyOwner = hasRowSupply && closestRow?.supplies.length ? closestRow : plate;
  return {
    ...(closestRow ?? plate),
    ...clearUncertainConnections(source, rows),
    model: plate.model,
    modelKey: plate.modelKey,
    suffix: plate.suffix,
    hasElectricalCode: plate.hasElectricalCode,
    supplies: supplyOwner.supplies,
    isSupplyConfirmed: supplyOwner.isSupplyConfirmed,
    // The characters that a truncated model lacks may name another refrigerant than the catalog's.
    isRefrigerantConfirmed:
      (plate.isRefrigerantConfirmed && plate.ratings.length > 0) ||
      ratedRows.some((row) => row.frameKey === plate.frameKey),
    ratings: collectRatings(source, ratedRows),
  };
}

/** A model that is cut off before its refrigerant code is another compressor on each refrigerant. */
export function restrictToRefrigerant(
  { plate }: CrossRefSource,
  original: CompressorProfile,
  refrigerant: string | null,
): CompressorProfile {
  if (plate.ratings.length > 0) return original;
  return { ...original, ratings: original.ratings.filter((rating) => rating.refrigerant === refrigerant) };
}
