import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '../components';

// Params are strings because they are part of the URL. A link can hold any text: validate before use.

/** Identifies the compressor to replace, and the unit that it is in. */
export type CrossRefParams = {
  model?: string;
  /** The text that the answer to a `model` question replaced. */
  typedModel?: string;
  refrigerant?: string;
  voltage?: string;
  phase?: string;
  application?: string;
  capacityBtuh?: string;
  evaporatingTempF?: string;
  equipmentId?: string;
  serial?: string;
  /** The model number that was entered with `serial` in the warranty lookup. */
  serialModel?: string;
};

export type TabParamList = {
  Home: undefined;
  /** `focus` opens the keyboard once; the screen then removes it. */
  Parts: { q?: string; focus?: 'search' } | undefined;
  Calculator: undefined;
  Orders: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Warranty: { serial?: string; model?: string } | undefined;
  ModelDetail: { id: string } & Pick<CrossRefParams, 'serial' | 'serialModel'>;
  PartDetail: { id: string } & CrossRefParams;
  CrossRef: CrossRefParams | undefined;
  CrossRefSpecs: CrossRefParams | undefined;
  CrossRefResults: CrossRefParams | undefined;
  ChangeOutKit: { id: string } & CrossRefParams;
  Cart: undefined;
  /** For staff, whose Orders tab is the queue. */
  MyOrders: undefined;
  OrderStatus: { id: string };
  EditOrder: { id: string };
  StaffOrder: { id: string };
  AccountRequests: undefined;
  Notifications: undefined;
  Scan: { returnTo?: 'search' | 'serial' | 'compressor' } | undefined;
  Documents: { modelId?: string; modelNo?: string; q?: string } | undefined;
  DocumentViewer: { id: string };
  Stores: undefined;
  StoreDetail: { id: string };
  Promotions: undefined;
  PromotionDetail: { id: string };
  ReadingHistory: undefined;
  Settings: undefined;
  /** For a signed-in user it shows the customer account step. */
  SignIn: undefined;
  NotFound: undefined;
};

export type TabName = keyof TabParamList;
export type StackRouteName = Exclude<keyof RootStackParamList, 'Tabs'>;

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
  ChangeOutKit: { path: 'cross-ref/kit/:id', title: 'Change-out kit' },
  Cart: { path: 'cart', title: 'Curbside order' },
  MyOrders: { path: 'my-orders', title: 'My Orders' },
  OrderStatus: { path: 'orders/:id', title: 'Order status' },
  EditOrder: { path: 'orders/:id/edit', title: 'Edit order' },
  StaffOrder: { path: 'staff/orders/:id', title: 'Order' },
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
