import type { ReactElement } from 'react';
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
      title={label}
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
