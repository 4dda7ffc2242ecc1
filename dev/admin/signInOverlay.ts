import { TEST_LOGINS } from '../sampleData/testLogins';
import { SIGN_IN_CODE_PATH, type SignInCode } from '../signInCode';

const POLL_INTERVAL_MS = 1000;

const overlay = document.createElement('aside');
// Purple is not in the admin's palette, so the overlay is never taken for part of it.
overlay.style.cssText =
  'position: fixed; z-index: 100; right: 0; bottom: 24px; padding: 8px 12px; border-radius: 8px 0 0 8px; background: #4c1d95; color: white';
overlay.hidden = true;
document.body.append(overlay);

/** While a sign-in form is open, shows the test login, and then the emailed code. */
async function updateOverlay(): Promise<void> {
  overlay.hidden = !document.querySelector('[autocomplete="email"], [autocomplete="one-time-code"]');
  if (overlay.hidden) return;
  const signInCode: SignInCode | null = await fetch(SIGN_IN_CODE_PATH).then(
    (response) => response.json(),
    () => null,
  );
  overlay.textContent = signInCode
    ? `Code for ${signInCode.email}: ${signInCode.code}`
    : `Test login: ${TEST_LOGINS.manager.email}`;
}

setInterval(updateOverlay, POLL_INTERVAL_MS);
