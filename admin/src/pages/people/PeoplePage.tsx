import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { Page } from '../../components/Page';
import { Tabs } from '../../components/Tabs';

const TABS = [
  { label: 'Accounts', path: '/people' },
  { label: 'Staff', path: '/people/staff' },
  { label: 'Managers', path: '/people/managers' },
];

export function PeoplePage(): ReactElement {
  return (
    <Page title="People" subtitle="Who orders, who works the counter and who manages">
      <Tabs tabs={TABS} />
      <Outlet />
    </Page>
  );
}
