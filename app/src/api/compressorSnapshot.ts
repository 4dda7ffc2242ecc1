import axios from 'axios';
import type { Services } from '../services/Services';

/** Enough for 1 MB on one bar of signal. */
export const SNAPSHOT_TIMEOUT_MS = 120_000;
const NOT_MODIFIED_STATUS = 304;

/**
 * Downloads the compressor catalog as JSON text. Resolves to null if `storedVersion` is still current.
 * It bypasses `ApiClient`, which would discard the download at a sign-in and return parsed JSON.
 */
export async function downloadCompressorSnapshot(
  { apiUrl, httpAdapter }: Pick<Services, 'apiUrl' | 'httpAdapter'>,
  storedVersion: string | undefined,
): Promise<string | null> {
  const { status, data } = await axios.get<string>('/crossref/snapshot', {
    baseURL: apiUrl,
    adapter: httpAdapter,
    headers: { 'If-None-Match': storedVersion && `"${storedVersion}"` },
    responseType: 'text',
    timeout: SNAPSHOT_TIMEOUT_MS,
    validateStatus: (code) => code === 200 || code === NOT_MODIFIED_STATUS,
  });
  return status === NOT_MODIFIED_STATUS ? null : data;
}
