import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { createWorkbook, STORES_CSV, useImportFixture } from '../support/importFixture';

const fixture = useImportFixture();
const { importContent, selectRows, writeInputFile } = fixture;
const PDF_CONTENT = '%PDF-1.4\n%%EOF\n';
const PNG_CONTENT = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

describe('documents', () => {
  const importDocument = (modelNos, filePath, options) =>
    importContent(
      'documents',
      `title,type,model_nos,file_path\nWiring,Wiring diagram,${modelNos},${filePath}`,
      options,
    );

  beforeEach(async () => {
    await importContent('products', 'part_no,kind,description\nM1,model,x\nM2,model,y\nM3,model,z');
    await writeInputFile('wiring.pdf', PDF_CONTENT);
  });

  it('copies the file under its hash, except in a dry run', async () => {
    await importDocument('M1', 'wiring.pdf', { dryRun: true });
    expect(existsSync(fixture.filesDirectory)).toBe(false);
    await importDocument('M1', 'wiring.pdf');
    const fileName = `${hash('sha256', PDF_CONTENT)}.pdf`;
    expect(await selectRows('SELECT type, file_name, size_kb FROM documents')).toEqual([
      ['wiring', fileName, 1],
    ]);
    expect(await readdir(fixture.filesDirectory)).toEqual([fileName]);
    expect(await readFile(join(fixture.filesDirectory, fileName), 'utf8')).toBe(PDF_CONTENT);
  });

  it("replaces a document's models", async () => {
    await importDocument('M1; M2', 'wiring.pdf');
    expect(await importDocument('m2|m3', '.\\wiring.pdf')).toMatchObject({ addedCount: 0, changedCount: 1 });
    expect(
      await selectRows('SELECT part_no FROM document_models JOIN products ON id = model_id ORDER BY 1'),
    ).toEqual([['M2'], ['M3']]);
  });

  it('refuses a path that leaves the directory, through a symbolic link too', async () => {
    const outsidePath = await writeInputFile('../private.pdf', PDF_CONTENT);
    await symlink(outsidePath, join(fixture.inputDirectory, 'link.pdf'));
    await symlink(fixture.rootDirectory, join(fixture.inputDirectory, 'parent'));
    for (const filePath of [
      '../private.pdf',
      '..\\private.pdf',
      outsidePath,
      'link.pdf',
      'parent/private.pdf',
    ]) {
      await expect(importDocument('M1', filePath)).rejects.toThrow('stays inside');
    }
    expect(existsSync(fixture.filesDirectory)).toBe(false);
  });

  it('reads the files from the attachment directory, and from nowhere without one', async () => {
    await writeInputFile('../manual.pdf', PDF_CONTENT);
    expect(
      await importDocument('M1', 'manual.pdf', { attachmentDirectory: fixture.rootDirectory }),
    ).toMatchObject({ addedCount: 1 });
    await expect(
      importDocument('M1', 'wiring.pdf', { attachmentDirectory: undefined }),
    ).rejects.toMatchObject({ problems: [{ code: 'attachment_not_found' }] });
  });

  it('refuses a missing file, a page named as a PDF and an unknown model', async () => {
    await writeInputFile('page.pdf', '<html><script>alert(1)</script>');
    await expect(importDocument('M1', 'absent.pdf')).rejects.toThrow('does not exist');
    await expect(importDocument('M1', 'page.pdf')).rejects.toThrow('must be of type pdf');
    await expect(importDocument('M1;M9', 'wiring.pdf')).rejects.toThrow('"M9" is not a known product');
  });
});

describe('promotions', () => {
  const header = 'promotion_code,title,body,valid_from,valid_to';

  it('stores the image, scope and dates, and keeps the first two when their columns are absent', async () => {
    await importContent('stores', STORES_CSV);
    await writeInputFile('sale.jpg', PNG_CONTENT);
    await importContent(
      'promotions',
      `${header},image_path,store_codes\nSALE,Sale,x,3/1/2027,2027-03-15,sale.jpg,"GAR, IRV"`,
    );
    const row = ['sale', 'Sale', 'Line 1\nLine 2', new Date('2027-03-01'), new Date('2027-03-31')];
    await importContent(
      'promotions',
      await createWorkbook(
        { Offers: [header.split(','), row] },
        (sheet) => (sheet.workbook.properties.date1904 = true),
      ),
    );
    expect(
      await selectRows(
        'SELECT body, image_file_name, cardinality(store_ids), valid_from, valid_to FROM promotions',
      ),
    ).toEqual([['Line 1\nLine 2', `${hash('sha256', PNG_CONTENT)}.png`, 2, '2027-03-01', '2027-03-31']]);
  });

  it('replaces the parts and the discount, and keeps them when their columns are absent', async () => {
    await importContent('products', 'part_no,description\nMTR-1,Motor\nMTR-2,Motor\nMTR-3,Motor');
    const row = 'SALE,Sale,x,2027-03-01,2027-03-15';
    const importOffer = (cells) =>
      importContent('promotions', `${header},part_nos,discount_percent\n${row},${cells}`);
    await importOffer('MTR-1; MTR-2,15%');
    expect(await importOffer('"mtr2, MTR-3",15')).toMatchObject({ changedCount: 1 });
    await importContent('promotions', `${header}\n${row}`);
    expect(
      await selectRows(`SELECT part_no, discount_percent::float FROM promotions, promotion_products
        JOIN products ON products.id = product_id ORDER BY part_no`),
    ).toEqual([
      ['MTR-2', 15],
      ['MTR-3', 15],
    ]);
    await expect(importOffer('MTR-1;MTR-9,15')).rejects.toThrow('"MTR-9" is not a known product');
    await expect(importOffer('MTR-1,0.15')).rejects.toThrow('write 15 for 15% off');
    expect((await importOffer(',15')).warnings[0].message).toContain('changes no price');
  });

  it('refuses a file with a day-first date, even with skipInvalid', async () => {
    const content = `${header}\nA,Sale,x,01/02/2027,01/03/2027\nB,Sale,x,01/03/2027,31/03/2027`;
    await expect(importContent('promotions', content, { skipInvalid: true })).rejects.toThrow(
      'line 3, column valid_to, value "31/03/2027": has the day first',
    );
  });

  it('refuses an end before the start, and an SVG image', async () => {
    await writeInputFile('sale.png', '<svg xmlns="http://www.w3.org/2000/svg"/>');
    await expect(importContent('promotions', `${header}\nSALE,Sale,x,3/2/2027,3/1/2027`)).rejects.toThrow(
      'must not be before valid_from',
    );
    await expect(
      importContent('promotions', `${header},image_path\nSALE,Sale,x,3/1/2027,3/2/2027,sale.png`),
    ).rejects.toThrow('must be of type png, jpg, webp');
  });
});
