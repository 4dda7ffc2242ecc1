import type { ReactElement } from 'react';
import { ActionBar, Button } from '../../components';
import type { CrossRefParams } from '../../navigation/routes';
import { useCrossRefActions } from './useCrossRefActions';

export function SearchBySpecsBar({ params = {} }: { params?: CrossRefParams }): ReactElement {
  const { searchBySpecs } = useCrossRefActions(params);

  return (
    <ActionBar>
      <Button variant="outline" prefix="Can’t read the plate?" {...searchBySpecs} />
    </ActionBar>
  );
}
