// One line per screen, exported under its name in `routes.ts`. A route gets its tab and URL once it is here.

export { MoreScreen as More } from '../screens/more/MoreScreen';
export { NotFoundScreen as NotFound } from '../screens/notFound/NotFoundScreen';
export { SignInScreen as SignIn } from '../screens/signIn/SignInScreen';
export { HomeScreen as Home } from '../screens/home/HomeScreen';
export { PartDetailScreen as PartDetail } from '../screens/product/PartDetailScreen';
