import type { Coordinates, Store } from '@coilside/domain';

/** A store map fills its parent. */
export interface StoreMapProps {
  stores: readonly Store[];
  highlightedStoreId: string | undefined;
  /** The device's position. */
  position: Coordinates | null;
  /** At least one point. The map moves to show them all whenever this array's identity changes. */
  framedPoints: readonly Coordinates[];
  /** The height at the bottom edge that other content covers. */
  bottomInset: number;
  onSelectStore: (storeId: string) => void;
}
