import { clickButton, expect, pressBrowserBack, test } from './support';

test("the browser's Back closes only the topmost sheet, and asks before it discards input", async ({
  page,
}) => {
  const getDialog = (name: string | RegExp) => page.getByRole('dialog', { name });
  const noteField = page.getByRole('textbox', { name: 'Job note' });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Calculator' }).click();
  await clickButton(page, /^Refrigerant:/);
  await expect(getDialog('Refrigerant')).toBeVisible();
  await pressBrowserBack(page);
  await expect(getDialog('Refrigerant')).toBeHidden();
  await expect(page).toHaveURL('/calculator');

  await page.getByRole('textbox', { name: 'Pressure' }).fill('118');
  await clickButton(page, 'Save reading');
  await clickButton(page, 'Done');
  await clickButton(page, 'History');
  await clickButton(page, 'Edit reading');
  await noteField.fill('Attic unit');
  await clickButton(page, /^Refrigerant:/);
  await expect(getDialog('Refrigerant')).toBeVisible();
  await pressBrowserBack(page);
  await expect(getDialog('Refrigerant')).toBeHidden();
  await noteField.click();
  await pressBrowserBack(page);
  await clickButton(page, 'Keep editing');
  await expect(noteField).toHaveValue('Attic unit');

  await clickButton(page, 'Save changes');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressBrowserBack(page);
  await expect(page).toHaveURL('/calculator');
});

test("the browser's Back asks before it leaves an edited order, and the answer navigates", async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  const order = await backend.createOrder(technician);
  const noteField = page.getByLabel('Note (optional)');
  await page.goto(`/orders/${order.id}`);
  await clickButton(page, 'Edit or cancel');
  await noteField.fill('Side door');
  await pressBrowserBack(page);
  await clickButton(page, 'Keep editing');
  await expect(noteField).toHaveValue('Side door');
  await expect(page).toHaveURL(`/orders/${order.id}/edit`);

  await pressBrowserBack(page);
  await clickButton(page, 'Discard changes');
  await expect(noteField).toBeHidden();
  await expect(page).toHaveURL(`/orders/${order.id}`);
});
