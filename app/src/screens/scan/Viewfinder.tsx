import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components';
import { RADIUS, SPACE } from '../../constants/theme';
import { useServices } from '../../context/RuntimeContext';
import { createStyleHook } from '../../context/ThemeContext';
import { AimingFrame } from '../../features/camera/AimingFrame';
import { useCameraAccess } from '../../features/camera/useCameraAccess';
import type { CameraPreviewProps } from '../../services/camera/CameraProvider';
import { getScanFrameSize } from '../../services/camera/frames';

interface ViewfinderProps extends Pick<CameraPreviewProps, 'onCode' | 'onFailure'> {
  /** False while a captured code is shown. */
  isScanning: boolean;
}

/** The live camera. Unmounting it stops the camera and resets the torch. */
export function Viewfinder({ isScanning, onCode, onFailure }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { camera, haptics } = useServices();
  const { hasTorch, refreshAccess } = useCameraAccess();
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const [isTorchOn, setIsTorchOn] = useState(false);

  function toggleTorch(): void {
    haptics.playFeedback('selection');
    setIsTorchOn(!isTorchOn);
  }

  return (
    <View style={styles.viewfinder} onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}>
      <camera.Preview isTorchOn={isTorchOn} onCode={onCode} onReady={refreshAccess} onFailure={onFailure} />
      <AimingFrame framing={{ viewSize, frameSize: getScanFrameSize(viewSize) }} isActive={isScanning} />
      {hasTorch && (
        <Button
          variant={isTorchOn ? 'filled' : 'outline'}
          icon={isTorchOn ? 'flashlight-off' : 'flashlight-on'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={toggleTorch}
          style={styles.torchButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  viewfinder: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.scrim },
  torchButton: { alignSelf: 'center', marginBottom: SPACE.lg, borderRadius: RADIUS.full },
}));
