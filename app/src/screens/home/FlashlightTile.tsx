import type { ReactElement } from 'react';
import { useFlashlight } from '../../features/camera/useFlashlight';
import { ToolTile } from './ToolTile';

/** Renders nothing on a device without a torch. */
export function FlashlightTile(): ReactElement | null {
  const { hasTorch, isOn, isDenied, toggleFlashlight } = useFlashlight();
  if (!hasTorch) return null;
  return (
    <ToolTile
      icon={isDenied ? 'flashlight-off' : 'flashlight-on'}
      label={isOn ? 'Flashlight on' : 'Flashlight'}
      description={isOn ? 'Tap to turn off' : 'Tap to turn on'}
      note={isDenied ? 'Camera permission needed for torch' : undefined}
      active={isOn}
      disabled={isDenied}
      onPress={() => void toggleFlashlight()}
    />
  );
}
