import type { Locator, Page } from '@playwright/test';
import { chunk } from 'es-toolkit';
import { listScreenNames, openScreen, prepareSampleState } from './screens';
import { captureScreens, expect, signIn, test } from './support';
import { listViolations } from './support/accessibility';

const MIN_TARGET_SIZE = 48;
/** A phone's browser at 200% zoom. */
const ZOOMED_VIEWPORT = { width: 195, height: 422 };
const SCREENS_PER_TEST = 9;
const CONTROL_SELECTOR = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab']
  .map((role) => `[role="${role}"]`)
  .concat('button', 'a[href]', 'input', 'textarea')
  .join();

const listContrastViolations = (page: Page) => listViolations(page, { rules: ['color-contrast'] });

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const isSmall = Math.round(Math.min(width, height)) < minSize;
          if (!isSmall || control.closest('[aria-hidden="true"]')) return [];
          return `${control.ariaLabel ?? control.textContent}: ${width} x ${height}`;
        }),
      MIN_TARGET_SIZE,
    );
}

async function listUnnamedControls(page: Page) {
  const snapshot = await page.locator('body').ariaSnapshot();
  return snapshot.match(/^ *- (button|link|radio|checkbox|switch|tab|textbox|searchbox)\b(?! ").*/gm) ?? [];
}

/** Lists the words that wrap across two lines. A title that only screen readers get is 1 px wide, and is skipped. */
function listBrokenWords(page: Page) {
  return page.evaluate(() => {
    const words: string[] = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      if (node.parentElement!.offsetWidth <= 1) continue;
      for (const { 0: word, index } of node.data.matchAll(/\w+/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (range.getClientRects().length > 1) words.push(word);
      }
    }
    return words;
  });
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}

async function expectAccessible(page: Page, name: string) {
  expect.soft(await listViolations(page), `${name}: axe violations`).toEqual([]);
  expect.soft(await listUnnamedControls(page), `${name}: controls without a name`).toEqual([]);
  expect.soft(await listSmallControls(page), `${name}: controls under ${MIN_TARGET_SIZE} px`).toEqual([]);
  await setColorScheme(page, 'dark');
  expect.soft(await listContrastViolations(page), `${name}: dark contrast`).toEqual([]);
  await setColorScheme(page, 'light');
}

/** Expects that no word breaks, and that the pinned bars leave room to scroll to `content`. */
async function expectReadableWhenZoomed(content: Locator, name: string) {
  const page = content.page();
  const viewport = page.viewportSize()!;
  await page.setViewportSize(ZOOMED_VIEWPORT);
  await expect.poll(() => listBrokenWords(page), `${name}: words that break at 200% zoom`).toEqual([]);
  await expect(async () => {
    await content.scrollIntoViewIfNeeded();
    await expect(content, `${name}: content at 200% zoom`).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 15_000 });
  await captureScreens(page, `zoom-${name}`);
  await page.setViewportSize(viewport);
}

for (const viewer of ['technician', 'guest', 'staff'] as const) {
  for (const names of chunk(listScreenNames(viewer), SCREENS_PER_TEST)) {
    test(`${viewer} screens are accessible: ${names.join(', ')}`, async ({ page, backend }) => {
      test.slow();
      const { users, ids } = await prepareSampleState(backend);
      if (viewer !== 'guest') await signIn(page, users[viewer]);
      for (const name of names) {
        await test.step(name, async () => {
          const content = await openScreen(page, name, ids);
          await expectAccessible(page, name);
          await expectReadableWhenZoomed(content, name);
        });
      }
    });
  }
}

// `watchDialogs` runs axe on every sheet that a test opens. These need a test of their own.
test('the remaining sheets and dialogs are accessible at 200% zoom', async ({ page, backend }) => {
  const { users, ids } = await prepareSampleState(backend);
  await signIn(page, users.technician);
  await page.setViewportSize(ZOOMED_VIEWPORT);
  // "Remove all" needs a recent lookup.
  await openScreen(page, 'Warranty', ids);
  for (const [screenName, name] of [
    ['Warranty.form', 'Remove all'],
    ['PartDetail.comparison', '3 at Garland'],
    ['CheckFit', 'Other'],
    ['ChangeOutKit', 'Change store'],
    ['Question', 'Delete question'],
    ['DocumentViewer', 'Go to page'],
  ] as const) {
    await openScreen(page, screenName, ids);
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('dialog'), screenName).toHaveAttribute('data-axe-checked');
    await expectReadableWhenZoomed(page.getByRole('dialog'), `${screenName}-dialog`);
  }
});

test('arrow keys select in a radio group and move the focus between tabs', async ({ page }) => {
  await page.goto('/calculator');
  await page.getByRole('radio', { name: 'Superheat' }).press('ArrowRight');
  await expect(page.getByRole('radio', { name: 'Subcooling', checked: true })).toBeFocused();
  await page.getByRole('tab', { name: 'Home' }).press('ArrowLeft');
  await expect(page.getByRole('tab', { name: 'More', selected: false })).toBeFocused();
});

test('the checks report an unnamed control, a small control, low contrast and a broken word', async ({
  page,
}) => {
  await page.setContent(
    '<button style="width: 48px; height: 32px"></button><p style="color: #ccc; width: 20px; overflow-wrap: anywhere">Text</p>',
  );
  expect(await listViolations(page)).toContainEqual(expect.stringMatching(/^button-name/));
  expect(await listContrastViolations(page)).toHaveLength(1);
  expect(await listUnnamedControls(page)).toHaveLength(1);
  expect(await listSmallControls(page)).toHaveLength(1);
  expect(await listBrokenWords(page)).toEqual(['Text']);
});
