import { formatCount } from '@coilside/domain';
import { MATCH_ORDER_LABELS, type MatchOrder } from '@coilside/domain/lookup';
import { type ReactElement, useState } from 'react';
import { type ButtonProps, type Option, OptionSheet } from '../../../components';
import { StatusStrip } from './StatusStrip';
import type { MatchRows } from './useMatchRows';

const ORDER_OPTIONS: Option<MatchOrder>[] = [
  {
    value: 'today',
    label: MATCH_ORDER_LABELS.today,
    description: 'Confirmed fits at the nearest open store first',
  },
  {
    value: 'best_fit',
    label: MATCH_ORDER_LABELS.best_fit,
    description: 'Closest to the old one first, in stock or not',
  },
];

/** The `StatusStrip` of a confirmed result: the number of matches, and their order. */
export function SortStrip({ matchRows }: { matchRows: MatchRows }): ReactElement {
  const { matchCount, order, hasStock, isOutOfOrder, nearbyStores, sortRows } = matchRows;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = formatCount(matchCount, 'replacement');
  if (isOutOfOrder) {
    return (
      <StatusStrip
        title={title}
        message="The ranking has changed"
        action={{ label: 'Sort again', icon: 'sort', onPress: () => sortRows(order) }}
      />
    );
  }

  const sortAction: ButtonProps = {
    label: MATCH_ORDER_LABELS[order],
    'aria-label': `Sort replacements: ${MATCH_ORDER_LABELS[order]}`,
    icon: 'swap-vert',
    onPress: () => setIsSheetVisible(true),
  };
  return (
    <>
      <StatusStrip
        title={title}
        message={hasStock && nearbyStores.origin !== 'none' ? nearbyStores.originLabel : undefined}
        action={hasStock && matchCount > 1 ? sortAction : undefined}
      />
      {isSheetVisible && (
        <OptionSheet
          visible
          label="Sort replacements"
          options={ORDER_OPTIONS}
          value={order}
          onChange={sortRows}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
