import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useScanQuery } from '../../api/scan';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CodePanel, LOOKUP_STATUS } from './CodePanel';
import { returnToField } from './scanNavigation';

/** Returns an unlabelled `code` to the serial field, unless the catalog knows it as a model or part number. */
export function SerialCheck(props: { code: string; onScanAgain: () => void }): ReactElement {
  const { code } = props;
  const navigation = useAppNavigation();
  const { data, isPending } = useScanQuery(code);
  const isCatalogNumber = (data?.kind === 'product' || data?.kind === 'compressor_model') && !data.serial;
  const returnSerial = useCallback(() => {
    // Of a model and a serial without labels, the catalog knows which is which.
    if (data?.kind === 'product' && data.serial)
      navigation.popTo('Warranty', { serial: data.serial, model: data.product.partNo });
    else returnToField(navigation, 'serial', code);
  }, [navigation, code, data]);

  useFocusEffect(
    useCallback(() => {
      if (!isPending && !isCatalogNumber) returnSerial();
    }, [isPending, isCatalogNumber, returnSerial]),
  );

  if (!isCatalogNumber) return <CodePanel {...props} {...LOOKUP_STATUS} />;
  return (
    <CodePanel
      {...props}
      icon="help-outline"
      title={`That's a ${data.kind === 'product' && data.product.kind === 'part' ? 'part' : 'model'} number`}
      message="Scan the code next to “Serial” or “S/N”."
      action={{
        label: 'Type the serial',
        icon: 'keyboard',
        onPress: () => navigation.popTo('Warranty', undefined, { merge: true }),
      }}
    />
  );
}
