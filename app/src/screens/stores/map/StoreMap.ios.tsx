export { PlatformMap as StoreMap } from './PlatformMap';
