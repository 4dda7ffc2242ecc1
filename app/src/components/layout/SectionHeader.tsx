import { memo, type ReactElement, type ReactNode } from 'react';
import { AppText } from '../display/AppText';
import { Row } from './Row';

export interface SectionHeaderProps {
  title: string;
  /** Shown at the right edge. A string is set as a caption. */
  trailing?: ReactNode;
}

export const SectionHeader = memo(function SectionHeader({
  title,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <Row wrap justify="space-between">
      <AppText headingLevel={2} variant="overline">
        {title}
      </AppText>
      {typeof trailing === 'string' ? <AppText variant="bodySmall">{trailing}</AppText> : trailing}
    </Row>
  );
});
