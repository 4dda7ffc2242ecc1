import type { UseQueryResult } from '@tanstack/react-query';
import { mapValues } from 'es-toolkit';
import { type ComponentType, memo, type ReactElement } from 'react';
import { Screen, SkeletonCards } from '../components';
import { useLazyModule } from '../features/query/useLazyModule';
import { type ScreenTable, STACK_ROUTES, TAB_ROUTES } from '../navigation/routes';
import { HomeScreen } from '../screens/home/HomeScreen';

/** Memoized, so that the chunk's arrival does not render them again. */
const BUNDLED_SCREENS: Partial<ScreenTable> = { Home: memo(HomeScreen) };

function useScreenChunk(): UseQueryResult<ScreenTable> {
  return useLazyModule('screenTable', async () => (await import('./lazyChunk')).screens);
}

function createLazyScreen(name: keyof ScreenTable): (props: object) => ReactElement {
  return function LazyScreen(props: object): ReactElement {
    // A bundled screen also starts the download, so that the next screen opens at once.
    const chunk = useScreenChunk();
    const Component = (BUNDLED_SCREENS[name] ?? chunk.data?.[name]) as ComponentType | undefined;
    if (Component) return <Component {...props} />;
    if (chunk.error) throw chunk.error;
    return (
      <Screen>
        <SkeletonCards />
      </Screen>
    );
  };
}

/** Keeps every screen but Home out of the first bundle. */
export const APP_SCREENS: ScreenTable = mapValues({ ...TAB_ROUTES, ...STACK_ROUTES }, (_route, name) =>
  createLazyScreen(name),
);
