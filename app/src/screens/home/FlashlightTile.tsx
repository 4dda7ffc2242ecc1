import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components';
import { CameraSettingsButton } from '../../features/camera/CameraSettingsButton';
import type { FlashlightStatus } from '../../features/camera/flashlightState';
import { useFlashlight } from '../../features/camera/useFlashlight';
import { ToolTile } from './ToolTile';

const TILE_PROPS: Record<
  FlashlightStatus,
  { label: string; description?: string; note?: string; active: boolean }
> = {
  off: { label: 'Flashlight', description: 'Tap to turn on', active: false },
  starting: { label: 'Turning on…', description: 'Tap to cancel', active: true },
  on: { label: 'Flashlight on', description: 'Tap to turn off', active: true },
  failed: { label: 'Flashlight', note: "It didn't turn on. Tap to try again", active: false },
};

/** Renders nothing on a device without a torch. */
export function FlashlightTile(): ReactElement | null {
  const { hasTorch, status, cameraStatus, toggleFlashlight } = useFlashlight();
  const handlePress = (): void => void toggleFlashlight();
  if (!hasTorch) return null;
  if (cameraStatus !== 'denied' && cameraStatus !== 'blocked') {
    return <ToolTile {...TILE_PROPS[status]} icon="flashlight-on" onPress={handlePress} />;
  }

  const buttonProps = { variant: 'outline', size: 'small', style: styles.fullWidth } as const;
  return (
    <>
      <ToolTile
        disabled
        icon="flashlight-off"
        label="Flashlight"
        note="Camera permission needed for torch"
        onPress={handlePress}
      />
      {cameraStatus === 'denied' ? (
        <Button {...buttonProps} icon="photo-camera" label="Allow camera for torch" onPress={handlePress} />
      ) : (
        <CameraSettingsButton {...buttonProps} label="Allow camera in Settings" onRetry={handlePress} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { flexBasis: '100%' } });
