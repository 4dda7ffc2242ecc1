import { formatFileSize } from '@coilside/domain';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, ScrollArea, Stack } from '../../../components';
import { createStyleHook, useTheme } from '../../../context/ThemeContext';
import { QueryState } from '../../../features/query/QueryState';
import { PdfView } from '../pdf/PdfView';
import { formatPercent } from './formatPercent';
import { PdfFailureState } from './PdfFailureState';
import { SavedCopyNotice } from './SavedCopyNotice';
import type { DocumentViewer } from './useDocumentViewer';

function LoadingOverlay({ viewer: { session, document } }: { viewer: DocumentViewer }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isDownloading = document && session && !session.isLocal && session.loadProgress > 0;
  return (
    <Stack gap="md" align="center" justify="center" style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <ActivityIndicator aria-label="Opening the document" size="large" color={colors.textSupporting} />
      <AppText color="textSupporting" tabular>
        {isDownloading
          ? `${formatPercent(session.loadProgress)} of ${formatFileSize(document.sizeKb)}`
          : 'Opening…'}
      </AppText>
    </Stack>
  );
}

/** The pages of a document, or the reason why there are none. */
export function ViewerBody({ viewer }: { viewer: DocumentViewer }): ReactElement {
  const styles = useStyles();
  const { query, document, session } = viewer;
  const loadingOverlay = <LoadingOverlay viewer={viewer} />;

  function renderContent(): ReactNode {
    if (!document) {
      return (
        <ScrollArea>
          <QueryState query={query} skeleton={loadingOverlay}>
            {() => null}
          </QueryState>
        </ScrollArea>
      );
    }
    if (session?.failure) {
      return (
        <ScrollArea>
          <PdfFailureState viewer={viewer} document={document} />
        </ScrollArea>
      );
    }
    return (
      <View style={styles.backdrop}>
        {session && (
          <PdfView key={session.uri} uri={session.uri} label={document.title} listeners={session.listeners} />
        )}
        {!session?.controller && loadingOverlay}
      </View>
    );
  }

  return (
    <Stack flex gap="none">
      <SavedCopyNotice viewer={viewer} />
      {renderContent()}
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.border },
}));
