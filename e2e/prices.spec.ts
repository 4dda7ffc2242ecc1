import type { Page } from '@playwright/test';
import { captureScreens, expect, test } from './support';
import { clickButton, fetchOrders } from './support/cart';

/** The markup also holds accessible names, and the screens beneath the visible one. */
async function expectNoPrice(page: Page) {
  expect((await page.locator('body').innerHTML()).match(/\$\d.{0,40}/g)).toBeNull();
}

test('one tap hides every price, also after a restart, and a changed price still needs consent', async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  await page.goto('/parts?q=CAP-455R');
  await clickButton(page, 'Add CAP-455R');
  await expect(page.getByRole('button', { name: 'View order 1 item · $14.80' })).toBeVisible();
  await clickButton(page, 'Hide prices');
  await expect(page.getByRole('button', { name: 'Show prices' })).toBeVisible();
  await expectNoPrice(page);

  const compressorId = await backend.getProductId('APG031KAA');
  for (const [name, path, readyText] of [
    ['part', `/parts/${await backend.getProductId('MTR-16825')}`, 'Its capacitor'],
    ['model', `/models/${await backend.getProductId('NAC14030A')}`, '6 in stock'],
    ['results', '/cross-ref/results?model=ZP31K5E-PFV', '3 at Garland'],
    ['kit', `/cross-ref/kit/${compressorId}?model=ZP31K5E-PFV`, 'Optional'],
    ['cart', '/cart', 'All in stock at Garland'],
  ] as const) {
    await page.goto(path);
    await expect(page.getByText(readyText).filter({ visible: true }).first()).toBeVisible();
    await expectNoPrice(page);
    await captureScreens(page, `hidden-prices-${name}`);
  }

  await backend.database
    .insertInto('accountPrices')
    .values({
      accountId: backend.database
        .selectFrom('accounts')
        .select('id')
        .where('accountNo', '=', technician.customerAccountNo),
      productId: await backend.getProductId('CAP-455R'),
      priceCents: 1_600,
    })
    .onConflict((conflict) => conflict.columns(['accountId', 'productId']).doUpdateSet({ priceCents: 1_600 }))
    .execute();
  await page.reload();
  await expect(page.getByText('A price changed')).toBeVisible();
  await clickButton(page, 'Submit order');
  await expect(page.getByRole('dialog', { name: 'Check the new price' })).toBeVisible();
  await expectNoPrice(page);
  await captureScreens(page, 'hidden-prices-change');
  expect(await fetchOrders(technician)).toEqual([]);

  await clickButton(page, 'Show new price');
  await expect(page.getByRole('dialog')).toContainText('$14.80 → $16.00');
  await clickButton(page, 'Accept new price');
  await expect(page.getByRole('heading', { name: 'Sent to Garland' })).toBeVisible();
  await expectNoPrice(page);
  await captureScreens(page, 'hidden-prices-order');
  await clickButton(page, 'Show prices');
  await expect(page.getByText('$16.00').first()).toBeVisible();
});
