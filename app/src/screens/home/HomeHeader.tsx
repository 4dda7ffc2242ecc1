import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppHeader, Row, Stack, useBreakpoint } from '../../components';
import { MyStoreButton } from './MyStoreButton';
import { NotificationBell } from './NotificationBell';

export function HomeHeader(): ReactElement {
  // The navigation rail already shows the logo.
  const { isDesktop } = useBreakpoint();
  return (
    <AppHeader variant={isDesktop ? 'large' : 'brand'} title="Coilside">
      <Row gap="none" style={styles.controls}>
        <Stack flex align="flex-end">
          <MyStoreButton />
        </Stack>
        <NotificationBell />
      </Row>
    </AppHeader>
  );
}

const styles = StyleSheet.create({ controls: { alignSelf: 'stretch' } });
