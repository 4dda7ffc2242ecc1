import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Card } from './Card';
import { Page } from './Page';
import { QueryState } from './QueryState';

/** Shows the loading or error state of a page that needs the data of `query` for its header too. */
export function PendingPage({ title, query }: { title: string; query: UseQueryResult }): ReactElement {
  return (
    <Page title={title}>
      <Card isFlush>
        <QueryState query={query}>{() => null}</QueryState>
      </Card>
    </Page>
  );
}
