import { type RefrigerantName, REFRIGERANTS, SAFETY_HAZARDS, type SafetyClass } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Badge } from '../../components';
import type { Tone } from '../../constants/theme';

const SAFETY_TONES: Record<SafetyClass, Tone> = {
  A1: 'neutral',
  A2L: 'warning',
  A3: 'danger',
  B1: 'danger',
  B2L: 'danger',
};

export function SafetyClassBadge({ refrigerant }: { refrigerant: RefrigerantName }): ReactElement {
  const { safetyClass } = REFRIGERANTS[refrigerant];
  return <Badge tone={SAFETY_TONES[safetyClass]} label={safetyClass} />;
}

/** Renders nothing for a refrigerant of class A1. */
export function HazardBadge({ refrigerant }: { refrigerant: RefrigerantName }): ReactElement | null {
  const { safetyClass } = REFRIGERANTS[refrigerant];
  const hazard = SAFETY_HAZARDS[safetyClass];
  return hazard ? <Badge tone={SAFETY_TONES[safetyClass]} label={`${safetyClass} · ${hazard}`} /> : null;
}
