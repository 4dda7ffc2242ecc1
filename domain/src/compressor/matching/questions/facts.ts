import { compact, uniq } from 'es-toolkit';
import type { CrossRefChoice, CrossRefFact, CrossRefField, FactOrigin } from '../../../schemas';
import { type Duty, STANDARD_SUPPLIES } from '../attributes/duty';
import { formatBtuh } from '../../formatBtuh';
import { COMPRESSOR_APPLICATIONS, findMainRating, hasComparableCapacity } from '../attributes/ratings';
import { addRetrofitRefrigerants, COMPRESSOR_REFRIGERANTS } from '../attributes/refrigerantGroups';
import { getOnlyItem } from '../getOnlyItem';
import { listOpenApplications, type Scenario } from '../plan/scenario';
import type { SearchPlan } from '../plan/searchPlan';
import {
  createApplicationChoice,
  createEvaporatingTempChoice,
  createPhaseChoice,
  createRefrigerantChoice,
  createVoltageChoice,
  HEAT_PUMP_CHOICES,
  listCapacityChoices,
  MODULATION_CHOICES,
  QUESTION_TEXTS,
} from './choices';

const RATING_TEMPS_F = { ac: [45], high: [35, 45], medium: [0, 20, 25], low: [-40, -25, -10] };

/** Returns the model's own refrigerants, then those that such a system is retrofitted to. */
export function listRefrigerantOptions(plan: SearchPlan, { refrigerant }: Duty): string[] {
  const otherRefrigerants = plan.isRefrigerantConfirmed ? [] : COMPRESSOR_REFRIGERANTS;
  return uniq(compact([...addRetrofitRefrigerants(plan.ownRefrigerants), ...otherRefrigerants, refrigerant]));
}

function createFact(
  field: CrossRefField,
  value: string | null,
  origin: FactOrigin,
  choices: CrossRefChoice[],
  label = choices.find((choice) => choice.value === value)?.label ?? '',
): CrossRefFact {
  return { field, value, label, origin, isChangeable: true, choices, ...QUESTION_TEXTS[field] };
}

function markFactReadOnly(fact: CrossRefFact): CrossRefFact {
  return {
    ...fact,
    isChangeable: false,
    choices: [],
    hint: 'It belongs to this model. To change it, edit the model number.',
  };
}

/** Choosing 460 V also answers three-phase, and 115 V single-phase, which replaces an earlier answer to the phase. */
function listVoltageChoices(currentVoltage: string | null): CrossRefChoice[] {
  const voltages = uniq(compact([currentVoltage, ...STANDARD_SUPPLIES.map((supply) => supply.voltage)]));
  return voltages.sort().map((voltage) => {
    const supply = getOnlyItem(STANDARD_SUPPLIES.filter((standard) => standard.voltage === voltage));
    return { ...createVoltageChoice(voltage), answers: supply ? { phase: String(supply.phase) } : undefined };
  });
}

function listDutyFacts(plan: SearchPlan, { duty }: Scenario): CrossRefFact[] {
  const {
    origins,
    source: { decoded },
  } = plan;
  const { refrigerant, voltage, phase, application, isHeatPump } = duty;
  const getOrigin = (value: unknown, answerOrigin: FactOrigin | undefined, isEncoded: unknown): FactOrigin =>
    value === null ? 'unknown' : (answerOrigin ?? (isEncoded ? 'model' : 'catalog'));
  const applicationOrigin =
    application && listOpenApplications(plan).length > 1 ? 'assumed' : origins.application;
  return compact([
    createFact(
      'refrigerant',
      refrigerant,
      getOrigin(refrigerant, origins.refrigerant, decoded?.refrigerants.length === 1),
      listRefrigerantOptions(plan, duty).map(createRefrigerantChoice),
      refrigerant ?? 'Refrigerant?',
    ),
    createFact(
      'voltage',
      voltage,
      getOrigin(voltage, origins.voltage, decoded?.supplies.length),
      listVoltageChoices(voltage),
      voltage ? undefined : 'Voltage?',
    ),
    createFact(
      'phase',
      phase && String(phase),
      getOrigin(phase, origins.phase ?? (decoded?.phase === phase ? 'model' : origins.voltage), false),
      ([1, 3] as const).map(createPhaseChoice),
      phase ? `${phase} phase` : 'Phase?',
    ),
    application &&
      createFact(
        'application',
        application,
        getOrigin(application, applicationOrigin, decoded?.applications.length === 1),
        COMPRESSOR_APPLICATIONS.map(createApplicationChoice),
      ),
    application === 'ac' &&
      createFact(
        'heatPump',
        isHeatPump === null ? null : String(isHeatPump),
        getOrigin(isHeatPump, origins.heatPump, false),
        HEAT_PUMP_CHOICES,
        isHeatPump === null ? 'Heat pump?' : undefined,
      ),
  ]);
}

function createModulationFact({ source, supplyOptions }: SearchPlan, { original }: Scenario): CrossRefFact {
  const modulation = original.modulation ?? 'single_stage';
  return supplyOptions[0]?.original.modulation
    ? markFactReadOnly(
        createFact(
          'modulation',
          modulation,
          source.decoded?.modulation === modulation ? 'model' : 'catalog',
          MODULATION_CHOICES,
        ),
      )
    : createFact('modulation', modulation, original.modulation ? 'answer' : 'assumed', MODULATION_CHOICES);
}

function listCapacityFacts({ original, duty, enteredRating }: Scenario): CrossRefFact[] {
  const createCapacityFact = (capacityBtuh: number | null, origin: FactOrigin): CrossRefFact =>
    createFact(
      'capacityBtuh',
      capacityBtuh ? String(capacityBtuh) : null,
      origin,
      listCapacityChoices(duty.application),
      capacityBtuh ? formatBtuh(capacityBtuh) : 'Capacity?',
    );
  if (enteredRating) {
    const { application, capacityBtuh, origin } = enteredRating;
    const tempF = Number(enteredRating.evaporatingTempF);
    const tempsF = uniq([...RATING_TEMPS_F[application], tempF]).sort((left, right) => left - right);
    return compact([
      createCapacityFact(capacityBtuh, 'answer'),
      tempsF.length > 1 &&
        createFact(
          'evaporatingTempF',
          String(tempF),
          origin === 'published' ? 'answer' : 'assumed',
          tempsF.map(createEvaporatingTempChoice),
        ),
    ]);
  }
  if (!hasComparableCapacity(original.ratings, duty))
    return original.modulation === 'inverter' ? [] : [createCapacityFact(null, 'unknown')];
  const rating = findMainRating(original.ratings, duty.refrigerant, duty.application);
  if (!rating) return [];
  if (rating.origin === 'estimated') {
    const fact = createCapacityFact(rating.capacityBtuh, 'assumed');
    return [{ ...fact, label: `About ${fact.label}` }];
  }
  return [
    markFactReadOnly(
      createCapacityFact(rating.capacityBtuh, rating.origin === 'nominal' ? 'model' : 'catalog'),
    ),
  ];
}

/** Lists the values that decide the matches of `scenario`, each with its origin and its alternatives. */
export function listFacts(plan: SearchPlan, scenario: Scenario): CrossRefFact[] {
  return compact([
    ...listDutyFacts(plan, scenario),
    plan.source.kind !== 'listed' && createModulationFact(plan, scenario),
    ...listCapacityFacts(scenario),
  ]);
}
