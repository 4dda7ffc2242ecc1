import { MODULATION_CHOICES } from '@coilside/domain/lookup';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type Ref, useEffect, useState } from 'react';
import { type Control, Controller, useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import {
  ActionBar,
  Button,
  ChipGroup,
  FieldMessage,
  NumberField,
  type Option,
  PageHeading,
  Screen,
  Section,
  Select,
  Stack,
  useScrollTargets,
} from '../../../components';
import { getLookupKey, pickUnitParams } from '../../../features/crossref/crossRefParams';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/routes';
import { saveDraft, useDraft } from '../../../state/lookupDrafts';
import { RestoredAnswersBanner } from '../facts/RestoredAnswersBanner';
import { UnitChip } from '../facts/UnitChip';
import {
  convertToFormValues,
  convertToParams,
  type Specs,
  specsFormSchema,
  type SpecsFormValues,
} from './specsForm';
import {
  APPLICATION_OPTIONS,
  FREEZER_TEMP_OPTIONS,
  REFRIGERANT_OPTIONS,
  SUPPLY_OPTIONS,
  TONNAGE_OPTIONS,
} from './specsOptions';

/** In the order of the form. */
const FIELD_ORDER = [
  'application',
  'refrigerant',
  'supply',
  'modulation',
  'capacityBtuh',
  'evaporatingTempF',
] as const;

interface ChipFieldProps {
  ref: Ref<View>;
  control: Control<SpecsFormValues, unknown, Specs>;
  name: keyof SpecsFormValues;
  label: string;
  options: readonly Option[];
}

function ChipField({ ref, control, name, label, options }: ChipFieldProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <View ref={ref}>
      <Section title={label}>
        <Stack gap="none">
          <ChipGroup layout="fill" label={label} options={options} value={value} onChange={onChange} />
          <FieldMessage error={fieldState.error?.message} />
        </Stack>
      </Section>
    </View>
  );
}

/** Describes a compressor whose plate is unreadable. Only a form that was left unfinished is restored. */
export function CrossRefSpecsScreen({
  navigation,
  route: { params },
}: RootScreenProps<'CrossRefSpecs'>): ReactElement {
  const [hasRemovedUnit, setHasRemovedUnit] = useState(false);
  const unitParams = hasRemovedUnit ? {} : pickUnitParams(params);
  const draftKey = `specs${getLookupKey(params ?? {})}`;
  const draftValues = useDraft('answers', draftKey)?.value;
  const [restoredValues, setRestoredValues] = useState(params?.capacityBtuh ? undefined : draftValues);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(specsFormSchema),
    values: { ...convertToFormValues(params), ...restoredValues },
  });
  const application = useWatch({ control, name: 'application' });
  const { screenProps, registerTarget, scrollToTarget } = useScrollTargets();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft('answers', draftKey, { ...values }),
      }),
    [subscribe, draftKey],
  );

  const openResults = handleSubmit(
    (specs) => {
      const resultParams = { ...unitParams, ...convertToParams(specs) };
      Keyboard.dismiss();
      saveDraft('answers', draftKey, {});
      navigation.navigate('CrossRefResults', resultParams);
    },
    (errors) => scrollToTarget(FIELD_ORDER.find((name) => errors[name]) ?? ''),
  );

  return (
    <Screen
      {...screenProps}
      width="form"
      header={<ScreenHeader title="Search by specs" />}
      footer={
        <ActionBar>
          <Button label="Find replacements" onPress={() => void openResults()} />
        </ActionBar>
      }
    >
      <PageHeading overline="No model number" title="Go by the unit's data plate" />
      <UnitChip params={unitParams} onRemove={() => setHasRemovedUnit(true)} />
      {Object.values(restoredValues ?? {}).some(Boolean) && (
        <RestoredAnswersBanner onClear={() => setRestoredValues(undefined)} />
      )}
      <ChipField
        ref={registerTarget('application')}
        control={control}
        name="application"
        label="What it cools"
        options={APPLICATION_OPTIONS}
      />
      <Controller
        control={control}
        name="refrigerant"
        render={({ field: { value, onChange }, fieldState }) => (
          <View ref={registerTarget('refrigerant')}>
            <Select
              label="Refrigerant in it now"
              options={REFRIGERANT_OPTIONS}
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
            />
          </View>
        )}
      />
      <ChipField
        ref={registerTarget('supply')}
        control={control}
        name="supply"
        label="Voltage and phase"
        options={SUPPLY_OPTIONS}
      />
      <ChipField
        ref={registerTarget('modulation')}
        control={control}
        name="modulation"
        label="Stages"
        options={MODULATION_CHOICES}
      />
      <Controller
        control={control}
        name="capacityBtuh"
        render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
          <View ref={registerTarget('capacityBtuh')}>
            <Section title="Size">
              {application === 'ac' && (
                <ChipGroup
                  layout="scroll"
                  label="Tons"
                  options={TONNAGE_OPTIONS}
                  value={value}
                  onChange={onChange}
                />
              )}
              <NumberField
                ref={ref}
                integer
                label="Capacity"
                unit="Btu/h"
                hint={
                  application === 'ac'
                    ? "A compressor can be smaller than the unit's tons. Compare its RLA and LRA with the data plate."
                    : 'Use Btu/h. Horsepower is not a reliable size.'
                }
                error={fieldState.error?.message}
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
                onSubmitEditing={() => void openResults()}
              />
            </Section>
          </View>
        )}
      />
      {application === 'low' && (
        <ChipField
          ref={registerTarget('evaporatingTempF')}
          control={control}
          name="evaporatingTempF"
          label="Capacity is rated at"
          options={FREEZER_TEMP_OPTIONS}
        />
      )}
    </Screen>
  );
}
