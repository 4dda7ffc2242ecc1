import { findClosureName, getOpeningStatus, isStoreClosed, type Store } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, joinIdentifiers, useCurrentMinute } from '../../components';

/** Such as "Open until 6 PM" or "Closed for Thanksgiving · Opens Mon 7 AM", with the state emphasized. */
export function OpeningText({ store, suffix }: { store: Store; suffix?: string }): ReactElement {
  const now = useCurrentMinute();
  const { isOpen, label } = getOpeningStatus(store, now);
  const isClosed = isStoreClosed(store, now);
  const closureName = findClosureName(store, now);
  return (
    <AppText variant="bodySmall">
      {(isOpen || isClosed) && (
        <AppText variant="bodySmall" weight="bold" color={isOpen ? 'success' : 'danger'}>
          {isOpen ? 'Open' : 'Closed'}
          {!!closureName && ` for ${closureName}`}
        </AppText>
      )}
      {isClosed && ' · '}
      {joinIdentifiers(label.replace(/^Open\b/, ''))}
      {!!suffix && joinIdentifiers(` · ${suffix}`)}
    </AppText>
  );
}
