import type { ProductDocument } from '@coilside/domain';
import { hasDocumentWord } from '@coilside/domain/lookup';
import { useDocumentsQuery } from '../../api/documents';
import type { ProductSearch } from './useProductSearch';

/** Searches the documents when the text asks for one, finds a model, or finds no product. */
export function useDocumentSearch({ query, isCurrent, classification, filters }: ProductSearch): {
  documents: ProductDocument[];
  areDocumentsFirst: boolean;
} {
  const { searchText: q } = classification;
  const items = query.data?.items;
  const asksForDocuments = hasDocumentWord(q);
  const hasNoProducts = isCurrent && items?.length === 0 && !filters.isFiltered;
  const isEnabled = q !== '' && (asksForDocuments || hasNoProducts || items?.[0]?.kind === 'model');
  const { data = [], isPlaceholderData } = useDocumentsQuery({ q }, isEnabled);
  // "Manual reset limit switch" has a document's word, but a part has all of its words.
  const describesPart = items?.some(({ kind, match }) => kind === 'part' && match === 'description');
  return {
    documents: isEnabled && (asksForDocuments || !isPlaceholderData) ? data : [],
    areDocumentsFirst: asksForDocuments && !describesPart,
  };
}
