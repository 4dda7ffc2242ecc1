import type { ProductSummary, SearchResponse, SearchResult, StockedProduct } from '@coilside/domain';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useStoresQuery } from '../../api/stores';
import { AppText, Card, ProductRow, Section } from '../../components';

interface ResultSectionsProps {
  response: SearchResponse;
  /** The text to highlight. */
  text: string;
  isCached: boolean;
  selectedProductId: string | undefined;
  onOpen: (product: ProductSummary) => void;
}

type ListedProduct = StockedProduct & Partial<Pick<SearchResult, 'match' | 'successorPartNo'>>;

function getSectionTitle({ kind, match }: SearchResult): string {
  if (match === 'approximate') return 'Close matches';
  return kind === 'model' ? 'Models' : 'Parts';
}

/** Orders the sections by their best result. A successor stays under the product that it replaces. */
function groupResults({ items, modelParts }: SearchResponse): [title: string, products: ListedProduct[]][] {
  const sections = Object.entries<ListedProduct[]>(
    groupBy(items, (item) => {
      const predecessor = item.match === 'successor' ? items[items.indexOf(item) - 1] : undefined;
      return getSectionTitle(predecessor ?? item);
    }),
  );
  if (modelParts.length === 0) return sections;
  const [firstModel, ...otherModels] = items.filter(({ kind }) => kind === 'model');
  const isSingleModel = firstModel && (firstModel.match === 'exact' || otherModels.length === 0);
  const title = `Parts for ${isSingleModel ? firstModel.partNo : 'these models'}`;
  return [...sections.slice(0, 1), [title, modelParts], ...sections.slice(1)];
}

function describeSupersession({ match, successorPartNo }: ListedProduct): string | null {
  if (successorPartNo) return `Replaced by ${successorPartNo}`;
  return match === 'successor' ? 'Replaces the one above' : null;
}

export function ResultSections({
  response,
  text,
  isCached,
  selectedProductId,
  onOpen,
}: ResultSectionsProps): ReactElement[] {
  const { data: stores } = useStoresQuery();
  return groupResults(response).map(([title, products]) => (
    <Section key={title} title={title}>
      <Card divided>
        {products.map((product) => {
          const supersession = describeSupersession(product);
          return (
            <ProductRow
              key={product.id}
              product={product}
              query={text}
              storeName={stores?.find(({ id }) => id === product.stock?.storeId)?.name}
              cached={isCached}
              selected={product.id === selectedProductId}
              onPress={() => onOpen(product)}
            >
              {supersession !== null && (
                <AppText variant="bodySmall" weight="bold" color="info">
                  {supersession}
                </AppText>
              )}
            </ProductRow>
          );
        })}
      </Card>
    </Section>
  ));
}
