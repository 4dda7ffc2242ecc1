import type { PropsWithChildren, ReactElement } from 'react';
import { Button, EmptyState, type IconName } from '../../components';
import type { CameraStatus } from '../../services/camera/CameraProvider';
import { CameraSettingsButton } from './CameraSettingsButton';

export type CameraPurpose = 'scan' | 'photo';
type UnusableStatus = Exclude<CameraStatus, 'granted'>;
type StatusTexts = Record<
  Exclude<UnusableStatus, 'blocked'>,
  { icon: IconName; title: string; message: string }
>;

const TEXTS: Record<CameraPurpose, StatusTexts> = {
  scan: {
    undetermined: {
      icon: 'qr-code-scanner',
      title: 'Scan instead of typing',
      message: 'Allow the camera to read barcodes on boxes and nameplates. No picture is saved or sent.',
    },
    denied: {
      icon: 'no-photography',
      title: 'Camera permission needed',
      message:
        'Scanning uses the camera to read barcodes on boxes and nameplates. Allow it in Settings, then come back.',
    },
    missing: {
      icon: 'no-photography',
      title: 'No camera found',
      message: 'Scanning needs a camera. You can type the number from the label instead.',
    },
    insecure: {
      icon: 'no-encryption',
      title: 'Scanning needs a secure address',
      message:
        'Browsers allow the camera only on addresses that start with https. Open Coilside there, or type the number.',
    },
  },
  photo: {
    undetermined: {
      icon: 'photo-camera',
      title: 'One photo instead of typing',
      message: 'Allow the camera to photograph the nameplate.',
    },
    denied: {
      icon: 'no-photography',
      title: 'Camera permission needed',
      message: 'Allow the camera to photograph the nameplate, or choose a photo that you already took.',
    },
    missing: {
      icon: 'no-photography',
      title: 'No camera found',
      message: 'You can choose a photo of the nameplate instead.',
    },
    insecure: {
      icon: 'no-encryption',
      title: 'The camera needs a secure address',
      message: 'Browsers allow it only on addresses that start with https. You can still choose a photo.',
    },
  },
};

interface CameraAccessStateProps extends PropsWithChildren {
  status: UnusableStatus;
  purpose: CameraPurpose;
  isRequesting: boolean;
  onRequest: () => void;
}

/** Explains why there is no camera image, and offers the next step. */
export function CameraAccessState({
  status,
  purpose,
  isRequesting,
  onRequest,
  children,
}: CameraAccessStateProps): ReactElement {
  return (
    <EmptyState {...TEXTS[purpose][status === 'blocked' ? 'denied' : status]}>
      {(status === 'undetermined' || status === 'denied') && (
        <Button icon="photo-camera" label="Allow camera" loading={isRequesting} onPress={onRequest} />
      )}
      {(status === 'denied' || status === 'blocked') && (
        <CameraSettingsButton
          variant={status === 'blocked' ? 'primary' : 'outline'}
          label="Settings"
          onRetry={onRequest}
        />
      )}
      {children}
    </EmptyState>
  );
}
