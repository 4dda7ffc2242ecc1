import { foldLookalikes } from '../catalog/lookalikes';
import { normalizePartNumber } from '../catalog/partNumber';
import type { ScannedCode } from '../catalog/scannedCode';
import type { UncertainCharacter } from '../schemas/nameplate';
import { normalizeSerial } from '../warranty/serial';
import { listUncertainSpanCharacters } from './certainty';
import { SERIAL_LABEL } from './labels';
import { findSpans, getSpanText, listLabelledValues, type Span } from './layout';
import type { RecognizedLine } from './recognizedText';

interface SerialReading {
  value: string | null;
  span: Span | undefined;
  uncertainCharacters: UncertainCharacter[];
}

/** A serial can be printed in groups, each of which has a digit: U1244 F703987. */
const SERIAL_PATTERN = /^[A-Z-]*\d[A-Z\d-]*(?: [A-Z]?\d[A-Z\d-]*(?= |$))*/;

/** Prefers a barcode's characters to those of the printed serial that it resembles. */
export function findSerial(lines: readonly RecognizedLine[], codes: readonly ScannedCode[]): SerialReading {
  const [printedSerial] = listLabelledValues(lines, SERIAL_LABEL, (valueSpan) => {
    const [span] = findSpans(valueSpan, SERIAL_PATTERN);
    const value = span && normalizeSerial(getSpanText(span));
    return value ? { value, span } : undefined;
  });
  const scannedCode = codes.find(({ serial, partNumbers }) => {
    const isLabelled = !partNumbers.some((text) => normalizePartNumber(text) === serial);
    return (
      serial && (printedSerial ? foldLookalikes(serial) === foldLookalikes(printedSerial.value) : isLabelled)
    );
  });
  return {
    value: scannedCode?.serial ?? printedSerial?.value ?? null,
    span: printedSerial?.span,
    uncertainCharacters: printedSerial && !scannedCode ? listUncertainSpanCharacters(printedSerial.span) : [],
  };
}
