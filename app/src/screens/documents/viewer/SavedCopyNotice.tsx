import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { useSaveDocument } from '../../../features/documents/useSaveDocument';
import type { DocumentViewer } from './useDocumentViewer';

/** Says how the saved copy differs from the library. It renders nothing when they agree. */
export function SavedCopyNotice({ viewer }: { viewer: DocumentViewer }): ReactElement | null {
  const { isSaved, isFileMissing, isWithdrawn, newerVersion, saveProgress } = viewer;
  const saveDocument = useSaveDocument();

  function selectNotice(): ComponentProps<typeof Banner> | null {
    if (isFileMissing && !isSaved) {
      return {
        tone: 'warning',
        title: 'Your saved copy is gone',
        message: 'This device deleted the file. Save it again when you have a signal.',
      };
    }
    if (isSaved && isWithdrawn) {
      return {
        tone: 'warning',
        title: 'No longer in the library',
        message: 'Your saved copy may be out of date.',
      };
    }
    if (!newerVersion) return null;
    return {
      icon: 'sync',
      title: 'A newer version is available',
      action: {
        label: 'Update',
        loading: saveProgress !== undefined,
        onPress: () => saveDocument(newerVersion),
      },
    };
  }

  const notice = selectNotice();
  return (
    notice && (
      <View style={styles.notice}>
        <Banner {...notice} />
      </View>
    )
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACE.sm } });
