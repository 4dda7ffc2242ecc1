import { CircleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { NotFoundState } from '../components/QueryState';

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <NotFoundState />
    </Page>
  );
}

/** Also shown when a page's code fails to download, as it does after the server is upgraded. */
export function CrashPage(): ReactElement {
  return (
    <Page title="Something went wrong">
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="This page did not open"
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      >
        Check your connection, then reload.
      </EmptyState>
    </Page>
  );
}
