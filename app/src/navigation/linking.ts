import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { attempt } from 'es-toolkit';
import {
  type RootStackParamList,
  STACK_ROUTES,
  type StackRouteName,
  TAB_ROUTES,
  type TabName,
} from './routes';

/** Makes each query parameter one string; the parser would return an array for `q=a&q=b` and null for `q`. */
function normalizeQuery(path: string): string {
  return path.replace(/\?(.*)$/, (_match, query: string) => {
    const params = Object.fromEntries(new URLSearchParams(query));
    return `?${new URLSearchParams(params)}`;
  });
}

/** Maps URLs to the registered routes. A deep link opens above the tabs, so Back leads to Home. */
export function createLinking(
  tabNames: readonly TabName[],
  stackRouteNames: readonly StackRouteName[],
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['coilside://'],
    filter: (url) => !url.includes('://expo-development-client'),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          path: '',
          screens: Object.fromEntries(tabNames.map((name) => [name, TAB_ROUTES[name].path])),
        },
        ...Object.fromEntries(stackRouteNames.map((name) => [name, STACK_ROUTES[name].path])),
      },
    },
    getStateFromPath(path, config) {
      // A malformed percent-escape makes the parser throw.
      const [, state] = attempt(() => getStateFromPath(normalizeQuery(path), config));
      return state ?? { routes: [{ name: 'Tabs' }, { name: 'NotFound' }] };
    },
  };
}
