import type { RequestedLine } from '@coilside/domain';
import { describeLookup } from '@coilside/domain/lookup';
import type { ReactNode } from 'react';
import { AppText, joinIdentifiers } from '../../components';
import { selectIsSessionExpired, useSessionStore } from '../../state/session';

/** Says which compressor a line replaces, what was measured on it, and which unit's warranty applies. */
export function LineLookup({ line }: { line: Pick<RequestedLine, 'lookup' | 'warrantySerial'> }): ReactNode {
  // The cart outlasts an expired session, and the next person at the device must not read a customer's serial.
  if (useSessionStore(selectIsSessionExpired)) return null;
  return describeLookup(line).map((text) => (
    <AppText key={text} variant="bodySmall" color="textSupporting">
      {joinIdentifiers(text)}
    </AppText>
  ));
}
