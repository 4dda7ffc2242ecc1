import { readFile, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { importFile } from '../../src/importers/importFile';
import { MAX_FILE_BYTES, MAX_WORKSHEET_BYTES } from '../../src/importers/limits';
import { createWorkbook, useImportFixture } from '../support/importFixture';

const fixture = useImportFixture();
const importProducts = (content, options) => fixture.importContent('products', content, options);
const selectProducts = () =>
  fixture.selectRows('SELECT part_no, description, list_price_cents FROM products ORDER BY id');

const HEADER = 'part_no,kind,description,list_price';
const CLEAN_CSV = `${HEADER}\n00123,part,"Drier, 3/8"" – flare",1234.50\nCAP-45,part,45 µF,\n`;
const EXPECTED_PRODUCTS = [
  ['00123', 'Drier, 3/8" – flare', 123450],
  ['CAP-45', '45 µF', null],
];

describe('delimited text', () => {
  it.each([
    ['UTF-8 with a BOM and CRLF', `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
    ['UTF-16LE', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le').swap16()],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r').replace('\n', '\r\n')],
    [
      'a title, empty rows, a repeated header and a total',
      `Price list\n\n${CLEAN_CSV},,,\n${HEADER}\nTotal,,,1234.50`,
    ],
    [
      'semicolons and decimal commas',
      'sep=;\nPart No.;KIND;Description;List Price\n00123;Part;Drier, 3/8" – flare;1.234,50\nCAP-45;part;45 µF;N/A',
    ],
    [
      'tabs in another column order',
      'list_price\tdescription\tkind\tPart #\n$1,234.50\tDrier, 3/8" – flare\tpart\t00123\n\t45 µF\tpart\tCAP-45',
    ],
    [
      'a space after each comma but before a quoted value',
      CLEAN_CSV.replace(/,(?![ "])/g, ', ').replace('45 µF', '"45 µF"'),
    ],
    ['a delimiter after each row but the header', CLEAN_CSV.replace(/(?<!price)\n/g, ',\n')],
    ['a title with a line break', `"Price\r\nlist"\r\n\r\n${CLEAN_CSV}`],
    ['a space after each comma', CLEAN_CSV.replace(/,(?! )/g, ', ')],
  ])('reads %s like the clean file', async (_, content) => {
    await importProducts(content);
    expect(await selectProducts()).toEqual(EXPECTED_PRODUCTS);
  });

  it('refuses windows-1252 until the encoding is named', async () => {
    const content = Buffer.from(CLEAN_CSV.replace('–', '\x96'), 'latin1');
    await expect(importProducts(content)).rejects.toThrow('--encoding windows-1252');
    await importProducts(content, { encoding: 'windows-1252' });
    expect(await selectProducts()).toEqual(EXPECTED_PRODUCTS);
  });

  it('keeps text and line numbers right across chunks, and refuses a late invalid byte', async () => {
    const rows = range(6000).map((index) => `P${index},part,"µµµµµµµµ\r\n""€""",1\r\n`);
    const content = `${HEADER}\r\n${rows.join('')}`;
    await expect(importProducts(Buffer.concat([Buffer.from(content), Buffer.of(0xb5)]))).rejects.toThrow(
      'not valid utf-8',
    );
    const { problems } = await importProducts(`${content}LAST,part,x,free`, { skipInvalid: true });
    expect(problems).toEqual([
      { line: 12_002, column: 'list_price', value: 'free', message: 'must be a number' },
    ]);
    expect(await fixture.selectRows('SELECT description, count(*) FROM products GROUP BY 1')).toEqual([
      ['µµµµµµµµ "€"', '6000'],
    ]);
  });

  it('asks for the decimal mark of an ambiguous semicolon file', async () => {
    const content = 'part_no;kind;description;list_price\nA;part;x;1.234';
    await expect(importProducts(content)).rejects.toThrow(
      'line 2, column list_price, value "1.234": is ambiguous',
    );
    await importProducts(content, { decimalMark: 'comma' });
    expect(await selectProducts()).toEqual([['A', 'x', 123400]]);
  });

  it('maps headers, and names the columns that it ignores', async () => {
    const content = 'Item #,kind,description,Bin,MFD\nA,part,x,7,45';
    await expect(importProducts(content)).rejects.toThrow(/missing: part_no.*"Item #".*--map/);
    const summary = await importProducts(content, {
      columnMap: { 'Item #': 'part_no', MFD: 'spec:Capacitance' },
    });
    expect(summary.ignoredColumns).toEqual(['Bin']);
    expect(await fixture.selectRows('SELECT part_no, specs FROM products')).toEqual([
      ['A', { Capacitance: '45' }],
    ]);
  });

  it('stores SQL, COPY and formula syntax as text', async () => {
    const description = String.raw`=1+1 '); DROP TABLE products; -- \. \N \t 100%_ <b>🔧</b>`;
    await importProducts(`${HEADER},spec:it's $1\nA,part,${description},1,\\`);
    expect(await fixture.selectRows('SELECT description, specs FROM products')).toEqual([
      [description, { "it's $1": '\\' }],
    ]);
  });

  it.each([
    ['an empty file', '', 'is empty'],
    ['a header alone', HEADER, 'no rows'],
    ['a repeated column', `${HEADER},Part No\nA,part,x,1,B`, 'part_no twice'],
    ['an unclosed quotation mark', `${CLEAN_CSV}B,part,"x,1\nC,part,y,2`, 'line 4 is not closed'],
    [
      'an unquoted thousands separator',
      `${CLEAN_CSV}B,part,x,1,234.50`,
      'line 4, value "B | part | x | 1 | 234.50": has 5 values',
    ],
    [
      'an unquoted comma before an empty cell',
      `${CLEAN_CSV}B,part,Drier, 8,`,
      'has 5 values, but the header has 4',
    ],
    [
      'a NUL inside a value',
      `${CLEAN_CSV}B,part,x\0y,1`,
      String.raw`value "x\u0000y": holds a control character`,
    ],
    [
      'a quotation mark that a later row closes',
      `${CLEAN_CSV}B,part,"x,1\nC,part,"y",2`,
      'line 4 is not closed',
    ],
    ['an inch mark that is not doubled', `${CLEAN_CSV}B,part,"3/8"","5"`, 'line 4 is not closed'],
    ['a long row of delimiters', `${CLEAN_CSV}B${','.repeat(2_000_000)}`, 'line 4 exceeds the limit'],
    ['a long cell', `${CLEAN_CSV}B,part,${'x'.repeat(5000)},1`, 'limit of 4,000 characters'],
    ['a long row', `${CLEAN_CSV}B,part,"${'x'.repeat(2_000_000)}`, 'line 4 exceeds the limit'],
    ['too many columns', `${HEADER},${range(300).join(',')}\nA,part,x,1`, 'limit of 300 columns'],
    ['a PDF', '%PDF-1.4\n', 'file type is pdf'],
  ])('refuses %s and writes nothing', async (_, content, expectedMessage) => {
    await expect(importProducts(content)).rejects.toThrow(expectedMessage);
    expect(await selectProducts()).toEqual([]);
  });

  it('refuses a file over the size limit', async () => {
    const filePath = await fixture.writeInputFile('sparse.csv', CLEAN_CSV);
    await truncate(filePath, MAX_FILE_BYTES + 1);
    await expect(importFile({ pool: fixture.pool, kind: 'products', filePath })).rejects.toThrow(
      'limit is 1,024 MB',
    );
  });

  it('stops reading at many invalid rows, but reports every skipped one with formulas escaped', async () => {
    const content =
      CLEAN_CSV +
      range(9000)
        .map((index) => `P${index},part,Product,=1+1\n`)
        .join('');
    await expect(importProducts(content)).rejects.toThrow('has at least');
    const skippedFilePath = join(fixture.rootDirectory, 'skipped.csv');
    const summary = await importProducts(content, { skipInvalid: true, skippedFilePath });
    expect(summary).toMatchObject({ addedCount: 2, skippedCount: 9000, problems: { length: 100 } });
    const reportLines = (await readFile(skippedFilePath, 'utf8')).trimEnd().split('\n');
    expect(reportLines).toHaveLength(9001);
    expect(reportLines[1]).toBe(`4,list_price,"'=1+1",must be a number`);
  });
});

describe('workbooks', () => {
  const headers = HEADER.split(',');

  it('reads number formats, rich text and formula results below a title', async () => {
    const richText = [{ text: 'Drier, ' }, { text: '3/8" – flare', font: { bold: true } }];
    const rows = [
      ['Price list'],
      [],
      headers,
      [123, 'part', { richText }, { formula: '1234+0.5', result: 1234.4999999999998 }],
      ['CAP-45', 'part', '45 µF'],
    ];
    await importProducts(
      await createWorkbook(
        { Parts: rows, Notes: [['Call Dana']] },
        (sheet) => (sheet.getCell('A4').numFmt = '00000'),
      ),
    );
    expect(await selectProducts()).toEqual(EXPECTED_PRODUCTS);
  });

  it('keeps multi-byte text whole across chunks', async () => {
    const rows = range(2000).map((index) => [`P${index}`, 'part', `${'€'.repeat(40)} &amp; ${index}`]);
    await importProducts(await createWorkbook({ Parts: [headers, ...rows] }));
    expect(await selectProducts()).toEqual(
      rows.map(([partNo, , description]) => [partNo, description, null]),
    );
  });

  it('accepts any namespace prefix, and decodes escapes in the text of a formula', async () => {
    const description = { formula: 'A1', result: 'Drier,_x000D_\nflare' };
    const archive = await JSZip.loadAsync(
      await createWorkbook({ Parts: [headers, ['A', 'part', description]] }),
    );
    const workbookXml = await archive.file('xl/workbook.xml').async('string');
    archive.file(
      'xl/workbook.xml',
      workbookXml.replace('xmlns:r=', 'xmlns:d3p1=').replace(' r:id=', ' d3p1:id='),
    );
    await importProducts(await archive.generateAsync({ type: 'nodebuffer' }));
    expect(await selectProducts()).toEqual([['A', 'Drier, flare', null]]);
  });

  it('asks which worksheet to read when several fit', async () => {
    const content = await createWorkbook({
      Old: [headers, ['A', 'part', 'old', 1]],
      New: [headers, ['A', 'part', 'new', 2]],
    });
    await expect(importProducts(content)).rejects.toThrow('"Old", "New". Select one with --sheet');
    await importProducts(content, { sheetName: 'new' });
    expect(await selectProducts()).toEqual([['A', 'new', 200]]);
  });

  it.each([
    [
      'a part number that became a date',
      [new Date('2027-01-12'), 'part', 'x', 1],
      'line 2, column part_no, value "2027-01-12": was turned into a date',
    ],
    ['a part number that lost digits', [1234567890123450000, 'part', 'x', 1], 'lost digits'],
    ['an error cell', ['A', 'part', 'x', { error: '#N/A' }], 'spreadsheet error'],
    ['a formula without a result', ['A', 'part', 'x', { formula: '1+1' }], '#UNCALCULATED!'],
  ])('names the cause of %s', async (_, row, expectedMessage) => {
    await expect(importProducts(await createWorkbook({ Parts: [headers, row] }))).rejects.toThrow(
      expectedMessage,
    );
  });

  it('refuses cells that are merged across rows', async () => {
    const rows = [headers, ['A', 'part', 'x', 1], ['B', 'part', 'y']];
    await expect(
      importProducts(await createWorkbook({ Parts: rows }, (sheet) => sheet.mergeCells('D2:D3'))),
    ).rejects.toThrow('D2:D3 are merged');
  });

  it('refuses a truncated workbook, and one that expands past the limit or its declared size', async () => {
    const content = await createWorkbook({ Parts: [headers, ['A', 'part', 'x', 1]] });
    await expect(importProducts(content.subarray(0, -100))).rejects.toThrow('cannot be read');
    // In the central directory of a ZIP file, the uncompressed size is 22 bytes before the name.
    const sizeOffset = content.lastIndexOf('xl/worksheets/sheet1.xml') - 22;
    content.writeUInt32LE(MAX_WORKSHEET_BYTES + 1, sizeOffset);
    await expect(importProducts(content)).rejects.toThrow('the limit is 512 MB');
    content.writeUInt32LE(10, sizeOffset);
    await expect(importProducts(content)).rejects.toThrow('too many bytes');
  });
});
