import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { expect } from '../support';
import type { SampleIds, Viewer } from './sampleState';
import { SCREEN_CASES } from './screenCases';

export { prepareSampleState } from './sampleState';

// Playwright loads the app package as CommonJS, without named exports.
const { STACK_ROUTES, TAB_ROUTES } = createRequire(import.meta.url)('../../app/src/navigation/routes.ts');

// Playwright does not check types, so a missing route is also reported at run time.
for (const routeName of Object.keys({ ...TAB_ROUTES, ...STACK_ROUTES })) {
  if (!(routeName in SCREEN_CASES)) throw new Error(`SCREEN_CASES has no case for the route ${routeName}`);
}

/** Keyed by `Route` or `Route.variant`. */
const casesByName = new Map(
  Object.entries(SCREEN_CASES).flatMap(([routeName, cases]) =>
    cases.map((screenCase) => [[routeName, screenCase.variant].filter(Boolean).join('.'), screenCase]),
  ),
);

export function listScreenNames(expectedViewer: Viewer) {
  return [...casesByName]
    .filter(([, { viewer = 'technician' }]) => viewer === expectedViewer)
    .map(([name]) => name);
}

/** Opens the case `name` and waits for its content, which it returns. `page` must be signed in as the case's viewer. */
export async function openScreen(page: Page, name: string, ids: SampleIds) {
  const screenCase = casesByName.get(name);
  if (!screenCase) throw new Error(`SCREEN_CASES has no case named ${name}`);
  const { path, interact, readyText } = screenCase;
  await page.goto(typeof path === 'string' ? path : path(ids));
  await interact?.(page);
  const content = page.getByText(readyText).filter({ visible: true }).first();
  await expect(content).toBeVisible();
  await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
  return content;
}
