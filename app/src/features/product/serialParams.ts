import type { ProductKind } from '@coilside/domain';
import type { RootStackParamList } from '../../navigation/routes';

export function buildWarrantyParams(reading: {
  serial: string;
  alternateSerial?: string;
  model?: string | null;
}): RootStackParamList['Warranty'] {
  const { serial, alternateSerial, model } = reading;
  return { serial, ...(alternateSerial && { alternateSerial }), ...(model && { model }) };
}

/** Returns the params that bring the `serial` on a product's label to the product's screen. */
export function buildSerialParams(
  kind: ProductKind,
  serial: string | null,
): Pick<RootStackParamList['PartDetail'], 'serial' | 'ownSerial'> {
  // A compressor's warranty is filed under the unit's serial, not under its own.
  if (serial === null || kind === 'compressor') return {};
  return kind === 'model' ? { serial } : { ownSerial: serial };
}
