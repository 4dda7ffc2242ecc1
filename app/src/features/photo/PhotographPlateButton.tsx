import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components';
import type { NameplateParams } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** It sits under a text field, whose keystrokes do not render it again. */
export const PhotographPlateButton = memo(function PhotographPlateButton(
  params: NameplateParams,
): ReactElement {
  const navigation = useAppNavigation();

  function openCamera(): void {
    Keyboard.dismiss();
    navigation.navigate('NameplateCamera', params);
  }

  return <Button variant="filled" icon="photo-camera" label="Photograph the plate" onPress={openCamera} />;
});
