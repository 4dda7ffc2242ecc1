import { type ReactElement, useState } from 'react';
import {
  type Action,
  BottomSheet,
  Button,
  Card,
  EmptyState,
  type IconName,
  ListRow,
  useToast,
} from '../../components';
import { useServices } from '../../context/RuntimeContext';
import type { CameraStatus } from '../../services/camera/CameraProvider';

type UnusableStatus = Exclude<CameraStatus, 'granted'>;

const DENIED_TEXT = {
  icon: 'no-photography',
  title: 'Camera permission needed',
  message:
    'Scanning uses the camera to read barcodes on boxes and nameplates. Allow it in Settings, then come back.',
} as const;

const TEXT_BY_STATUS: Record<UnusableStatus, { icon: IconName; title: string; message: string }> = {
  undetermined: {
    icon: 'qr-code-scanner',
    title: 'Scan instead of typing',
    message: 'Allow the camera to read barcodes on boxes and nameplates. No picture is saved or sent.',
  },
  denied: DENIED_TEXT,
  blocked: DENIED_TEXT,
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
};

interface CameraAccessStateProps {
  status: UnusableStatus;
  manualAction: Action;
  isRequesting: boolean;
  onRequest: () => void;
}

/** Explains why there is no camera image, and offers the next step. */
export function CameraAccessState({
  status,
  manualAction,
  isRequesting,
  onRequest,
}: CameraAccessStateProps): ReactElement {
  const { links } = useServices();
  const { showToast } = useToast();
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  function openSettings(): void {
    if (!links.openSettings) return setIsHelpVisible(true);
    links
      .openSettings()
      .catch(() => showToast({ tone: 'info', message: 'Open Settings, then Coilside, then Camera.' }));
  }

  return (
    <>
      <EmptyState {...TEXT_BY_STATUS[status]}>
        {(status === 'undetermined' || status === 'denied') && (
          <Button icon="photo-camera" label="Allow camera" loading={isRequesting} onPress={onRequest} />
        )}
        {(status === 'denied' || status === 'blocked') && (
          <Button
            variant={status === 'blocked' ? 'primary' : 'outline'}
            icon="settings"
            label="Settings"
            onPress={openSettings}
          />
        )}
        <Button variant="outline" {...manualAction} />
      </EmptyState>
      <BottomSheet
        visible={isHelpVisible}
        title="Allow the camera"
        onClose={() => setIsHelpVisible(false)}
        footer={
          <Button
            variant="filled"
            label="Try again"
            onPress={() => {
              setIsHelpVisible(false);
              onRequest();
            }}
          />
        }
      >
        <Card divided>
          <ListRow
            icon="tune"
            title="1. Open the site menu"
            subtitle="It's the icon at the left of the address bar."
          />
          <ListRow
            icon="settings"
            title="2. Open its permissions"
            subtitle="Safari calls them Website Settings."
          />
          <ListRow
            icon="photo-camera"
            title="3. Set Camera to Allow"
            subtitle="Then come back and try again."
          />
        </Card>
      </BottomSheet>
    </>
  );
}
