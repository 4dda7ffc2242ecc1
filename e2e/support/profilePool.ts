import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { logCspViolations } from './problemMonitor';
import { spaceClicks } from './taps';
import { startTcpProxy, type TcpProxy } from './tcpProxy';

/** A browser context with its own origin, which `proxy` connects to one test's server at a time. */
export interface Profile {
  context: BrowserContext;
  proxy: TcpProxy;
  /** An empty page of the origin. It gives access to the origin's storage, and keeps its renderer process alive. */
  storagePage: Page;
}

export type ProfilePool = ReturnType<typeof createProfilePool>;

async function createProfile(browser: Browser, options: BrowserContextOptions): Promise<Profile> {
  const proxy = await startTcpProxy();
  const context = await browser.newContext({ ...options, baseURL: proxy.origin });
  const storagePage = await context.newPage();
  await storagePage.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await storagePage.goto('/');
  await logCspViolations(context);
  await spaceClicks(context);
  return { context, proxy, storagePage };
}

async function resetProfile({ context, proxy, storagePage }: Profile) {
  for (const page of context.pages()) if (page !== storagePage) await page.close();
  proxy.setOffline(true);
  const session = await context.newCDPSession(storagePage);
  await Promise.all([
    storagePage.evaluate(() => localStorage.clear()),
    session.send('Storage.clearDataForOrigin', { origin: proxy.origin, storageTypes: 'all' }),
    session.send('Network.clearBrowserCache'),
    context.unrouteAll({ behavior: 'ignoreErrors' }),
    context.clearPermissions(),
    context.setGeolocation(null),
  ]);
  await session.detach();
}

async function closeProfile({ context, proxy }: Profile) {
  await context.close();
  await proxy.stop();
}

/**
 * Reuses reset profiles across a worker's tests. A new context starts a renderer process that has to compile the app,
 * which doubles the CPU time of a page load.
 */
export function createProfilePool(browser: Browser, viewport: BrowserContextOptions['viewport']) {
  const idleProfiles: Profile[] = [];
  return {
    /** A service worker can outlive its test, so a profile that allows one is not reused. */
    async acquireProfile(serviceWorkers: BrowserContextOptions['serviceWorkers']) {
      const isReusable = serviceWorkers === 'block';
      // A context would take each omitted option from the test that creates it.
      const options = { serviceWorkers, viewport, hasTouch: false, permissions: [] };
      const profile = (isReusable && idleProfiles.pop()) || (await createProfile(browser, options));
      async function releaseProfile() {
        if (!isReusable) return closeProfile(profile);
        await resetProfile(profile);
        idleProfiles.push(profile);
      }
      return { profile, releaseProfile };
    },
    close: () => Promise.all(idleProfiles.map(closeProfile)),
  };
}
