import { type StoreDetail, storeDetailSchema, storeEditSchema } from '@coilside/domain/admin';
import { type ReactElement, useId } from 'react';
import { useParams } from 'react-router';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckboxField, TextAreaField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { ImportNotice } from '../../components/ImportNotice';
import { Page } from '../../components/Page';
import { PendingPage } from '../../components/PendingPage';
import { api } from '../../lib/api';
import { useApiQuery } from '../../lib/queries';
import { useEditForm } from '../../lib/useEditForm';
import { ClosuresCard } from './ClosuresCard';
import { HoursCard } from './HoursCard';

function StoreEditor({ store }: { store: StoreDetail }): ReactElement {
  const formId = useId();
  const form = useEditForm({
    schema: storeEditSchema,
    defaultValues: store,
    save: (values) => api.put(`/admin/stores/${store.id}`, values, storeDetailSchema),
    getSavedValues: (savedStore) => savedStore,
    successMessage: `Saved ${store.name}`,
  });
  return (
    <Page
      title={store.name}
      subtitle={`${store.code} · ${store.street}, ${store.city}, ${store.state} ${store.zip}`}
      actions={
        <>
          <ButtonLink to="/stores">Close</ButtonLink>
          <Button type="submit" form={formId} variant="primary" isPending={form.isSaving}>
            Save
          </Button>
        </>
      }
    >
      <Form id={formId} form={form}>
        <ImportNotice kind="stores">
          that lists this store overwrites the fields that its file has.
        </ImportNotice>
        <div className="grid gap-4 xl:grid-cols-[34rem_minmax(0,1fr)]">
          <HoursCard timeZone={store.timeZone} />
          <Card title="Contact and pickup">
            <div className="grid gap-4 sm:grid-cols-2">
              <TextField name="phone" label="Phone" type="tel" />
              <TextField
                name="afterHoursPhone"
                label="After-hours phone"
                type="tel"
                valueType="nullableText"
                hint="Called while the store is closed."
              />
              <CheckboxField
                name="curbsideEnabled"
                isSwitch
                label="Curbside pickup"
                hint="While it is off, the store takes no new orders from the app."
                className="sm:col-span-2"
              />
              <TextAreaField
                name="pickupNote"
                label="Pickup note"
                valueType="nullableText"
                hint="Where to park, such as “Bays 1 to 3, behind the building”."
                className="sm:col-span-2"
              />
              <TextField
                name="elevationFt"
                label="Elevation"
                unit="ft"
                valueType="number"
                hint="The calculator corrects gauge pressure for it."
                className="sm:col-span-2"
              />
            </div>
          </Card>
        </div>
      </Form>
      <ClosuresCard storeId={store.id} />
    </Page>
  );
}

export function StorePage(): ReactElement {
  const { id = '' } = useParams();
  // The form reads the store once, so it must not start from a cached copy.
  const query = useApiQuery(`/admin/stores/${encodeURIComponent(id)}`, storeDetailSchema, {}, { gcTime: 0 });
  return query.data ? (
    <StoreEditor key={id} store={query.data} />
  ) : (
    <PendingPage title="Store" query={query} />
  );
}
