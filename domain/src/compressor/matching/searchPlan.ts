import { uniq, uniqBy } from 'es-toolkit';
import type { CompressorApplication, CrossRefQuery } from '../../schemas';
import {
  agreesWithSupply,
  type Duty,
  MAINS_FREQUENCY_HZ,
  preferFrequency,
  STANDARD_SUPPLIES,
} from './attributes/duty';
import { type EquipmentModel, readEquipmentFacts } from './source/equipment';
import type { Identification, ListedPair } from './source/identification';
import { formatVoltagePhase } from './labels';
import type { CompressorProfile, MotorSupply } from './attributes/profile';
import {
  COMPRESSOR_APPLICATIONS,
  createEnteredRating,
  hasComparableCapacity,
  type Rating,
} from './attributes/ratings';
import {
  addRetrofitRefrigerants,
  COMPRESSOR_REFRIGERANTS,
  sortRefrigerants,
} from './attributes/refrigerantGroups';
import { type CapacityBox, listCapacityBoxes, widenCapacityBoxes } from './searchKeys';
import {
  buildOriginalProfile,
  type CrossRefSource,
  listOriginalEntries,
  restrictToRefrigerant,
} from './source/source';
import { readStatedFacts } from './source/statedFacts';
import { parseVoltages } from './attributes/voltage';

type Answers = Omit<CrossRefQuery, 'model' | 'equipmentId'>;

/** One supply that the old compressor may run on, and what is known about it there. */
export interface SupplyOption {
  supply: Pick<Duty, 'voltage' | 'phase' | 'frequencyHz'>;
  original: CompressorProfile;
}

/** One complete reading of the input. */
export interface Scenario {
  original: CompressorProfile;
  duty: Duty;
}

/** The readings of the input that the plate, the equipment model and the user's answers leave open. */
export interface SearchPlan {
  source: CrossRefSource;
  listedPairs: ListedPair[];
  equipment: EquipmentModel | null;
  answers: Answers;
  /** Empty when the answers contradict the plate. */
  supplyOptions: SupplyOption[];
  /** The refrigerants that the model runs on. */
  ownRefrigerants: string[];
  /** The refrigerants that may be in the system. */
  refrigerants: string[];
  isRefrigerantConfirmed: boolean;
  isHeatPump: boolean | null;
  notices: string[];
}

/** Returns the supplies that agree with a catalog row that gives only its voltage or only its phase. */
function completeSupply({ voltage, phase }: NonNullable<CompressorProfile['partialSupply']>): MotorSupply[] {
  if (!voltage) return STANDARD_SUPPLIES.filter((supply) => supply.phase === phase);
  return parseVoltages(voltage).flatMap((ownVoltage) =>
    STANDARD_SUPPLIES.filter((supply) => agreesWithSupply(supply, { voltage: ownVoltage })).map((supply) => ({
      ...supply,
      voltage: ownVoltage,
    })),
  );
}

/** Returns the supplies to choose from when the plate gives none that is confirmed. */
function listPossibleSupplies(source: CrossRefSource, plateSupplies: MotorSupply[]): MotorSupply[] {
  const { hasElectricalCode, partialSupply } = source.plate;
  const completedSupplies = hasElectricalCode && partialSupply ? completeSupply(partialSupply) : [];
  if (completedSupplies.length > 0) return completedSupplies;
  // Catalog rows of a complete model that carries no voltage do settle its phase.
  const catalogSupplies = listOriginalEntries(source).flatMap(({ profile }) =>
    profile.hasElectricalCode ? [] : preferFrequency(profile.supplies),
  );
  const standardSupplies = STANDARD_SUPPLIES.filter(
    ({ phase }) => catalogSupplies.length === 0 || catalogSupplies.some((supply) => supply.phase === phase),
  );
  const unusualSupplies = [...plateSupplies, ...catalogSupplies].filter(
    (supply) =>
      supply.frequencyHz === 50 || !standardSupplies.some((standard) => agreesWithSupply(standard, supply)),
  );
  return [...standardSupplies, ...unusualSupplies];
}

