import { compact } from 'es-toolkit';
import { formatBtuh, formatMeasurements } from '../compressor';
import type { CrossRefQuery } from '../schemas';
import type { RequestedLine } from './input';

function describeOldCompressor({
  model,
  capacityBtuh,
  refrigerant,
  voltage,
  phase,
  heatPump,
}: CrossRefQuery): string {
  return compact([
    model?.toUpperCase(),
    capacityBtuh && formatBtuh(capacityBtuh),
    refrigerant,
    voltage && `${voltage} V`,
    phase && `${phase}-phase`,
    heatPump && 'heat pump',
  ]).join(' · ');
}

/** Returns up to three rows of text: the old compressor with the answers about it, its measurements, and the serial. */
export function describeLookup({
  lookup,
  warrantySerial,
}: Pick<RequestedLine, 'lookup' | 'warrantySerial'>): string[] {
  const measurements = lookup && formatMeasurements(lookup);
  return compact([
    lookup && `Replaces ${describeOldCompressor(lookup)}`,
    measurements && `Measured: ${measurements}`,
    warrantySerial && `Warranty serial ${warrantySerial}`,
  ]);
}
