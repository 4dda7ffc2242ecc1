import type { Page } from '@playwright/test';
import { captureScreens, expect, setOffline, test } from './support';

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
