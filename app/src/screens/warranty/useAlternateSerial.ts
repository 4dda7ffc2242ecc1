import { useEffect } from 'react';
import { useWarrantyQuery } from '../../api/warranty';
import type { RootScreenProps } from '../../navigation/routes';

/** Once the serial `isNotFound`, switches to the `alternateSerial` param if that has a record. True while it checks. */
export function useAlternateSerial(
  { navigation, route }: RootScreenProps<'Warranty'>,
  isNotFound: boolean,
): boolean {
  const { alternateSerial: serial, model } = route.params ?? {};
  const { isSuccess, isFetching } = useWarrantyQuery(isNotFound ? { serial, model } : {});
  useEffect(() => {
    if (isSuccess) navigation.replaceParams({ serial, model });
  }, [isSuccess, navigation, serial, model]);
  return isFetching;
}
