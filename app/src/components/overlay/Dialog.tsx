import type { ReactElement } from 'react';
import { ThemeScope } from '../../context/ThemeContext';
import { ModalPanel, type ModalPanelProps } from './ModalPanel';

/** A modal panel that is centered at every window width. */
export function Dialog(props: ModalPanelProps): ReactElement {
  return (
    <ThemeScope surface="page">
      <ModalPanel {...props} placement="center" />
    </ThemeScope>
  );
}
