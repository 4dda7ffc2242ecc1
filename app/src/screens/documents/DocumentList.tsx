import {
  type DocumentFilter,
  formatDocumentModels,
  matchesDocumentFilter,
  type ProductDocument,
} from '@coilside/domain';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDocumentsQuery } from '../../api/documents';
import { AppText, Card, Divider, EmptyState, SectionHeader, Stack } from '../../components';
import { DocumentRow, type DocumentRowProps } from '../../features/documents/DocumentRow';
import { QueryList } from '../../features/query/QueryList';
import { useSavedDocumentsStore } from '../../state/savedDocuments';
import { SavedDocumentsSection } from './SavedDocumentsSection';

interface DocumentListProps {
  filter: DocumentFilter;
  selectedId: string | undefined;
  onOpen: (documentId: string) => void;
  onClearFilter: () => void;
}

/** The saved documents that match `filter`, then the rest of the library. */
export function DocumentList({ filter, selectedId, onOpen, onClearFilter }: DocumentListProps): ReactElement {
  const query = useDocumentsQuery(filter);
  const { data, hasNextPage, isFetching, isError, isPlaceholderData, fetchNextPage } = query;
  const records = useSavedDocumentsStore((state) => state.records).filter(({ document }) =>
    matchesDocumentFilter(document, filter),
  );
  const savedIds = new Set(records.map(({ documentId }) => documentId));
  const unsavedDocuments = data?.filter(({ id }) => !savedIds.has(id));
  const unsavedCount = unsavedDocuments?.length ?? 0;
  const hasRecords = records.length > 0;

  // When every loaded document is saved, there is no row whose scrolling would load the next page.
  const needsNextPage = unsavedCount === 0 && hasNextPage;
  useEffect(() => {
    if (needsNextPage && !isFetching && !isError) void fetchNextPage();
  }, [needsNextPage, isFetching, isError, fetchNextPage]);

  function getRowProps(document: ProductDocument): DocumentRowProps {
    return {
      document,
      modelText: formatDocumentModels(document, filter),
      selected: document.id === selectedId,
      onPress: () => onOpen(document.id),
    };
  }

  function formatLibraryCount(): string | undefined {
    if (unsavedCount === 0 || hasNextPage || isPlaceholderData) return undefined;
    const noun = unsavedCount === 1 ? 'document' : 'documents';
    return `${unsavedCount} ${hasRecords ? 'more' : noun}${filter.modelId ? ' for this model' : ''}`;
  }

  function renderEmptyState(): ReactElement {
    if (hasRecords) return <AppText variant="bodySmall">Every match is already on this device.</AppText>;
    if (!Object.values(filter).some(Boolean)) {
      return (
        <EmptyState
          icon="description"
          tone="neutral"
          title="No documents yet"
          message="Call your store for a manual or a wiring diagram."
        />
      );
    }
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title="No documents match"
        message="Try the first few characters of the model number, or another type."
        action={{ label: 'Show all documents', onPress: onClearFilter }}
      />
    );
  }

  return (
    <QueryList
      query={{ ...query, data: needsNextPage ? undefined : unsavedDocuments }}
      scrollResetKey={JSON.stringify(filter)}
      header={
        <Stack gap="lg">
          {hasRecords && (
            <SavedDocumentsSection records={records} libraryQuery={query} getRowProps={getRowProps} />
          )}
          <SectionHeader title="Library" trailing={formatLibraryCount()} />
        </Stack>
      }
      empty={renderEmptyState()}
      cacheMessage="Only saved documents open without a signal."
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={Divider}
      renderItem={({ item, index }) => (
        <Card divided style={[index > 0 && styles.openTop, index < unsavedCount - 1 && styles.openBottom]}>
          <DocumentRow {...getRowProps(item)} />
        </Card>
      )}
    />
  );
}

// The virtualized rows join into one card.
const styles = StyleSheet.create({
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
