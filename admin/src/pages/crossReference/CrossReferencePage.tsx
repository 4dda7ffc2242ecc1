import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { Page } from '../../components/Page';
import { Tabs } from '../../components/Tabs';
import { ReviewNavigation } from './ReviewNavigation';

const TABS = [
  { label: 'Most looked up', path: '/cross-reference' },
  { label: 'Decisions', path: '/cross-reference/decisions' },
];

export function CrossReferencePage(): ReactElement {
  return (
    <Page
      title="Cross-reference"
      subtitle="Approve, block or add replacements"
      actions={<ReviewNavigation />}
    >
      <Tabs tabs={TABS} />
      <Outlet />
    </Page>
  );
}
