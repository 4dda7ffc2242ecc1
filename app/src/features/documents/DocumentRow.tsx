import { formatFileSize, type ProductDocument } from '@coilside/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, IconTile, ListRow, ProgressBar, Row, useBreakpoint } from '../../components';
import { SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDownloadProgressStore, useSavedDocument } from '../../state/savedDocuments';
import { DocumentRowAction, type SaveStatus } from './DocumentRowAction';
import { DOCUMENT_TYPES } from './documentTypes';

export interface DocumentRowProps {
  document: ProductDocument;
  /** The third line. A product's own screen omits it. */
  modelText?: string;
  /** `document` is a newer version of the saved copy. */
  isUpdate?: boolean;
  selected?: boolean;
  /** Defaults to opening the viewer screen. */
  onPress?: () => void;
}

/** A row of a divided `Card` that opens `document`, with a button to save it. */
export function DocumentRow({
  document,
  modelText,
  isUpdate,
  selected,
  onPress,
}: DocumentRowProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useBreakpoint();
  const navigation = useAppNavigation();
  const { id, title, type, sizeKb } = document;
  const isSaved = useSavedDocument(id) !== undefined;
  const progress = useDownloadProgressStore((state) => state[id]);

  function getStatus(): SaveStatus {
    if (progress !== undefined) return 'downloading';
    if (!isSaved) return 'unsaved';
    return isUpdate ? 'outdated' : 'saved';
  }

  return (
    <Row gap="none" align="stretch" style={[isNarrow && styles.stacked, selected && styles.selected]}>
      <ListRow
        leading={
          <IconTile icon={DOCUMENT_TYPES[type].icon} tone={isSaved ? 'accent' : 'neutral'} size={48} />
        }
        title={title}
        subtitle={`${DOCUMENT_TYPES[type].name} · ${formatFileSize(sizeKb)}`}
        chevron={false}
        selected={selected}
        onPress={onPress ?? (() => navigation.navigate('DocumentViewer', { id }))}
        style={!isNarrow && styles.summary}
      >
        {!!modelText && (
          <AppText variant="bodySmall" color="textSupporting">
            {modelText}
          </AppText>
        )}
      </ListRow>
      <DocumentRowAction document={document} status={getStatus()} />
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label={`Saving ${title}`} value={progress} />
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  summary: { flex: 1, paddingRight: 0, paddingVertical: SPACE.lg },
  stacked: { flexDirection: 'column', paddingBottom: SPACE.sm },
  selected: { backgroundColor: colors.surfaceInset },
  // Inside the row's padding, so that a download moves no other row.
  progress: { position: 'absolute', left: SPACE.md, right: SPACE.md, bottom: SPACE.xs },
}));
