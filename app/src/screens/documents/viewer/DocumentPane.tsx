import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconButton, Row, Stack } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDocumentViewer } from './useDocumentViewer';
import { ViewerBody } from './ViewerBody';
import { ViewerControls } from './ViewerControls';

/** The viewer, for the detail pane of a `SplitView`. */
export function DocumentPane({ documentId }: { documentId: string }): ReactElement {
  const navigation = useAppNavigation();
  const viewer = useDocumentViewer(documentId);
  return (
    <Card padding="none" gap="none" role="region" aria-label="Open document" style={styles.pane}>
      <Row style={styles.header}>
        <Stack flex>
          <AppText headingLevel={2} variant="heading">
            {viewer.document?.title ?? 'Document'}
          </AppText>
        </Stack>
        <IconButton
          icon="open-in-full"
          label="Open full screen"
          onPress={() => navigation.navigate('DocumentViewer', { id: documentId })}
        />
      </Row>
      <ViewerBody viewer={viewer} />
      <ViewerControls viewer={viewer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, marginBottom: SPACE.lg },
  header: { padding: SPACE.xs, paddingLeft: SPACE.lg },
});
