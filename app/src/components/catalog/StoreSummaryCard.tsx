import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { Button } from '../input/Button';
import { Divider } from '../layout/Divider';
import { HeroCard } from '../layout/HeroCard';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { formatStoreSummary, type ListedStore } from './formatStoreSummary';
import { joinIdentifiers } from './joinIdentifiers';

interface StoreSummaryCardProps {
  store: ListedStore;
  /** Defaults to the store's name. */
  title?: string;
  /** Adds the Change button. */
  onChange?: () => void;
  /** Shown under a divider, such as the availability of an order's items. */
  children?: ReactNode;
}

export function StoreSummaryCard({
  store,
  title = store.name,
  onChange,
  children,
}: StoreSummaryCardProps): ReactElement {
  const now = useCurrentMinute();
  const { hasLargeText } = useBreakpoint();
  const changeButton = onChange && (
    <Button variant="text" label="Change" aria-label="Change store" onPress={onChange} />
  );
  return (
    <HeroCard gap="md">
      <Row gap="md">
        <IconTile icon="storefront" size={48} />
        <Stack flex gap="none">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="bodySmall">{joinIdentifiers(formatStoreSummary(store, now))}</AppText>
        </Stack>
        {!hasLargeText && changeButton}
      </Row>
      {hasLargeText && changeButton}
      {!!children && <Divider />}
      {children}
    </HeroCard>
  );
}
