import { type BrowserContextOptions, expect, type Page, test as baseTest } from '@playwright/test';
import { startTestBackend, type TestBackend, type TestUser } from './backend';
import { setUpDevice, signIn } from './device';
import { createProblemMonitor, type ProblemMonitor } from './problemMonitor';
import { startTcpProxy, type TcpProxy } from './tcpProxy';

interface Fixtures {
  /** This test's own server and database. */
  backend: TestBackend;
  /** An option for `test.use`. False gives `backend` an empty database. */
  hasSampleData: boolean;
  /** A new approved technician whose store is Garland. */
  technician: TestUser;
  /** `page`, signed in as `technician`. */
  technicianPage: Page;
  /** A new member of Garland's staff. */
  staff: TestUser;
  /** A second browser, signed in as `staff`. */
  staffPage: Page;
  /** Opens a signed-out page in a new browser context. */
  openPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** Declares that a console error or request that matches `pattern` is expected in this test. */
  allowProblem: (pattern: RegExp) => void;
  problemMonitor: ProblemMonitor;
  tcpProxy: TcpProxy;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its destructuring pattern. */
export const test = baseTest.extend<Fixtures>({
  hasSampleData: [true, { option: true }],
  async backend({ hasSampleData }, use) {
    const backend = await startTestBackend({ hasSampleData });
    await use(backend);
    await backend.stop();
  },
  async tcpProxy({ backend }, use) {
    const proxy = await startTcpProxy(backend.port);
    await use(proxy);
    await proxy.stop();
  },
  baseURL: ({ tcpProxy }, use) => use(tcpProxy.origin),
  async problemMonitor({}, use) {
    const monitor = createProblemMonitor();
    await use(monitor);
    expect(monitor.listProblems(), 'Unexpected problems in the browser').toEqual([]);
  },
  allowProblem: ({ problemMonitor }, use) => use(problemMonitor.allowProblem),
  async page({ page, backend, tcpProxy, problemMonitor }, use) {
    await setUpDevice(page, tcpProxy, problemMonitor, backend.clock.getTime());
    await use(page);
  },
  async openPage({ browser, backend, problemMonitor }, use) {
    const cleanups: (() => Promise<void>)[] = [];
    await use(async (options) => {
      const proxy = await startTcpProxy(backend.port);
      const context = await browser.newContext({ ...options, baseURL: proxy.origin });
      cleanups.push(() => context.close(), proxy.stop);
      const page = await context.newPage();
      await setUpDevice(page, proxy, problemMonitor, backend.clock.getTime());
      return page;
    });
    for (const cleanUp of cleanups) await cleanUp();
  },
  technician: async ({ backend }, use) => use(await backend.createTechnician()),
  async technicianPage({ page, technician }, use) {
    await signIn(page, technician);
    await use(page);
  },
  staff: async ({ backend }, use) => use(await backend.createStaff()),
  async staffPage({ openPage, staff }, use) {
    const page = await openPage();
    await signIn(page, staff);
    await use(page);
  },
});
