import { describe, expect, it } from 'vitest';
import { listPatternShapes } from './shapes';

describe('listPatternShapes', () => {
  it.each([
    [/[AB]C?/, [['AB'], ['AB', 'C']]],
    [/[1-3]{2}|Z/, [['123', '123'], ['Z']]],
    [
      /K{1,2}\d/,
      [
        ['K', '0123456789'],
        ['K', 'K', '0123456789'],
      ],
    ],
    [/[^\dC-Z]/, [['AB']]],
  ])('expands %s', (pattern, expectedShapes) => {
    expect(listPatternShapes(pattern)).toEqual(expectedShapes);
  });
});
