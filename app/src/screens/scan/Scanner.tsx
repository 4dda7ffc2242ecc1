import { scanQuerySchema } from '@coilside/domain';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { type Action, ActionBar, AppText, Button, Screen, Stack } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { ThemeScope } from '../../context/ThemeContext';
import { useCanRunCamera } from '../../features/camera/useCanRunCamera';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { CameraFailure } from '../../services/camera/CameraProvider';
import { CodeLookup } from './CodeLookup';
import { UnrecognizedCode } from './CodePanel';
import { OrderSearchLookup } from './OrderSearchLookup';
import { isAmbiguousSerial, returnToField, type ScanField } from './scanNavigation';
import { getScanText } from './scanText';
import { SerialCheck } from './SerialCheck';
import { useCodeCapture } from './useCodeCapture';
import { Viewfinder } from './Viewfinder';

/** With large text or a short window, the panel scrolls beyond this fraction of the window height. */
const MAX_PANEL_HEIGHT_RATIO = 0.7;

interface ScannerProps {
  /** The field that started the scan. Without one, the catalog decides which screen opens. */
  field: ScanField | undefined;
  manualAction: Action;
  onFailure: (failure: CameraFailure) => void;
}

/** The Scan screen once the camera is allowed. */
export function Scanner({ field, manualAction, onFailure }: ScannerProps): ReactElement {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const isFocused = useIsFocused();
  const canRunCamera = useCanRunCamera();
  const { code, captureCode, resumeCapture } = useCodeCapture();
  const [hasReturned, setHasReturned] = useState(false);
  const { title, hint } = getScanText(field);
  const needsSerialCheck = (text: string): boolean => field === 'serial' && isAmbiguousSerial(text);

  function handleCode(newCode: string): void {
    if (!captureCode(newCode)) return;
    haptics.playFeedback('success');
    if (field && field !== 'order' && !needsSerialCheck(newCode))
      setHasReturned(returnToField(navigation, field, newCode));
  }

  function renderPanel(): ReactElement {
    if (code === null || hasReturned) {
      return (
        <Stack gap="md">
          <AppText align="center">{hint}</AppText>
          <Button variant="outline" {...manualAction} />
        </Stack>
      );
    }
    if (field === 'order') return <OrderSearchLookup code={code} onScanAgain={resumeCapture} />;
    if (needsSerialCheck(code)) return <SerialCheck code={code} onScanAgain={resumeCapture} />;
    if (field || !scanQuerySchema.safeParse({ code }).success) {
      return <UnrecognizedCode code={code} field={field} action={manualAction} onScanAgain={resumeCapture} />;
    }
    return <CodeLookup code={code} onScanAgain={resumeCapture} />;
  }

  return (
    <ThemeScope surface="hero">
      <Screen
        scroll={false}
        padded={false}
        header={<ScreenHeader title={title} />}
        footer={
          <ActionBar>
            <ScrollView bounces={false} style={{ maxHeight: windowHeight * MAX_PANEL_HEIGHT_RATIO }}>
              {renderPanel()}
            </ScrollView>
          </ActionBar>
        }
      >
        {isFocused && <StatusBar style="light" />}
        {canRunCamera && <Viewfinder isScanning={code === null} onCode={handleCode} onFailure={onFailure} />}
      </Screen>
    </ThemeScope>
  );
}
