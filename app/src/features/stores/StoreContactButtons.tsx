import type { Store } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../components';
import { useCallAction } from './useCallAction';
import { useExternalActions } from './useExternalActions';

interface StoreContactButtonsProps {
  store: Store;
  callLabel: string;
  /** Defaults to true. */
  showDirections?: boolean;
}

export function StoreContactButtons({
  store,
  callLabel,
  showDirections = true,
}: StoreContactButtonsProps): ReactElement {
  const { openDirections } = useExternalActions();
  const createCallAction = useCallAction();
  return (
    <Row wrap>
      {showDirections && (
        <Button
          style={styles.button}
          size="small"
          variant="tonal"
          icon="directions"
          label="Directions"
          onPress={() => openDirections(store)}
        />
      )}
      <Button style={styles.button} size="small" variant="tonal" {...createCallAction(store, callLabel)} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
