import type { Page } from '@playwright/test';
import type { TestBackend } from './backend';

/** Completes the open Sign in screen with the emailed code. */
export async function submitSignIn(page: Page, backend: TestBackend, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Sign-in code');
  await codeField.waitFor();
  await codeField.fill(backend.readLatestCode(email));
}
