import type { RequestedLine } from '@coilside/domain';
import { describeLookup } from '@coilside/domain/lookup';
import type { ReactNode } from 'react';
import { AppText, joinIdentifiers } from '../../components';

/** Says which compressor a line replaces, what was measured on it, and which unit's warranty applies. */
export function LineLookup({ line }: { line: Pick<RequestedLine, 'lookup' | 'warrantySerial'> }): ReactNode {
  return describeLookup(line).map((text) => (
    <AppText key={text} variant="bodySmall" color="textSupporting">
      {joinIdentifiers(text)}
    </AppText>
  ));
}
