import { IMPORT_KIND_LABELS, type ImportKind } from '@coilside/domain/admin';
import type { ReactElement } from 'react';
import { Notice } from './Notice';

interface ImportNoticeProps {
  kind: ImportKind;
  /** Completes "A later import of stores ...", such as "that lists this store overwrites its hours and phones." */
  children: string;
}

/** Belongs in every form whose change an import can undo. */
export function ImportNotice({ kind, children }: ImportNoticeProps): ReactElement {
  return (
    <Notice>
      A later import of {IMPORT_KIND_LABELS[kind].toLowerCase()} {children}
    </Notice>
  );
}
