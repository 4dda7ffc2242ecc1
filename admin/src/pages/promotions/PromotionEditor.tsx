import { getCalendarDate } from '@coilside/domain';
import {
  type AccountSummary,
  CREATED_PROMOTION_PREFIX,
  type PromotionDetail,
  promotionDetailSchema,
  type PromotionEdit,
  promotionEditSchema,
  type PromotionOptions,
  promotionOptionsSchema,
} from '@coilside/domain/admin';
import { useIsMutating } from '@tanstack/react-query';
import { addDays } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useNavigate, useParams } from 'react-router';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckboxField, TextAreaField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { ImportNotice } from '../../components/ImportNotice';
import { Page } from '../../components/Page';
import { PendingPage } from '../../components/PendingPage';
import { api } from '../../lib/api';
import { formatNumber } from '../../lib/format';
import { useApiQuery } from '../../lib/queries';
import { useCreationKey } from '../../lib/useCreationKey';
import { useEditForm } from '../../lib/useEditForm';
import { AccountPicker } from './AccountPicker';
import { ImageField } from './ImageField';
import { PartsCard } from './PartsCard';
import { PhonePreview } from './PhonePreview';
import { StatusBadge } from './StatusBadge';
import { StoreScopeField } from './storeScope';

const DEFAULT_DURATION_DAYS = 14;

const SAVED_MESSAGES = {
  draft: 'Saved as a draft. Technicians do not see it.',
  scheduled: 'Published. Technicians see it from its first day.',
  live: 'Published. Technicians see it now.',
  ended: 'Saved. Its last day has passed, so technicians do not see it.',
};

function createEmptyPromotion(): PromotionEdit {
  const now = new Date();
  return {
    title: '',
    body: '',
    imageFileName: null,
    storeIds: [],
    validFrom: getCalendarDate(now),
    validTo: getCalendarDate(addDays(now, DEFAULT_DURATION_DAYS)),
    discountPercent: null,
    productIds: [],
    sendsNotification: true,
    withdrawn: true,
    version: '',
  };
}

function DetailsCard({ options }: { options: PromotionOptions | undefined }): ReactElement {
  return (
    <Card>
      <div className="flex flex-col gap-4">
        <TextField name="title" label="Title" />
        <TextAreaField name="body" label="Message" rows={2} />
        <div className="grid grid-cols-2 gap-3 md:grid-cols-[6rem_minmax(0,1fr)_auto_auto]">
          <TextField
            name="discountPercent"
            label="Discount"
            unit="%"
            inputMode="decimal"
            valueType="number"
          />
          <StoreScopeField />
          <TextField name="validFrom" label="Starts" type="date" />
          <TextField name="validTo" label="Ends" type="date" />
        </div>
        <ImageField recentImages={options?.images ?? []} />
        <CheckboxField
          name="sendsNotification"
          isSwitch
          label="Notify technicians when it starts"
          hint={
            options &&
            `Once, in the daytime, to those with offers turned on (${formatNumber(options.subscriberCount)} at all stores).`
          }
        />
      </div>
    </Card>
  );
}

/** Without `promotion`, it creates one. */
export function PromotionEditor({ promotion }: { promotion?: PromotionDetail }): ReactElement {
  const navigate = useNavigate();
  const creationKey = useCreationKey();
  const options = useApiQuery('/admin/promotion-options', promotionOptionsSchema).data;
  const [account, setAccount] = useState<AccountSummary | null>(null);
  const form = useEditForm({
    schema: promotionEditSchema,
    defaultValues: promotion ?? createEmptyPromotion(),
    save: (values) =>
      promotion
        ? api.put(`/admin/promotions/${promotion.id}`, values, promotionDetailSchema)
        : api.post('/admin/promotions', { ...values, creationKey }, promotionDetailSchema),
    getSavedValues: (savedPromotion) => savedPromotion,
    successMessage: ({ status }) => SAVED_MESSAGES[status],
    onSuccess({ id }) {
      if (!promotion) void navigate(`/promotions/${id}`, { replace: true });
    },
  });
  // A save also waits for an image or a category that is still on its way into the form.
  const isBusy = useIsMutating() > 0;
  const isDraft = promotion?.withdrawn ?? true;
  const pricing = { account, promotionId: promotion?.id };

  function renderSaveButton(label: string, withdrawn: boolean): ReactElement {
    return (
      <Button
        variant={withdrawn ? 'secondary' : 'primary'}
        isPending={isBusy}
        onClick={() => {
          form.methods.setValue('withdrawn', withdrawn);
          form.submit();
        }}
      >
        {label}
      </Button>
    );
  }

  return (
    <Page
      title={promotion ? 'Edit promotion' : 'New promotion'}
      badge={<StatusBadge status={promotion?.status ?? 'draft'} />}
      subtitle={promotion && !form.isDirty ? 'All changes saved' : 'Not saved yet'}
      actions={
        <>
          <ButtonLink to="/promotions">Close</ButtonLink>
          {renderSaveButton(isDraft ? 'Save draft' : 'Unpublish', true)}
          {renderSaveButton(isDraft ? 'Publish' : 'Save', false)}
        </>
      }
    >
      <Form form={form}>
        <div className="grid items-start gap-4 xl:grid-cols-[minmax(0,1fr)_20.5rem]">
          <div className="flex min-w-0 flex-col gap-4">
            {promotion && !promotion.code.startsWith(CREATED_PROMOTION_PREFIX) && (
              <ImportNotice kind="promotions">{`that lists ${promotion.code} overwrites the fields that its file has.`}</ImportNotice>
            )}
            <DetailsCard options={options} />
            <PartsCard pricing={pricing} categories={options?.categories ?? []} />
          </div>
          <Card
            title="Live preview"
            actions={<AccountPicker account={account} onChange={setAccount} />}
            className="bg-inset! xl:sticky xl:top-23"
          >
            <PhonePreview pricing={pricing} />
          </Card>
        </div>
      </Form>
    </Page>
  );
}

export function PromotionPage(): ReactElement {
  const { id = '' } = useParams();
  // The form reads the promotion once, so it must not start from a cached copy.
  const query = useApiQuery(
    `/admin/promotions/${encodeURIComponent(id)}`,
    promotionDetailSchema,
    {},
    { gcTime: 0 },
  );
  return query.data ? (
    <PromotionEditor key={id} promotion={query.data} />
  ) : (
    <PendingPage title="Edit promotion" query={query} />
  );
}