function listSupplies(
  source: CrossRefSource,
  original: CompressorProfile,
  answers: Answers,
): SupplyOption['supply'][] {
  const { voltage = null, phase = null } = answers;
  if (source.kind === 'listed') return [{ voltage, phase, frequencyHz: null }];
  const plateSupplies = preferFrequency(original.supplies);
  const isOnPlate = plateSupplies.length > 0 && original.isSupplyConfirmed;
  const possibleSupplies = isOnPlate ? plateSupplies : listPossibleSupplies(source, plateSupplies);
  const compatibleSupplies = possibleSupplies.filter((supply) => agreesWithSupply(supply, answers));
  if (!isOnPlate && compatibleSupplies.length === 0) {
    const phases = phase ? [phase] : ([1, 3] as const);
    return phases.map((option) => ({ voltage, phase: option, frequencyHz: MAINS_FREQUENCY_HZ }));
  }
  // 220-240 V at 50 Hz overlaps 208-230 V at 60 Hz; the option that was picked decides between them.
  const picked = compatibleSupplies.filter((supply) => supply.voltage === voltage);
  const supplies = (picked.length > 0 ? picked : compatibleSupplies).map((supply) => ({
    voltage: voltage ?? supply.voltage,
    phase: supply.phase,
    frequencyHz: supply.frequencyHz ?? MAINS_FREQUENCY_HZ,
  }));
  return uniqBy(supplies, (supply) => `${supply.voltage}/${supply.phase}`);
}

/** When the catalog rates a model on one refrigerant, its retrofits are a change on the results, not a question. */
function listLikelyRefrigerants(ratings: readonly Rating[], ownRefrigerants: string[]): string[] {
  const rated = uniq(ratings.flatMap((rating) => (rating.origin === 'nominal' ? [] : rating.refrigerant)));
  const retrofits = rated.length === 1 ? addRetrofitRefrigerants(rated) : [];
  return ownRefrigerants.every((name) => retrofits.includes(name)) ? rated : ownRefrigerants;
}

/** Completes `query` from `equipment`, where that agrees with the plate; a disagreement becomes a notice. */
function applyEquipment(
  query: CrossRefQuery,
  original: CompressorProfile,
  equipment: EquipmentModel | null,
): Pick<SearchPlan, 'answers' | 'isHeatPump' | 'notices'> {
  const facts = readEquipmentFacts(equipment);
  const { ratings, isSupplyConfirmed, isRefrigerantConfirmed } = original;
  const plateSupplies = isSupplyConfirmed ? preferFrequency(original.supplies) : [];
  const refrigerants = addRetrofitRefrigerants(ratings.map((rating) => rating.refrigerant));
  const hasSupplyConflict =
    plateSupplies.length > 0 && !plateSupplies.some((supply) => agreesWithSupply(supply, facts));
  const hasRefrigerantConflict =
    isRefrigerantConfirmed &&
    ratings.length > 0 &&
    facts.refrigerant !== null &&
    !refrigerants.includes(facts.refrigerant);
  const { voltage, phase, refrigerant } = readStatedFacts(query, plateSupplies);
  const takesSupply = !hasSupplyConflict && plateSupplies.length !== 1;
  const takesApplication =
    ratings.length === 0 || ratings.some((rating) => rating.application === facts.application);
  const conflicts = [hasSupplyConflict && 'voltage or phase', hasRefrigerantConflict && 'refrigerant'];
  return {
    answers: {
      ...query,
      voltage: voltage ?? ((takesSupply && facts.voltage) || undefined),
      phase: phase ?? ((takesSupply && facts.phase) || undefined),
      refrigerant: refrigerant ?? ((!hasRefrigerantConflict && facts.refrigerant) || undefined),
      application: query.application ?? ((takesApplication && facts.application) || undefined),
    },
    isHeatPump: facts.isHeatPump,
    notices: conflicts
      .filter(Boolean)
      .map(
        (fact) =>
          `${equipment?.partNo} is on file with another ${fact} than ${original.model}. Check both plates.`,
      ),
  };
}

