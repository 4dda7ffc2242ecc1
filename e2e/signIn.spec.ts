import type { AccountRequest, List } from '@coilside/domain';
import type { Page } from '@playwright/test';
import { captureScreens, expect, setOffline, signIn, test } from './support';
import type { TestBackend, TestUser } from './support/backend';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
  await expect(getHeading(page, 'Check your email')).toBeVisible();
}

async function enterLatestCode(page: Page, backend: TestBackend, email: string) {
  await page.getByLabel('Sign-in code').fill(backend.readLatestCode(email));
}

async function fillAccountRequest(page: Page, accountNo: string) {
  await page.getByLabel('Account number').fill(accountNo);
  await page.getByLabel('Your name').fill('Tyler Brooks');
  await page.getByLabel('Phone').fill('214-555-0199');
}

async function decideRequest(staff: TestUser, email: string, decision: 'approve' | 'decline') {
  const { items } = await staff.api.get<List<AccountRequest>>('/staff/account-requests');
  const { id } = items.find((request) => request.email === email)!;
  await staff.api.post(`/staff/account-requests/${id}/decision`, { decision });
}

test('signs in after a wrong code and a resend', async ({ page, backend, technician }) => {
  await page.goto('/more');
  await expect(getButton(page, /Choose your store/)).toBeEnabled();
  await captureScreens(page, 'more-guest');
  await getButton(page, 'Sign in').click();
  await expect(page).toHaveTitle('Sign in · Coilside');
  await captureScreens(page, 'sign-in-email');
  await requestCode(page, technician.email);

  const wrongCode = backend.readLatestCode(technician.email) === '482719' ? '482710' : '482719';
  await page.keyboard.type(wrongCode.slice(0, 4));
  await captureScreens(page, 'sign-in-code');
  await page.keyboard.type(wrongCode.slice(4));
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await captureScreens(page, 'sign-in-wrong-code');
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await enterLatestCode(page, backend, technician.email);

  await expect(page).toHaveURL('/more');
  await expect(page.getByText(`Account ${technician.customerAccountNo}`)).toBeVisible();
  await captureScreens(page, 'more-signed-in');
});

test('a reload returns to the code until it is used, expires or the email is changed', async ({
  page,
  backend,
  technician,
}) => {
  const expectStepAfterReload = async (heading: string) => {
    await page.goto('/sign-in');
    await expect(getHeading(page, heading)).toBeVisible();
  };
  await page.goto('/sign-in');
  await requestCode(page, 'mistyped@example.com');
  await getButton(page, 'Change email').click();
  await expectStepAfterReload("What's your email?");

  await requestCode(page, technician.email);
  await page.clock.fastForward('10:00');
  await expectStepAfterReload("What's your email?");

  await requestCode(page, technician.email);
  await page.clock.fastForward('08:00');
  await expectStepAfterReload('Check your email');
  await enterLatestCode(page, backend, technician.email);
  await expect(page.getByText(/^Signed in to/)).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('coilside.codeRequest'))).not.toContain('@');
});

test('an account request updates by itself when staff decline, then approve', async ({
  page,
  backend,
  technician,
  staff,
}) => {
  const email = 'new.hire@example.com';
  await page.goto('/sign-in');
  await requestCode(page, email);
  await enterLatestCode(page, backend, email);
  await fillAccountRequest(page, technician.customerAccountNo!);
  await getButton(page, /Choose your store/).click();
  await page.getByRole('radio', { name: /Garland/ }).click();
  await captureScreens(page, 'sign-in-account-number');
  await getButton(page, 'Continue').click();
  await expect(getHeading(page, 'Waiting for Garland')).toBeVisible();
  await expect(getButton(page, 'Call store')).toBeVisible();
  await captureScreens(page, 'sign-in-pending');

  await decideRequest(staff, email, 'decline');
  await expect(page.getByText('Request declined', { exact: true })).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(getHeading(page, 'Waiting for Garland')).toBeVisible();
  await decideRequest(staff, email, 'approve');
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(getButton(page, new RegExp(technician.accountName!))).toBeVisible();
});

