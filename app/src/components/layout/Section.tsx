import type { PropsWithChildren, ReactElement } from 'react';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';
import { Stack } from './Stack';

/** A `SectionHeader` above its content. */
export function Section({ children, ...headerProps }: PropsWithChildren<SectionHeaderProps>): ReactElement {
  return (
    <Stack>
      <SectionHeader {...headerProps} />
      {children}
    </Stack>
  );
}
