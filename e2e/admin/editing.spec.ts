import { PNG } from 'pngjs';
import { captureScreens, clickButton, doubleTap, expect, signIn } from '../support';
import { signInToAdmin, test } from './fixtures';
import { expectAccessible } from './pageStates';

function createLogo() {
  const image = new PNG({ width: 900, height: 300 });
  image.data.fill(Buffer.from([3, 105, 161, 255]));
  return { name: 'logo.png', mimeType: 'image/png', buffer: PNG.sync.write(image) };
}

test('a form keeps its input through a conflict and an expired session, and the app shows the result', async ({
  managerPage: page,
  manager,
  backend,
  openPage,
}) => {
  test.slow();
  const nameField = page.getByLabel('Distributor name');
  await page.goto('/admin/settings');
  await nameField.fill('Northline Supply');
  await page.getByLabel('Support link').fill('help@example.com');
  await page.locator('input[type=file]').setInputFiles(createLogo());
  await expect(page.getByAltText('Your logo')).toBeVisible();
  await clickButton(page, 'Save settings');
  await expect(page.getByLabel('Support link')).toHaveAccessibleDescription(/^Enter a link like/);
  await page.getByLabel('Support link').fill('mailto:help@example.com');

  await page.getByRole('link', { name: 'Audit log' }).click();
  await clickButton(page, 'Keep editing');

  const privacyUrl = 'https://example.com/privacy';
  await manager.api.put('/admin/settings', {
    ...(await manager.api.get('/admin/settings')),
    name: 'Northline',
    privacyUrl,
  });
  await clickButton(page, 'Save settings');
  await expect(page.getByRole('alert')).toContainText('Their name: “Northline”');
  await expect(nameField).toHaveValue('Northline Supply');
  await expect(page.getByLabel('Privacy policy link')).toHaveValue(privacyUrl);
  await expectAccessible(page, 'conflict');

  await manager.api.post('/auth/sign-out');
  await clickButton(page, 'Save settings');
  await expect(page.getByRole('dialog', { name: 'Sign in again' })).toBeVisible();
  await signInToAdmin(page, backend, 'staff@example.com');
  await expect(page.getByRole('dialog')).toContainText('staff@example.com is not a manager');
  await expectAccessible(page, 'expired');
  await clickButton(page, 'Use another email');
  await signInToAdmin(page, backend, manager.email);
  await expect(page.getByRole('dialog')).toBeHidden();
  await doubleTap(page.getByRole('button', { name: 'Save settings' }), 60);
  await expect(page.getByText('Saved the settings')).toHaveCount(1);
  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(
    page.getByRole('cell', { name: /name from "Northline" to "Northline Supply".*new logo/ }),
  ).toHaveCount(1);

  const phone = await openPage({ viewport: { width: 390, height: 844 }, serviceWorkers: 'allow' });
  await phone.goto('/sign-in');
  await expect(phone.getByText('Northline Supply')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Privacy policy' })).toBeVisible();
  await captureScreens(phone, 'sign-in-distributor');
  await signIn(phone, await backend.createUser(manager.email));
  await phone.goto('/more');
  await phone.getByRole('button', { name: 'Privacy policy' }).scrollIntoViewIfNeeded();
  await captureScreens(phone, 'more-distributor');
  // The app's service worker must leave the admin's address to the server.
  await phone.evaluate(async () => void (await navigator.serviceWorker.ready));
  const adminTab = phone.context().waitForEvent('page');
  await phone.getByRole('button', { name: /^Admin/ }).click();
  await expect(await adminTab).toHaveTitle('Coilside admin');
});

test('a manager adds an account, its member and staff, and decides a request', async ({
  managerPage: page,
  backend,
}) => {
  await page.goto('/admin/people');
  await doubleTap(page.getByRole('button', { name: 'Add an account' }));
  await expect(page.getByLabel('Account number')).toBeFocused();
  await page.getByLabel('Account number').fill('c-77');
  await page.keyboard.press('Escape');
  await expectAccessible(page, 'discard-changes');
  await clickButton(page, 'Keep editing');
  await page.getByLabel('Name').fill('Ridge Mechanical');
  await page.getByLabel('Discount').fill('12.5');
  await clickButton(page, 'Add account');
  await expect(page.getByText('Account C-77 · 12.5% off list')).toBeVisible();
  await clickButton(page, 'Add a member');
  await expect(page.getByRole('dialog')).toContainText('A later import of accounts');
  await page.getByLabel('Email').fill('Lee@Example.com');
  await clickButton(page, 'Add member');
  await expect(page.getByRole('row', { name: /lee@example.com Contact/ })).toBeVisible();

  const applicant = await backend.createUser();
  await applicant.api.put('/me/account', { customerAccountNo: 'C-77' });
  await page.getByRole('link', { name: 'All accounts' }).click();
  await clickButton(page, `Approve ${applicant.email}`);
  await expect.poll(() => applicant.api.get('/me')).toMatchObject({ accountName: 'Ridge Mechanical' });

  const searchField = page.getByRole('searchbox');
  await searchField.fill('quokka');
  await expect(page.getByText('No account matches')).toBeVisible();
  await page.getByRole('link', { name: 'Accounts' }).click();
  await expect(searchField).toHaveValue('');
  await page.goBack();
  await expect(searchField).toHaveValue('quokka');

  await page.getByRole('link', { name: 'Staff' }).click();
  await clickButton(page, 'Add staff');
  await page.getByLabel('Email').fill('kim@example.com');
  await page.getByRole('combobox', { name: 'Store' }).selectOption('Irving');
  await clickButton(page, 'Add staff member');
  await clickButton(page, 'Remove kim@example.com');
  await clickButton(page, 'Remove from staff');
  await expect(page.getByRole('row', { name: /kim@example.com Irving Removed/ })).toBeVisible();
});

test('a manager on a phone opens the menu, discards an upload and signs out', async ({
  managerPage: page,
  manager,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/admin/people');
  await expect(page.getByRole('button', { name: /^Decline/ }).first()).toBeInViewport({ ratio: 1 });
  await captureScreens(page, 'admin-phone-people');
  await clickButton(page, 'Menu');
  await captureScreens(page, 'admin-phone-menu');
  await page.getByRole('link', { name: 'Imports' }).click();
  await page.getByRole('link', { name: 'Import a file' }).click();
  await page.getByLabel('What the file holds').selectOption('Managers');
  const buffer = Buffer.from('email\npat@example.com\n');
  await page
    .getByLabel('File', { exact: true })
    .setInputFiles({ name: 'managers.csv', mimeType: '', buffer });
  await captureScreens(page, 'admin-phone-upload');
  await clickButton(page, 'Upload and continue');
  await clickButton(page, 'Discard');
  await captureScreens(page, 'admin-phone-discard');
  await clickButton(page, 'Discard import');
  await expect(page.getByText('No imports yet')).toBeVisible();

  await clickButton(page, 'Menu');
  await expectAccessible(page, 'menu');
  await clickButton(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(() => expect(manager.api.get('/me')).rejects.toThrow('401')).toPass();
});
