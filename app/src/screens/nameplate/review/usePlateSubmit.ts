import { pick, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Action } from '../../../components';
import { pickUnitParams } from '../../../features/crossref/crossRefParams';
import type { CrossRefParams, NameplateParams } from '../../../navigation/routes';
import { openTab, useAppNavigation } from '../../../navigation/useAppNavigation';
import { attachPhoto } from '../../../state/nameplatePhoto';
import { parseFieldText, RATING_FIELDS } from './fields';
import type { PlateForm } from './usePlateForm';

export interface PlateSubmit {
  /** The lookup of a compressor's plate. */
  lookupParams: CrossRefParams;
  /** Set once the user has tried to go on without a valid model or serial. */
  error: string | undefined;
  mainAction: Action;
  /** Leads on without that value: by specs for a compressor, by model for a unit. */
  otherAction: Action;
}

export function usePlateSubmit(
  { values, choices }: PlateForm,
  isUnit: boolean,
  params: NameplateParams,
): PlateSubmit {
  const navigation = useAppNavigation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const model = parseFieldText('model', values.model);
  const serial = parseFieldText('serial', values.serial);
  const needsPick = choices.model.some(({ value }) => value === null);
  const lookupParams = {
    ...pickUnitParams(params),
    ...pickBy({ ...pick(values, RATING_FIELDS), model: needsPick ? '' : model.value }, Boolean),
  };

  function findError(): string | undefined {
    if (isUnit) return serial.error ?? (serial.value ? undefined : 'Enter the serial number');
    return model.error ?? (lookupParams.model ? undefined : 'Enter the model number');
  }

  function submitPlate(): void {
    setHasSubmitted(true);
    if (findError()) return;
    Keyboard.dismiss();
    if (isUnit)
      return navigation.push('Warranty', {
        serial: serial.value,
        ...(model.value && { model: model.value }),
      });
    attachPhoto(model.value);
    navigation.push('CrossRefResults', lookupParams);
  }

  function searchBySpecs(): void {
    attachPhoto('');
    navigation.push('CrossRefSpecs', { ...lookupParams, model: undefined });
  }

  return {
    lookupParams,
    error: hasSubmitted ? findError() : undefined,
    mainAction: { label: isUnit ? 'Check warranty' : 'Find replacements', onPress: submitPlate },
    otherAction: isUnit
      ? {
          label: 'Find parts for this model',
          icon: 'search',
          onPress: () => openTab(navigation, 'Parts', { q: model.value }),
        }
      : { label: 'Search by specs', icon: 'tune', onPress: searchBySpecs },
  };
}
