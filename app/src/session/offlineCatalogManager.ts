import { type CompressorAvailability, compressorAvailabilitySchema, hasTradeAccess } from '@coilside/domain';
import { isPlainObject, noop, once } from 'es-toolkit';
import { z } from 'zod';
import type { ApiClient } from '../api/client';
import { downloadCompressorSnapshot, SNAPSHOT_TIMEOUT_MS } from '../api/compressorSnapshot';
import type { Services } from '../services/Services';
import { registerDeviceData } from '../state/deviceData';
import { type OfflineCatalog, useOfflineCatalogStore } from '../state/offlineCatalog';
import { getViewerScope, useSessionStore } from '../state/session';

const CATALOG_FILE = 'compressorCatalog';
/** Separate from the catalog, so that a 304 response does not rewrite megabytes. */
const CHECK_TIME_FILE = 'compressorCatalogCheckedAt';
const AVAILABILITY_FILE = 'compressorAvailability';
const REFRESH_INTERVAL_MS = 60 * 60_000;

// `counts` can hold 60,000 entries. Validating each of them would block a phone's screen.
const availabilitySchema = compressorAvailabilitySchema.extend({
  stock: z.array(
    compressorAvailabilitySchema.shape.stock.element.extend({
      counts: z.custom<CompressorAvailability['stock'][number]['counts']>(isPlainObject),
    }),
  ),
});
const savedAvailabilitySchema = availabilitySchema.extend({ viewerScope: z.string() });

export type LookupRules = typeof import('@coilside/domain/lookup');

/** Keeps the compressor catalog, and the viewer's compressor prices and stock, on the device. */
export interface OfflineCatalogManager {
  /** Reads the stored files into `useOfflineCatalogStore`, once. Never rejects. */
  loadFiles(): Promise<void>;
  /** Downloads each file that is missing or over an hour old. After a failure the old one stays. Never rejects. */
  refreshFiles(): Promise<void>;
}

function hasSavedStock(productId: string): boolean {
  const { availability } = useOfflineCatalogStore.getState();
  if (availability?.viewerScope !== getViewerScope()) return false;
  return availability.stock.some(({ counts }) => {
    const [onHand, reserved] = counts[productId] ?? [0, 0];
    return onHand > reserved;
  });
}

/** Rejects if `json` is truncated or has another release's format. */
function openCatalog(rules: LookupRules, json: string, checkedAt: number): OfflineCatalog {
  const snapshot = rules.compressorSnapshotSchema.parse(JSON.parse(json));
  const catalog = rules.createMemoryCompressorCatalog(snapshot, hasSavedStock);
  return {
    version: snapshot.version,
    checkedAt,
    lookUpReplacements: (...inputs) => rules.lookUpReplacements(catalog, ...inputs),
  };
}

/** A time in the future, after the device's clock was set back, is not recent either. */
function isRecent(timeMs: number): boolean {
  return Math.abs(Date.now() - timeMs) < REFRESH_INTERVAL_MS;
}

export function createOfflineCatalogManager(
  services: Services,
  api: ApiClient,
  loadLookupRules: () => Promise<LookupRules>,
): OfflineCatalogManager {
  const { snapshotStorage: storage } = services;
  const store = useOfflineCatalogStore;
  let pendingRefresh: Promise<void> | null = null;

  async function loadCatalog(): Promise<void> {
    const [json, checkedAt] = await Promise.all([
      storage.readText(CATALOG_FILE),
      storage.readText(CHECK_TIME_FILE),
    ]);
    if (json && checkedAt)
      store.setState({ catalog: openCatalog(await loadLookupRules(), json, Number(checkedAt)) });
  }

  async function loadAvailability(): Promise<void> {
    const json = await storage.readText(AVAILABILITY_FILE);
    if (!json) return;
    const availability = savedAvailabilitySchema.parse(JSON.parse(json));
    if (availability.viewerScope === getViewerScope()) store.setState({ availability });
    else deleteAvailability();
  }

  function deleteAvailability(): void {
    store.setState({ availability: null });
    storage.deleteText(AVAILABILITY_FILE).catch(noop);
  }

  async function refreshCatalog(): Promise<void> {
    const { catalog } = store.getState();
    if (catalog && isRecent(catalog.checkedAt)) return;
    const json = await downloadCompressorSnapshot(services, catalog?.version);
    const checkedAt = Date.now();
    if (json === null) {
      store.setState({ catalog: catalog && { ...catalog, checkedAt } });
    } else {
      const newCatalog = openCatalog(await loadLookupRules(), json, checkedAt);
      await storage.replaceText(CATALOG_FILE, json);
      store.setState({ catalog: newCatalog });
    }
    await storage.replaceText(CHECK_TIME_FILE, String(checkedAt));
  }

  async function refreshAvailability(): Promise<void> {
    const viewerScope = getViewerScope();
    const { availability: saved } = store.getState();
    if (!hasTradeAccess(useSessionStore.getState().user)) return;
    if (saved?.viewerScope === viewerScope && isRecent(Date.parse(saved.readAt))) return;
    // The client rejects a response that arrives after the viewer has changed.
    const response = await api.get('/crossref/availability', availabilitySchema, {
      timeoutMs: SNAPSHOT_TIMEOUT_MS,
    });
    const availability = { ...response, viewerScope };
    store.setState({ availability });
    await storage.replaceText(AVAILABILITY_FILE, JSON.stringify(availability));
  }

  const loadFiles = once(async () => {
    await Promise.allSettled([loadCatalog(), loadAvailability()]);
    store.setState({ isLoaded: true });
  });

  async function refreshFiles(): Promise<void> {
    await loadFiles();
    const viewerScope = getViewerScope();
    await Promise.allSettled([refreshCatalog(), refreshAvailability()]);
    if (viewerScope !== getViewerScope()) await refreshFiles();
  }

  store.setState(store.getInitialState());
  registerDeviceData(AVAILABILITY_FILE, {
    clearAccountData: deleteAvailability,
    clearAllData: deleteAvailability,
  });
  return {
    loadFiles,
    refreshFiles: () => (pendingRefresh ??= refreshFiles().finally(() => (pendingRefresh = null))),
  };
}
