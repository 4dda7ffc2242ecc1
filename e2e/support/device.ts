import type { CDPSession, Page } from '@playwright/test';
import { watchDialogs } from './accessibility';
import type { ProblemMonitor } from './problemMonitor';
import { spaceClicks } from './taps';
import type { TcpProxy } from './tcpProxy';

const TOKEN_STORAGE_KEY = 'coilside.token';

const devices = new WeakMap<Page, { session: CDPSession; proxy: TcpProxy; monitor: ProblemMonitor }>();

export async function setUpDevice(page: Page, proxy: TcpProxy, monitor: ProblemMonitor, time: Date) {
  const context = page.context();
  await monitor.watchContext(context, proxy.origin);
  await context.clock.install({ time });
  await spaceClicks(context);
  await watchDialogs(page);
  const session = await context.newCDPSession(page);
  await session.send('Network.enable');
  devices.set(page, { session, proxy, monitor });
  // navigator.onLine is false on a machine whose only interface is loopback.
  await setOffline(page, false);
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

/** Replaces the browser's storage with the token of `user`. Call it before `page.goto`. */
export async function signIn(page: Page, user: { token: string }) {
  const { origin } = devices.get(page)!.proxy;
  const localStorage = [{ name: TOKEN_STORAGE_KEY, value: user.token }];
  await page.context().setStorageState({ cookies: [], origins: [{ origin, localStorage }] });
}
