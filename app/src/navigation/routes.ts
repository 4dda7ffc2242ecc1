import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '../components';
import type { StackParamList, TabParamList } from './routeParams';

export type * from './routeParams';

export type RootStackParamList = StackParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type TabName = keyof TabParamList;
export type StackRouteName = keyof StackParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
export type TabScreenProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

export type ScreenTable = { [Name in TabName]: ComponentType<TabScreenProps<Name>> } & {
  [Name in StackRouteName]: ComponentType<RootScreenProps<Name>>;
};

interface RouteDefinition {
  path: string;
  /** The browser's document title, and a tab's label. */
  title: string;
}

/** In the order of the tab bar. */
export const TAB_ROUTES: Record<TabName, RouteDefinition & { icon: IconName }> = {
  Home: { path: '', title: 'Home', icon: 'home' },
  Parts: { path: 'parts', title: 'Parts', icon: 'manage-search' },
  Calculator: { path: 'calculator', title: 'Calculator', icon: 'speed' },
  Orders: { path: 'orders', title: 'Orders', icon: 'receipt-long' },
  More: { path: 'more', title: 'More', icon: 'more-horiz' },
};

interface StackRouteDefinition extends RouteDefinition {
  isModal?: boolean;
  /** Shows the tab bar below the screen, with this tab highlighted. */
  footerTab?: TabName;
}

export const STACK_ROUTES: Record<StackRouteName, StackRouteDefinition> = {
  Warranty: { path: 'warranty', title: 'Warranty' },
  ModelDetail: { path: 'models/:id', title: 'Model', footerTab: 'Parts' },
  PartDetail: { path: 'parts/:id', title: 'Part' },
  CrossRef: { path: 'cross-ref', title: 'Compressor Cross-Ref' },
  CrossRefSpecs: { path: 'cross-ref/specs', title: 'Search by specs' },
  CrossRefResults: { path: 'cross-ref/results', title: 'Replacements' },
  CheckFit: { path: 'cross-ref/fit', title: 'Check the fit' },
  ChangeOutKit: { path: 'cross-ref/kit/:id', title: 'Change-out kit' },
  NameplateCamera: { path: 'nameplate/camera', title: 'Nameplate photo' },
  NameplateReview: { path: 'nameplate/review', title: 'Check what we read' },
  Question: { path: 'questions/:id', title: 'Ask the counter' },
  Cart: { path: 'cart', title: 'Curbside order' },
  MyOrders: { path: 'my-orders', title: 'My Orders' },
  OrderStatus: { path: 'orders/:id', title: 'Order status' },
  EditOrder: { path: 'orders/:id/edit', title: 'Edit order' },
  StaffOrder: { path: 'staff/orders/:id', title: 'Order' },
  StaffQuestion: { path: 'staff/questions/:id', title: 'Question' },
  AccountRequests: { path: 'staff/accounts', title: 'Account requests' },
  Notifications: { path: 'notifications', title: 'Notifications' },
  Scan: { path: 'scan', title: 'Scan' },
  Documents: { path: 'documents', title: 'Documents', footerTab: 'More' },
  DocumentViewer: { path: 'documents/:id', title: 'Document' },
  Stores: { path: 'stores', title: 'Stores' },
  StoreDetail: { path: 'stores/:id', title: 'Store' },
  Promotions: { path: 'promotions', title: 'Promotions' },
  PromotionDetail: { path: 'promotions/:id', title: 'Promotion' },
  ReadingHistory: { path: 'calculator/history', title: 'History' },
  Settings: { path: 'settings', title: 'Settings' },
  SignIn: { path: 'sign-in', title: 'Sign in', isModal: true },
  NotFound: { path: '*', title: 'Page not found' },
};

export const TAB_NAMES = Object.keys(TAB_ROUTES) as TabName[];
export const STACK_ROUTE_NAMES = Object.keys(STACK_ROUTES) as StackRouteName[];
