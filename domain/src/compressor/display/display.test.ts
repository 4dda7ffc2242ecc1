import { describe, expect, it } from 'vitest';
import type { SourceCompressor } from '../../schemas/crossref';
import { findModelDifference } from './modelDifference';
import { formatSourceName } from './sourceSummary';

function markCharacters(text: string, indexes: number[]) {
  return [...text]
    .map((character, index) => (indexes.includes(index) ? `[${character}]` : character))
    .join('');
}

describe('findModelDifference', () => {
  it.each([
    ['a wrong last character', 'ZP31K5E-TF[S]', 'ZP31K5E-TF[5]'],
    ['a wrong first character', '[2]P31K5E-PFV', '[Z]P31K5E-PFV'],
    ['two separate confusions', 'zp3[i]k5e tf[s] 830', 'ZP3[1]K5E-TF[D]-830'],
    ['surrounding words', 'Copeland CS14K[G]E-PFV compressor', 'CS14K[6]E-PFV'],
    ['a dropped character', 'ZP31K5E-PV', 'ZP31K5E-P[F]V'],
    ['an extra character', 'ZP31K[X]5E-PFV', 'ZP31K5E-PFV'],
    ['a suffix that the model omits', 'NEK6[Z]13GK2', 'NEK6[2]13GK'],
    ['one of two valid models', 'ZR34K5E-PFV or ZP31K5E-PFV', 'ZP31K5E-PFV'],
  ])('handles %s', (_title, expectedTyped, expectedModel) => {
    const [typedText, model] = [expectedTyped, expectedModel].map((text) => text.replace(/[[\]]/g, ''));
    const { typedIndexes, modelIndexes } = findModelDifference(typedText!, model!);
    expect(markCharacters(typedText!, typedIndexes)).toBe(expectedTyped);
    expect(markCharacters(model!, modelIndexes)).toBe(expectedModel);
  });
});

describe('source summary', () => {
  const source = { model: '', capacityBtuh: 31_000, evaporatingTempF: 20 } as SourceCompressor;

  it('names a search by specs by capacity and application', () => {
    expect(formatSourceName({ ...source, application: 'ac' })).toBe('31,000 Btu/h A/C');
  });
});