export function planSearch(
  { source, listedPairs, notices }: Extract<Identification, { status: 'identified' }>,
  query: CrossRefQuery,
  equipment: EquipmentModel | null,
): SearchPlan {
  const original = buildOriginalProfile(source);
  const { answers, isHeatPump, notices: equipmentNotices } = applyEquipment(query, original, equipment);
  const supplyOptions = listSupplies(source, original, answers).map((supply) => ({
    supply,
    original: buildOriginalProfile(source, supply),
  }));
  const plateSupplies = preferFrequency(original.supplies);
  const contradictsModelCode =
    !original.isSupplyConfirmed &&
    plateSupplies.length > 0 &&
    !plateSupplies.some((supply) => agreesWithSupply(supply, answers));
  const contradictionNotice = `${original.model} reads as ${formatVoltagePhase(plateSupplies)}. These results use your answer instead, so check the plate.`;
  const ownRefrigerants = sortRefrigerants(
    supplyOptions.flatMap((option) => option.original.ratings).map((rating) => rating.refrigerant),
  );
  const isRefrigerantConfirmed = original.isRefrigerantConfirmed && ownRefrigerants.length > 0;
  const possibleRefrigerants = isRefrigerantConfirmed
    ? listLikelyRefrigerants(original.ratings, ownRefrigerants)
    : uniq([...ownRefrigerants, ...COMPRESSOR_REFRIGERANTS]);
  return {
    source,
    listedPairs,
    equipment,
    answers,
    supplyOptions,
    ownRefrigerants,
    refrigerants: answers.refrigerant ? [answers.refrigerant] : possibleRefrigerants,
    isRefrigerantConfirmed,
    isHeatPump,
    notices: [...notices, ...equipmentNotices, ...(contradictsModelCode ? [contradictionNotice] : [])],
  };
}

/** Returns the applications that the old compressor may serve on `refrigerant`. */
export function listApplications(
  plan: SearchPlan,
  { original }: SupplyOption,
  refrigerant: string,
): CompressorApplication[] {
  if (plan.answers.application) return [plan.answers.application];
  const ownRatings = original.ratings.filter((rating) => rating.refrigerant === refrigerant);
  const ratings = ownRatings.length > 0 ? ownRatings : original.ratings;
  return ratings.length > 0
    ? uniq(ratings.map((rating) => rating.application))
    : [...COMPRESSOR_APPLICATIONS];
}

/** Returns the applications of all the scenarios of `plan`. */
export function listOpenApplications(plan: SearchPlan): CompressorApplication[] {
  return uniq(
    plan.supplyOptions.flatMap((option) =>
      plan.refrigerants.flatMap((name) => listApplications(plan, option, name)),
    ),
  );
}

export function createScenario(
  plan: SearchPlan,
  option: SupplyOption,
  refrigerant: string | null,
  application: CompressorApplication | null,
): Scenario {
  const original = restrictToRefrigerant(plan.source, option.original, refrigerant);
  const duty = { ...option.supply, refrigerant, application, isHeatPump: plan.isHeatPump };
  const { capacityBtuh, evaporatingTempF } = plan.answers;
  const hasCapacity = hasComparableCapacity(original.ratings, application);
  if (hasCapacity || !capacityBtuh || !refrigerant || !application) return { original, duty };
  const enteredRating = createEnteredRating({ refrigerant, application, capacityBtuh }, evaporatingTempF);
  return { original: { ...original, ratings: [enteredRating, ...original.ratings] }, duty };
}

/** Returns the boxes that hold every catalog compressor of a fitting size in any scenario of `plan`. */
export function listSearchBoxes(plan: SearchPlan): {
  boxes: CapacityBox[];
  applications: CompressorApplication[];
} {
  const applications = listOpenApplications(plan);
  const boxes = plan.supplyOptions.flatMap((option) => {
    const { voltage, phase } = option.supply;
    const ratings = plan.refrigerants.flatMap((refrigerant) =>
      applications.flatMap(
        (application) => createScenario(plan, option, refrigerant, application).original.ratings,
      ),
    );
    return voltage && phase ? listCapacityBoxes(uniq(ratings), [{ voltage, phase }]) : [];
  });
  const dutyBoxes = boxes.filter(
    ({ application }) => application === null || applications.includes(application),
  );
  return { boxes: widenCapacityBoxes(dutyBoxes), applications };
}
