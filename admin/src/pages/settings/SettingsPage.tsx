import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { Page } from '../../components/Page';
import { Tabs } from '../../components/Tabs';

const TABS = [
  { label: 'Company', path: '/settings' },
  { label: 'Connections', path: '/settings/connections' },
  { label: 'Audit log', path: '/settings/audit-log' },
];

export function SettingsPage(): ReactElement {
  return (
    <Page title="Settings" subtitle="Your name in the app, outside services, and who changed what">
      <Tabs tabs={TABS} />
      <Outlet />
    </Page>
  );
}
