// The browser's map. Phones resolve StoreMap.ios.ts or StoreMap.android.tsx.
export { LazyOutlineMap as StoreMap } from './LazyOutlineMap';
