import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { type Action, Button, ErrorState, Screen } from '../../components';
import { setFlashlightOn, useIsFlashlightOn } from '../../features/camera/flashlightState';
import { useCameraAccess } from '../../features/camera/useCameraAccess';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import type { RootScreenProps } from '../../navigation/routes';
import type { CameraFailure } from '../../services/camera/CameraProvider';
import { CameraAccessState } from './CameraAccessState';
import { createSearchAction } from './scanNavigation';
import { Scanner } from './Scanner';
import { parseScanField } from './scanText';

const FAILURE_TEXT: Record<CameraFailure, { title: string; message: string }> = {
  camera: {
    title: "The camera didn't start",
    message: 'Close other apps that use the camera, then try again.',
  },
  decoder: {
    title: "The scanner didn't load",
    message: 'It needs a signal the first time. Check yours and try again.',
  },
};

export function ScanScreen({ navigation, route }: RootScreenProps<'Scan'>): ReactElement {
  const field = parseScanField(route.params?.returnTo);
  const { status, isRequesting, requestPermission, refreshAccess } = useCameraAccess();
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const manualAction: Action = field
    ? { label: 'Type it instead', icon: 'keyboard', onPress: () => navigation.goBack() }
    : createSearchAction(navigation);

  // A permission prompt that the flashlight opened can also be accepted after Scan has opened.
  const isFlashlightOn = useIsFlashlightOn();
  useFocusEffect(
    useCallback(() => {
      if (isFlashlightOn) setFlashlightOn(false);
    }, [isFlashlightOn]),
  );

  // The tap on Scan states the intent, so the prompt opens at once, above the explanation.
  useEffect(() => {
    if (status === 'undetermined') void requestPermission();
  }, [status, requestPermission]);

  function handleFailure(newFailure: CameraFailure): void {
    setFailure(newFailure);
    refreshAccess();
  }

  if (status === 'granted' && !failure) {
    return <Scanner field={field} manualAction={manualAction} onFailure={handleFailure} />;
  }
  return (
    <Screen width="form" header={<ScreenHeader title="Scan" />}>
      {status === 'granted' && failure && (
        <ErrorState {...FAILURE_TEXT[failure]} onRetry={() => setFailure(null)}>
          <Button variant="outline" {...manualAction} />
        </ErrorState>
      )}
      {status && status !== 'granted' && (
        <CameraAccessState
          status={status}
          manualAction={manualAction}
          isRequesting={isRequesting}
          onRequest={() => {
            setFailure(null);
            void requestPermission();
          }}
        />
      )}
    </Screen>
  );
}
