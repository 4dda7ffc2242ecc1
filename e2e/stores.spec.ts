import type { Page } from '@playwright/test';
import { captureScreens, expect, setOffline, test } from './support';

function getStoreRows(page: Page) {
  return page.getByRole('button', { name: /^[\w ]+ (Open until|Closed)/ });
}

test('acceptance check 12: Directions opens the maps app with the store address', async ({
  page,
  backend,
}) => {
  await page.goto(`/stores/${await backend.getStoreId('GAR')}`);
  // Recording `window.open` keeps the request from leaving the origin.
  const openedUrls = await page.evaluateHandle(() => {
    const urls: string[] = [];
    window.open = (url) => {
      urls.push(String(url));
      return null;
    };
    return urls;
  });
  await expect(page.getByRole('listitem').filter({ hasText: 'Today' })).toHaveText(/Wednesday.*6 PM/);
  await captureScreens(page, 'store-detail');
  await page.getByRole('button', { name: 'Directions' }).click();

  expect(await openedUrls.jsonValue()).toEqual([
    'https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=' +
      encodeURIComponent('2410 Foundry Ln, Garland, TX 75041'),
  ]);
});

test('with location denied, sorts by name and asks for a default store', async ({ page, context }) => {
  const expectedRows = [
    'Arlington',
    'Dallas',
    'Denton',
    'Fort Worth',
    'Garland',
    'Irving',
    'Mesquite',
    'Plano',
  ];
  // Granting one permission denies all others.
  await context.grantPermissions(['notifications']);
  await page.goto('/stores');
  await expect(page.getByText('Location is off')).toBeVisible();
  await expect(getStoreRows(page)).toContainText(expectedRows);
  await captureScreens(page, 'stores-denied');

  await page.getByRole('button', { name: 'Pick a default store' }).click();
  await page.getByRole('radio', { name: /Plano/ }).click();
  await expect(getStoreRows(page).filter({ hasText: 'My store' })).toContainText('Plano');
  await expect(getStoreRows(page)).toContainText(expectedRows);

  await setOffline(page, true);
  await getStoreRows(page).filter({ hasText: 'Denton' }).click();
  await expect(page.getByRole('button', { name: 'Start curbside order' })).toBeDisabled();
  await page.getByRole('button', { name: 'Set as my store' }).click();
  await captureScreens(page, 'store-detail-offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getStoreRows(page).filter({ hasText: 'My store' })).toContainText('Denton');
  await expect(page.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
});

test.describe('with location granted', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 32.9126, longitude: -96.6389 },
  });

  test('sorts by distance, and starts an order from a pin', async ({ page }) => {
    await page.goto('/stores');
    const map = page.getByRole('group', { name: 'Store map' });
    await expect(getStoreRows(page).first()).toHaveText(/Garland.*Open until 6 PM.*2\.4 mi/);
    await expect(getStoreRows(page).last()).toContainText('Fort Worth');
    await expect(map).toContainText('TARRANT');
    await expect(map.getByRole('button', { name: 'Map pin' })).toHaveCount(8);
    await captureScreens(page, 'stores');

    for (let step = 0; step < 4; step += 1) await map.getByRole('button', { name: 'Zoom out' }).click();
    await map.getByRole('button', { name: 'Map pin: Garland and 7 more' }).click();
    await map.getByRole('button', { name: 'Map pin: Arlington' }).click();
    await page.getByRole('button', { name: 'Start order' }).click();
    await expect(page.getByText(/Arlington brings them out/)).toBeVisible();
  });
});

test('on a holiday, offers the nearest open store and the after-hours phone', async ({
  technicianPage: page,
  context,
  backend,
}) => {
  const storeId = await backend.getStoreId('GAR');
  const closure = { storeId, date: '2026-01-07', name: 'Inventory Day' };
  await backend.database.insertInto('storeClosures').values(closure).execute();
  await context.grantPermissions(['notifications']);
  await page.goto('/stores');
  await expect(getStoreRows(page).first()).toHaveText(/Arlington.*25\.0 mi/);
  await captureScreens(page, 'stores-by-name');
  await page.getByRole('radio', { name: 'Nearest' }).click();
  await expect(getStoreRows(page)).toContainText([
    /Mesquite.*Open until 4:30 PM/,
    /Garland.*Closed for Inventory Day · Opens tomorrow 6:30 AM/,
  ]);
  await captureScreens(page, 'stores-nearest');
  await getStoreRows(page).filter({ hasText: 'My store' }).click();
  await expect(page.getByRole('button', { name: 'Call after hours, 972-555-0199' })).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Today' })).toHaveText(/Closed.*Inventory Day/);
  await expect(page.getByText('Pull into bay 1 or 2')).toBeVisible();
  await captureScreens(page, 'store-detail-closed');
});
