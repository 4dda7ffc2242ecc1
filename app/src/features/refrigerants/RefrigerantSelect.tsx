import { REFRIGERANT_NAMES, type RefrigerantName, REFRIGERANTS, SAFETY_HAZARDS } from '@coilside/domain';
import { compact, uniqBy } from 'es-toolkit';
import { type ComponentProps, memo, type ReactElement } from 'react';
import { type Option, Select } from '../../components';
import { addRecentRefrigerant, useRecentRefrigerantsStore } from '../../state/recentRefrigerants';
import { SafetyClassBadge } from './SafetyBadge';

const COMMON_NAMES: RefrigerantName[] = [
  'R-410A',
  'R-22',
  'R-454B',
  'R-32',
  'R-134a',
  'R-404A',
  'R-407C',
  'R-448A',
];

interface RefrigerantSelectProps extends Pick<ComponentProps<typeof Select>, 'label' | 'size' | 'style'> {
  value: RefrigerantName;
  onChange(name: RefrigerantName): void;
}

function buildOptions(section: string, names: RefrigerantName[]): Option<RefrigerantName>[] {
  return names.map((name) => {
    const { alias, safetyClass } = REFRIGERANTS[name];
    return {
      section,
      value: name,
      label: name,
      description: compact([alias, SAFETY_HAZARDS[safetyClass]]).join(' · '),
      keywords: [safetyClass],
      trailing: <SafetyClassBadge refrigerant={name} />,
    };
  });
}

/** Memoized, so that a keystroke in a sibling field does not rebuild the options. */
export const RefrigerantSelect = memo(function RefrigerantSelect({
  onChange,
  ...selectProps
}: RefrigerantSelectProps): ReactElement {
  const recentNames = useRecentRefrigerantsStore((state) => state.names);
  const options = uniqBy(
    [
      ...buildOptions('Recent', recentNames),
      ...buildOptions('Common', COMMON_NAMES),
      ...buildOptions('All others', REFRIGERANT_NAMES),
    ],
    ({ value }) => value,
  );

  function selectRefrigerant(name: RefrigerantName): void {
    addRecentRefrigerant(name);
    onChange(name);
  }

  return <Select {...selectProps} searchable options={options} onChange={selectRefrigerant} />;
});
