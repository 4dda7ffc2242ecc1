import { compact, uniq } from 'es-toolkit';
import type { CompressorApplication, CrossRefQuery, Measurements } from '../../../schemas';
import type { Duty } from '../attributes/duty';
import type { CompressorProfile } from '../attributes/profile';
import {
  COMPRESSOR_APPLICATIONS,
  createEnteredRating,
  hasComparableCapacity,
  listRetrofitRatings,
  type Rating,
  SIBLING_APPLICATIONS,
} from '../attributes/ratings';
import type { CandidateFilter } from '../catalog/compressorCatalog';
import { getLookalikeKey, listCapacityBoxes, widenCapacityBoxes } from '../catalog/searchKeys';
import { type CrossRefSource, restrictToRefrigerant } from '../source/source';
import type { SearchPlan } from './searchPlan';
import type { SupplyOption } from './supplyOptions';

/** One complete reading of the input. */
export interface Scenario {
  /** Includes what the user answered and measured. */
  original: CompressorProfile;
  duty: Duty;
  measurements: Measurements;
  /** The rating for the capacity that the user entered, when the matches rest on it. */
  enteredRating: Rating | null;
  listedNumber: CrossRefSource['listedNumber'];
}

const MAX_LOOKALIKE_ROWS = 12;
/** The models of one semi-hermetic body can be matches, so all of their motors and voltages are read. */
const MAX_SAME_BODY_ROWS = 60;

/** Returns the applications that the old compressor may serve on `refrigerant`. */
function listApplications(
  plan: SearchPlan,
  { original }: SupplyOption,
  refrigerant: string,
): CompressorApplication[] {
  if (plan.answers.application) return [plan.answers.application];
  const ownRatings = original.ratings.filter((rating) => rating.refrigerant === refrigerant);
  const ratings = ownRatings.length > 0 ? ownRatings : original.ratings;
  if (ratings.length > 0) return uniq(ratings.map((rating) => rating.application));
  const { applications = [] } = plan.source.decoded ?? {};
  return applications.length > 0 ? applications : [...COMPRESSOR_APPLICATIONS];
}

/** Returns the applications of all the scenarios of `plan`. */
export function listOpenApplications(plan: SearchPlan): CompressorApplication[] {
  return uniq(
    plan.supplyOptions.flatMap((option) =>
      plan.refrigerants.flatMap((name) => listApplications(plan, option, name)),
    ),
  );
}

/** Returns what the model number implies for the duties that `ratings` leave open, on a refrigerant that they allow. */
function listAlternateRatings({ decoded }: CrossRefSource, ratings: readonly Rating[]): Rating[] {
  const published = ratings.filter((rating) => rating.origin !== 'nominal');
  return (decoded?.alternateRatings ?? []).flatMap((alternate) => {
    const ownRatings = published.filter((rating) => rating.refrigerant === alternate.refrigerant);
    const isApplicable =
      (published.length === 0 || ownRatings.length > 0) &&
      !ownRatings.some((rating) => rating.application === alternate.application);
    return isApplicable ? { ...alternate, origin: 'nominal' } : [];
  });
}

/**
 * Returns the ratings that size `original` for `application`. A/C and high temperature count as one class where the
 * original's own data does not tell them apart: it is not built for the one that it serves, it is a piston compressor
 * that is no longer sold, or it has a map. Makers publish one rating for both.
 */
function collectDutyRatings(
  { source, answers }: SearchPlan,
  original: CompressorProfile,
  application: CompressorApplication | null,
): { ratings: Rating[]; siblingApplication?: CompressorApplication } {
  const ratings = [...original.ratings, ...listAlternateRatings(source, original.ratings)];
  const siblingApplication = application && SIBLING_APPLICATIONS[application];
  if (!siblingApplication) return { ratings };
  const isClassKnown =
    original.ratings.some((rating) => rating.application === application) &&
    (original.type !== 'reciprocating' || source.frameEntries.length > 0);
  const sharedRatings = ratings
    .filter((rating) => rating.application in SIBLING_APPLICATIONS && (rating.map || !isClassKnown))
    .map((rating) => ({ ...rating, application }));
  return {
    ratings: [...ratings, ...sharedRatings],
    // A heat pump evaporates far below the range of a high-temperature compressor.
    siblingApplication: sharedRatings.length > 0 && !answers.heatPump ? siblingApplication : undefined,
  };
}

