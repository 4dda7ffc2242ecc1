import { DarkTheme, DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useEffect, useMemo } from 'react';
import { useTheme } from '../context/ThemeContext';
import { linking } from '../navigation/linking';
import {
  type RootStackParamList,
  type ScreenTable,
  STACK_ROUTE_NAMES,
  STACK_ROUTES,
} from '../navigation/routes';
import { useUnseenAlertKeys } from '../screens/staff/seenAlerts';
import { applyWindowTheme } from './applyWindowTheme';
import { RootLayout } from './RootLayout';
import { ScreenLayout } from './ScreenLayout';
import { ScreenTableContext } from './ScreenTableContext';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator<RootStackParamList>();

// Not a native modal: iOS cannot present one while a sheet opens or closes, and pushes later screens behind it.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

interface RootNavigatorProps {
  screens: ScreenTable;
  /** Takes precedence over the launch URL. */
  initialState?: InitialState;
  onReady?: () => void;
}

function formatDocumentTitle(options: { title?: string } | undefined, unseenAlertCount: number): string {
  const title = options?.title ? `${options.title} · Coilside` : 'Coilside';
  return unseenAlertCount > 0 ? `(${unseenAlertCount}) ${title}` : title;
}

export function RootNavigator({ screens, ...containerProps }: RootNavigatorProps): ReactElement {
  const theme = useTheme();
  const { scheme, colors } = theme;
  const { background } = colors;
  const unseenAlertCount = useUnseenAlertKeys()?.length ?? 0;
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [scheme, background]);

  useEffect(() => applyWindowTheme(theme), [theme]);

  return (
    <ScreenTableContext value={screens}>
      <NavigationContainer
        {...containerProps}
        linking={linking}
        theme={navigationTheme}
        documentTitle={{ formatter: (options) => formatDocumentTitle(options, unseenAlertCount) }}
      >
        <RootStack.Navigator
          screenOptions={{ headerShown: false }}
          layout={({ state, children }) => <RootLayout state={state}>{children}</RootLayout>}
        >
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          {STACK_ROUTE_NAMES.map((name) => {
            const { title, isModal, footerTab } = STACK_ROUTES[name];
            return (
              <RootStack.Screen
                key={name}
                name={name}
                component={screens[name] as ComponentType}
                options={{ title, ...(isModal && MODAL_OPTIONS) }}
                layout={({ children }) => <ScreenLayout footerTab={footerTab}>{children}</ScreenLayout>}
              />
            );
          })}
        </RootStack.Navigator>
      </NavigationContainer>
    </ScreenTableContext>
  );
}
