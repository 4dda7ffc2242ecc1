import type { DocumentType } from '@coilside/domain';
import type { IconName, Option } from '../../components';

/** In the order of usefulness on a job. */
export const DOCUMENT_TYPES: Record<DocumentType, { name: string; chipLabel: string; icon: IconName }> = {
  wiring: { name: 'Wiring diagram', chipLabel: 'Wiring', icon: 'electrical-services' },
  install: { name: 'Installation guide', chipLabel: 'Install', icon: 'construction' },
  spec: { name: 'Spec sheet', chipLabel: 'Spec', icon: 'straighten' },
  consumer: { name: 'Consumer', chipLabel: 'Consumer', icon: 'menu-book' },
  other: { name: 'Other', chipLabel: 'Other', icon: 'table-chart' },
};

export const TYPE_OPTIONS: Option<DocumentType | 'all'>[] = [
  { value: 'all', label: 'All' },
  ...Object.entries(DOCUMENT_TYPES).map(([type, { chipLabel }]) => ({
    value: type as DocumentType,
    label: chipLabel,
  })),
];
