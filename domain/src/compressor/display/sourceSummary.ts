import { compact } from 'es-toolkit';
import type { SourceCompressor } from '../../schemas/crossref';
import { APPLICATION_LABELS } from '../matching/labels';
import { formatBtuh } from '../formatBtuh';

/** Returns the model, or for a search by specs text such as "36,000 Btu/h A/C". */
export function formatSourceName({ model, capacityBtuh, application }: SourceCompressor): string {
  const specs = [
    capacityBtuh && formatBtuh(capacityBtuh),
    application && APPLICATION_LABELS[application].label,
  ];
  return model || compact(specs).join(' ') || 'Your specs';
}

/** Returns text such as "R-22 · 208-230 V · 1 ph", without the unknown parts. */
export function formatSourceDuty({ refrigerant, voltage, phase }: SourceCompressor): string {
  return compact([refrigerant, voltage && `${voltage} V`, phase && `${phase} ph`]).join(' · ');
}
