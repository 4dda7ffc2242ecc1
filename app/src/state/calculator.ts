import { REFRIGERANT_NAMES, type RefrigerantName } from '@coilside/domain';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

/** A choice lasts for the job and its restarts. A launch on the next workday starts from the default refrigerant. */
const MAX_CHOICE_AGE_MS = 12 * 60 * 60_000;

const choiceSchema = z.object({ refrigerant: z.enum(REFRIGERANT_NAMES), chosenAt: z.number() });

/** `choice` is null while the calculator uses the default refrigerant. */
export const useCalculatorStore = createPersistedStore<{ choice: z.infer<typeof choiceSchema> | null }>({
  name: 'calculator',
  label: 'your refrigerant',
  version: 1,
  // Two tabs can be working on different units.
  syncsAcrossTabs: false,
  initialState: { choice: null },
  fieldSchemas: { choice: choiceSchema.refine(({ chosenAt }) => Date.now() - chosenAt < MAX_CHOICE_AGE_MS) },
  clearUserData: () => ({ choice: null }),
});

/** Null returns the calculator to the default refrigerant. */
export function chooseRefrigerant(refrigerant: RefrigerantName | null): void {
  useCalculatorStore.setState({ choice: refrigerant && { refrigerant, chosenAt: Date.now() } });
}
