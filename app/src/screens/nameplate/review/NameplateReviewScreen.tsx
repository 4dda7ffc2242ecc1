import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../../components';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/routes';
import { useNameplatePhotoStore } from '../../../state/nameplatePhoto';
import { PlateReview } from './PlateReview';

export function NameplateReviewScreen({
  navigation,
  route: { params = {} },
}: RootScreenProps<'NameplateReview'>): ReactElement {
  const photo = useNameplatePhotoStore((state) => state.photo);
  const openCamera = (): void => navigation.navigate('NameplateCamera', params);
  if (photo) return <PlateReview key={photo.takenAt} photo={photo} params={params} onRetake={openCamera} />;
  return (
    <Screen width="form" header={<ScreenHeader title="Nameplate photo" />}>
      <EmptyState
        icon="photo-camera"
        title="No photo on this device"
        message="Take one of the nameplate, and we'll read it."
        action={{ label: 'Photograph the plate', onPress: openCamera }}
      />
    </Screen>
  );
}
