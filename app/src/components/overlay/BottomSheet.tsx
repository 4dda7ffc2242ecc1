import type { ReactElement } from 'react';
import { ThemeScope } from '../../context/ThemeContext';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { ModalPanel, type ModalPanelProps } from './ModalPanel';

/** A modal sheet at the bottom edge; a centered dialog from the tablet breakpoint. */
export function BottomSheet(props: ModalPanelProps): ReactElement {
  const { isTablet } = useBreakpoint();
  return (
    <ThemeScope surface="page">
      <ModalPanel {...props} placement={isTablet ? 'center' : 'bottom'} />
    </ThemeScope>
  );
}
