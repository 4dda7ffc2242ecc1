import { useFocusEffect } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/RuntimeContext';
import type { PushPermission } from '../../services/push/PushChannel';
import { usePushRegistration } from './usePushRegistration';

interface PushPermissionState {
  /** Undefined until it has been read. */
  permission: PushPermission | undefined;
  requestPermission(): void;
}

/** Tracks the notification permission, including a change in the system's settings. */
export function usePushPermission(): PushPermissionState {
  const { pushChannel } = useServices();
  const registerDevice = usePushRegistration();
  const [permission, setPermission] = useState<PushPermission>();

  useFocusEffect(
    useCallback(() => {
      const readPermission = (): void => void pushChannel.getPermission().then(setPermission, noop);
      readPermission();
      const subscription = AppState.addEventListener('change', readPermission);
      return () => subscription.remove();
    }, [pushChannel]),
  );

  return { permission, requestPermission: () => void registerDevice().then(setPermission) };
}
