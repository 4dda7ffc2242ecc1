import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { attempt, mapValues } from 'es-toolkit';
import { Linking } from 'react-native';
import { type RootStackParamList, STACK_ROUTES, TAB_ROUTES } from './routes';

/** Makes each query parameter one string; the parser would return an array for `q=a&q=b` and null for `q`. */
function normalizeQuery(path: string): string {
  return path.replace(/\?(.*)$/, (_match, query: string) => {
    const params = Object.fromEntries(new URLSearchParams(query));
    return `?${new URLSearchParams(params)}`;
  });
}

/** Maps URLs to routes. A deep link opens above the tabs, so Back leads to Home. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['coilside://'],
  // The default gives up after 150 ms, so a slow launch would lose the link.
  getInitialURL: () => Linking.getInitialURL(),
  filter: (url) => !url.includes('://expo-development-client'),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        path: '',
        screens: mapValues(TAB_ROUTES, ({ path }) => path),
      },
      ...mapValues(STACK_ROUTES, ({ path }) => path),
    },
  },
  getStateFromPath(path, config) {
    // A malformed percent-escape makes the parser throw.
    const [, state] = attempt(() => getStateFromPath(normalizeQuery(path), config));
    return state ?? { routes: [{ name: 'Tabs' }, { name: 'NotFound' }] };
  },
};
