// One line per screen, exported under its name in `routes.ts`. A route gets its tab and URL once it is here.

export { MoreScreen as More } from '../screens/more/MoreScreen';
export { NotFoundScreen as NotFound } from '../screens/notFound/NotFoundScreen';
export { NotificationsScreen as Notifications } from '../screens/notifications/NotificationsScreen';
export { AccountRequestsScreen as AccountRequests } from '../screens/staff/AccountRequestsScreen';
export { StaffOrderScreen as StaffOrder } from '../screens/staff/StaffOrderScreen';
export { SignInScreen as SignIn } from '../screens/signIn/SignInScreen';
export { HomeScreen as Home } from '../screens/home/HomeScreen';
export { ModelDetailScreen as ModelDetail } from '../screens/product/ModelDetailScreen';
export { PartDetailScreen as PartDetail } from '../screens/product/PartDetailScreen';
export { CrossRefScreen as CrossRef } from '../screens/crossref/entry/CrossRefScreen';
export { CrossRefSpecsScreen as CrossRefSpecs } from '../screens/crossref/specs/CrossRefSpecsScreen';
export { CrossRefResultsScreen as CrossRefResults } from '../screens/crossref/results/CrossRefResultsScreen';
export { ChangeOutKitScreen as ChangeOutKit } from '../screens/crossref/kit/ChangeOutKitScreen';
export { ScanScreen as Scan } from '../screens/scan/ScanScreen';
export { StoreDetailScreen as StoreDetail } from '../screens/stores/StoreDetailScreen';
export { StoresScreen as Stores } from '../screens/stores/StoresScreen';
export { SearchScreen as Parts } from '../screens/search/SearchScreen';
export { WarrantyScreen as Warranty } from '../screens/warranty/WarrantyScreen';
export { CartScreen as Cart } from '../screens/cart/CartScreen';
export { OrdersScreen as Orders } from '../screens/orders/OrdersScreen';
export { OrderStatusScreen as OrderStatus } from '../screens/orders/OrderStatusScreen';
export { EditOrderScreen as EditOrder } from '../screens/orders/EditOrderScreen';
export { DocumentsScreen as Documents } from '../screens/documents/DocumentsScreen';
export { DocumentViewerScreen as DocumentViewer } from '../screens/documents/viewer/DocumentViewerScreen';
