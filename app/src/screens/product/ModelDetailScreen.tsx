import { formatEquipmentSummary } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { HeroHeader, ProductIllustration, Screen } from '../../components';
import { ScreenHeader, useCartAction } from '../../features/header/ScreenHeader';
import { usePriceToggle } from '../../features/prices/usePriceToggle';
import { ModelContent } from '../../features/product/ModelContent';
import { ModelDocumentsLink } from '../../features/product/ModelDocumentsLink';
import { useModelDetail } from '../../features/product/useModelDetail';
import { WarrantyLink } from '../../features/product/WarrantyLink';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';
import type { RootScreenProps } from '../../navigation/routes';

const TITLE = 'Model';

function ModelDetailLayout({ navigation, route }: RootScreenProps<'ModelDetail'>): ReactElement {
  const { id, ...serialParams } = route.params;
  const detail = useModelDetail(id);
  const cartAction = useCartAction();
  const priceToggle = usePriceToggle();
  const model = detail.query.data;
  const header = model ? (
    <HeroHeader
      title={TITLE}
      onBack={() => navigation.goBack()}
      actions={compact([priceToggle, cartAction])}
      headline={model.partNo}
      subtitle={formatEquipmentSummary(model)}
      illustration={<ProductIllustration product={model} />}
    >
      <ModelDocumentsLink model={model} />
    </HeroHeader>
  ) : (
    <ScreenHeader title={TITLE} showCart />
  );
  return (
    <Screen {...usePullToRefresh(detail.query.refetch)} header={header}>
      {model && <WarrantyLink serial={serialParams.serial} model={model.partNo} />}
      <ModelContent detail={detail} unit={{ ...serialParams, equipmentId: id }} />
    </Screen>
  );
}

export function ModelDetailScreen(props: RootScreenProps<'ModelDetail'>): ReactElement {
  // A link can change `id` in place; the key discards the previous model's result.
  return <ModelDetailLayout key={props.route.params.id} {...props} />;
}
