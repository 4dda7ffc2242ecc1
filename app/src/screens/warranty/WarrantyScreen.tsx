import { type WarrantyQuery, warrantyQuerySchema } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { useWarrantyQuery } from '../../api/warranty';
import type { RootScreenProps } from '../../navigation/routes';
import { WarrantyForm } from './WarrantyForm';
import { WarrantyResult } from './WarrantyResult';

/** The route params are the submitted lookup, so it survives a reload and resumes after a sign-in. */
export function WarrantyScreen({ navigation, route }: RootScreenProps<'Warranty'>): ReactElement {
  const params = route.params ?? {};
  const query = useWarrantyQuery(params);
  const { data: lookup } = warrantyQuerySchema.safeParse(params);
  // What the form starts with after a result has been closed.
  const [closedLookup, setClosedLookup] = useState<Partial<WarrantyQuery>>({});

  function closeResult(formValues: Partial<WarrantyQuery>): void {
    setClosedLookup(formValues);
    navigation.replaceParams({});
  }

  // A 404 withdraws a record that is still cached.
  if (!lookup || !query.data || query.error?.status === 404) {
    return (
      <WarrantyForm
        lookup={params}
        initialValues={params.serial ? params : { ...closedLookup, ...params }}
        query={query}
        onChangeLookup={navigation.replaceParams}
      />
    );
  }
  return (
    <WarrantyResult
      key={lookup.serial}
      lookup={lookup}
      record={query.data}
      query={query}
      onEditLookup={() => closeResult(lookup)}
      onNewLookup={() => closeResult({})}
    />
  );
}
