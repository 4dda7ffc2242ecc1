import { type Calculation, evaluateChargeTarget } from '@coilside/domain/refrigerant';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { AppText } from '../../../components';
import { describeTarget, formatTarget } from './targetText';

/** One line, such as "Above target · Target 12 ± 5 °F". It renders nothing without target inputs. */
export function TargetSummary({ calculation }: { calculation: Calculation }): ReactElement | null {
  const { input } = calculation;
  const target = evaluateChargeTarget(calculation);
  if (target.status === 'incomplete') return null;
  const notice = describeTarget(target, input);
  const detail = target.status === 'available' && formatTarget(target, input.units);
  return (
    <AppText variant="bodySmall" weight="bold" color={notice?.tone}>
      {compact([notice?.title, detail, target.status === 'out_of_range' && notice?.message]).join(' · ')}
    </AppText>
  );
}
