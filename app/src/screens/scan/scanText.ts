import type { ScanField } from './scanNavigation';

interface ScanText {
  title: string;
  hint: string;
  /** Explains "Code not recognized". */
  unrecognizedMessage: string;
}

const GENERAL_TEXT: ScanText = {
  title: 'Scan',
  hint: 'Point at a code on a box or nameplate.',
  unrecognizedMessage: "It isn't a part or model that we know. Try another code on the label.",
};

const TEXT_BY_FIELD: Record<ScanField, ScanText> = {
  search: GENERAL_TEXT,
  serial: {
    title: 'Scan serial number',
    hint: 'Point at the barcode next to “Serial” or “S/N” on the nameplate.',
    unrecognizedMessage: 'There is no serial number in it. Try the code next to “Serial” or “S/N”.',
  },
  compressor: {
    title: 'Scan compressor',
    hint: "Point at the barcode next to “Model” on the compressor's label.",
    unrecognizedMessage: 'There is no model number in it. Try the code next to “Model”.',
  },
  order: {
    title: 'Scan to find an order',
    hint: "Point at the barcode on a part's box or on a PO.",
    unrecognizedMessage: 'There is no part or PO number in it. Try another code.',
  },
};

/** Validates the `returnTo` param, which a link can set to any text. */
export function parseScanField(returnTo: string | undefined): ScanField | undefined {
  return (Object.keys(TEXT_BY_FIELD) as ScanField[]).find((field) => field === returnTo);
}

export function getScanText(field?: ScanField): ScanText {
  return field ? TEXT_BY_FIELD[field] : GENERAL_TEXT;
}
