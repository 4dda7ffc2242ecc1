import { delay, noop } from 'es-toolkit';

/** Leaves the connection to the first screen's fonts and data before precaching starts. */
const REGISTRATION_DELAY_MS = 3_000;
const UPDATE_INTERVAL_MS = 60 * 60_000;

/** Call it at launch. Rejects when the browser is offline or refuses storage; the app works regardless. */
export async function registerServiceWorker(): Promise<void> {
  // An insecure origin has no service workers.
  if (!('serviceWorker' in navigator)) return;
  await delay(REGISTRATION_DELAY_MS);
  await document.fonts.ready;
  await navigator.serviceWorker.register('/serviceWorker.js');
  const registration = await navigator.serviceWorker.ready;
  setInterval(() => registration.update().catch(noop), UPDATE_INTERVAL_MS);
}
