import { noop } from 'es-toolkit';
import { loadPdfjs } from './loadPdfjs';

/** Loads pdf.js into a tab that has no service worker to supply it offline. */
export function preloadPdfView(): void {
  if (!navigator.serviceWorker?.controller) loadPdfjs().catch(noop);
}
