import { clickButton, doubleTap, expect } from '../support';
import { test } from './fixtures';
import { expectAccessible } from './pageStates';

const PHONE_OPTIONS = { viewport: { width: 390, height: 844 } };

test("a technician's lookup leads the review, and a blocked match is gone from the app until it is undone", async ({
  managerPage: page,
  openPage,
}) => {
  test.slow();
  const appPage = await openPage(PHONE_OPTIONS);
  const replacements = appPage.getByRole('list', { name: 'Replacements' });
  async function lookUp(model: string) {
    await Promise.all([
      appPage.waitForResponse('**/api/lookups'),
      appPage.goto(`/cross-ref/results?model=${model}`),
    ]);
  }
  await lookUp('ZP31K5E-PFV');
  await expect(replacements).toContainText('APG031KAA');

  await page.goto('/admin/cross-reference');
  await page.getByRole('link', { name: 'Start review' }).click();
  await clickButton(page, 'Block APG031KAA');
  await clickButton(page, 'Block match');
  await expect(page.getByText('Choose a reason, or write one')).toBeVisible();
  await clickButton(page, 'Does not fit');
  await page.getByLabel('Details').fill('The shell is too wide');
  await page.getByRole('searchbox').fill('ZR32K3-PFV');
  await page.keyboard.press('Enter');
  await clickButton(page, 'Keep editing');
  await expectAccessible(page, 'match-block');
  await doubleTap(page.getByRole('button', { name: 'Block match' }));
  await expect(page.getByRole('row', { name: /APG031KAA/ })).toContainText('Blocked');

  // If the device's saved catalog answers before the server, the row stays in place until the next lookup.
  await lookUp('zp31k5e-pfv-130');
  await expect(replacements).not.toContainText(/APG031KAA(?!\s*LGRuled out)/);
  await expect(async () => {
    await appPage.reload();
    await expect(replacements).toContainText('ZP31K6E');
    expect(await replacements.textContent()).not.toContain('APG031KAA');
  }).toPass({ timeout: 30_000 });

  await clickButton(page, 'Add match');
  await page.getByRole('combobox', { name: 'Find the replacement' }).fill('ZP31K5E-TF5-830');
  await page.getByRole('option', { name: /^ZP31K5E-TF5-830/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Add match' }).click();
  await expect(page.getByRole('alert')).toContainText('ZP31K5E-TF5-830 cannot replace ZP31K5E-PFV');
  await expectAccessible(page, 'match-refused');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Discard');

  await clickButton(page, 'Undo APG031KAA for ZP31K5E-PFV');
  await clickButton(page, 'Approve APG031KAA');
  await expect(page.getByRole('row', { name: /APG031KAA/ })).toContainText('Approved');
  await expect(page.getByText('1 lookup in 90 days')).toBeVisible();
  await lookUp('ZP31K5EPFV');
  await expect(replacements).toContainText('APG031KAA');
});

test('only finished searches and lookups reach the Overview, and each leaves it once it is fixed', async ({
  managerPage: page,
  openPage,
}) => {
  test.slow();
  const appPage = await openPage(PHONE_OPTIONS);
  const reports: unknown[] = [];
  appPage.on(
    'request',
    (request) => request.url().endsWith('/api/lookups') && reports.push(request.postDataJSON()),
  );
  await appPage.goto('/parts');
  const searchField = appPage.getByRole('textbox', { name: 'Model, part or serial number' });
  for (const text of ['zorb', 'zorbox', 'zorbex']) {
    await searchField.fill(text);
    await expect(appPage.getByText(`Nothing matches “${text}”`)).toBeVisible();
  }
  await searchField.fill('QQ98765432');
  await expect(appPage.getByText('No model or part in the catalog has this number.')).toBeVisible();
  await searchField.fill('QJ-77/W');
  await expect(appPage.getByText('Nothing matches')).toBeVisible();
  await Promise.all([appPage.waitForResponse('**/api/lookups'), searchField.press('Enter')]);
  await searchField.clear();
  await Promise.all([
    appPage.waitForResponse('**/api/lookups'),
    appPage.goto('/cross-ref/results?model=KTQ-240-MX'),
  ]);
  expect(reports).toMatchObject([
    { q: 'zorbex' },
    { q: 'QQ98765432' },
    { q: 'QJ-77/W' },
    { query: { model: 'KTQ-240-MX' } },
  ]);

  async function openFix(name: string) {
    await page.getByRole('link', { name: 'Overview' }).click();
    await page.getByRole('link', { name }).click();
  }
  async function submitDialog(buttonName: string, partNo?: string) {
    const dialog = page.getByRole('dialog');
    if (partNo) {
      await dialog.getByRole('combobox', { name: /^Find the/ }).fill(partNo);
      await page.getByRole('option', { name: partNo }).first().click();
    }
    await dialog.getByRole('button', { name: buttonName }).click();
    await expect(dialog).toBeHidden();
  }
  await page.goto('/admin');
  await openFix('Add synonym for zorbex');
  await page.getByLabel('Also finds').fill('contactor');
  await submitDialog('Save');
  await openFix('Add alias for QJ-77/W');
  await submitDialog('Add alias', 'CAP-455R');
  await openFix('Add match for KTQ-240-MX');
  await expect(page.getByText('No matches to show')).toBeVisible();
  await expectAccessible(page, 'match-question');
  await clickButton(page, 'Add match');
  await submitDialog('Add match', 'APG031KAA');
  await page.getByRole('link', { name: 'Overview' }).click();
  await expect(page.getByText('No searches to fix')).toBeVisible();
  await expect(page.getByText('No compressors to fix')).toBeVisible();
});
