import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { ErrorState, Screen } from '../../components';
import type { CameraFailure } from '../../services/camera/CameraProvider';
import { ScreenHeader } from '../header/ScreenHeader';
import { CameraAccessState, type CameraPurpose } from './CameraAccessState';
import { setFlashlightStatus, useIsFlashlightOn } from './flashlightState';
import { useCameraAccess } from './useCameraAccess';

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

interface CameraGateProps {
  title: string;
  purpose: CameraPurpose;
  /** The buttons that lead on without the camera. */
  alternatives: ReactNode;
  children: (onFailure: (failure: CameraFailure) => void) => ReactElement;
}

/** Renders the screen `children` once the camera is allowed, and otherwise a screen that says why there is none. */
export function CameraGate({ title, purpose, alternatives, children }: CameraGateProps): ReactElement {
  const { status, isRequesting, requestPermission, refreshAccess } = useCameraAccess();
  const [failure, setFailure] = useState<CameraFailure | null>(null);

  // A permission prompt that the flashlight opened can also be accepted after this screen has opened.
  const isFlashlightOn = useIsFlashlightOn();
  useFocusEffect(
    useCallback(() => {
      if (isFlashlightOn) setFlashlightStatus('off');
    }, [isFlashlightOn]),
  );

  // The tap that opened this screen states the intent, so the prompt opens at once, above the explanation.
  useEffect(() => {
    if (status === 'undetermined') void requestPermission();
  }, [status, requestPermission]);

  function handleFailure(newFailure: CameraFailure): void {
    setFailure(newFailure);
    refreshAccess();
  }

  if (status === 'granted' && !failure) return children(handleFailure);
  return (
    <Screen width="form" header={<ScreenHeader title={title} />}>
      {status === 'granted' && failure && (
        <ErrorState {...FAILURE_TEXT[failure]} onRetry={() => setFailure(null)}>
          {alternatives}
        </ErrorState>
      )}
      {status && status !== 'granted' && (
        <CameraAccessState
          status={status}
          purpose={purpose}
          isRequesting={isRequesting}
          onRequest={() => {
            setFailure(null);
            void requestPermission();
          }}
        >
          {alternatives}
        </CameraAccessState>
      )}
    </Screen>
  );
}
