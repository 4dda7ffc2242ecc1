import type { OrderLine } from '@coilside/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppText, joinIdentifiers, joinUnits, ListRow, PriceText, ProductTile } from '../../../components';
import { LineLookup } from '../../../features/orders/LineLookup';

interface OrderLineRowProps {
  line: OrderLine;
  onPress?: () => void;
}

export function OrderLineRow({
  line,
  onPress,
  children,
}: PropsWithChildren<OrderLineRowProps>): ReactElement {
  const { description, partNo, qty, unitPriceCents, replacesPartNo } = line;
  return (
    <ListRow
      leading={<ProductTile product={line} />}
      title={joinUnits(description)}
      subtitle={
        <>
          {joinIdentifiers(`${qty} × ${partNo}`)}
          {qty > 1 && unitPriceCents !== null && (
            <PriceText
              variant="bodySmall"
              priceCents={unitPriceCents}
              formatText={(price) => ` at ${price}`}
            />
          )}
        </>
      }
      trailing={<PriceText priceCents={unitPriceCents === null ? null : qty * unitPriceCents} />}
      onPress={onPress}
    >
      {replacesPartNo !== null && (
        <AppText variant="bodySmall" weight="bold" color="info">
          {joinIdentifiers(`Substitute for ${replacesPartNo}`)}
        </AppText>
      )}
      <LineLookup line={line} />
      {children}
    </ListRow>
  );
}
