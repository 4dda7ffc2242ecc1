import type { ProductSummary, ScanResult } from '@coilside/domain';
import { classifyText } from '@coilside/domain/lookup';
import type { Action } from '../../components';
import { buildSerialParams, buildWarrantyParams } from '../../features/product/serialParams';
import type { RootScreenProps, RootStackParamList } from '../../navigation/routes';
import { openTab } from '../../navigation/useAppNavigation';

export type ScanField = NonNullable<NonNullable<RootStackParamList['Scan']>['returnTo']>;
type ScanNavigation = Pick<RootScreenProps<'Scan'>['navigation'], 'navigate' | 'popTo' | 'replace'>;

/** Replaces Scan, so that Back does not read the same code again. */
export function openScannedProduct(
  navigation: ScanNavigation,
  { id, kind }: ProductSummary,
  serial: string | null,
): void {
  navigation.replace(kind === 'model' ? 'ModelDetail' : 'PartDetail', {
    id,
    ...buildSerialParams(kind, serial),
  });
}

export function openScanResult(
  navigation: ScanNavigation,
  result: Exclude<ScanResult, { kind: 'unrecognized' }>,
): void {
  if (result.kind === 'serial') navigation.replace('Warranty', buildWarrantyParams(result));
  else if (result.kind === 'product') openScannedProduct(navigation, result.product, result.serial);
  else navigation.replace('CrossRefResults', { model: result.model });
}

/** Returns true if `code` has no label, so that it could be a product's number as well as a serial. */
export function isAmbiguousSerial(code: string): boolean {
  return classifyText(code, 'scanned').serial?.isLabelled === false;
}

/** Fills `field` from `code` without a request. Returns false, and stays, if `code` has no value for it. */
export function returnToField(navigation: ScanNavigation, field: ScanField, code: string): boolean {
  const { gtins, partNumbers, compressor, serial, searchText } = classifyText(code, 'scanned');
  if (field === 'serial') {
    if (serial) navigation.popTo('Warranty', buildWarrantyParams(serial));
    return Boolean(serial);
  }
  if (field === 'compressor') {
    const isBarcodeNumber = gtins.length > 0 && /^\d+$/.test(searchText);
    const model =
      compressor?.text ?? serial?.model ?? (partNumbers.length > 0 && !isBarcodeNumber && searchText);
    // Merging keeps the params that identify the unit.
    if (model) navigation.popTo('CrossRef', { model }, { merge: true });
    return Boolean(model);
  }
  // The search field is classified again, so a serial goes there with its label.
  const serialText = serial && (serial.isLabelled || serial.model) && `S/N ${serial.serial}`;
  const modelPrefix = searchText === serial?.serial ? '' : `M/N ${searchText} `;
  if (searchText) openTab(navigation, 'Parts', { q: serialText ? modelPrefix + serialText : searchText });
  return Boolean(searchText);
}

export function createSearchAction(navigation: ScanNavigation, searchText = ''): Action {
  return {
    label: 'Search manually',
    icon: 'search',
    onPress: () => openTab(navigation, 'Parts', { ...(searchText && { q: searchText }), focus: 'search' }),
  };
}
