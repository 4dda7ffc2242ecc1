import { noop } from 'es-toolkit';

/** A phone runs one instance of the app, so nothing else writes to its storage. */
export function subscribeToExternalWrites(_storageKeys: string[], _listener: () => void): () => void {
  return noop;
}
