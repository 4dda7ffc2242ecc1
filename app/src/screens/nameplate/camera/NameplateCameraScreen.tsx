import type { ReactElement } from 'react';
import { type Action, Button } from '../../../components';
import { CameraGate } from '../../../features/camera/CameraGate';
import type { RootScreenProps } from '../../../navigation/routes';
import { PlateCamera } from './PlateCamera';
import { usePhotoCapture } from './usePhotoCapture';

export function NameplateCameraScreen({
  navigation,
  route: { params },
}: RootScreenProps<'NameplateCamera'>): ReactElement {
  // It returns to the review that Retake left, and otherwise replaces this screen.
  const capture = usePhotoCapture(() => navigation.popTo('NameplateReview', params));
  const isUnit = params?.plate === 'unit';
  const typeAction: Action = {
    label: 'Type it instead',
    icon: 'keyboard',
    onPress: () => navigation.popTo(isUnit ? 'Warranty' : 'CrossRef', undefined, { merge: true }),
  };
  const alternatives = (
    <>
      {capture.failureBanner}
      <Button variant="filled" icon="photo-library" label="Choose a photo" onPress={capture.pickPhoto} />
      <Button variant="outline" {...typeAction} />
    </>
  );
  return (
    <CameraGate title="Nameplate photo" purpose="photo" alternatives={alternatives}>
      {(onFailure) => (
        <PlateCamera isUnit={isUnit} capture={capture} typeAction={typeAction} onFailure={onFailure} />
      )}
    </CameraGate>
  );
}
