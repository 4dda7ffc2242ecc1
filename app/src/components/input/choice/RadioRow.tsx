import type { ReactElement } from 'react';
import { AppText } from '../../display/AppText';
import { Icon } from '../../display/Icon';
import { ListRow, type ListRowProps } from '../../layout/ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'trailing' | 'disabled' | 'children'> {
  label: string;
  description?: string;
  selected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, description, selected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={selected}
      // In a string title, `joinIdentifiers` would add word joiners to an accessible name such as "R-410A".
      title={<AppText>{label}</AppText>}
      subtitle={description}
      chevron={false}
      leading={
        <Icon
          name={selected ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={selected ? 'selected' : 'textSecondary'}
        />
      }
    />
  );
}
