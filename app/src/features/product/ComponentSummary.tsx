import { hasNamedPosition, type ModelComponent } from '@coilside/domain';
import { compact, upperFirst } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  joinIdentifiers,
  joinUnits,
  PriceText,
  ProductTile,
  Row,
  Stack,
  Touchable,
  useBreakpoint,
} from '../../components';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../constants/theme';

interface ComponentSummaryProps {
  component: ModelComponent;
  stockBadge: ReactNode;
  onPress: () => void;
}

function describeComponent({ kind, brand, position, description, qtyPerUnit }: ModelComponent): {
  title: string;
  details: string[];
} {
  const qtyText = qtyPerUnit > 1 && `${qtyPerUnit} per unit`;
  if (!hasNamedPosition({ position })) {
    return { title: description, details: compact([position && `Item ${position}`, qtyText]) };
  }
  // A compressor's description repeats the unit's capacity, refrigerant and voltage.
  if (kind === 'compressor') return { title: position, details: compact([brand, qtyText]) };
  const [name = '', ...attributes] = description.split(', ');
  const repeatsPosition = name.toLowerCase() === position.toLowerCase();
  return {
    title: position,
    details: compact([repeatsPosition ? upperFirst(attributes.join(', ')) : description, qtyText]),
  };
}

/** The first row of a `ComponentCard`, which opens the part. */
export function ComponentSummary({ component, stockBadge, onPress }: ComponentSummaryProps): ReactElement {
  const { hasLargeText } = useBreakpoint();
  const { title, details } = describeComponent(component);
  return (
    <Touchable onPress={onPress} style={styles.summary}>
      <ProductTile product={component} size={48} />
      <Stack flex gap="xxs">
        <Row wrap={hasLargeText} justify="space-between">
          <AppText variant="bodyStrong">{title}</AppText>
          {stockBadge}
        </Row>
        <Row wrap gap="none" align="baseline" style={styles.priceLine}>
          <PriceText priceCents={component.priceCents} offer={component.offer} />
          <AppText variant="bodySmall" weight="bold" color="textSupporting" tabular>
            {component.partNo}
          </AppText>
        </Row>
        {details.length > 0 && (
          <AppText variant="bodySmall">{joinIdentifiers(joinUnits(details.join(' · ')))}</AppText>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  priceLine: { columnGap: SPACE.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: CONTROL_HEIGHT.small,
    borderRadius: RADIUS.inner,
  },
});
