import type { AliasType, DocumentType, ProductKind } from '@coilside/domain';

export const PRODUCT_KIND_LABELS: Record<ProductKind, string> = {
  part: 'Part',
  model: 'Equipment',
  compressor: 'Compressor',
};

export const ALIAS_TYPE_LABELS: Record<AliasType, string> = {
  manufacturer: "Manufacturer's number",
  oem: "Equipment maker's (OEM) number",
  competitor: "Competitor's number",
  barcode: 'Barcode',
};

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  spec: 'Spec sheet',
  wiring: 'Wiring diagram',
  install: 'Installation guide',
  consumer: 'Consumer',
  other: 'Other',
};
