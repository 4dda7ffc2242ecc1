import { uniqBy } from 'es-toolkit';
import type { DecodedModel } from '../../decodedModel';
import { listDecodedRatings } from '../attributes/buildRatings';
import { agreesWithSupply, type Duty, MAINS_FREQUENCY_HZ, preferFrequency } from '../attributes/duty';
import {
  type CatalogEntry,
  type CompressorProfile,
  type InstallationData,
  isIdenticalModel,
  isSameModel,
} from '../attributes/profile';
import { findMainRating, type Rating } from '../attributes/ratings';
import type { CrossRefSource } from './source';

const SUFFIX_DEPENDENT_FIELDS = ['suctionIn', 'dischargeIn', 'connection'] as const;

/** Returns those of `rows` that are the model of `plate` on `supply`, the closest first. */
function listOriginalRows<Row extends Pick<CatalogEntry, 'profile'>>(
  plate: CompressorProfile,
  rows: readonly Row[],
  supply: Partial<Duty>,
): Row[] {
  // A catalog row with the same electrical code outranks an unconfirmed reading of that code.
  const isPlateDecisive = plate.supplies.length > 0 && (plate.isSupplyConfirmed || !plate.hasElectricalCode);
  const supplies = isPlateDecisive && !supply.voltage ? preferFrequency(plate.supplies) : [supply];
  const runsOnSupply = ({ supplies: ownSupplies }: CompressorProfile): boolean =>
    ownSupplies.length === 0 ||
    preferFrequency(ownSupplies).some((ownSupply) =>
      supplies.some((statedSupply) => agreesWithSupply(ownSupply, statedSupply)),
    );
  const rankRow = ({ profile }: Row): number => Number(!isIdenticalModel(plate, profile));
  return rows
    .filter(({ profile }) => isSameModel(plate, profile) && runsOnSupply(profile))
    .sort((left, right) => rankRow(left) - rankRow(right));
}

/** Returns the catalog's products of the source's own model on `supply`, the closest first. */
export function listOriginalEntries(source: CrossRefSource, supply: Partial<Duty> = {}): CatalogEntry[] {
  return listOriginalRows(source.plate, source.frameEntries, supply);
}

/**
 * Returns the rated ones of `rows` that are the model of `plate` on `supply`, and those that size it: the same, else
 * the other voltages at its frequency. A motor turns a sixth slower at 50 Hz than at 60 Hz.
 */
function selectRatedRows(
  plate: CompressorProfile,
  rows: readonly Pick<CatalogEntry, 'profile'>[],
  supply: Partial<Duty>,
): { ownRows: CompressorProfile[]; sizingRows: CompressorProfile[] } {
  const ratedRows = rows.filter(({ profile }) => profile.hasCatalogRatings);
  const ownRows = listOriginalRows(plate, ratedRows, supply).map((row) => row.profile);
  const sharesFrequency = ({ supplies }: CompressorProfile): boolean =>
    !supply.frequencyHz ||
    (preferFrequency(supplies)[0]?.frequencyHz ?? MAINS_FREQUENCY_HZ) === supply.frequencyHz;
  return {
    ownRows,
    sizingRows: ownRows.length > 0 ? ownRows : ratedRows.map((row) => row.profile).filter(sharesFrequency),
  };
}

/** Keeps, for each refrigerant and application, the ratings of the first list that has any. */
function mergeRatings(ratingLists: readonly Rating[][]): Rating[] {
  return ratingLists.reduce((mergedRatings, ratings) => {
    const isNew = (rating: Rating): boolean =>
      !mergedRatings.some(
        (knownRating) =>
          knownRating.refrigerant === rating.refrigerant && knownRating.application === rating.application,
      );
    return [...mergedRatings, ...ratings.filter(isNew)];
  }, []);
}

/** Adds the maps of `ratedModels` to the catalog's `ratings`, and their points for a duty that has no capacity there. */
function addModelRatings(
  ratings: Rating[],
  ratedModels: readonly CompressorProfile[],
  decoded: DecodedModel | null,
): Rating[] {
  // Makers file the ratings of an A/C compressor under high temperature.
  const isAcOnly = decoded?.applications.includes('ac') && !decoded.applications.includes('high');
  const modelRatings = mergeRatings(ratedModels.map((row) => row.ratings)).map((rating): Rating =>
    isAcOnly && rating.application === 'high' ? { ...rating, application: 'ac' } : rating,
  );
  const isNeeded = ({ map, refrigerant, application }: Rating): boolean =>
    Boolean(map) || !findMainRating(ratings, refrigerant, application);
  return [...ratings, ...modelRatings.filter(isNeeded)];
}

/** Published ratings come first; the model number adds the refrigerants and applications that they omit. */
function addDecodedRatings({ plate, decoded }: CrossRefSource, publishedRatings: Rating[]): Rating[] {
  if (publishedRatings.length === 0) return plate.ratings;
  const nominalRatings = decoded ? listDecodedRatings(decoded) : [];
  if (publishedRatings.every((rating) => rating.capacityBtuh === null))
    return mergeRatings([nominalRatings, publishedRatings]);
  // Where a family's refrigerant varies by model, the number may encode a capacity on another one.
  const isNominalApplicable = publishedRatings.some(
    (rating) => rating.refrigerant === decoded?.nominalRating?.refrigerant,
  );
  return mergeRatings([
    publishedRatings,
    isNominalApplicable
      ? nominalRatings
      : nominalRatings.map((rating) => ({ ...rating, capacityBtuh: null })),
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
export function buildOriginalProfile(source: CrossRefSource, supply: Partial<Duty> = {}): CompressorProfile {
  const { plate } = source;
  const products = selectRatedRows(plate, source.frameEntries, supply);
  const ratedModels = selectRatedRows(
    plate,
    source.ratedModels.map((profile) => ({ profile })),
    supply,
  );
  const rows = products.ownRows.length > 0 ? products.ownRows : ratedModels.ownRows;
  const [closestRow] = rows;
  const productRatings = mergeRatings(products.sizingRows.map((row) => row.ratings));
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
    partialSupply: supplyOwner.partialSupply,
    isSupplyConfirmed: supplyOwner.isSupplyConfirmed,
    // The characters that a truncated model lacks may name another refrigerant than the catalog's.
    isRefrigerantConfirmed:
      (plate.isRefrigerantConfirmed && plate.ratings.length > 0) ||
      products.sizingRows.some((row) => row.frameKey === plate.frameKey),
    ratings: addDecodedRatings(
      source,
      addModelRatings(productRatings, ratedModels.sizingRows, source.decoded),
    ),
  };
}

/** A model that is cut off before its refrigerant code is another compressor on each refrigerant. */
export function restrictToRefrigerant(
  { plate, frameEntries }: CrossRefSource,
  original: CompressorProfile,
  refrigerant: string | null,
): CompressorProfile {
  const isTruncated = frameEntries.some(({ profile }) => profile.frameKey !== plate.frameKey);
  if (plate.ratings.length > 0 || !isTruncated) return original;
  return { ...original, ratings: original.ratings.filter((rating) => rating.refrigerant === refrigerant) };
}
