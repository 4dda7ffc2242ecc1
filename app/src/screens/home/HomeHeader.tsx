import type { ReactElement } from 'react';
import { AppHeader } from '../../components';
import { MyStoreButton } from './MyStoreButton';

export function HomeHeader(): ReactElement {
  return (
    <AppHeader variant="brand">
      <MyStoreButton />
    </AppHeader>
  );
}
