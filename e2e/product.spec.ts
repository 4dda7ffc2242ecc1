import { expect, setOffline, submitSignIn, test } from './support';

test('acceptance check 7: Other stores lists the on-hand count of each store by distance', async ({
  technicianPage: page,
  backend,
}) => {
  await page.goto(`/models/${await backend.getProductId('NAC14030A')}`);
  const motor = page.getByRole('group', { name: 'MTR-16825' });
  await expect(motor).toContainText('6 in stock');
  await motor.getByRole('button', { name: 'Other stores' }).click();

  const sheet = page.getByRole('dialog', { name: 'Other stores' });
  await expect(sheet).toContainText('Distance from Garland');
  await expect(sheet.getByRole('listitem')).toHaveText([
    /^Garland.*6 in stock/,
    /^Mesquite8\.0 mi.*1 in stock/,
    /^Plano8\.6 mi.*2 in stock/,
    /^Dallas11\.4 mi.*5 in stock/,
    /^Irving16\.1 mi.*4 in stock/,
    /^Arlington25\.0 mi.*Out of stock/,
    /^Denton37\.0 mi.*Out of stock/,
    /^Fort Worth39\.4 mi.*3 in stockStock as of Tue/,
  ]);

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 32.755, longitude: -97.33 });
  await sheet.getByRole('button', { name: 'Use my location' }).click();
  await expect(sheet).toContainText('Distance from you');
  await expect(sheet.getByRole('listitem').first()).toContainText('Fort Worth');

  await sheet.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Stock at Garland' }).click();
  await page.getByRole('radio', { name: /Irving/ }).click();
  await expect(motor).toContainText('4 in stock');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Stock at Irving' }).click();
  await page.getByRole('radio', { name: /Plano/ }).click();
  await expect(page.getByText(/Stock at Plano needs a connection/)).toBeVisible();
  await expect(motor).not.toContainText('in stock');
  await setOffline(page, false);
  await expect(motor).toContainText('2 in stock');
});

test('a guest gets a sign-in offer in place of price and stock, and keeps the quantity', async ({
  page,
  backend,
  technician,
}) => {
  await page.goto(`/parts/${await backend.getProductId('CAP-455R')}`);
  await expect(page.getByText('Sign in to see your price and stock')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/\$|in stock/);
  await page.getByRole('button', { name: 'Increase quantity' }).click();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(page, backend, technician.email);
  await expect(page.getByText('$14.80')).toBeVisible();
  await expect(page.getByRole('listitem').first()).toContainText(/Garland.*31 in stock/);
  await page.getByRole('button', { name: 'Add to order' }).click();
  await expect(page.getByText('Added 2 × CAP-455R')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Curbside, 2 items' })).toBeVisible();
});

test('goes from a serial through an out-of-stock compressor to a replacement in the cart', async ({
  technicianPage: page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^My store: Garland/ })).toBeVisible();
  await page.getByRole('button', { name: 'Warranty', exact: true }).click();
  await page.getByRole('textbox', { name: 'Serial number' }).fill('AB1234CD');
  await page.getByRole('button', { name: 'Check warranty' }).click();
  await page.getByRole('button', { name: 'Parts', exact: true }).click();

  const compressor = page.getByRole('group', { name: 'ZP31K5E-PFV-830' });
  await expect(compressor).toContainText('Out of stock');
  await compressor.getByRole('button', { name: 'See 3 replacements' }).click();
  await page.getByRole('button', { name: /APG031KAA.*3 at Garland/ }).click();
  await page.getByRole('button', { name: 'Add to order' }).click();
  await page.getByRole('button', { name: 'Cart, 1 item' }).click();

  await expect(page).toHaveURL('/cart');
  await expect(page.getByRole('main')).toContainText(/APG031KAA.*\$689\.00/);
  await expect(page.getByRole('textbox', { name: /^Note/ })).toHaveValue(/serial AB1234CD, model NAC14030A/);
});

test('Part Detail adds the successor of a part that is gone, and nothing for one without', async ({
  technicianPage: page,
  backend,
}) => {
  await page.goto(`/parts/${await backend.getProductId('CAP-355R-370')}`);
  await expect(page.getByText(/Garland has \d+ of the new part/)).toBeVisible();
  await page.getByRole('button', { name: 'Add new part' }).click();
  await expect(page.getByText('Added CAP-355R', { exact: true })).toBeVisible();

  await page.goto(`/parts/${await backend.getProductId('BRD-F100')}`);
  await expect(page.getByText(/It can't be backordered/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Add/ })).toBeHidden();
});
