import type { ReactElement } from 'react';
import { Icon } from '../display/Icon';
import { ListRow, type ListRowProps } from '../layout/ListRow';

export interface ToggleProps extends Pick<ListRowProps, 'leading' | 'disabled' | 'style' | 'children'> {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A `ListRow` that is one checkbox as a whole. `leading` follows the box. */
export function Checkbox({
  label,
  description,
  value,
  onChange,
  leading,
  ...rowProps
}: ToggleProps & Pick<ListRowProps, 'trailing'>): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      title={label}
      subtitle={description}
      chevron={false}
      onPress={() => onChange(!value)}
      leading={
        <>
          <Icon
            name={value ? 'check-box' : 'check-box-outline-blank'}
            size={28}
            color={value ? 'selected' : 'textSecondary'}
          />
          {leading}
        </>
      }
    />
  );
}
