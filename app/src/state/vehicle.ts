import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

/** The vehicle description that the user typed last; null until they type one. */
export const useVehicleStore = createPersistedStore<{ vehicle: string | null }>({
  name: 'vehicle',
  label: 'your vehicle',
  version: 1,
  initialState: { vehicle: null },
  fieldSchemas: { vehicle: z.string().nullable() },
  clearUserData: () => ({ vehicle: null }),
});

export function setVehicle(vehicle: string): void {
  useVehicleStore.setState({ vehicle });
}
