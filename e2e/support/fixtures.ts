import { type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { startTestBackend, type TestBackend, type TestUser } from './backend';
import { getCdpSession, openDevicePage, signIn } from './device';
import { cameraTest } from './fakeCamera';
import { createProblemMonitor, type ProblemMonitor } from './problemMonitor';
import { createProfilePool, type ProfilePool } from './profilePool';

/** The options that `test.use` and `openPage` can set. The others are the same for every test. */
type DeviceOptions = Pick<
  BrowserContextOptions,
  'geolocation' | 'hasTouch' | 'permissions' | 'serviceWorkers' | 'viewport'
>;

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
  /** Opens a page in another browser, with empty storage. */
  openPage: (options?: DeviceOptions) => Promise<Page>;
  /** Declares that a console error or request that matches `pattern` is expected in this test. */
  allowProblem: (pattern: RegExp) => void;
  problemMonitor: ProblemMonitor;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its destructuring pattern. */
export const test = cameraTest.extend<Fixtures, { profilePool: ProfilePool }>({
  profilePool: [
    async ({ browser }, use, { project }) => {
      const pool = createProfilePool(browser, project.use.viewport);
      await use(pool);
      await pool.close();
    },
    { scope: 'worker' },
  ],
  hasSampleData: [true, { option: true }],
  async backend({ hasSampleData }, use) {
    const backend = await startTestBackend({ hasSampleData });
    await use(backend);
    await backend.stop();
  },
  async problemMonitor({}, use) {
    const monitor = createProblemMonitor();
    await use(monitor);
    expect(monitor.listProblems(), 'Unexpected problems in the browser').toEqual([]);
  },
  allowProblem: ({ problemMonitor }, use) => use(problemMonitor.allowProblem),
  async openPage(
    { profilePool, backend, problemMonitor, geolocation, hasTouch, permissions, serviceWorkers, viewport },
    use,
  ) {
    const cleanups: (() => unknown)[] = [];
    await use(async (overrides) => {
      const options = { geolocation, hasTouch, permissions, serviceWorkers, viewport, ...overrides };
      const { profile, releaseProfile } = await profilePool.acquireProfile(options.serviceWorkers);
      const { context, proxy } = profile;
      cleanups.push(problemMonitor.watchContext(context, proxy.origin), releaseProfile);
      proxy.setTargetPort(backend.port);
      await context.clock.install({ time: backend.clock.getTime() });
      await context.setGeolocation(options.geolocation ?? null);
      if (options.permissions) await context.grantPermissions(options.permissions);
      const page = await openDevicePage(profile, problemMonitor);
      await page.setViewportSize(options.viewport!);
      await getCdpSession(page).send('Emulation.setTouchEmulationEnabled', { enabled: options.hasTouch });
      return page;
    });
    for (const cleanUp of cleanups) await cleanUp();
  },
  page: async ({ openPage }, use) => use(await openPage()),
  context: ({ page }, use) => use(page.context()),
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
