import type { ReactElement } from 'react';
import { Screen } from '../../../components';
import type { RootScreenProps } from '../../../navigation/routes';
import { ScreenHeader } from '../../shared';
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
