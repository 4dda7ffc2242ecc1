import { getStorePhone, type Store } from '@coilside/domain';
import { type Action, useCurrentMinute } from '../../components';
import { useExternalActions } from './useExternalActions';

/** Returns a function that creates a store's Call action. A closed store's after-hours phone replaces `label` too. */
export function useCallAction(): (store: Store, label: string) => Required<Omit<Action, 'loading'>> {
  const { callPhone } = useExternalActions();
  const now = useCurrentMinute();
  return (store, label) => {
    const { number, isAfterHours } = getStorePhone(store, now);
    return {
      label: isAfterHours ? 'Call after hours' : label,
      icon: 'call',
      onPress: () => callPhone(number),
    };
  };
}
