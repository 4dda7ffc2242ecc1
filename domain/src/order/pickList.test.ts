import { expect, test } from 'vitest';
import { formatLinesAsTsv } from './pickList';

const LINE = { partNo: 'CAP-455R', qty: 2, unitPriceCents: 123480, description: 'Drier, 3/8" sweat' };

test('writes one row of four cells per line', () => {
  expect(formatLinesAsTsv([LINE, { ...LINE, unitPriceCents: null, description: 'Two\tcells\r\n=1+1' }])).toBe(
    'CAP-455R\t2\t1234.80\tDrier, 3/8" sweat\nCAP-455R\t2\t\tTwo cells =1+1',
  );
});

test.each(['=1+1', '+1', '-40F-STAT', '@SUM(A1)', '"=1+1"'])('keeps %s from becoming a formula', (text) => {
  expect(formatLinesAsTsv([{ ...LINE, partNo: text, description: `\t ${text}` }])).toBe(
    `'${text}\t2\t1234.80\t'${text}`,
  );
});
