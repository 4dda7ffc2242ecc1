import { formatEquipmentSummary } from '@coilside/domain';
import type { ReactElement } from 'react';
import { HeroHeader, ProductIllustration, Screen } from '../../components';
import { ScreenHeader, useCartAction } from '../../features/header/ScreenHeader';
import { ModelContent } from '../../features/product/ModelContent';
import { ModelDocumentsLink } from '../../features/product/ModelDocumentsLink';
import { useModelDetail } from '../../features/product/useModelDetail';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';
import type { RootScreenProps } from '../../navigation/routes';

const TITLE = 'Model';

function ModelDetailLayout({ navigation, route }: RootScreenProps<'ModelDetail'>): ReactElement {
  const { id, ...serialParams } = route.params;
  const detail = useModelDetail(id);
  const cartAction = useCartAction();
  const model = detail.query.data;
  const header = model ? (
    <HeroHeader
      title={TITLE}
      onBack={() => navigation.goBack()}
      actions={[cartAction]}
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
      <ModelContent detail={detail} unit={{ ...serialParams, equipmentId: id }} />
    </Screen>
  );
}

export function ModelDetailScreen(props: RootScreenProps<'ModelDetail'>): ReactElement {
  // A link can change `id` in place; the key discards the previous model's result.
  return <ModelDetailLayout key={props.route.params.id} {...props} />;
}
