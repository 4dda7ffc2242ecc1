import type { NearbyStore } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, Row } from '../../components';
import { SPACE } from '../../constants/theme';
import { useCallAction } from '../../features/stores/useCallAction';
import { useExternalActions } from '../../features/stores/useExternalActions';
import { StoreRow } from './StoreRow';
import { useStoreActions } from './useStoreActions';

/** The nearest open store, or the one whose pin was pressed. */
export function FeaturedStoreCard({
  store,
  isMyStore,
}: {
  store: NearbyStore;
  isMyStore: boolean;
}): ReactElement {
  const { openDirections } = useExternalActions();
  const createCallAction = useCallAction();
  const { startOrder } = useStoreActions();
  return (
    <Card selected padding="none" gap="none">
      <StoreRow isExpanded store={store} isMyStore={isMyStore} />
      <Row wrap style={styles.actions}>
        <Button
          size="small"
          icon="directions"
          label="Directions"
          onPress={() => openDirections(store)}
          style={styles.button}
        />
        <Button
          size="small"
          variant="outline"
          label={store.curbsideEnabled ? 'Start order' : 'No curbside'}
          disabled={!store.curbsideEnabled}
          onPress={() => startOrder(store)}
          style={styles.button}
        />
        <IconButton variant="outline" {...createCallAction(store, `Call ${store.name}`)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  button: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
