import { compact, uniq } from 'es-toolkit';
import type { CrossRefQuery, FactOrigin } from '../../../schemas';
import { preferFrequency } from '../attributes/duty';
import type { CompressorProfile } from '../attributes/profile';
import { addRetrofitRefrigerants, isCfc, sortRefrigerants } from '../attributes/refrigerantGroups';
import { overlapsVoltage } from '../attributes/voltage';
import { getOnlyItem } from '../getOnlyItem';
import type { EquipmentFacts } from '../source/equipment';
import type { StatedFacts } from '../source/statedFacts';

/** The facts that the user, the typed text, the model number and the equipment model can each state. */
export type StatedField = 'voltage' | 'phase' | 'refrigerant';

/** The values of one field that one origin allows. */
export interface Statement {
  origin: Extract<FactOrigin, 'answer' | 'text' | 'model' | 'equipment'>;
  values: string[];
}

/** Two statements that allow no common value. */
export interface Conflict {
  field: StatedField;
  statements: [Statement, Statement];
}

export interface Resolution {
  /** Absent when the field is open, is in conflict, or follows from the model number. */
  settled?: { value: string; origin: FactOrigin };
  conflict?: Conflict;
  /** True when the user confirmed an answer that the model number contradicts. */
  overridesModel?: boolean;
}

type StatedValues = Record<Statement['origin'], string[]>;

const AGREEMENT_RULES: Record<StatedField, (left: string, right: string) => boolean> = {
  voltage: overlapsVoltage,
  phase: (left, right) => left === right,
  refrigerant: (left, right) =>
    addRetrofitRefrigerants([left]).includes(right) || addRetrofitRefrigerants([right]).includes(left),
};

/**
 * An answer is checked against the model number, or the text where the model number is silent. Without an answer,
 * every origin must agree with the others, and the text outranks the equipment model.
 */
function resolveField(
  field: StatedField,
  values: StatedValues,
  confirmedValue: string | undefined,
): Resolution {
  const findConflict = (left: Statement['origin'], right: Statement['origin']): Conflict | undefined =>
    values[left].length > 0 &&
    values[right].length > 0 &&
    !values[left].some((value) => values[right].some((other) => AGREEMENT_RULES[field](value, other)))
      ? {
          field,
          statements: [
            { origin: left, values: values[left] },
            { origin: right, values: values[right] },
          ],
        }
      : undefined;

  const [answer] = values.answer;
  if (answer !== undefined) {
    const conflict = findConflict(values.model.length > 0 ? 'model' : 'text', 'answer');
    if (conflict && answer !== confirmedValue) return { conflict };
    const overridesModel = conflict?.statements[0].origin === 'model';
    return { settled: { value: answer, origin: 'answer' }, overridesModel };
  }
  const conflict =
    findConflict('model', 'text') ?? findConflict('model', 'equipment') ?? findConflict('text', 'equipment');
  if (conflict) return { conflict };
  // A system can be retrofitted to another refrigerant than the model's only one, but not to another supply.
  if (field !== 'refrigerant' && values.model.length === 1) return {};
  const origin = values.text.length === 1 ? 'text' : 'equipment';
  const value = getOnlyItem(values[origin]);
  return value === null || isCfc(value) ? {} : { settled: { value, origin } };
}

function listValues(...values: (string | number | null | undefined)[]): string[] {
  return uniq(compact(values).map(String));
}

/** Settles voltage, phase and refrigerant from all that states them, or finds their conflicts. */
export function resolveStatements(
  query: CrossRefQuery,
  text: StatedFacts,
  original: CompressorProfile,
  equipment: EquipmentFacts,
): Record<StatedField, Resolution> {
  const supplies = compact([
    ...(original.isSupplyConfirmed ? preferFrequency(original.supplies) : []),
    original.partialSupply,
  ]);
  // The 50 Hz voltage that a plate prints beside the 60 Hz one contradicts nothing.
  const isTextVoltageOfModel = text.voltages.some((voltage) =>
    original.supplies.some((supply) => supply.frequencyHz === 50 && supply.voltage === voltage),
  );
  const voltages: StatedValues = {
    // A dual voltage is no answer: the site has one of the two.
    answer: query.voltage?.includes('/') ? [] : listValues(query.voltage),
    text: isTextVoltageOfModel ? [] : text.voltages,
    model: listValues(...supplies.map((supply) => supply.voltage)),
    equipment: listValues(equipment.voltage),
  };
  const phases: StatedValues = {
    answer: listValues(query.phase),
    text: listValues(...text.phases),
    model: listValues(...supplies.map((supply) => supply.phase)),
    equipment: listValues(equipment.phase),
  };
  const refrigerants: StatedValues = {
    answer: listValues(query.refrigerant),
    text: text.refrigerants,
    model: original.isRefrigerantConfirmed
      ? sortRefrigerants(original.ratings.map((rating) => rating.refrigerant))
      : [],
    equipment: listValues(equipment.refrigerant),
  };
  const voltage = resolveField('voltage', voltages, query.confirmedVoltage);
  return {
    // A voltage that is settled without its frequency is matched at 60 Hz.
    voltage: text.is50HzOnly && voltage.settled?.origin === 'text' ? {} : voltage,
    phase: resolveField('phase', phases, query.confirmedPhase?.toString()),
    refrigerant: resolveField('refrigerant', refrigerants, query.confirmedRefrigerant),
  };
}
