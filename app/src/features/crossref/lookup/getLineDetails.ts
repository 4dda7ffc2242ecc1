import type { RequestedLine } from '@coilside/domain';
import type { Lookup } from './useLookup';

export type LineDetails = Pick<RequestedLine, 'lookup' | 'warrantySerial'>;

/** Returns what the counter sees on a replacement's order line: the answers, measurements and warranty serial. */
export function getLineDetails({ request, claim }: Pick<Lookup, 'request' | 'claim'>): LineDetails {
  return { ...(request && { lookup: request }), ...(claim && { warrantySerial: claim.serial }) };
}
