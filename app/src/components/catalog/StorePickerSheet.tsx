import type { ReactElement, ReactNode } from 'react';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { OptionSheet } from '../overlay/OptionSheet';
import { useHasOpened } from '../overlay/useHasOpened';
import { formatStoreSummary, type ListedStore } from './formatStoreSummary';

interface StorePickerSheetProps<StoreItem extends ListedStore> {
  visible: boolean;
  title?: string;
  /** Shown above the list, such as the origin of the distances. */
  hint?: string;
  /** In display order. */
  stores: readonly StoreItem[];
  selectedStoreId: string | null | undefined;
  onSelect: (store: StoreItem) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
  /** Returns content for the right edge of a row, such as a `StockBadge`. */
  renderDetail?: (store: StoreItem) => ReactNode;
  isStoreDisabled?: (store: StoreItem) => boolean;
}

const MIN_SEARCHABLE_STORE_COUNT = 10;

export function StorePickerSheet<StoreItem extends ListedStore>({
  title = 'Choose a store',
  stores,
  selectedStoreId,
  onSelect,
  renderDetail,
  isStoreDisabled,
  ...sheetProps
}: StorePickerSheetProps<StoreItem>): ReactElement | null {
  const now = useCurrentMinute();
  if (!useHasOpened(sheetProps.visible)) return null;

  function selectStore(storeId: string): void {
    const store = stores.find(({ id }) => id === storeId);
    if (store) onSelect(store);
  }

  return (
    <OptionSheet
      {...sheetProps}
      label={title}
      searchable={stores.length >= MIN_SEARCHABLE_STORE_COUNT}
      options={stores.map((store) => ({
        value: store.id,
        label: store.name,
        description: formatStoreSummary(store, now),
        keywords: [store.city, store.zip],
        trailing: renderDetail?.(store),
        disabled: isStoreDisabled?.(store),
      }))}
      value={selectedStoreId}
      onChange={selectStore}
    />
  );
}
