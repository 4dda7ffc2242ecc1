import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import { ManagersSection } from './ManagersSection';

export function PeoplePage(): ReactElement {
  return (
    <Page title="People">
      <ManagersSection />
    </Page>
  );
}
