import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { type Control, Controller, useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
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
} from '../../../components';
import { pickUnitParams } from '../../../features/crossref/crossRefParams';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/routes';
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

interface ChipFieldProps {
  control: Control<SpecsFormValues, unknown, Specs>;
  name: keyof SpecsFormValues;
  label: string;
  options: readonly Option[];
}

function ChipField({ control, name, label, options }: ChipFieldProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <Section title={label}>
      <Stack gap="none">
        <ChipGroup layout="fill" label={label} options={options} value={value} onChange={onChange} />
        <FieldMessage error={fieldState.error?.message} />
      </Stack>
    </Section>
  );
}

/** Describes a compressor whose plate is unreadable. Nothing is preselected. */
export function CrossRefSpecsScreen({
  navigation,
  route: { params },
}: RootScreenProps<'CrossRefSpecs'>): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(specsFormSchema),
    values: convertToFormValues(params),
  });
  const application = useWatch({ control, name: 'application' });

  const openResults = handleSubmit((specs) => {
    Keyboard.dismiss();
    navigation.navigate('CrossRefResults', { ...pickUnitParams(params), ...convertToParams(specs) });
  });

  return (
    <Screen
      width="form"
      header={<ScreenHeader title="Search by specs" />}
      footer={
        <ActionBar>
          <Button label="Find replacements" onPress={() => void openResults()} />
        </ActionBar>
      }
    >
      <PageHeading overline="No model number" title="Go by the unit's data plate" />
      <ChipField control={control} name="application" label="What it cools" options={APPLICATION_OPTIONS} />
      <Controller
        control={control}
        name="refrigerant"
        render={({ field: { value, onChange }, fieldState }) => (
          <Select
            label="Refrigerant in it now"
            options={REFRIGERANT_OPTIONS}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <ChipField control={control} name="supply" label="Voltage and phase" options={SUPPLY_OPTIONS} />
      <Controller
        control={control}
        name="capacityBtuh"
        render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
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
        )}
      />
      {application === 'low' && (
        <ChipField
          control={control}
          name="evaporatingTempF"
          label="Capacity is rated at"
          options={FREEZER_TEMP_OPTIONS}
        />
      )}
    </Screen>
  );
}
