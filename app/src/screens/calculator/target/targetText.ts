import {
  convertQuantity,
  formatQuantity,
  formatTenths,
  INPUT_QUANTITIES,
  UNIT_SYMBOLS,
  type Units,
} from '@coilside/domain';
import {
  type CalculationInput,
  type ChargeTarget,
  MIN_SAFE_SUPERHEAT_F,
  type TargetBand,
  type TargetComparison,
} from '@coilside/domain/refrigerant';
import { round } from 'es-toolkit';
import { FIELD_LABELS } from '../calculationText';

export interface TargetNotice {
  tone: 'success' | 'warning' | 'info';
  title: string;
  message: string;
}

const COMPARISON_TITLES: Record<TargetComparison, string> = {
  below: 'Below target',
  near_saturation: 'In range, but low',
  within: 'On target',
  above: 'Above target',
};

function explainComparison(comparison: TargetComparison, isSuperheat: boolean): string {
  switch (comparison) {
    case 'within':
      return 'If the unit has its own charging chart, go by that one.';
    case 'near_saturation':
      return 'With this little superheat, liquid can reach the compressor.';
    case 'above':
      return isSuperheat
        ? 'May be low charge or a restriction. Check subcooling before charging.'
        : 'May be overcharge or a restriction. Check superheat before recovering.';
    case 'below':
      return isSuperheat
        ? 'May be overcharge or low airflow. Check airflow before recovering.'
        : 'May be low charge or an overfeeding TXV. Check superheat before charging.';
  }
}

/** Returns such as "Target 12 ± 5 °F". */
export function formatTarget({ value, tolerance }: TargetBand, units: Units): string {
  return `Target ${value} ± ${tolerance} ${UNIT_SYMBOLS[units].temperatureDifference}`;
}

/** Returns the comparison with the target, or why there is no target. Returns null while an input is missing. */
export function describeTarget(target: ChargeTarget, { kind, units }: CalculationInput): TargetNotice | null {
  switch (target.status) {
    case 'incomplete':
      return null;
    case 'out_of_range': {
      const { field, min, max } = target;
      const range = `${formatTenths(min)} to ${formatQuantity(INPUT_QUANTITIES[field], max, units)}`;
      return { tone: 'info', title: 'No target', message: `${FIELD_LABELS[kind][field]} must be ${range}.` };
    }
    case 'too_low': {
      const limit = round(
        convertQuantity('temperatureDifference', MIN_SAFE_SUPERHEAT_F, 'imperial', units),
        1,
      );
      return {
        tone: 'warning',
        title: 'No target in these conditions',
        message: `It would be under ${limit} ${UNIT_SYMBOLS[units].temperatureDifference}. Weigh in the charge, or test when it's cooler outside.`,
      };
    }
    case 'available':
      return (
        target.comparison && {
          tone: target.comparison === 'within' ? 'success' : 'warning',
          title: COMPARISON_TITLES[target.comparison],
          message: explainComparison(target.comparison, kind === 'superheat'),
        }
      );
  }
}
