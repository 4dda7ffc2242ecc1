import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ComponentType, type ReactElement, use } from 'react';
import { TabBar, useBreakpoint } from '../components';
import { TAB_NAMES, TAB_ROUTES, type TabParamList } from '../navigation/routes';
import { ScreenLayout } from './ScreenLayout';
import { ScreenTableContext } from './ScreenTableContext';
import { useTabItems } from './useTabItems';

const Tabs = createBottomTabNavigator<TabParamList>();

function NavigatorTabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const items = useTabItems();
  const { isDesktop } = useBreakpoint();
  const activeRoute = state.routes[state.index];
  if (isDesktop || !activeRoute) return null;
  return (
    <TabBar
      items={items}
      activeKey={activeRoute.name}
      onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
    />
  );
}

export function TabNavigator(): ReactElement {
  const screens = use(ScreenTableContext);
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenLayout isTab>{children}</ScreenLayout>}
      tabBar={(props) => <NavigatorTabBar {...props} />}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screens[name] as ComponentType}
          options={{ title: TAB_ROUTES[name].title }}
        />
      ))}
    </Tabs.Navigator>
  );
}
