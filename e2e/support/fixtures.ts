import { type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { startTestBackend, type TestBackend, type TestUser } from './backend';
import { openDevicePage, signIn } from './device';
import { cameraTest } from './fakeCamera';
import { createProblemMonitor, type ProblemMonitor } from './problemMonitor';
import { createProfilePool, type ProfileOptions, type ProfilePool } from './profilePool';

/** The options that `test.use` and `openPage` can set. The others are the same for every test. */
type DeviceOptions = ProfileOptions & Pick<BrowserContextOptions, 'geolocation' | 'permissions' | 'viewport'>;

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
      const { viewport, serviceWorkers } = project.use;
      // Without a value here, a context would keep the one of the test that created it.
      const defaultOptions = { viewport, serviceWorkers, hasTouch: false, permissions: [] };
      const pool = createProfilePool(browser, defaultOptions);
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
    const testOptions = { geolocation, hasTouch, permissions, serviceWorkers, viewport };
    await use(async (overrides) => {
      const { geolocation, permissions, viewport, ...profileOptions } = { ...testOptions, ...overrides };
      const { profile, releaseProfile } = await profilePool.acquireProfile(profileOptions);
      const { context, proxy } = profile;
      cleanups.push(problemMonitor.watchContext(context, proxy.origin), releaseProfile);
      proxy.setTargetPort(backend.port);
      await context.clock.install({ time: backend.clock.getTime() });
      await context.setGeolocation(geolocation ?? null);
      if (permissions) await context.grantPermissions(permissions);
      const page = await openDevicePage(profile, problemMonitor);
      await page.setViewportSize(viewport!);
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
