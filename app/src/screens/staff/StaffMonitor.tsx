import { difference } from 'es-toolkit';
import { type ReactNode, useEffect, useRef } from 'react';
import { useServices } from '../../context/RuntimeContext';
import { usePendingPickups } from '../../state/pendingPickups';
import { PickupSender } from './PickupSender';
import { useUnseenAlertKeys } from './seenAlerts';

/** On any screen, signals each new order or arrival and sends pending pickups. Mount it once. */
export function StaffMonitor(): ReactNode {
  const { prepareAlerts, playAlert } = useServices();
  const unseenKeys = useUnseenAlertKeys();
  const previousKeysRef = useRef(unseenKeys);
  const hasQueue = Boolean(unseenKeys);

  useEffect(() => (hasQueue ? prepareAlerts() : undefined), [hasQueue, prepareAlerts]);

  useEffect(() => {
    const previousKeys = previousKeysRef.current;
    previousKeysRef.current = unseenKeys;
    if (!unseenKeys || !previousKeys || difference(unseenKeys, previousKeys).length === 0) return;
    playAlert();
  }, [unseenKeys, playAlert]);

  return usePendingPickups().map((pickup) => <PickupSender key={pickup.orderId} pickup={pickup} />);
}
