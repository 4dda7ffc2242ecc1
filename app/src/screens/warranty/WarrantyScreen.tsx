import { type WarrantyQuery, warrantyQuerySchema } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { useWarrantyQuery } from '../../api/warranty';
import type { RootScreenProps } from '../../navigation/routes';
import { useAlternateSerial } from './useAlternateSerial';
import { WarrantyForm } from './WarrantyForm';
import { WarrantyResult } from './WarrantyResult';

/** The route params are the submitted lookup, so it survives a reload and resumes after a sign-in. */
export function WarrantyScreen(screenProps: RootScreenProps<'Warranty'>): ReactElement {
  const { navigation, route } = screenProps;
  const params = route.params ?? {};
  const query = useWarrantyQuery(params);
  const isNotFound = query.error?.status === 404;
  const isTryingAlternate = useAlternateSerial(screenProps, isNotFound);
  const { data: lookup } = warrantyQuerySchema.safeParse(params);
  // What the form starts with after a result has been closed.
  const [closedLookup, setClosedLookup] = useState<Partial<WarrantyQuery>>({});

  function closeResult(formValues: Partial<WarrantyQuery>): void {
    setClosedLookup(formValues);
    navigation.replaceParams({});
  }

  // A 404 withdraws a record that is still cached.
  if (!lookup || !query.data || isNotFound) {
    return (
      <WarrantyForm
        lookup={params}
        initialValues={params.serial ? params : { ...closedLookup, ...params }}
        query={query}
        isChecking={query.isFetching || isTryingAlternate}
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
