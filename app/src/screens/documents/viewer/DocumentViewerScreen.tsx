import type { ReactElement } from 'react';
import { Screen } from '../../../components';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/routes';
import { useDocumentViewer } from './useDocumentViewer';
import { ViewerBody } from './ViewerBody';
import { ViewerControls } from './ViewerControls';

export function DocumentViewerScreen({ route }: RootScreenProps<'DocumentViewer'>): ReactElement {
  const viewer = useDocumentViewer(route.params.id);
  return (
    <Screen
      scroll={false}
      padded={false}
      width="wide"
      header={<ScreenHeader title={viewer.document?.title ?? 'Document'} />}
      footer={<ViewerControls viewer={viewer} />}
    >
      <ViewerBody viewer={viewer} />
    </Screen>
  );
}
