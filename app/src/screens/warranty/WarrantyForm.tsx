import { type WarrantyLookup, type WarrantyQuery, warrantyQuerySchema } from '@coilside/domain';
import { classifyText } from '@coilside/domain/lookup';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ActionBar, Banner, Button, PageHeading, Screen, Stack } from '../../components';
import { FormTextField } from '../../components/input/FormTextField';
import { useAuth } from '../../context/useAuth';
import { AccessGate } from '../../features/account/AccessGate';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { PhotographPlateButton } from '../../features/photo/PhotographPlateButton';
import { ErrorBanner } from '../../features/query/ErrorBanner';
import type { QueryResult } from '../../features/query/useCacheNotice';
import { RecentLookups } from '../../features/recentLookups/RecentLookups';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { SerialField } from './SerialField';

interface WarrantyFormProps {
  /** The lookup that `query` runs. */
  lookup: Partial<WarrantyQuery>;
  initialValues: Partial<WarrantyQuery>;
  query: QueryResult<WarrantyLookup>;
  isChecking: boolean;
  onChangeLookup: (lookup: WarrantyQuery & { alternateSerial?: string }) => void;
}

const NOT_FOUND_MESSAGE = 'No record for this serial. Check the characters or add the model number.';

function LookupFailure({
  lookup,
  query: { error, refetch },
}: Pick<WarrantyFormProps, 'lookup' | 'query'>): ReactElement {
  const navigation = useAppNavigation();
  if (error?.status !== 404) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
  return (
    <>
      <Banner tone="warning" icon="search-off" title={NOT_FOUND_MESSAGE} />
      <Button
        variant="outline"
        size="small"
        icon="search"
        label="Search for it as a part or model"
        onPress={() => openTab(navigation, 'Parts', { q: lookup.serial })}
      />
    </>
  );
}

export function WarrantyForm({
  lookup,
  initialValues,
  query,
  isChecking,
  onChangeLookup,
}: WarrantyFormProps): ReactElement {
  const navigation = useAppNavigation();
  const { hasTradeAccess } = useAuth();
  const { control, formState, getValues, handleSubmit, reset } = useForm<WarrantyQuery>({
    resolver: zodResolver(warrantyQuerySchema),
    mode: 'onChange',
    defaultValues: { serial: initialValues.serial ?? '', model: initialValues.model ?? '' },
  });
  const isSerialEdited = formState.dirtyFields.serial === true;

  // A scanned serial replaces the typed one, and keeps the typed model unless the code holds its own.
  useEffect(() => {
    if (lookup.serial) reset({ serial: lookup.serial, model: lookup.model ?? getValues('model') });
  }, [lookup.serial, lookup.model, getValues, reset]);

  const submitForm = handleSubmit(({ serial, model: typedModel = '' }) => {
    const model = typedModel.toUpperCase() || undefined;
    Keyboard.dismiss();
    reset({ serial, model: model ?? '' });
    const alternateSerial = classifyText(serial, 'typed').serial?.alternateSerial;
    if (serial !== lookup.serial || model !== lookup.model)
      onChangeLookup({ serial, alternateSerial, model });
    else if (hasTradeAccess) void query.refetch();
    if (!hasTradeAccess) navigation.navigate('SignIn');
  });
  const handlePress = (): void => void submitForm();

  return (
    <Screen
      width="form"
      header={<ScreenHeader title="Warranty" />}
      footer={
        <ActionBar>
          <Button label="Check warranty" icon="verified-user" loading={isChecking} onPress={handlePress} />
        </ActionBar>
      }
    >
      <PageHeading overline="Is it covered?" title="What's the unit's serial?" />
      <Stack gap="md">
        <SerialField control={control} autoFocus={!lookup.serial} onSubmit={handlePress} />
        {!isChecking && !isSerialEdited && <LookupFailure lookup={lookup} query={query} />}
        <FormTextField
          control={control}
          name="model"
          label="Model number (optional)"
          hint="Look for S/N and M/N on the data plate."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="search"
          onSubmitEditing={handlePress}
        />
        <PhotographPlateButton plate="unit" />
      </Stack>
      <AccessGate inline purpose="check a warranty">
        <RecentLookups kinds={['serial']} />
      </AccessGate>
    </Screen>
  );
}
