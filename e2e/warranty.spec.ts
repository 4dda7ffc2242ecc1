import type { Page } from '@playwright/test';
import { expect, setOffline, submitSignIn, test } from './support';

const NOT_FOUND_TEXT = 'No record for this serial. Check the characters or add the model number.';
const HOUR_MS = 60 * 60_000;

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getSerialField = (page: Page) => page.getByRole('textbox', { name: 'Serial number', exact: true });
const getCoverage = (page: Page, part: string) => page.getByRole('group', { name: `${part} coverage` });

test('acceptance check 4: rejects a serial with a space, and opens the record of a valid one', async ({
  technicianPage: page,
}) => {
  await page.goto('/warranty');
  await getSerialField(page).fill('ab12 34cd');
  await expect(page.getByRole('alert')).toHaveText('Use only letters and digits, with no spaces or dashes');
  await getButton(page, 'Check warranty').click();
  await expect(getSerialField(page)).toBeFocused();
  await expect(page).toHaveURL('/warranty');

  await getButton(page, 'Use AB1234CD').click();
  await expect(page.getByRole('heading', { name: 'Serial AB1234CD' })).toBeVisible();
  await expect(getCoverage(page, 'Compressor')).toContainText(/10 years.*Active.*Ends May 1, 2032/);
  await expect(getCoverage(page, 'Labor')).toContainText(/Expired.*Ended May 1, 2023/);
  await expect(page.getByText('Aug 12, 2025 · Lakeside Air')).toBeVisible();

  await getButton(page, 'Look up another unit').click();
  await getSerialField(page).fill('zz999999');
  await page.keyboard.press('Enter');
  await expect(page.getByText(NOT_FOUND_TEXT)).toBeVisible();
  await expect(getSerialField(page)).toHaveValue('ZZ999999');

  await getButton(page, /^AB1234CD.*Today/).click();
  await expect(getCoverage(page, 'Compressor')).toBeVisible();
});

test('a 401 opens Sign in, keeps the input and resumes the lookup', async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  const modelField = page.getByRole('textbox', { name: 'Model number' });
  await page.goto('/warranty');
  await getSerialField(page).fill('AB1234CD');
  await modelField.fill('NAC14030A');
  await expect(page.getByText('Sign in to check a warranty')).toBeHidden();
  // The session ends with the lookup in flight, so no background request receives the 401 first.
  await page.route(
    '**/api/warranty?*',
    async (route) => {
      await backend.database.deleteFrom('sessions').execute();
      await route.continue();
    },
    { times: 1 },
  );
  await getButton(page, 'Check warranty').click();

  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getSerialField(page)).toHaveValue('AB1234CD');
  await expect(modelField).toHaveValue('NAC14030A');

  await getButton(page, 'Check warranty').click();
  await submitSignIn(page, backend, technician.email);
  await expect(getCoverage(page, 'Compressor')).toContainText('Active');
});

test('a 502 says that the service is not responding, and Retry recovers', async ({
  technicianPage: page,
  allowProblem,
}) => {
  allowProblem(/status of 502/);
  await page.route(
    '**/api/warranty?*',
    (route) => route.continue({ url: route.request().url().replace('AB1234CD', 'ERROR500') }),
    { times: 1 },
  );
  await page.goto('/warranty?serial=AB1234CD');
  await expect(page.getByRole('alert')).toContainText('The warranty service is not responding');
  await expect(page.getByText(NOT_FOUND_TEXT)).toBeHidden();

  await getButton(page, 'Retry').click();
  await expect(getCoverage(page, 'Compressor')).toContainText('Active');
});

test('shows a cached record offline with its age', async ({ technicianPage: page }) => {
  await page.goto('/warranty?serial=AB1234CD');
  await getButton(page, 'Look up another unit').click();
  await setOffline(page, true);
  await page.clock.fastForward(2 * HOUR_MS);

  await getSerialField(page).fill('NA7730562M');
  await getButton(page, 'Check warranty').click();
  await expect(page.getByRole('status').filter({ hasText: "You're offline" })).toContainText('Retry');

  await getButton(page, /^AB1234CD/).click();
  await expect(page.getByText('Showing the result saved 2 hours ago')).toBeVisible();
  await expect(getCoverage(page, 'Compressor')).toContainText('Active');
});

test('offers a prefix-matched model, and searches for an unlisted one', async ({ technicianPage: page }) => {
  await page.goto('/warranty?serial=NA6602915R');
  await getButton(page, 'Find replacement compressor').click();
  await expect(page.getByRole('dialog')).toContainText('The warranty record says NAC14036A01');
  await getButton(page, 'Use NAC14036A').click();
  await expect(page).toHaveURL(/cross-ref\/results\?equipmentId=\d+&serial=NA6602915R&model=\w+/);

  await getButton(page, 'Back').click();
  await getButton(page, 'Look up another unit').click();
  await getSerialField(page).fill('XT9900215Z');
  await getButton(page, 'Check warranty').click();
  await getButton(page, 'Search for this model').click();
  await expect(page.getByRole('textbox', { name: 'Model, part or serial number' })).toHaveValue('WX24-4400');
});
