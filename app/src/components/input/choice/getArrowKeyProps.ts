import type { DOMAttributes } from 'react';
import { Platform } from 'react-native';

const INDEX_OFFSETS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};
const ITEM_SELECTOR = ':is([role="radio"], [role="tab"]):not([aria-disabled="true"])';

/** Returns props for a radio group or tab list. An arrow key focuses the adjacent item; `select` also presses it. */
export function getArrowKeyProps(action: 'focus' | 'select'): object | undefined {
  const webProps: DOMAttributes<HTMLElement> = {
    onKeyDown: (event) => {
      const indexOffset = INDEX_OFFSETS[event.key];
      if (!indexOffset || event.altKey || event.metaKey) return;
      event.preventDefault();
      const items = Array.from(event.currentTarget.querySelectorAll<HTMLElement>(ITEM_SELECTOR));
      const focusedIndex = items.findIndex((item) => item === event.target);
      const adjacentItem = items.at((focusedIndex + indexOffset) % items.length);
      adjacentItem?.focus();
      if (action === 'select') adjacentItem?.click();
    },
  };
  return Platform.select({ web: webProps });
}
