import { hash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { getRunState } from './runState';

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

export const ALL_IMPACTS = ['minor', 'moderate', 'serious', 'critical'];

interface AxeOptions {
  impacts?: string[];
  /** The ids or tags of the only rules to run. */
  rules?: string[];
  /** Selectors of the elements to leave out. */
  exclude?: string[];
}

/** Lists axe's violations, by default the serious and critical ones of every rule. */
export async function listViolations(
  page: Page,
  { impacts = ['serious', 'critical'], rules, exclude = [] }: AxeOptions = {},
): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(AXE_SOURCE);
  return page.evaluate(
    async ({ impacts, rules, exclude }) => {
      const { violations } = await window.axe.run(
        { exclude },
        { resultTypes: ['violations'], ...(rules && { runOnly: rules }) },
      );
      return violations
        .filter(({ impact }) => impacts.includes(impact))
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
        );
    },
    { impacts, rules, exclude },
  );
}

/** Expects no violation of WCAG 2 at level A or AA, of any impact. */
export async function expectWcagConformance(page: Page) {
  expect(await listViolations(page, { impacts: ALL_IMPACTS, rules: ['wcag2a', 'wcag2aa'] })).toEqual([]);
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
    if (!title) return;
    // The workers share this file, so that a run checks each title once.
    const markerPath = join(getRunState().runDirectory, `dialog-${hash('sha256', title)}`);
    if (existsSync(markerPath)) return;
    await waitForTransitions(page);
    // A sheet under a dialog is as inert as the screen, and loses its role until it is on top again.
    const violations = await listViolations(page, { exclude: ['#root', '[aria-modal]:not([role])'] });
    // A dialog that is fading out has no meaningful contrast.
    const isOpen = await dialogs.evaluateAll((elements) =>
      elements.some((element) => getComputedStyle(element).pointerEvents !== 'none'),
    );
    if (!isOpen) return;
    // A dialog with violations is checked again, so that a retry fails too.
    if (violations.length === 0) writeFileSync(markerPath, title);
    expect.soft(violations, `Dialog "${title}": axe violations`).toEqual([]);
  }

  await page.addLocatorHandler(newDialog, checkDialog, { noWaitAfter: true });
}
