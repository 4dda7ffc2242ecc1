import type { CalculationKind, Reading, RefrigerantName } from '@coilside/domain';
import {
  type Calculation,
  CHARGING_MODES,
  evaluateCalculation,
  type MeteringDevice,
} from '@coilside/domain/refrigerant';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useDefaultRefrigerant } from '../../features/refrigerants/useDefaultRefrigerant';
import { chooseRefrigerant, useCalculatorStore } from '../../state/calculator';
import { usePreferencesStore } from '../../state/preferences';
import { type Entries, getEntryValues } from './form/entries';
import { listInputFields } from './form/listInputFields';

export type CalculatorMode = Reading['mode'];
export type LookupDirection = Exclude<CalculationKind, CalculatorMode>;

interface Calculator {
  mode: CalculatorMode;
  direction: LookupDirection;
  meteringDevice: MeteringDevice;
  /** `mode` is the one by which `meteringDevice` is charged. */
  hasTarget: boolean;
  entries: Entries;
  calculation: Calculation;
  setMode(mode: CalculatorMode): void;
  setDirection(direction: LookupDirection): void;
  setMeteringDevice(device: MeteringDevice): void;
  setRefrigerant(name: RefrigerantName): void;
  setEntries(entries: Entries): void;
}

/** Each kind keeps its own entries, since suction and liquid readings come from different gauges. */
export function useCalculator(elevationFt: number): Calculator {
  const units = usePreferencesStore((state) => state.units);
  const defaultRefrigerant = useDefaultRefrigerant();
  const [mode, setMode] = useState<CalculatorMode>('pt');
  const [direction, setDirection] = useState<LookupDirection>('pressureToTemperature');
  const [meteringDevice, setMeteringDevice] = useState<MeteringDevice>('unspecified');
  const [entriesByKind, setEntriesByKind] = useState<Partial<Record<CalculationKind, Entries>>>({});
  const refrigerant = useCalculatorStore(({ choice }) => choice?.refrigerant) ?? defaultRefrigerant;

  const kind = mode === 'pt' ? direction : mode;
  const entries = entriesByKind[kind] ?? {};
  const hasTarget = mode === CHARGING_MODES[meteringDevice];
  const values = getEntryValues(pick(entries, listInputFields(kind, hasTarget)), units);
  return {
    mode,
    direction,
    meteringDevice,
    hasTarget,
    entries,
    calculation: evaluateCalculation({ kind, refrigerant, units, elevationFt, ...values }),
    setMode,
    setDirection,
    setMeteringDevice,
    setRefrigerant: chooseRefrigerant,
    setEntries: (nextEntries) => setEntriesByKind((state) => ({ ...state, [kind]: nextEntries })),
  };
}
