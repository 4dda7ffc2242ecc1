import { getOpeningStatus, type Store } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, useCurrentMinute } from '../../components';

/** Such as "Open until 6 PM" or "Closed · Opens Mon 7 AM", with the first word emphasized. */
export function OpeningText({ store, suffix }: { store: Store; suffix?: string }): ReactElement {
  const { isOpen, label } = getOpeningStatus(store, useCurrentMinute());
  const hasHours = store.hours.length > 0;
  return (
    <AppText variant="bodySmall">
      {hasHours && (
        <AppText variant="bodySmall" weight="bold" color={isOpen ? 'success' : 'danger'}>
          {isOpen ? 'Open' : 'Closed'}
        </AppText>
      )}
      {hasHours && !isOpen && ' · '}
      {label.replace(/^Open\b/, '')}
      {!!suffix && ` · ${suffix}`}
    </AppText>
  );
}
