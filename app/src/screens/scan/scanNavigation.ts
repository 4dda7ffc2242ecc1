import {
  decodeExactModel,
  normalizeGtin,
  normalizePartNumber,
  parseScannedCode,
  type ScanResult,
} from '@coilside/domain';
import type { Action } from '../../components';
import type { RootScreenProps, RootStackParamList } from '../../navigation/routes';
import { openTab } from '../../navigation/useAppNavigation';

export type ScanField = NonNullable<NonNullable<RootStackParamList['Scan']>['returnTo']>;
type ScanNavigation = Pick<RootScreenProps<'Scan'>['navigation'], 'navigate' | 'popTo' | 'replace'>;

/** Replaces Scan, so that Back does not read the same code again. */
export function openScanResult(
  navigation: ScanNavigation,
  result: Exclude<ScanResult, { kind: 'unrecognized' }>,
): void {
  if (result.kind === 'serial') {
    navigation.replace('Warranty', { serial: result.serial, ...(result.model && { model: result.model }) });
  } else if (result.kind === 'compressor_model') {
    // `result.serial` is the compressor's own, and the warranty is filed under the unit's.
    navigation.replace('CrossRefResults', { model: result.model });
  } else if (result.product.kind === 'model') {
    navigation.replace('ModelDetail', {
      id: result.product.id,
      ...(result.serial && { serial: result.serial }),
    });
  } else {
    navigation.replace('PartDetail', { id: result.product.id });
  }
}

/** Returns true if `code` has no label, and so reads both as a serial and as a model number. */
export function isAmbiguousSerial(code: string): boolean {
  const { partNumbers, serial } = parseScannedCode(code);
  return partNumbers.some((text) => normalizePartNumber(text) === serial);
}

/** Fills `field` from `code` without a request. Returns false, and stays, if `code` has no value for it. */
export function returnToField(navigation: ScanNavigation, field: ScanField, code: string): boolean {
  const { gtin, partNumbers, model, serial } = parseScannedCode(code);
  if (field === 'serial') {
    if (serial) navigation.popTo('Warranty', { serial, ...(model && { model }) });
    return Boolean(serial);
  }
  if (field === 'compressor') {
    const compressorModel =
      partNumbers.find((text) => decodeExactModel(text)) ??
      model ??
      partNumbers.find((text) => !normalizeGtin(text));
    // Merging keeps the params that identify the unit.
    if (compressorModel) navigation.popTo('CrossRef', { model: compressorModel }, { merge: true });
    return Boolean(compressorModel);
  }
  const searchText = partNumbers[0] ?? gtin ?? serial;
  if (searchText) openTab(navigation, 'Parts', { q: searchText });
  return Boolean(searchText);
}

export function createSearchAction(navigation: ScanNavigation, searchText = ''): Action {
  return {
    label: 'Search manually',
    icon: 'search',
    onPress: () => openTab(navigation, 'Parts', { ...(searchText && { q: searchText }), focus: 'search' }),
  };
}
