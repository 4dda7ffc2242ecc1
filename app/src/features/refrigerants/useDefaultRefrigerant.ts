import { findRefrigerantName, type RefrigerantName } from '@coilside/domain';
import { usePreferencesStore } from '../../state/preferences';

/** The server stores any text as the preference, so a name that the table lacks gives R-410A. */
export function useDefaultRefrigerant(): RefrigerantName {
  return usePreferencesStore((state) => findRefrigerantName(state.defaultRefrigerant) ?? 'R-410A');
}
