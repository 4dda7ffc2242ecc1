export { expect } from '@playwright/test';
export { captureScreens } from './captureScreens';
export { addToCart, clickButton, dropNextResponse, fetchOrders } from './cart';
export {
  getCdpSession,
  getOrigin,
  openTab,
  pressBrowserBack,
  setLocalStorage,
  setOffline,
  signIn,
  stallDownloads,
} from './device';
export { chooseFile } from './fakeCamera';
export { test } from './fixtures';
export { submitSignIn } from './submitSignIn';
export { doubleTap } from './taps';
