import type { CDPSession, Page } from '@playwright/test';
import { watchDialogs } from './accessibility';
import type { ProblemMonitor } from './problemMonitor';
import type { Profile } from './profilePool';

const TOKEN_STORAGE_KEY = 'coilside.token';

const devices = new WeakMap<Page, Profile & { session: CDPSession; monitor: ProblemMonitor }>();

export async function openDevicePage(profile: Profile, monitor: ProblemMonitor) {
  const page = await profile.context.newPage();
  await watchDialogs(page);
  const session = await profile.context.newCDPSession(page);
  await session.send('Network.enable');
  devices.set(page, { ...profile, session, monitor });
  // navigator.onLine is false on a machine whose only interface is loopback.
  await setOffline(page, false);
  return page;
}

/** Opens another tab in the browser of `page`. */
export function openTab(page: Page) {
  const device = devices.get(page)!;
  return openDevicePage(device, device.monitor);
}

export function getOrigin(page: Page) {
  return devices.get(page)!.proxy.origin;
}

/** Switches airplane mode for `page` and its service worker. Use it in place of `context.setOffline`. */
export async function setOffline(page: Page, offline: boolean) {
  const { session, proxy, monitor } = devices.get(page)!;
  if (offline) monitor.allowProblem(/Failed to load resource: net::ERR_/);
  proxy.setOffline(offline);
  await emulateNetwork(session, offline);
}

export async function emulateNetwork(session: CDPSession, offline: boolean) {
  await session.send('Network.emulateNetworkConditions', {
    offline,
    latency: 1,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
}

/** Use it in place of `newCDPSession`: a second session resets the network emulation. */
export function getCdpSession(page: Page) {
  return devices.get(page)!.session;
}

/** Presses the browser's Back button. Unlike `page.goBack`, it does not wait for a navigation. */
export async function pressBrowserBack(page: Page) {
  const session = getCdpSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
}

/** Lets `page` receive `byteCount` more bytes, then nothing until the next `setOffline`. */
export function stallDownloads(page: Page, byteCount: number) {
  devices.get(page)!.proxy.setByteLimit(byteCount);
}

/** Replaces the content of localStorage with `items`. Call it before `page.goto`. */
export async function setLocalStorage(page: Page, items: Record<string, string>) {
  await devices.get(page)!.storagePage.evaluate((pageItems) => {
    localStorage.clear();
    Object.assign(localStorage, pageItems);
  }, items);
}

export function signIn(page: Page, user: { token: string }) {
  return setLocalStorage(page, { [TOKEN_STORAGE_KEY]: user.token });
}
