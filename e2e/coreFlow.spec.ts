import type { Page } from '@playwright/test';
import { expect, submitSignIn, test } from './support';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

test('a technician goes from a serial number to a replacement compressor at the curb', async ({
  page,
  staffPage,
  technician,
  backend,
}) => {
  await Promise.all([page.goto('/warranty'), staffPage.goto('/orders')]);
  const card = staffPage.getByRole('group', { name: /^Order/ }).filter({ hasText: technician.name! });

  await test.step('sign in and look up the serial', async () => {
    await clickButton(page, 'Sign in');
    await submitSignIn(page, backend, technician.email);
    await page.getByRole('textbox', { name: 'Serial number', exact: true }).fill('AB1234CD');
    await clickButton(page, 'Check warranty');
    await expect(page.getByRole('group', { name: 'Compressor coverage' })).toContainText('Active');
  });

  await test.step('find a replacement for the compressor that is out of stock', async () => {
    await clickButton(page, 'Parts');
    await expect(page.getByText('Out of stock').first()).toBeVisible();
    await clickButton(page, /^See .*replacements$/);
    const replacement = page.getByRole('listitem').filter({ hasText: 'APG031KAA' });
    await expect(replacement).toContainText('Garland');
    await replacement.getByRole('button').click();
  });

  await test.step('order it and leave for the store', async () => {
    await clickButton(page, 'Add to order');
    await clickButton(page, 'View cart');
    await clickButton(page, 'Submit order');
    await expect(page.getByRole('heading', { name: 'Sent to Garland' })).toBeVisible();
    await expect(card).toContainText('Submitted');
    await clickButton(page, "I'm on my way");
    await expect(card).toContainText('On the way');
  });

  await test.step('staff take the order to Picked up', async () => {
    await card.getByRole('button', { name: technician.name! }).click();
    await expect(staffPage.getByRole('group', { name: 'APG031KAA' })).toContainText('1 × APG031KAA');
    await expect(staffPage.getByText(/AB1234CD/).first()).toBeVisible();
    await clickButton(staffPage, 'Start preparing');
    await clickButton(staffPage, 'Mark ready');
    await clickButton(page, "I'm here");
    await expect(staffPage.getByRole('alert')).toHaveText(`${technician.name} has arrived`);
    await clickButton(staffPage, 'Picked up');
    await expect(staffPage.getByRole('button', { name: 'Undo' })).toBeVisible();
    await staffPage.clock.fastForward(5_000);
    await expect(page.getByRole('alert')).toContainText('was picked up');
  });

  expect(await technician.api.get('/orders')).toMatchObject({
    items: [{ state: 'picked_up', storeName: 'Garland', totals: { subtotalCents: 68_900 } }],
  });
});
