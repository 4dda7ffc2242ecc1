import { sortBy, uniqBy } from 'es-toolkit';
import { STANDARD_SUPPLIES } from '../attributes/duty';
import { findMainRating, listRetrofitRatings, type Rating } from '../attributes/ratings';
import { COMPRESSOR_REFRIGERANTS } from '../attributes/refrigerantGroups';
import type { SizeFilter } from '../catalog/compressorCatalog';
import { getDutyKey } from '../catalog/searchKeys';
import type { Scenario } from '../plan/scenario';
import type { Assessment } from './assessment';
import { isSupplyExclusion } from './compatibility';

const NEAREST_SIZE_COUNT = 4;
/** How many sizes to read on each side of the required capacity. */
const SIZE_COUNTS = { ownDuty: 8, otherDuty: 1 };
/** How far to search, as a factor of the required capacity. The second range applies when the first finds nothing. */
export const SIZE_SEARCH_RANGES = [
  { ownDuty: 4, otherDuty: 1.25 },
  { ownDuty: 1000, otherDuty: 1000 },
];
/** Spans the two freezer rating points, −25 and −10 °F. */
const OTHER_CONDITION_RANGE_F = 15;

function findRequiredRating({ original, duty: { refrigerant, application } }: Scenario): Rating | undefined {
  if (!refrigerant) return undefined;
  const ratings = [...original.ratings, ...listRetrofitRatings(original.ratings, refrigerant, application)];
  return findMainRating(ratings, refrigerant, application);
}

/** Selects other sizes for the duty of `scenario`, and its own size on another refrigerant or supply. */
export function listSizeFilters(
  scenario: Scenario,
  searchRange: (typeof SIZE_SEARCH_RANGES)[number],
): SizeFilter[] {
  const { refrigerant, application, voltage, phase } = scenario.duty;
  const { capacityBtuh, evaporatingTempF = null } = findRequiredRating(scenario) ?? {};
  if (!refrigerant || !voltage || !phase || !capacityBtuh || evaporatingTempF === null) return [];
  const createFilter = (dutyKey: string, scope: keyof typeof SIZE_COUNTS = 'otherDuty'): SizeFilter => ({
    dutyKey,
    application,
    minTempF: evaporatingTempF,
    maxTempF: evaporatingTempF,
    minBtuh: capacityBtuh / searchRange[scope],
    maxBtuh: capacityBtuh * searchRange[scope],
    targetBtuh: capacityBtuh,
    limit: SIZE_COUNTS[scope],
  });
  const ownFilter = createFilter(getDutyKey(refrigerant, { voltage, phase }), 'ownDuty');
  const filters = [
    ownFilter,
    ...COMPRESSOR_REFRIGERANTS.map((name) => createFilter(getDutyKey(name, { voltage, phase }))),
    ...STANDARD_SUPPLIES.map((supply) => createFilter(getDutyKey(refrigerant, supply))),
  ];
  return [
    ...uniqBy(filters, (filter) => filter.dutyKey),
    {
      ...ownFilter,
      minTempF: evaporatingTempF - OTHER_CONDITION_RANGE_F,
      maxTempF: evaporatingTempF + OTHER_CONDITION_RANGE_F,
    },
  ];
}

/** Returns the rating that stands for a ruled-out compressor: on the system's refrigerant, else on its own. */
export function findShownRating({ duty }: Scenario, { entry }: Assessment): Rating | undefined {
  const { ratings } = entry.profile;
  const dutyRatings = ratings.filter((rating) => rating.application === duty.application);
  const refrigerant = ratings.some((rating) => rating.refrigerant === duty.refrigerant)
    ? duty.refrigerant
    : ((dutyRatings[0] ?? ratings[0])?.refrigerant ?? null);
  return (
    findMainRating(ratings, refrigerant, duty.application) ??
    ratings.find((rating) => rating.refrigerant === refrigerant)
  );
}

/** Picks those of `rejections` that are nearest in size, the ones for the system's refrigerant and supply first. */
export function selectNearestSizes(scenario: Scenario, rejections: readonly Assessment[]): Assessment[] {
  const requiredBtuh = findRequiredRating(scenario)?.capacityBtuh;
  if (!requiredBtuh) return [];
  const sizes = rejections.flatMap((assessment) => {
    const { entry, exclusions, capacity } = assessment;
    const rating = findShownRating(scenario, assessment);
    const ratio = capacity
      ? capacity.replacementBtuh / capacity.originalBtuh
      : rating?.application === scenario.duty.application && Number(rating.capacityBtuh) / requiredBtuh;
    if (!ratio || !entry.isOffered) return [];
    return {
      assessment,
      isOtherSupply: exclusions.some(isSupplyExclusion),
      isOtherRefrigerant: exclusions.some(({ rule }) => rule === 'refrigerant'),
      isIncomparable: !capacity,
      gap: Math.abs(ratio - 1),
      partNo: entry.partNo,
    };
  });
  const sortedAssessments = sortBy(sizes, [
    'isOtherSupply',
    'isOtherRefrigerant',
    'isIncomparable',
    'gap',
    'partNo',
  ]).map((size) => size.assessment);
  return uniqBy(sortedAssessments, ({ entry }) => entry.profile.frameKey).slice(0, NEAREST_SIZE_COUNT);
}
