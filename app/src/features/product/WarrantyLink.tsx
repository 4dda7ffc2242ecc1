import type { ReactNode } from 'react';
import { Card, IconTile, ListRow } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Offers the warranty of a `serial` that was read with the product's number, unless the user came from there. */
export function WarrantyLink({ serial, model }: { serial?: string; model?: string }): ReactNode {
  const navigation = useAppNavigation();
  if (!serial || navigation.getState().routes.some(({ name }) => name === 'Warranty')) return null;
  return (
    <Card divided>
      <ListRow
        leading={<IconTile icon="verified-user" tone="accent" />}
        title="Check warranty"
        subtitle={`Serial ${serial}`}
        onPress={() => navigation.push('Warranty', { serial, ...(model && { model }) })}
      />
    </Card>
  );
}
