import { type ElevationChoice, elevationChoiceSchema } from '@coilside/domain';
import { createPersistedStore } from './createPersistedStore';

/** The elevation belongs to the place where the device is used, so it outlasts sign-out. */
export const useElevationStore = createPersistedStore<{ choice: ElevationChoice | null }>({
  name: 'elevation',
  label: 'your elevation',
  version: 1,
  initialState: { choice: null },
  fieldSchemas: { choice: elevationChoiceSchema },
});
