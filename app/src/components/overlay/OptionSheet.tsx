import { normalizePartNumber } from '@coilside/domain';
import { groupBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { AppText } from '../display/AppText';
import type { ChoiceProps, OptionValue } from '../input/choice/options';
import { RadioGroup } from '../input/choice/RadioGroup';
import { SearchField } from '../input/SearchField';
import { SectionHeader } from '../layout/SectionHeader';
import { Stack } from '../layout/Stack';
import { EmptyState } from '../state/EmptyState';
import { BottomSheet } from './BottomSheet';
import { useHasOpened } from './useHasOpened';

interface OptionSheetProps<Value extends OptionValue> extends ChoiceProps<Value> {
  visible: boolean;
  /** Also called after `onChange`. */
  onClose: () => void;
  /** Adds a filter on label, description and keywords that ignores case and punctuation. */
  searchable?: boolean;
  /** Shown above the options. */
  hint?: string;
}

/** The sheet of a `Select`, for use with any trigger. */
export function OptionSheet<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  visible,
  onClose,
  searchable,
  hint,
}: OptionSheetProps<Value>): ReactElement | null {
  const [query, setQuery] = useState('');
  if (!useHasOpened(visible)) return null;
  const queryKey = normalizePartNumber(query);
  const matches = options.filter((option) =>
    [option.label, option.description ?? '', ...(option.keywords ?? [])].some((text) =>
      normalizePartNumber(text).includes(queryKey),
    ),
  );

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    closeSheet();
  }

  return (
    <BottomSheet
      visible={visible}
      title={label}
      onClose={closeSheet}
      fullHeight={searchable}
      header={searchable && <SearchField label="Search" value={query} onChangeText={setQuery} />}
    >
      {!!hint && <AppText variant="bodySmall">{hint}</AppText>}
      {Object.entries(groupBy(matches, (option) => option.section ?? '')).map(([section, sectionOptions]) => (
        <Stack key={section}>
          {section !== '' && <SectionHeader title={section} />}
          <RadioGroup
            label={section || label}
            options={sectionOptions}
            value={value}
            onChange={selectValue}
          />
        </Stack>
      ))}
      {options.length === 0 && <EmptyState title="Nothing to choose from yet" />}
      {options.length > 0 && matches.length === 0 && (
        <EmptyState icon="search-off" title="No matches" message="Check the spelling or type less." />
      )}
    </BottomSheet>
  );
}
