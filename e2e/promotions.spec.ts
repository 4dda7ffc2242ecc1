import type { Page } from '@playwright/test';
import { addToCart, captureScreens, expect, fetchOrders, setOffline, test } from './support';

const MOTOR_TITLE = '15% off condenser fan motors';
const DRIER_TITLE = 'Free filter drier with any compressor';
const GARLAND_TITLE = 'R-454B training and breakfast in Garland';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test('the Home banner shows the newest unread promotion, also after a reload', async ({
  technicianPage: page,
}) => {
  await page.goto('/');
  await expect(getButton(page, MOTOR_TITLE)).toContainText('All stores · through Jan 31');
  await captureScreens(page, 'home-promotion');
  await getButton(page, MOTOR_TITLE).click();
  await expect(page).toHaveURL('/promotions');
  await expect(getButton(page, /through .* New$/)).toHaveCount(3);
  await captureScreens(page, 'promotions');
  await getButton(page, MOTOR_TITLE).click();
  await expect(page.getByRole('heading', { name: MOTOR_TITLE })).toBeVisible();
  await captureScreens(page, 'promotion-detail');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /through .* New$/)).toHaveCount(2);

  await page.goto('/');
  await getButton(page, DRIER_TITLE).click();
  await getButton(page, 'Mark all read').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'PT Calculator')).toBeVisible();
  await expect(getButton(page, /· through/)).toHaveCount(0);
});

test('shows only the promotions that are valid at the default store', async ({ page, backend }) => {
  const { id } = await backend.database
    .selectFrom('promotions')
    .select('id')
    .where('title', '=', '20% off capacitors by the case')
    .executeTakeFirstOrThrow();
  await page.goto(`/promotions/${id}`);
  await expect(page.getByText("This offer isn't available")).toBeVisible();
  await captureScreens(page, 'promotion-expired');
  await getButton(page, 'See current offers').click();
  await expect(getButton(page, /· through/)).toHaveCount(2);
  await getButton(page, 'Choose your store').click();
  await page.getByRole('radio', { name: /Garland/ }).click();
  await expect(getButton(page, GARLAND_TITLE)).toContainText('Garland · through');
  await expect(getButton(page, /· through/)).toHaveCount(3);
});

test('hides a cached promotion that expires while offline', async ({ page, backend }) => {
  await backend.database
    .updateTable('promotions')
    .set({ validTo: '2026-01-07', imageFileName: null })
    .where('title', '=', MOTOR_TITLE)
    .execute();
  await page.goto('/promotions');
  await expect(getButton(page, MOTOR_TITLE)).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreens(page, 'promotions-offline');
  await page.clock.fastForward('10:00:00');
  await expect(getButton(page, MOTOR_TITLE)).toBeHidden();
  await expect(getButton(page, DRIER_TITLE)).toBeVisible();
});

test("orders at the pickup store's offer prices, and asks once whether to send offers", async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  await page.goto('/promotions');
  await getButton(page, MOTOR_TITLE).click();
  await expect(page.getByRole('heading', { name: '4 parts' })).toBeVisible();
  await getButton(page, /^Add MTR-141075/).click();
  await expect(page.getByText('You save $21.84')).toBeVisible();
  await captureScreens(page, 'promotion-parts');
  await getButton(page, /^1\/4.hp/).click();
  await expect(page.getByText('Included in the price through Jan 31')).toBeVisible();
  await captureScreens(page, 'part-offer');

  await backend.setStock('MTR-141075', 'FTW', 5);
  await backend.setStock('CON-130', 'FTW', 5);
  await addToCart(page, backend, 'CON-130', 2);
  await expect(page.getByText('15% off', { exact: true })).toBeVisible();
  await expect(page.getByText('20% off', { exact: true })).toBeHidden();
  await getButton(page, /Change/).click();
  await page.getByRole('radio', { name: /Fort Worth/ }).click();
  await expect(page.getByText('20% off', { exact: true })).toBeVisible();
  await expect(page.getByText('A price changed')).toBeHidden();
  await captureScreens(page, 'cart-offer');
  await getButton(page, /^Submit order/).click();

  await expect(getButton(page, 'Send offers')).toBeInViewport({ ratio: 1 });
  await captureScreens(page, 'offer-question');
  await getButton(page, 'Send offers').click();
  await expect.poll(() => technician.api.get('/me')).toMatchObject({ notifyPromos: true, promosAsked: true });
  const [order] = await fetchOrders(technician);
  expect(order?.lines.map((line) => line.unitPriceCents)).toEqual([12_376, 1300]);
  await page.reload();
  await expect(getButton(page, "I'm on my way")).toBeVisible();
  await expect(page.getByText('Want to hear about offers?')).toBeHidden();
});
