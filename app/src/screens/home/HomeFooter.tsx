import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ContentColumn } from '../../components';
import { SPACE } from '../../constants/theme';
import { useAuth } from '../../context/useAuth';
import { ActiveOrderBar } from './ActiveOrderBar';
import { ViewerPrompt } from './ViewerPrompt';

/** The viewer's next step, pinned above the tab bar. */
export function HomeFooter(): ReactElement | null {
  const { isStaff, canOrder } = useAuth();
  if (canOrder && !isStaff) return <ActiveOrderBar />;
  return (
    <>
      {canOrder && <ActiveOrderBar />}
      <ContentColumn style={styles.footer}>
        <ViewerPrompt />
      </ContentColumn>
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: SPACE.sm } });
