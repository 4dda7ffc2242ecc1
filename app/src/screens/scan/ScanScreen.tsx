import type { ReactElement } from 'react';
import { type Action, Button } from '../../components';
import { CameraGate } from '../../features/camera/CameraGate';
import type { RootScreenProps } from '../../navigation/routes';
import { createSearchAction } from './scanNavigation';
import { Scanner } from './Scanner';
import { parseScanField } from './scanText';

export function ScanScreen({ navigation, route }: RootScreenProps<'Scan'>): ReactElement {
  const field = parseScanField(route.params?.returnTo);
  const manualAction: Action = field
    ? { label: 'Type it instead', icon: 'keyboard', onPress: () => navigation.goBack() }
    : createSearchAction(navigation);
  return (
    <CameraGate title="Scan" purpose="scan" alternatives={<Button variant="outline" {...manualAction} />}>
      {(onFailure) => <Scanner field={field} manualAction={manualAction} onFailure={onFailure} />}
    </CameraGate>
  );
}
