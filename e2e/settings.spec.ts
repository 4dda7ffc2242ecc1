import type { Page } from '@playwright/test';
import { captureScreens, expect, setOffline, test } from './support';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Settings/).click();
}

async function confirmDeletion(page: Page) {
  await getButton(page, 'Delete account').click();
  await captureScreens(page, 'settings-delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
}

test('settings reach the server and the calculator', async ({ technicianPage: page, technician }) => {
  await page.goto('/calculator');
  await openSettings(page);
  await captureScreens(page, 'settings');
  await page.getByRole('radio', { name: 'kPa, °C' }).click();
  await getButton(page, /^Default refrigerant/).click();
  await page.getByRole('radio', { name: /^R-454B/ }).click();
  const optInSwitch = page.getByRole('switch', { name: /Promotion notifications/ });
  await optInSwitch.click();

  await getButton(page, /^Name and phone/).click();
  await page.getByLabel('Your name').fill('Sam Ortiz');
  await page.getByLabel('Phone (optional)').fill('555');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a phone number like')).toBeVisible();
  await captureScreens(page, 'settings-contact');
  await page.getByLabel('Phone (optional)').fill('214-555-0199');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Name and phone/)).toContainText('Sam Ortiz · 214-555-0199');
  await expect
    .poll(() => technician.api.get('/me'))
    .toMatchObject({ units: 'metric', defaultRefrigerant: 'R-454B', notifyPromos: true, name: 'Sam Ortiz' });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Calculator' }).click();
  await expect(getButton(page, 'Refrigerant: R-454B')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Pressure, kPa' })).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 23, 42)');
  await setOffline(page, true);
  await optInSwitch.click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(optInSwitch).toBeChecked();
});

test('a ready order blocks account deletion, which then clears the device', async ({
  technicianPage: page,
  technician,
  staff,
  backend,
}) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  const order = await backend.createOrder(technician, { state: 'ready' });
  await page.goto('/calculator');
  await page.getByRole('textbox', { name: 'Pressure' }).fill('118');
  await getButton(page, 'Save reading').click();
  await page.getByLabel('Job note').fill('Henderson attic');
  await getButton(page, 'Close').click();
  await openSettings(page);

  await confirmDeletion(page);
  const dialog = page.getByRole('dialog', { name: "You can't delete it yet" });
  await expect(dialog.getByRole('button', { name: `Order ${order.number}` })).toContainText('Ready');
  await captureScreens(page, 'settings-delete-blocked');
  expect(await readStorage()).toContain('Henderson attic');
  await dialog.getByRole('button', { name: 'OK' }).click();
  await expect(dialog).toBeHidden();

  await staff.api.post(`/orders/${order.id}/transition`, { to: 'picked_up' });
  await expect(page.getByRole('alert')).toContainText(order.number);
  await confirmDeletion(page);
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect(technician.api.get('/me')).rejects.toThrow('401');
  for (const text of ['Henderson attic', technician.email, technician.token]) {
    await expect.poll(readStorage).not.toContain(text);
  }
  await page.goto('/calculator/history');
  await expect(page.getByText('No saved readings yet')).toBeVisible();
});
