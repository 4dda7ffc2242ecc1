import {
  describeShortPick,
  getMissingQty,
  getNextOrderNumber,
  getPickedQty,
  getReservedQty,
  isOrderOpen,
  type ShelfStock,
} from '@coilside/domain';
import type { ReactElement, ReactNode } from 'react';
import {
  AppText,
  formatExpectedDate,
  joinIdentifiers,
  joinUnits,
  Stack,
  useCurrentMinute,
} from '../../../components';
import type { ColorName } from '../../../constants/theme';
import { LineLookup } from '../../../features/orders/LineLookup';
import type { LineProps } from './usePickLine';

function LineNote({ color, text }: { color: ColorName; text: string | null | false }): ReactNode {
  return (
    !!text && (
      <AppText variant="bodySmall" weight="bold" color={color}>
        {joinIdentifiers(text)}
      </AppText>
    )
  );
}

function renderShelfStock({ onHand, hasShortage }: ShelfStock): ReactNode {
  if (onHand === 0) return <LineNote color="danger" text="Out of stock" />;
  return hasShortage ? (
    <LineNote color="warning" text={`Count of ${onHand} in doubt`} />
  ) : (
    `${onHand}\u00A0on\u00A0hand`
  );
}

/** What a line is, what the shelf should have, and what happens to its missing units. */
export function LineSummary({ order, line }: LineProps): ReactElement {
  const { productId, description, partNo, qty, expectedDate, replacesPartNo } = line;
  const now = useCurrentMinute();
  const stock = order.shelfStock[productId];
  const isOpen = isOrderOpen(order.state);
  const unpickedQty = isOpen ? getReservedQty(line) - getPickedQty(line) : 0;
  const missingQty = order.state === 'cancelled' || line.substitute ? 0 : getMissingQty(line);
  const verb = !isOpen ? 'moved' : missingQty === 1 ? 'moves' : 'move';
  return (
    <Stack flex gap="none">
      <AppText variant="bodyStrong">{joinIdentifiers(joinUnits(description))}</AppText>
      <AppText variant="bodySmall" color="textSupporting">
        {joinIdentifiers(`${qty} × ${partNo}`)}
        {stock && <> · {renderShelfStock(stock)}</>}
      </AppText>
      <LineNote color="info" text={replacesPartNo && `Substitute for ${replacesPartNo}`} />
      <LineLookup line={line} />
      <LineNote color="danger" text={describeShortPick(line)} />
      <LineNote color="success" text={unpickedQty > 0 && `${unpickedQty} arrived, not picked yet`} />
      {missingQty > 0 && (
        <AppText variant="bodySmall">
          {joinIdentifiers(`${missingQty} ${verb} to Order ${getNextOrderNumber(order.number)}`)}
          {isOpen && expectedDate !== null && `, expected ${formatExpectedDate(expectedDate, now)}`}
        </AppText>
      )}
    </Stack>
  );
}
