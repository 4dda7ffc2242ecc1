import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  type Action,
  AppText,
  Button,
  ContentColumn,
  Icon,
  Row,
  Screen,
  useBottomInset,
} from '../../../components';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useServices } from '../../../context/RuntimeContext';
import { createStyleHook, ThemeScope } from '../../../context/ThemeContext';
import { AimingFrame } from '../../../features/camera/AimingFrame';
import { useCameraAccess } from '../../../features/camera/useCameraAccess';
import { useCanRunCamera } from '../../../features/camera/useCanRunCamera';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import type { CameraFailure, RunningCamera } from '../../../services/camera/CameraProvider';
import type { Size } from '../../../services/camera/frames';
import { CameraControls } from './CameraControls';
import type { PhotoCapture } from './usePhotoCapture';

interface PlateCameraProps {
  isUnit: boolean;
  capture: PhotoCapture;
  typeAction: Action;
  onFailure: (failure: CameraFailure) => void;
}

const MAX_FRAME_WIDTH = 720;
/** A shorter window, such as a phone on its side, omits the hint and "Type it instead" to enlarge the camera. */
const MIN_TALL_WINDOW_HEIGHT = 480;

/** A unit's data plate is taller than a compressor's. */
function getFrameSize(viewSize: Size, isUnit: boolean, isTallWindow: boolean): Size {
  const width = Math.min(viewSize.width * 0.88, MAX_FRAME_WIDTH);
  return {
    width,
    height: Math.min(isUnit ? width : width / 1.55, viewSize.height * (isTallWindow ? 0.68 : 0.9)),
  };
}

export function PlateCamera({ isUnit, capture, typeAction, onFailure }: PlateCameraProps): ReactElement {
  const styles = useStyles();
  const { camera } = useServices();
  const { hasTorch, refreshAccess } = useCameraAccess();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const canRunCamera = useCanRunCamera();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const [runningCamera, setRunningCamera] = useState<RunningCamera | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const framing = { viewSize, frameSize: getFrameSize(viewSize, isUnit, isTallWindow) };

  if (!canRunCamera && (runningCamera || isTorchOn)) {
    setRunningCamera(null);
    setIsTorchOn(false);
  }

  function handleReady(startedCamera: RunningCamera): void {
    setRunningCamera(startedCamera);
    refreshAccess();
  }

  const footer = (
    <View style={[styles.panel, { paddingBottom: bottomInset + SPACE.md }]}>
      <ContentColumn gap="md">
        {capture.failureBanner}
        <CameraControls
          isTorchOn={hasTorch ? isTorchOn : null}
          isBusy={!runningCamera || capture.isPending}
          onPickPhoto={capture.pickPhoto}
          onTakePhoto={() => runningCamera && capture.takePhoto(runningCamera, framing)}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        />
        {isTallWindow && <Button variant="outline" {...typeAction} />}
      </ContentColumn>
    </View>
  );
  return (
    <ThemeScope surface="hero">
      <Screen scroll={false} padded={false} header={<ScreenHeader title="Nameplate photo" />} footer={footer}>
        {isFocused && <StatusBar style="light" />}
        <View style={styles.viewfinder} onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}>
          {canRunCamera && (
            <camera.Preview isTorchOn={isTorchOn} onReady={handleReady} onFailure={onFailure} />
          )}
          <AimingFrame framing={framing} isActive={runningCamera !== null} />
          {isTallWindow && (
            <Row style={styles.hint}>
              <Icon name="crop-free" size={20} color="onHero" />
              <AppText variant="bodyStrong" color="onHero" maxFontSizeMultiplier={1.2}>
                Fill the frame with the plate
              </AppText>
            </Row>
          )}
        </View>
      </Screen>
    </ThemeScope>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  viewfinder: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.scrim },
  hint: {
    alignSelf: 'center',
    marginBottom: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.hero,
  },
  panel: { paddingTop: SPACE.md },
}));
