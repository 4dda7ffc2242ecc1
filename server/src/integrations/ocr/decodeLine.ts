import type { RecognizedCharacter, RecognizedLine } from '@coilside/domain/nameplate';

export type DecodedLine = Omit<RecognizedLine, 'corners'>;

/** The recognition model's output classes, grouped by the upper-case ASCII character that each stands for. */
export interface Alphabet {
  classCount: number;
  classIndexesByText: Map<string, number[]>;
}

const BLANK = '';
const MIN_ALTERNATIVE_PROBABILITY = 0.005;
const MAX_ALTERNATIVE_COUNT = 3;

/** `dictionary` has one character per line. The model adds a blank class before them, and a space after. */
export function createAlphabet(dictionary: string): Alphabet {
  const classes = [BLANK, ...dictionary.replace(/\n$/, '').split('\n'), ' '];
  const classIndexesByText = new Map<string, number[]>();
  for (const [index, character] of classes.entries()) {
    // NFKC turns a full-width character, such as U+FF1A, into its ASCII form.
    const text = character.normalize('NFKC').toUpperCase().replace('\u2014', '-');
    if (/^[ -~]?$/.test(text)) classIndexesByText.set(text, [...(classIndexesByText.get(text) ?? []), index]);
  }
  return { classCount: classes.length, classIndexesByText };
}

function rankReadings(step: Float32Array, alphabet: Alphabet): RecognizedCharacter['alternatives'] {
  return [...alphabet.classIndexesByText]
    .map(([text, indexes]) => ({
      text,
      probability: indexes.reduce((sum, index) => sum + (step[index] ?? 0), 0),
    }))
    .filter(({ probability }) => probability >= MIN_ALTERNATIVE_PROBABILITY)
    .sort((left, right) => right.probability - left.probability);
}

/** Greedy CTC decoding of `probabilities`, which holds one value per class for each step along the line. */
export function decodeLine(probabilities: Float32Array, alphabet: Alphabet): DecodedLine {
  const { classCount } = alphabet;
  const steps = Array.from({ length: probabilities.length / classCount }, (_, index) =>
    rankReadings(probabilities.subarray(index * classCount, (index + 1) * classCount), alphabet),
  );
  const line: DecodedLine = { text: '', characters: [] };
  // A faint character loses to the blank. It lowers the probability of the next one, so the line is not certain.
  let omissionProbability = 0;
  for (const [index, [best = { text: BLANK, probability: 0 }, ...others]] of steps.entries()) {
    const [previousText, nextText] = [steps[index - 1]?.[0]?.text, steps[index + 1]?.[0]?.text];
    const alternatives = others.filter(({ text }) => /[A-Z\d]/.test(text)).slice(0, MAX_ALTERNATIVE_COUNT);
    const lastCharacter = line.characters.at(-1);
    if (best.text === BLANK) {
      const omitted = alternatives.find(({ text }) => text !== previousText && text !== nextText);
      omissionProbability = Math.max(omissionProbability, omitted?.probability ?? 0);
      continue;
    }
    const probability = Math.min(best.probability, 1 - omissionProbability);
    if (best.text !== previousText) {
      line.text += best.text;
      line.characters.push({ probability, alternatives, offset: (index + 0.5) / steps.length });
    } else if (lastCharacter && probability > lastCharacter.probability) {
      Object.assign(lastCharacter, { probability, alternatives });
    }
    if (best.text !== nextText) omissionProbability = 0;
  }
  return line;
}
