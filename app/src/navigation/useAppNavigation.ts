import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParamList, TabName, TabParamList } from './routes';

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

/** Returns the navigation object, typed for the root stack. It also works inside a tab. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes the screens above the tabs and selects the tab `name`. With `merge` the tab keeps its other params. */
export function openTab<Name extends TabName>(
  navigation: Pick<AppNavigation, 'navigate'>,
  name: Name,
  params?: TabParamList[Name],
  { merge = params === undefined } = {},
): void {
  navigation.navigate('Tabs', { screen: name, params, merge } as NavigatorScreenParams<TabParamList>, {
    pop: true,
  });
}
