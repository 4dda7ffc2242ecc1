import {
  describeSkipReason,
  describeStoreSupply,
  type NearbyStore,
  type SkippedStore,
} from '@coilside/domain';
import type { ReactNode } from 'react';
import { Banner, joinUnits, useCurrentMinute } from '../../components';

interface SkippedStoreBannersProps {
  stores: readonly SkippedStore[];
  /** Completes "Garland has …", such as "everything". */
  supply: string;
  /** Offered for a closed store, which takes the order and prepares it when it opens. */
  onSelect?: (store: NearbyStore) => void;
}

/** Names the stores that have the goods but were not suggested, each with the reason. */
export function SkippedStoreBanners({ stores, supply, onSelect }: SkippedStoreBannersProps): ReactNode {
  const now = useCurrentMinute();
  return stores.map(({ store, reason }) => (
    <Banner
      key={store.id}
      icon={reason === 'closed' ? 'schedule' : 'storefront'}
      title={joinUnits(describeStoreSupply(store, supply))}
      message={describeSkipReason({ store, reason }, now)}
      action={
        onSelect && reason === 'closed' ? { label: 'Choose', onPress: () => onSelect(store) } : undefined
      }
    />
  ));
}
