import { describe, expect, it } from 'vitest';
import { foldLookalikes, getLookalikes } from './lookalikes';

describe('lookalikes', () => {
  it('lists what a character may be a misreading of', () => {
    expect(getLookalikes('O')).toBe('0QD');
    expect(getLookalikes('K')).toBe('');
  });

  it('folds a misread key and the correct key to the same text', () => {
    expect(foldLookalikes('ZP3IKSEPFV83O')).toBe(foldLookalikes('ZP31K5EPFV830'));
  });

  it('keeps the voltage codes TFD and TF0 apart', () => {
    expect(foldLookalikes('TFD')).not.toBe(foldLookalikes('TF0'));
  });

  it('states the folding that stored keys were built with', () => {
    expect(foldLookalikes('OILSBGZ')).toBe('0115862');
  });
});
