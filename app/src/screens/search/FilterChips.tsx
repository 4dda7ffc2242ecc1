import { applyFacetValue, type Facet, formatSpecText } from '@coilside/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useFacetsQuery } from '../../api/search';
import { AppText, Chip, OptionSheet, Row, useBreakpoint } from '../../components';
import { SPACE } from '../../constants/theme';
import { useNearbyStores } from '../../features/stores/useNearbyStores';
import type { SearchFilters } from './useProductSearch';

/** A longer list of values gets a search field. */
const MAX_UNSEARCHED_VALUE_COUNT = 20;

function FacetChip({
  facet,
  onChange,
}: {
  facet: Facet;
  onChange: (value: string | null) => void;
}): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { label, values, selectedValue } = facet;
  const valueText = selectedValue && formatSpecText(label, selectedValue);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Chip
        hasMenu
        label={valueText ?? label}
        aria-label={`${label}: ${valueText ?? 'any'}`}
        selected={selectedValue !== null}
        onPress={openSheet}
      />
      {isSheetVisible && (
        <OptionSheet
          visible
          label={label}
          searchable={values.length > MAX_UNSEARCHED_VALUE_COUNT}
          options={[null, ...values].map((value) => ({ value, label: value ?? 'Any' }))}
          value={selectedValue}
          onChange={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

/** A chip for each spec by which the matches differ, and "In stock", which stays in view. */
export function FilterChips({ filters }: { filters: SearchFilters }): ReactNode {
  const { facetQuery, inStock, setFacetQuery, setInStock } = filters;
  const { data } = useFacetsQuery(facetQuery);
  const { myStore } = useNearbyStores();
  const { hasLargeText, isTablet } = useBreakpoint();
  const facets = data?.facets ?? [];
  if (facets.length === 0 && inStock === undefined) return null;

  function selectValue(facet: Facet, value: string | null): void {
    const { q, specs } = applyFacetValue(facetQuery, facet, value);
    // Clearing the only typed rating would leave nothing to search for.
    setFacetQuery({ q: q || (data?.category ?? ''), specs });
  }

  const facetChips = facets.map((facet) => (
    <FacetChip key={facet.label} facet={facet} onChange={(value) => selectValue(facet, value)} />
  ));
  const stockChip = inStock !== undefined && (
    <Chip label="In stock" selected={inStock} onPress={() => setInStock(!inStock)} style={styles.stockChip} />
  );
  const groupProps = { role: 'group', 'aria-label': 'Filters' } as const;
  // A mouse cannot swipe a row.
  if (isTablet)
    return (
      <Row {...groupProps} wrap>
        {facetChips}
        {stockChip}
      </Row>
    );
  return (
    <Row {...groupProps} gap="xs">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {facetChips}
        {hasLargeText && stockChip}
        {!hasLargeText && facets.length === 0 && (
          <AppText variant="bodySmall">Stock at {myStore?.name}</AppText>
        )}
      </ScrollView>
      {!hasLargeText && stockChip}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'center', gap: 6 },
  stockChip: { paddingHorizontal: SPACE.md },
});
