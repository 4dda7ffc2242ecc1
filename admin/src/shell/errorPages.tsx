import { CircleAlert, Compass } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button, ButtonLink } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={Compass}
        title="Nothing is at this address"
        action={<ButtonLink to="/">Go to Overview</ButtonLink>}
      />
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
