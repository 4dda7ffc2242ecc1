import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  type IllustrationName,
  ProductIllustration,
  Row,
  Section,
  useBreakpoint,
} from '../../components';

const COMMON_PARTS: { label: string; searchText: string; illustration: IllustrationName }[] = [
  { label: 'Capacitors', searchText: 'capacitor', illustration: 'capacitor' },
  { label: 'Contactors', searchText: 'contactor', illustration: 'contactor' },
  { label: 'Motors', searchText: 'motor', illustration: 'motor' },
  { label: 'Compressors', searchText: 'compressor', illustration: 'compressor' },
  { label: 'Driers', searchText: 'drier', illustration: 'drier' },
  { label: 'Valves', searchText: 'valve', illustration: 'valve' },
];

/** Starts a search for a kind of part with one tap. */
export function CommonParts({ onSelect }: { onSelect: (searchText: string) => void }): ReactElement {
  const { hasLargeText } = useBreakpoint();
  return (
    <Section title="Common parts">
      <Row wrap align="stretch">
        {COMMON_PARTS.map(({ label, searchText, illustration }) => (
          <Card
            key={label}
            padding="none"
            gap="xs"
            onPress={() => onSelect(`${searchText} `)}
            style={[styles.tile, hasLargeText && styles.wideTile]}
          >
            <ProductIllustration name={illustration} />
            <AppText variant="bodySmall" weight="bold" color="textHeading" align="center">
              {label}
            </AppText>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '28%', alignItems: 'center', justifyContent: 'center', minHeight: 104 },
  wideTile: { flexBasis: 'auto', minWidth: '40%' },
});
