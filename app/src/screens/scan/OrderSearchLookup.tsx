import { classifyText } from '@coilside/domain/lookup';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useScanQuery } from '../../api/scan';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { CodePanel, LOOKUP_STATUS, UnrecognizedCode } from './CodePanel';

/** Returns `code` to the queue's search. An order holds no barcode, so a product's becomes its part number. */
export function OrderSearchLookup(props: { code: string; onScanAgain: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { data, isPending } = useScanQuery(props.code);
  const q = data?.kind === 'product' ? data.product.partNo : classifyText(props.code, 'scanned').searchText;

  useFocusEffect(
    useCallback(() => {
      if (!isPending && q) openTab(navigation, 'Orders', { q }, { merge: true });
    }, [isPending, q, navigation]),
  );

  return q ? <CodePanel {...props} {...LOOKUP_STATUS} /> : <UnrecognizedCode {...props} field="order" />;
}
