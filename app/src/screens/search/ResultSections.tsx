import type { SearchResponse } from '@coilside/domain';
import { upperFirst } from 'es-toolkit';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { Section } from '../../components';
import { ProductList, type ProductListProps } from '../../features/product/list/ProductList';
import { groupResults } from './groupResults';

interface ResultSectionsProps extends Omit<ProductListProps, 'products'> {
  response: SearchResponse;
}

/** Memoized, so that a keystroke in the search field renders no row. */
const Sections = memo(function Sections({
  response,
  query,
  ...listProps
}: ResultSectionsProps): ReactElement[] {
  return groupResults(response).map(({ title, products, commonPrefix }) => (
    <Section key={title} title={title}>
      <ProductList
        {...listProps}
        hasReasonHeading
        products={products}
        // A title of ratings alone would be highlighted from end to end.
        query={commonPrefix || products[0]?.substitution ? undefined : query}
        formatTitle={
          commonPrefix ? ({ description }) => upperFirst(description.slice(commonPrefix.length)) : undefined
        }
      />
    </Section>
  ));
});

/** New results and highlights replace the shown ones in an interruptible render, which delays no keystroke. */
export function ResultSections({ response, query, ...listProps }: ResultSectionsProps): ReactElement {
  return <Sections {...listProps} response={useDeferredValue(response)} query={useDeferredValue(query)} />;
}
