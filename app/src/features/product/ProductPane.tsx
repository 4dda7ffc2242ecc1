import { formatEquipmentSummary, type ProductSummary } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Divider, HeroCard, ProductIllustration, Row, ScrollArea, Stack } from '../../components';
import { SPACE } from '../../constants/theme';
import { AddToOrderRow } from './AddToOrderRow';
import { ModelContent } from './ModelContent';
import { ModelDocumentsLink } from './ModelDocumentsLink';
import { PartContent } from './PartContent';
import { useModelDetail } from './useModelDetail';
import { usePartDetail } from './usePartDetail';

function ModelPane({ modelId }: { modelId: string }): ReactElement {
  const detail = useModelDetail(modelId);
  const model = detail.query.data;
  return (
    <ScrollArea contentContainerStyle={styles.content}>
      {model && (
        <HeroCard padding="lg" gap="md">
          <Row>
            <Stack flex gap="none">
              <AppText headingLevel={2} variant="title" tabular selectable>
                {model.partNo}
              </AppText>
              <AppText variant="bodySmall">{formatEquipmentSummary(model)}</AppText>
            </Stack>
            <ProductIllustration product={model} />
          </Row>
          <ModelDocumentsLink model={model} />
        </HeroCard>
      )}
      <ModelContent detail={detail} unit={{ equipmentId: modelId }} />
    </ScrollArea>
  );
}

function PartPane({ productId }: { productId: string }): ReactElement {
  const { query, hasOrderControls } = usePartDetail(productId);
  return (
    <>
      <ScrollArea contentContainerStyle={styles.content}>
        <PartContent query={query} />
      </ScrollArea>
      {hasOrderControls && (
        <Stack gap="md" style={styles.footer}>
          <Divider />
          <AddToOrderRow product={query.data} />
        </Stack>
      )}
    </>
  );
}

/** The detail of a model or a part, for the detail pane of a `SplitView`. */
export function ProductPane({ product: { id, kind, partNo } }: { product: ProductSummary }): ReactElement {
  return (
    <Stack key={id} flex gap="none" role="region" aria-label={`Details of ${partNo}`}>
      {kind === 'model' ? <ModelPane modelId={id} /> : <PartPane productId={id} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, paddingBottom: SPACE.lg },
  footer: { paddingBottom: SPACE.md },
});