test('a contact of two accounts switches between them', async ({
  technicianPage: page,
  technician,
  backend: { database },
}) => {
  const account = await database
    .selectFrom('accounts')
    .select(['id', 'name'])
    .where('accountNo', '!=', technician.customerAccountNo)
    .executeTakeFirstOrThrow();
  await database
    .insertInto('accountContacts')
    .values({ email: technician.email, accountId: account.id })
    .execute();
  await page.goto('/more');
  await page.getByRole('button', { name: technician.accountName! }).click();
  await page.getByRole('radio', { name: account.name }).click();
  await captureScreens(page, 'sign-in-account-list');
  await getButton(page, 'Continue').click();
  await expect(page).toHaveURL('/more');
  await expect(page.getByRole('button', { name: account.name })).toBeVisible();
});

test('a request for a second account keeps the first one in use', async ({
  technicianPage: page,
  technician,
  staff,
  staffPage,
}) => {
  const accountRow = page.getByRole('button', { name: technician.accountName! });
  await page.goto('/more');
  await accountRow.click();
  await page.getByRole('radio', { name: 'A different account' }).click();
  await fillAccountRequest(page, '990011');
  await getButton(page, 'Continue').click();
  await expect(page.getByText(`Your prices and orders stay on ${technician.accountName}`)).toBeVisible();
  await captureScreens(page, 'sign-in-second-account');
  await getButton(page, 'Keep working').click();
  await expect(accountRow).toContainText('Waiting for Garland to confirm 990011');
  await captureScreens(page, 'more-second-account');

  await staffPage.goto('/staff/accounts');
  await expect(staffPage.getByRole('group', { name: 'Tyler Brooks' }).last()).toContainText('214-555-0199');
  await captureScreens(staffPage, 'staff-account-request');
  await accountRow.click();
  await expect(page.getByText('yet to confirm account 990011')).toBeVisible();
  await decideRequest(staff, technician.email, 'decline');
  await expect(page.getByText('Request declined', { exact: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: technician.accountName! })).toBeChecked();
});

test('a revoked token opens Sign in and then returns to the same screen', async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  await page.goto('/more');
  await expect(page.getByText(technician.email)).toBeVisible();
  await page.goto('about:blank');
  await technician.api.post('/auth/sign-out', {});
  await page.goto('/more');
  await expect(getHeading(page, 'Sign in again')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(technician.email);
  await requestCode(page, technician.email);
  await enterLatestCode(page, backend, technician.email);
  await expect(page).toHaveURL('/more');
});

test('an offline sign-out clears the browser and revokes the token on reconnect', async ({
  technicianPage: page,
  technician,
}) => {
  await page.goto('/more');
  await expect(page.getByText(technician.email)).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(technician.email);

  await setOffline(page, false);
  await expect(() => expect(technician.api.get('/me')).rejects.toThrow('401')).toPass({ timeout: 15_000 });
});

test('a store chosen offline reaches the server on reconnect', async ({ page, backend }) => {
  const technician = await backend.createTechnician({ storeCode: null });
  await signIn(page, technician);
  await page.goto('/more');
  await getButton(page, /Choose your store/).click();
  await setOffline(page, true);
  await page.getByRole('radio', { name: /Garland/ }).click();
  await expect(getButton(page, /Garland/)).toBeVisible();
  await setOffline(page, false);
  await expect
    .poll(() => technician.api.get('/me'))
    .toMatchObject({ defaultStoreId: await backend.getStoreId('GAR') });
});

test('Back works after a deep link and in the browser, and the rail stays on wide screens', async ({
  page,
}) => {
  await page.goto('/no/such/page');
  await expect(getHeading(page, 'Page not found')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Sign in').click();
  await expect(page).toHaveURL('/sign-in');
  await page.goBack();
  await expect(getHeading(page, 'More')).toBeVisible();

  await page.setViewportSize({ width: 1280, height: 800 });
  await getButton(page, 'Sign in').click();
  await captureScreens(page, 'sign-in-desktop');
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page).toHaveURL('/more');
});
