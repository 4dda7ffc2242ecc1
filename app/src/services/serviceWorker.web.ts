import { delay, noop } from 'es-toolkit';

/** Leaves the connection to the first screen's fonts and data before precaching starts. */
const REGISTRATION_DELAY_MS = 3_000;
const UPDATE_INTERVAL_MS = 60 * 60_000;

/** Reloads into a release that has finished installing, if public/activateRelease.js lets it take over. */
async function activateWaitingRelease(): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  if (!registration?.waiting) return;
  // A reload after the user has started typing would lose the text.
  const controller = new AbortController();
  const { signal } = controller;
  window.addEventListener('input', () => controller.abort(), { capture: true, signal });
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload(), { signal });
  registration.waiting.postMessage('activateRelease');
}

/** Call it at launch. Rejects when the browser is offline or refuses storage; the app works regardless. */
export async function registerServiceWorker(): Promise<void> {
  // An insecure origin has no service workers.
  if (!('serviceWorker' in navigator)) return;
  await activateWaitingRelease();
  await delay(REGISTRATION_DELAY_MS);
  await document.fonts.ready;
  await navigator.serviceWorker.register('/serviceWorker.js');
  const registration = await navigator.serviceWorker.ready;
  setInterval(() => registration.update().catch(noop), UPDATE_INTERVAL_MS);
}
