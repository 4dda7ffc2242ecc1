import { formatStoreAddress, getStorePhone, type Store } from '@coilside/domain';
import type { ReactElement } from 'react';
import {
  Card,
  IconButton,
  ListRow,
  type ListRowProps,
  useBreakpoint,
  useCurrentMinute,
} from '../../components';
import { useExternalActions } from '../../features/stores/useExternalActions';

/** With large text, a phone number needs the width of the icons. */
function FactRow({ text, icon, ...rowProps }: ListRowProps & { text: string }): ReactElement {
  const { hasLargeText } = useBreakpoint();
  return <ListRow {...rowProps} {...(hasLargeText ? { chevron: false } : { icon })} subtitle={text} />;
}

/** The address, the pickup note, and the phone numbers that the header does not show. */
export function StoreFacts({ store }: { store: Store }): ReactElement {
  const { callPhone, copyText } = useExternalActions();
  const { isAfterHours } = getStorePhone(store, useCurrentMinute());
  const { street, city, state, zip, pickupNote, phone, afterHoursPhone } = store;
  return (
    <Card divided>
      <FactRow
        icon="place"
        title={street}
        text={`${city}, ${state} ${zip}`}
        trailing={
          <IconButton
            icon="content-copy"
            label="Copy address"
            onPress={() => copyText(formatStoreAddress(store))}
          />
        }
      />
      {!!pickupNote && <FactRow icon="local-parking" title="Where to pick up" text={pickupNote} />}
      {isAfterHours && <FactRow icon="call" title="Counter" text={phone} onPress={() => callPhone(phone)} />}
      {!!afterHoursPhone && (
        <FactRow
          icon="bedtime"
          title="After hours"
          text={afterHoursPhone}
          onPress={() => callPhone(afterHoursPhone)}
        />
      )}
    </Card>
  );
}
