import type { CalculationKind, Reading, RefrigerantName } from '@coilside/domain';
import { type Calculation, evaluateCalculation } from '@coilside/domain/refrigerant';
import { useState } from 'react';
import { useDefaultRefrigerant } from '../../features/refrigerants/useDefaultRefrigerant';
import { chooseRefrigerant, useCalculatorStore } from '../../state/calculator';
import { usePreferencesStore } from '../../state/preferences';
import { type Entries, getEntryValues } from './form/entries';

export type CalculatorMode = Reading['mode'];
export type LookupDirection = Exclude<CalculationKind, CalculatorMode>;

interface Calculator {
  mode: CalculatorMode;
  direction: LookupDirection;
  entries: Entries;
  calculation: Calculation;
  setMode(mode: CalculatorMode): void;
  setDirection(direction: LookupDirection): void;
  setRefrigerant(name: RefrigerantName): void;
  setEntries(entries: Entries): void;
}

/** Each kind keeps its own entries, since suction and liquid readings come from different gauges. */
export function useCalculator(): Calculator {
  const units = usePreferencesStore((state) => state.units);
  const defaultRefrigerant = useDefaultRefrigerant();
  const [mode, setMode] = useState<CalculatorMode>('pt');
  const [direction, setDirection] = useState<LookupDirection>('pressureToTemperature');
  const [entriesByKind, setEntriesByKind] = useState<Partial<Record<CalculationKind, Entries>>>({});
  const refrigerant = useCalculatorStore(({ choice }) => choice?.refrigerant) ?? defaultRefrigerant;

  const kind = mode === 'pt' ? direction : mode;
  const entries = entriesByKind[kind] ?? {};
  return {
    mode,
    direction,
    entries,
    calculation: evaluateCalculation({ kind, refrigerant, units, ...getEntryValues(entries, units) }),
    setMode,
    setDirection,
    setRefrigerant: chooseRefrigerant,
    setEntries: (nextEntries) => setEntriesByKind((state) => ({ ...state, [kind]: nextEntries })),
  };
}
