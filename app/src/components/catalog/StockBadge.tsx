import type { ReactElement } from 'react';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { Stack } from '../layout/Stack';
import { describeStock, type StockDisplayProps } from './describeStock';

export function StockBadge({
  align = 'right',
  ...stockProps
}: StockDisplayProps & { align?: 'left' | 'right' }): ReactElement {
  const { label, tone, reservedNote, staleNote } = describeStock(stockProps, useCurrentMinute());
  return (
    <Stack gap="xxs" align={align === 'right' ? 'flex-end' : 'flex-start'}>
      <Badge label={label} tone={tone} />
      {!!reservedNote && (
        <AppText variant="bodySmall" color="textSupporting">
          {reservedNote}
        </AppText>
      )}
      {!!staleNote && (
        <AppText variant="bodySmall" color="warning" align={align}>
          {staleNote}
        </AppText>
      )}
    </Stack>
  );
}
