import { warrantyQuerySchema } from '@coilside/domain';
import type { ReactElement } from 'react';
import { useWarrantyQuery } from '../../api/warranty';
import type { RootScreenProps } from '../../navigation/routes';
import { WarrantyForm } from './WarrantyForm';
import { WarrantyResult } from './WarrantyResult';

/** The route params are the submitted lookup, so it survives a reload and resumes after a sign-in. */
export function WarrantyScreen({ navigation, route }: RootScreenProps<'Warranty'>): ReactElement {
  const params = route.params ?? {};
  const query = useWarrantyQuery(params);
  const { data: lookup } = warrantyQuerySchema.safeParse(params);
  // A 404 withdraws a record that is still cached.
  if (!lookup || !query.data || query.error?.status === 404) {
    return <WarrantyForm lookup={params} query={query} onChangeLookup={navigation.replaceParams} />;
  }
  return (
    <WarrantyResult
      key={lookup.serial}
      lookup={lookup}
      record={query.data}
      query={query}
      onNewLookup={() => navigation.replaceParams({})}
    />
  );
}
