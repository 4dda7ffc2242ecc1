import { noop } from 'es-toolkit';
import { useCallback } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { PushPermission } from '../../services/push/PushChannel';
import { useSessionStore } from '../../state/session';

/**
 * Returns a function that requests the notification permission, stores the device token in the session and
 * resolves to the permission. It never rejects: the next launch sends a token that could not be stored.
 */
export function usePushRegistration(): () => Promise<PushPermission> {
  const { services, profile } = useRuntime();
  const { pushChannel } = services;
  return useCallback(async () => {
    const pushToken = await pushChannel.register().catch(() => null);
    const { user } = useSessionStore.getState();
    if (user && pushToken && pushToken !== user.pushToken) profile.updateUser({ pushToken }).catch(noop);
    return pushChannel.getPermission().catch(() => 'denied' as const);
  }, [pushChannel, profile]);
}
