import { type ReactElement, useState } from 'react';
import { BottomSheet, Button, type ButtonProps, Card, ListRow, useToast } from '../../components';
import { useServices } from '../../context/RuntimeContext';

/** Opens the system's settings. A browser's cannot be opened, so there it shows the steps and then calls `onRetry`. */
export function CameraSettingsButton({
  onRetry,
  ...buttonProps
}: Omit<ButtonProps, 'onPress'> & { onRetry: () => void }): ReactElement {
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
      <Button {...buttonProps} icon="settings" onPress={openSettings} />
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
              onRetry();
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
