import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { type ScrollView, useWindowDimensions, View } from 'react-native';
import { Card, Screen, ScrollArea, SplitView, useBreakpoint } from '../../components';
import { RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';

const MAP_HEIGHT_RATIO = 0.4;
const PANEL_OVERLAP = SPACE.lg;

interface StoresLayoutProps {
  header: ReactNode;
  renderMap: (bottomInset: number) => ReactNode;
  scrollRef: Ref<ScrollView>;
}

/** Puts `children` beside the map in a wide window, else in a panel over the map's bottom edge. */
export function StoresLayout({
  header,
  renderMap,
  scrollRef,
  children,
}: PropsWithChildren<StoresLayoutProps>): ReactElement {
  const styles = useStyles();
  const { isSplit, gutter } = useBreakpoint();
  const { height: windowHeight } = useWindowDimensions();
  return (
    <Screen scroll={false} padded={isSplit} width="wide" gap="none" header={header}>
      {isSplit ? (
        <SplitView
          list={
            <ScrollArea ref={scrollRef} contentContainerStyle={styles.splitList}>
              {children}
            </ScrollArea>
          }
          detail={
            <Card padding="none" style={styles.splitMap}>
              {renderMap(0)}
            </Card>
          }
        />
      ) : (
        <>
          <View style={{ height: Math.round(windowHeight * MAP_HEIGHT_RATIO) }}>
            {renderMap(PANEL_OVERLAP)}
          </View>
          <View style={styles.panel}>
            <ScrollArea ref={scrollRef} contentContainerStyle={{ padding: gutter }}>
              {children}
            </ScrollArea>
          </View>
        </>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  splitList: { paddingBottom: SPACE.xl },
  splitMap: { flex: 1, marginBottom: SPACE.xl },
  panel: {
    flex: 1,
    marginTop: -PANEL_OVERLAP,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -6px 10px -6px ${colors.shadow}`,
  },
}));
