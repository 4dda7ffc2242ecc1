import type { ProductSummary } from '@coilside/domain';
import { findSerialBeside, type SearchTarget } from '@coilside/domain/lookup';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet } from 'react-native';
import {
  EmptyState,
  ProductIllustration,
  Screen,
  ScrollArea,
  SplitView,
  useBreakpoint,
  useIsKeyboardVisible,
  useStableCallback,
} from '../../components';
import { SPACE } from '../../constants/theme';
import { useModelParserPreload } from '../../features/crossref/useModelParserPreload';
import { ViewOrderBar } from '../../features/product/list/ViewOrderBar';
import { ProductPane } from '../../features/product/ProductPane';
import { buildWarrantyParams } from '../../features/product/serialParams';
import { useProductNavigation } from '../../features/product/useProductNavigation';
import { useSearchText } from '../../features/query/useSearchText';
import { useTextReplacement } from '../../features/query/useTextReplacement';
import { RecentLookups } from '../../features/recentLookups/RecentLookups';
import type { TabScreenProps } from '../../navigation/routes';
import { CommonParts } from './CommonParts';
import { PricesButton, SearchHeader } from './SearchHeader';
import { SearchResults } from './SearchResults';
import { useMissedSearchReport } from './useMissedSearchReport';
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
  const { isSplit, hasLargeText } = useBreakpoint();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { openProductWithSerial } = useProductNavigation();
  const searchInput = useSearchText(screenProps);
  const { text, searchText, setText } = searchInput;
  const commitText = (q: string): void => navigation.setParams({ q });
  const search = useProductSearch(searchInput, commitText);
  const { inputProps, selectText } = useTextReplacement(text);
  const handleAdded = useStableCallback(selectText);
  const [selectedProduct, setSelectedProduct] = useState<ProductSummary | null>(null);
  const listRef = useRef<ScrollView>(null);
  useModelParserPreload();

  useEffect(() => {
    listRef.current?.scrollTo({ y: 0, animated: false });
  }, [searchText]);

  const showProduct = useStableCallback((product: ProductSummary) => {
    Keyboard.dismiss();
    if (isSplit) setSelectedProduct(product);
    else openProductWithSerial(product, findSerialBeside(search.classification, product.partNo));
  });

  function openTarget(target: SearchTarget): void {
    if (target.kind === 'product') showProduct(target.product);
    else if (target.kind === 'warranty') navigation.navigate('Warranty', buildWarrantyParams(target));
    else navigation.navigate('CrossRefResults', { model: target.model });
  }

  const submitSearch = useSearchSubmit(text, search, openTarget);
  const reportMiss = useMissedSearchReport(text, search);
  return (
    <Screen
      scroll={false}
      width={isSplit ? 'wide' : 'content'}
      header={
        <SearchHeader
          {...screenProps}
          text={text}
          inputProps={inputProps}
          onChangeText={setText}
          onSubmit={() => {
            submitSearch();
            reportMiss();
          }}
        />
      }
      // Beside a detail pane, the header has the cart, and the pane has the main button.
      footer={!isSplit && !isKeyboardVisible && <ViewOrderBar />}
    >
      <SplitView
        list={
          <ScrollArea ref={listRef} contentContainerStyle={styles.list}>
            {hasLargeText && <PricesButton />}
            {text.trim() === '' ? (
              <>
                <RecentLookups />
                <CommonParts onSelect={commitText} />
              </>
            ) : (
              <SearchResults
                text={text}
                search={search}
                selectedProductId={isSplit ? selectedProduct?.id : undefined}
                onOpenProduct={showProduct}
                onOpenShortcut={openTarget}
                onAdded={handleAdded}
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