function applyAnswers(
  original: CompressorProfile,
  ratings: Rating[],
  answers: CrossRefQuery,
): CompressorProfile {
  return {
    ...original,
    ratings,
    modulation: original.modulation ?? answers.modulation ?? null,
    suctionIn: answers.suctionIn ?? original.suctionIn,
    dischargeIn: answers.dischargeIn ?? original.dischargeIn,
    lra: answers.lra ?? original.lra,
    mountIn: answers.mountIn ?? original.mountIn,
    runCapacitorMfd: answers.capacitorMfd ?? original.runCapacitorMfd,
    usesRunCapacitor: answers.capacitorMfd ? true : original.usesRunCapacitor,
  };
}

function createScenario(
  plan: SearchPlan,
  option: SupplyOption,
  refrigerant: string | null,
  application: CompressorApplication | null,
): Scenario {
  const { source, answers } = plan;
  const original = restrictToRefrigerant(source, option.original, refrigerant);
  const { ratings, siblingApplication } = collectDutyRatings(plan, original, application);
  const duty = {
    ...option.supply,
    refrigerant,
    application,
    siblingApplication,
    isHeatPump: answers.heatPump ?? null,
  };
  const { capacityBtuh, evaporatingTempF } = answers;
  const enteredRating =
    capacityBtuh && refrigerant && application && !hasComparableCapacity(ratings, duty)
      ? createEnteredRating({ refrigerant, application, capacityBtuh }, evaporatingTempF)
      : null;
  return {
    original: applyAnswers(original, enteredRating ? [enteredRating, ...ratings] : ratings, answers),
    duty,
    measurements: answers,
    enteredRating,
    listedNumber: source.listedNumber,
  };
}

/** Returns the scenarios of `plan`, in one list for each supply and refrigerant. */
export function listScenarioGroups(plan: SearchPlan): Scenario[][] {
  const { refrigerant = null, application = null } = plan.answers;
  return plan.supplyOptions.flatMap((option) =>
    // Nothing is known about a source that only a list names, so what the user left open excludes nothing.
    plan.source.kind === 'listed'
      ? [[createScenario(plan, option, refrigerant, application)]]
      : plan.refrigerants.map((name) =>
          listApplications(plan, option, name).map((ownApplication) =>
            createScenario(plan, option, name, ownApplication),
          ),
        ),
  );
}

/** Returns the filter for every catalog compressor that is of a fitting size in any of `scenarios`, listed or alike. */
export function buildCandidateFilter(plan: SearchPlan, scenarios: readonly Scenario[]): CandidateFilter {
  const { plate, frameEntries } = plan.source;
  const applications = uniq(
    compact(scenarios.flatMap(({ duty }) => [duty.application, duty.siblingApplication])),
  );
  const boxes = scenarios.flatMap(
    ({ original: { ratings }, duty: { refrigerant, application, voltage, phase } }) =>
      refrigerant && voltage && phase
        ? listCapacityBoxes(
            [...ratings, ...listRetrofitRatings(ratings, refrigerant, application)],
            [{ voltage, phase }],
          )
        : [],
  );
  return {
    boxes: widenCapacityBoxes(
      boxes.filter(({ application }) => application === null || applications.includes(application)),
    ),
    applications,
    listedIds: plan.listedPairs.map((pair) => pair.replacementId),
    lookalikeKey: getLookalikeKey(plate),
    maxLookalikeCount: plate.bodyKey && frameEntries.length === 0 ? MAX_SAME_BODY_ROWS : MAX_LOOKALIKE_ROWS,
    knownIds: frameEntries.map((entry) => entry.productId),
  };
}
