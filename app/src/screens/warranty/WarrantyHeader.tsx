import { formatCalendarDate, formatProductName, type WarrantyLookup } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, HeroHeader, ProductIllustration, SpecSummary } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface WarrantyHeaderProps {
  record: WarrantyLookup;
  onNewLookup: () => void;
}

function describeCatalogModel({ catalogModel }: WarrantyLookup): string {
  if (!catalogModel) return "This model isn't in the catalog";
  if (catalogModel.match === 'prefix') return `Closest in the catalog: ${catalogModel.partNo}`;
  return formatProductName(catalogModel);
}

export function WarrantyHeader({ record, onNewLookup }: WarrantyHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { serial, model, installDate, registered, catalogModel } = record;
  return (
    <HeroHeader
      title="Warranty"
      onBack={() => navigation.goBack()}
      actions={[
        { icon: 'search', label: 'Look up another unit', onPress: onNewLookup },
        {
          icon: 'qr-code-scanner',
          label: 'Scan',
          onPress: () => navigation.navigate('Scan', { returnTo: 'serial' }),
        },
      ]}
      headline={
        <>
          <AppText weight="medium" color="textSecondary">
            Serial{' '}
          </AppText>
          {serial}
        </>
      }
      subtitle={describeCatalogModel(record)}
      illustration={catalogModel && <ProductIllustration product={catalogModel} />}
    >
      <SpecSummary
        items={[
          { value: model || 'Not on file', label: 'Model' },
          { value: installDate ? formatCalendarDate(installDate) : 'Not on file', label: 'Installed' },
          { value: registered ? 'Yes' : 'No', label: 'Registered' },
        ]}
      />
    </HeroHeader>
  );
}
