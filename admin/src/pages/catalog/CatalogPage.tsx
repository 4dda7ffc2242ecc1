import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { Page } from '../../components/Page';
import { Tabs } from '../../components/Tabs';

const TABS = [
  { label: 'Products', path: '/catalog' },
  { label: 'Synonyms', path: '/catalog/synonyms' },
  { label: 'Missing facts', path: '/catalog/compressors' },
  { label: 'Documents', path: '/catalog/documents' },
];

export function CatalogPage(): ReactElement {
  return (
    <Page title="Catalog" subtitle="What you sell, and how technicians find it">
      <Tabs tabs={TABS} />
      <Outlet />
    </Page>
  );
}
