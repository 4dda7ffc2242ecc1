import { expect, test } from 'vitest';
import { buildColumnMapping, readColumnSources } from './columnSources';
import { formatColumnLabel } from './labels';
import { matchAttachments } from './matchAttachments';

test('a mapping names only the headers that are read differently than by default', () => {
  const headers = [
    ['Item #', []],
    ['Brand', ['brand']],
    ['Kind', ['kind']],
    ['Cost', []],
  ].map(([header, names]) => ({ header, columnNames: names, defaultColumnNames: names }));
  const sources = {
    ...readColumnSources({ headers }, { constants: { category: 'Motors' } }),
    part_no: { header: 'Item #' },
    mfg_part_no: { header: 'Item #' },
    kind: undefined,
    upc: { constant: ' ' },
  };
  expect(buildColumnMapping({ headers }, sources)).toEqual({
    columnMap: { 'Item #': ['part_no', 'mfg_part_no'], Kind: '' },
    constants: { category: 'Motors' },
  });
});

test.each([
  [['manuals/A.PDF'], ['a.pdf', 'ba.pdf'], ['manuals/A.PDF=a.pdf']],
  [['a/x.pdf', 'b/x.pdf'], ['x.pdf'], []],
  [
    ['a/x.pdf', 'b/x.pdf'],
    ['all/b/x.pdf', 'all/a/x.pdf'],
    ['a/x.pdf=all/a/x.pdf', 'b/x.pdf=all/b/x.pdf'],
  ],
  [['b/x.pdf'], ['a/x.pdf', 'ab/x.pdf'], []],
  [['x.pdf'], ['all/a/x.pdf', 'all/b/x.pdf'], []],
])('the paths %j and the files %j pair as %j', (paths, filePaths, expectedPairs) => {
  const files = filePaths.map((id) => ({
    id,
    name: id.split('/').at(-1),
    webkitRelativePath: id.includes('/') ? id : '',
  }));
  expect(matchAttachments(paths, files).map(({ path, file }) => `${path}=${file.id}`)).toEqual(expectedPairs);
});

test('labels a column in words', () => {
  expect(
    ['part_no', 'model_nos', 'suction_in', 'hours_mon', 'lat', 'spec:max_rpm'].map(formatColumnLabel),
  ).toEqual(['Part number', 'Model numbers', 'Suction, inches', 'Mon hours', 'Latitude', 'Spec: max_rpm']);
});
