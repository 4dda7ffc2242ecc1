import { listSpecs, type Product } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, joinIdentifiers, Row, Section, useBreakpoint } from '../../components';
import { SPACE } from '../../constants/theme';

/** A section with every specification on file. It renders nothing when there is none. */
export function ProductSpecs({ product }: { product: Product }): ReactElement | null {
  const { hasLargeText } = useBreakpoint();
  const otherNumbers = product.aliases?.filter(({ type }) => type !== 'barcode').map(({ alias }) => alias);
  const specs = listSpecs({
    Brand: product.brand,
    ...product.specs,
    "Maker's number": product.mfgPartNo ?? '',
    'Other numbers': otherNumbers?.join(', ') ?? '',
  }).filter(({ value }) => value);
  if (specs.length === 0) return null;
  return (
    <Section title="Specifications">
      <Card divided>
        {specs.map(({ label, value }) => (
          <Row
            key={label}
            accessible
            wrap={hasLargeText}
            gap={hasLargeText ? 'xs' : 'lg'}
            justify="space-between"
            style={styles.row}
          >
            <AppText variant="bodySmall">{label}</AppText>
            <AppText variant="bodyStrong" align="right" selectable>
              {joinIdentifiers(value)}
            </AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACE.md } });
