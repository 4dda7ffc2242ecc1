import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, PriceText, Row, Stack, StockText } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useNearbyStores } from '../../stores/useNearbyStores';
import type { Replacement } from './useReplacement';

/** The price and nearest stock of a replacement, and the button that opens its change-out kit. */
export function BuildKitRow({
  replacement: { params, match, isCached },
}: {
  replacement: Replacement;
}): ReactElement {
  const navigation = useAppNavigation();
  const { stores } = useNearbyStores();
  const { productId, priceCents, inventory, pickup } = match;

  return (
    <Row gap="lg">
      {inventory && (
        <Stack gap="none" style={styles.summary}>
          <PriceText variant="heading" priceCents={priceCents} />
          {stores.length > 0 && (
            <StockText stock={pickup?.stock} storeName={pickup?.store.name} cached={isCached} />
          )}
        </Stack>
      )}
      <Button
        flex
        label="Build change-out kit"
        onPress={() => navigation.navigate('ChangeOutKit', { ...params, id: productId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { maxWidth: '36%' } });
