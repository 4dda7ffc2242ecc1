import { formatItemCount } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, useBreakpoint } from '../../components';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { useCartItemCount } from '../../state/cart';
import { FlashlightTile } from './FlashlightTile';
import { ToolTile } from './ToolTile';

export function ToolGrid(): ReactElement {
  const navigation = useAppNavigation();
  const { isTablet } = useBreakpoint();
  const cartItemCount = useCartItemCount();
  return (
    <Row wrap align="stretch" gap={isTablet ? 'md' : 'sm'} style={styles.grid}>
      <ToolTile
        featured
        icon="verified-user"
        label="Warranty"
        description="Coverage by serial"
        onPress={() => navigation.navigate('Warranty')}
      />
      <ToolTile
        featured
        icon="hvac"
        label="Parts & Models"
        description="Search and stock"
        onPress={() => openTab(navigation, 'Parts', { focus: 'search' })}
      />
      <ToolTile
        icon="description"
        label="Documents"
        description="Wiring and manuals"
        onPress={() => navigation.navigate('Documents')}
      />
      <ToolTile
        icon="speed"
        label="PT Calculator"
        description="Check the charge"
        onPress={() => openTab(navigation, 'Calculator')}
      />
      <ToolTile
        icon="qr-code-scanner"
        label="Scan"
        description="Box or nameplate"
        onPress={() => navigation.navigate('Scan')}
      />
      <ToolTile
        icon="storefront"
        label="Stores"
        description="Hours and directions"
        onPress={() => navigation.navigate('Stores')}
      />
      <ToolTile
        icon="local-shipping"
        label="Curbside"
        description="Order for pickup"
        badge={cartItemCount}
        aria-label={cartItemCount > 0 ? `Curbside, ${formatItemCount(cartItemCount)}` : undefined}
        onPress={() => navigation.navigate('Cart')}
      />
      <FlashlightTile />
    </Row>
  );
}

const styles = StyleSheet.create({ grid: { flexGrow: 2, alignContent: 'stretch' } });
