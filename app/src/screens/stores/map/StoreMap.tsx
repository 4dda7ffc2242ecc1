// The browser's map. Phones resolve StoreMap.ios.tsx or StoreMap.android.tsx.
export { LazyOutlineMap as StoreMap } from './LazyOutlineMap';
