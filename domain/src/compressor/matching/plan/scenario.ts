import { uniq } from 'es-toolkit';
import type { CompressorApplication, CrossRefQuery, Measurements } from '../../../schemas';
import { createEnteredRating } from '../attributes/buildRatings';
import type { Duty } from '../attributes/duty';
import type { CompressorProfile } from '../attributes/profile';
import { COMPRESSOR_APPLICATIONS, hasComparableCapacity, type Rating } from '../attributes/ratings';
import { restrictToRefrigerant } from '../source/originalProfile';
import type { CrossRefSource } from '../source/source';
import { collectDutyRatings, listAlternateRatings } from './dutyRatings';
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

/** Returns the applications that the old compressor may serve on `refrigerant`. */
function listApplications(
  plan: SearchPlan,
  { original }: SupplyOption,
  refrigerant: string,
): CompressorApplication[] {
  if (plan.answers.application) return [plan.answers.application];
  // Without a product to say what the model is sold for, a ZF freezer scroll may as well be in a cooler.
  const alternateRatings =
    plan.source.frameEntries.length === 0 ? listAlternateRatings(plan.source, original.ratings) : [];
  const ownRatings = [...original.ratings, ...alternateRatings].filter(
    (rating) => rating.refrigerant === refrigerant,
  );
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
  const duty = { ...option.supply, refrigerant, application, isHeatPump: answers.heatPump ?? null };
  const { ratings, siblingApplication } = collectDutyRatings(plan, original, duty);
  const { capacityBtuh, evaporatingTempF } = answers;
  const enteredRating =
    capacityBtuh && refrigerant && application && !hasComparableCapacity(ratings, duty)
      ? createEnteredRating({ refrigerant, application, capacityBtuh }, evaporatingTempF)
      : null;
  return {
    original: applyAnswers(original, enteredRating ? [enteredRating, ...ratings] : ratings, answers),
    duty: { ...duty, siblingApplication },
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
