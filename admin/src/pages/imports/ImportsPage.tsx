import { Upload } from 'lucide-react';
import type { ReactElement } from 'react';
import { ButtonLink } from '../../components/Button';
import { Page } from '../../components/Page';
import { ImportHistory } from './ImportHistory';
import { SavedMappings } from './SavedMappings';
import { SetupChecklist } from './SetupChecklist';

export function ImportsPage(): ReactElement {
  return (
    <Page
      title="Imports"
      subtitle="Load the exports of your ERP"
      actions={
        <ButtonLink variant="primary" icon={Upload} to="/imports/new">
          Import a file
        </ButtonLink>
      }
    >
      <SetupChecklist />
      <ImportHistory />
      <SavedMappings />
    </Page>
  );
}
