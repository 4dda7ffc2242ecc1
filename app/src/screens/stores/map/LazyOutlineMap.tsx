import type { ReactElement } from 'react';
import { AppText, Button, Stack } from '../../../components';
import { MAP_COLORS } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useLazyModule } from '../../../features/query/useLazyModule';
import type { StoreMapProps } from './StoreMapProps';

/** Keeps the outline map and d3-geo out of the first bundle. */
export function LazyOutlineMap(props: StoreMapProps): ReactElement {
  const { scheme } = useTheme();
  const {
    data: mapModule,
    isError,
    refetch,
  } = useLazyModule('OutlineMap', () => import('./outline/OutlineMap'));
  if (mapModule) return <mapModule.OutlineMap {...props} />;
  return (
    <Stack flex align="center" justify="center" style={{ backgroundColor: MAP_COLORS[scheme].land }}>
      {isError && (
        <>
          <AppText color="textSupporting">The map needs a signal the first time.</AppText>
          <Button variant="outline" size="small" label="Load map" onPress={() => void refetch()} />
        </>
      )}
    </Stack>
  );
}
