import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** The titles of the dialogs that this worker has checked. */
const checkedTitles = new Set<string>();

/** Lists axe's violations that have one of `impacts`. `configureAxe` narrows the rules or the elements. */
export async function listViolations(
  page: Page,
  configureAxe = (builder: AxeBuilder) => builder,
  impacts = ['serious', 'critical'],
) {
  // Evaluating axe's source takes longer than an analysis, so a page that has it gets an empty script.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // The app has no iframes, and legacy mode saves opening a second page for each analysis.
  const builder = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  const { violations } = await configureAxe(builder).analyze();
  return violations
    .filter(({ impact }) => impacts.includes(impact!))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** A dialog fades in, and has too little contrast until then. Spinners never finish, so they are left out. */
async function waitForTransitions(page: Page) {
  await page.evaluate(() => {
    const animations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    return Promise.allSettled(animations.map(({ finished }) => finished));
  });
}

/** Runs axe on each sheet or dialog that `page` opens, before the test's next action or assertion. */
export async function watchDialogs(page: Page) {
  // React Native's modals are siblings of #root.
  const dialogs = page.locator('#root ~ * [role="dialog"]');
  const newDialog = dialogs.and(page.locator(':not([data-axe-checked])')).first();

  async function checkDialog() {
    const [title] = await newDialog.evaluateAll((elements) =>
      elements.map((element) => element.toggleAttribute('data-axe-checked', true) && element.ariaLabel),
    );
    if (!title || checkedTitles.has(title)) return;
    await waitForTransitions(page);
    // A sheet under a dialog is as inert as the screen, and loses its role until it is on top again.
    const violations = await listViolations(page, (axe) => axe.exclude('#root, [aria-modal]:not([role])'));
    // A dialog that is fading out has no meaningful contrast.
    const isOpen = await dialogs.evaluateAll((elements) =>
      elements.some((element) => getComputedStyle(element).pointerEvents !== 'none'),
    );
    if (!isOpen) return;
    checkedTitles.add(title);
    expect.soft(violations, `Dialog "${title}": axe violations`).toEqual([]);
  }

  await page.addLocatorHandler(newDialog, checkDialog, { noWaitAfter: true });
}
