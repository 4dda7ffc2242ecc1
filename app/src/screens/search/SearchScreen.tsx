import type { ProductSummary, SearchTarget } from '@coilside/domain';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet } from 'react-native';
import {
  EmptyState,
  ProductIllustration,
  Screen,
  ScrollArea,
  SplitView,
  useBreakpoint,
} from '../../components';
import { SPACE } from '../../constants/theme';
import { ProductPane } from '../../features/product/ProductPane';
import { useProductNavigation } from '../../features/product/useProductNavigation';
import { useSearchText } from '../../features/query/useSearchText';
import { RecentLookups } from '../../features/recentLookups/RecentLookups';
import type { TabScreenProps } from '../../navigation/routes';
import { CommonParts } from './CommonParts';
import { SearchHeader } from './SearchHeader';
import { SearchResults } from './SearchResults';
import { useProductSearch } from './useProductSearch';
import { useSearchSubmit } from './useSearchSubmit';

function NoSelection(): ReactElement {
  return (
    <EmptyState
      tone="neutral"
      illustration={<ProductIllustration name="condenser" size={72} />}
      title="Pick a model or part"
      message="Its parts list, price and stock open here."
    />
  );
}

export function SearchScreen(screenProps: TabScreenProps<'Parts'>): ReactElement {
  const { navigation } = screenProps;
  const { isSplit } = useBreakpoint();
  const { openProduct } = useProductNavigation();
  const { text, searchText, setText } = useSearchText(screenProps);
  const search = useProductSearch(text, searchText);
  const [selectedProduct, setSelectedProduct] = useState<ProductSummary | null>(null);
  const listRef = useRef<ScrollView>(null);

  useEffect(() => {
    listRef.current?.scrollTo({ y: 0, animated: false });
  }, [searchText]);

  function showProduct(product: ProductSummary): void {
    Keyboard.dismiss();
    if (isSplit) setSelectedProduct(product);
    else openProduct(product);
  }

  function openTarget(target: SearchTarget): void {
    if (target.kind === 'product') showProduct(target.product);
    else if (target.kind === 'warranty') navigation.navigate('Warranty', { serial: target.serial });
    else navigation.navigate('CrossRefResults', { model: target.model });
  }

  const submitSearch = useSearchSubmit(text, search, openTarget);
  return (
    <Screen
      scroll={false}
      width={isSplit ? 'wide' : 'content'}
      header={<SearchHeader {...screenProps} text={text} onChangeText={setText} onSubmit={submitSearch} />}
    >
      <SplitView
        list={
          <ScrollArea ref={listRef} contentContainerStyle={styles.list}>
            {text.trim() === '' ? (
              <>
                <RecentLookups />
                <CommonParts onSelect={setText} />
              </>
            ) : (
              <SearchResults
                text={text}
                search={search}
                selectedProductId={isSplit ? selectedProduct?.id : undefined}
                onOpenProduct={showProduct}
                onOpenShortcut={openTarget}
              />
            )}
          </ScrollArea>
        }
        detail={selectedProduct ? <ProductPane product={selectedProduct} /> : <NoSelection />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.lg, paddingBottom: SPACE.lg } });
