import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionBar, ControlRow, Row, Stack } from '../../../components';
import { CONTROL_HEIGHT, SPACE } from '../../../constants/theme';
import { PageButton } from './PageButton';
import { SaveControl } from './SaveControl';
import type { DocumentViewer } from './useDocumentViewer';
import { ZoomButtons } from './ZoomButtons';

/** The page, zoom and save controls. They share one row where it is wide enough, as on a phone held sideways. */
export function ViewerControls({ viewer }: { viewer: DocumentViewer }): ReactElement | null {
  const { document, session, isSaved, newerVersion, saveProgress } = viewer;
  if (!document || (session?.failure && !isSaved && saveProgress === undefined)) return null;
  return (
    <ActionBar>
      <Row wrap gap="md" style={styles.controls}>
        {session?.controller && (
          <ControlRow gap="md" style={styles.group}>
            <PageButton controller={session.controller} pageNumber={session.pageNumber} />
            <ZoomButtons zoom={session.zoom} onChange={session.controller.setZoom} />
          </ControlRow>
        )}
        <Stack justify="center" style={[styles.group, styles.saveGroup]}>
          <SaveControl
            document={document}
            isSaved={isSaved}
            newerVersion={newerVersion}
            progress={saveProgress}
          />
        </Stack>
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  controls: { columnGap: SPACE.xl },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 320, minHeight: CONTROL_HEIGHT.medium },
  saveGroup: { flexBasis: 260 },
});
