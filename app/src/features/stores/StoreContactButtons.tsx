import type { Store } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Button, Row } from '../../components';
import { useExternalActions } from './useExternalActions';

interface StoreContactButtonsProps {
  store: Pick<Store, 'phone' | 'street' | 'city' | 'state' | 'zip'>;
  callLabel: string;
  /** Defaults to true. */
  showDirections?: boolean;
}

export function StoreContactButtons({
  store,
  callLabel,
  showDirections = true,
}: StoreContactButtonsProps): ReactElement {
  const { callPhone, openDirections } = useExternalActions();
  return (
    <Row>
      {showDirections && (
        <Button
          flex
          size="small"
          variant="tonal"
          icon="directions"
          label="Directions"
          onPress={() => openDirections(store)}
        />
      )}
      <Button
        flex
        size="small"
        variant="tonal"
        icon="call"
        label={callLabel}
        onPress={() => callPhone(store.phone)}
      />
    </Row>
  );
}
