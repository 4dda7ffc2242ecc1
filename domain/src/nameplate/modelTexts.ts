import { compact, maxBy, range } from 'es-toolkit';
import { normalizePartNumber } from '../catalog/partNumber';
import type { ScannedCode } from '../catalog/scannedCode';
import { MODEL_LABEL, SERIAL_LABEL, TYPE_LABEL } from './labels';
import { createLineSpan, findSpans, getSpanText, listLabelledValues, type Span } from './layout';
import { measureQuad } from './quad';
import type { RecognizedLine } from './recognizedText';

/** A text of the plate that may be its model number. */
export interface ModelText {
  text: string;
  /** Null for a barcode, whose characters are certain. */
  span: Span | null;
  /** How much its label, size and form suggest a model. Scores are log odds, roughly. */
  score: number;
}

const LABEL_SCORES: [RegExp, number][] = [
  [MODEL_LABEL, 6],
  [TYPE_LABEL, 2],
  [SERIAL_LABEL, -6],
];
const LABELLED_BARCODE_SCORE = 8;
const BARCODE_SCORE = 2;
const TALLEST_LINE_SCORE = 2;
const SPACE_SCORE = -2;
const MAX_WORD_COUNT = 5;
const MIN_KEY_LENGTH = 5;
const MAX_KEY_LENGTH = 24;

const WORD_PATTERN = /[A-Z\d](?:[A-Z\d./-]*[A-Z\d])?/;
/** Ratings, dates and phone numbers. */
const OTHER_VALUE_PATTERN = new RegExp(
  [
    String.raw`^[\d./-]+ ?(?:V|VAC|A|W|KW|HP|PH|PSIG?|KPA|MPA|RPM|OZ|LBS?|KGS?|GAL|CFM|UF|MFD|LOW|HIGH)\b`,
    String.raw`[56][0O] ?HZ|^\d{3}(?:[-/]\d{3})*(?:V|[-/]?[13][-/]?[56]0$)|^\d{3}[-/]\d{3}$`,
    String.raw`(?:^|WITH ?|ANT ?)R[- ]?\d{2,3}[A-Z\d]?\b|^(?:L\.?R\.?A|RLA|FLA)[ .]?\d|\d\.\d+[A-Z]*$|\d{3}-\d{3}-\d{4}`,
  ].join('|'),
);

function isModelLike(text: string): boolean {
  const { length } = normalizePartNumber(text);
  return (
    length >= MIN_KEY_LENGTH && length <= MAX_KEY_LENGTH && /\d/.test(text) && !OTHER_VALUE_PATTERN.test(text)
  );
}

/** Model numbers mix letters and digits, and are longer than most other codes on a plate. */
function scoreForm(text: string): number {
  const lengthScore = Math.min(normalizePartNumber(text).length, 16) / 8;
  return /[A-Z]/.test(text) ? lengthScore : -2;
}

/** Lists each run of up to MAX_WORD_COUNT words in `span`. Recognition also splits a model at its hyphens. */
function listWordRuns(span: Span): Span[] {
  const words = findSpans(span, WORD_PATTERN);
  return words
    .flatMap(({ start }, index) =>
      compact(range(MAX_WORD_COUNT).map((offset) => words[index + offset])).map((last) => ({
        ...last,
        start,
      })),
    )
    .filter(
      (run) => isModelLike(getSpanText(run)) && !/[^\w ./-]|(?:^| )[A-Z]{5,}(?: |$)/.test(getSpanText(run)),
    );
}

/** Returns the runs that start at the first word of `span`. */
function listLeadingRuns(span: Span): Span[] | undefined {
  const start = findSpans(span, WORD_PATTERN)[0]?.start;
  const runs = listWordRuns(span).filter((run) => run.start === start);
  return runs.length > 0 ? runs : undefined;
}

/** Returns the part of `line` after its last label. */
function skipLabels(line: RecognizedLine): Span {
  const span = createLineSpan(line);
  const labels = LABEL_SCORES.flatMap(([pattern]) => findSpans(span, pattern));
  return { ...span, start: maxBy(labels, ({ end }) => end)?.end ?? 0 };
}

export function listModelTexts(lines: readonly RecognizedLine[], codes: readonly ScannedCode[]): ModelText[] {
  const labelledRuns = LABEL_SCORES.flatMap(([pattern, score]) =>
    listLabelledValues(lines, pattern, (span) => {
      const runs = listLeadingRuns(span);
      return runs && { runs };
    }).flatMap(({ runs }) => runs.map((span) => ({ span, score }))),
  );
  const spans = [...labelledRuns.map(({ span }) => span), ...lines.map(skipLabels).flatMap(listWordRuns)];
  const maxHeight = Math.max(...spans.map(({ line }) => measureQuad(line.corners).height));

  const printedTexts = spans.map((span): ModelText => {
    const text = getSpanText(span);
    const label = labelledRuns.find((run) => run.span.line === span.line && run.span.start === span.start);
    const sizeScore = (TALLEST_LINE_SCORE * measureQuad(span.line.corners).height) / maxHeight;
    const spaceCount = text.match(/\w (?=\w)/g)?.length ?? 0;
    return {
      text,
      span,
      score: (label?.score ?? 0) + sizeScore + scoreForm(text) + spaceCount * SPACE_SCORE,
    };
  });
  const barcodeTexts = codes.flatMap(({ model, partNumbers }) =>
    // An unlabelled code can hold several values: SM110S4EA/2501951256.
    (model ? [model] : partNumbers.flatMap((text) => text.split(/[/|,\s]+/)))
      .map((text) => text.toUpperCase())
      .filter(isModelLike)
      .map((text) => ({
        text,
        span: null,
        score: scoreForm(text) + (model ? LABELLED_BARCODE_SCORE : BARCODE_SCORE),
      })),
  );
  return [...printedTexts, ...barcodeTexts];
}
