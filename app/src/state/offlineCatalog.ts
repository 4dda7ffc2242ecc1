import type { CompressorAvailability, CrossRefQuery, CrossRefResponse, Product } from '@coilside/domain';
import { create } from 'zustand';

/** The public compressor catalog on the device. It holds no price and no stock. */
export interface OfflineCatalog {
  version: string;
  /** When the server last confirmed `version`, in epoch milliseconds. */
  checkedAt: number;
  lookUpReplacements(
    query: CrossRefQuery,
    equipment: Product | null,
    options: { isStockUnknown: boolean },
  ): Promise<Omit<CrossRefResponse, 'originalPart'>>;
}

interface SavedAvailability extends CompressorAvailability {
  /** The only viewer who may see it. */
  viewerScope: string;
}

interface OfflineCatalogState {
  /** False until the stored files have been read. */
  isLoaded: boolean;
  catalog: OfflineCatalog | null;
  availability: SavedAvailability | null;
}

/** The snapshot files, in memory. Only `OfflineCatalogManager` writes this store. */
export const useOfflineCatalogStore = create<OfflineCatalogState>(() => ({
  isLoaded: false,
  catalog: null,
  availability: null,
}));
