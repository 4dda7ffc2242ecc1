import { describe, expect, it } from 'vitest';
import { STORES_CSV, useImportFixture } from '../support/importFixture';

const { importContent, selectRows } = useImportFixture();

describe('stores', () => {
  it('stores hours from Sunday, and keeps the days whose column is absent', async () => {
    await importContent('stores', STORES_CSV);
    expect(await importContent('stores', STORES_CSV)).toMatchObject({ changedCount: 0, unchangedCount: 2 });
    await importContent(
      'stores',
      STORES_CSV.replace('hours_sun', 'hours_sat').replace('GAR', 'gar').replace('07:00-17:00', ''),
    );
    expect(await selectRows("SELECT code, hours FROM stores WHERE name = 'Garland'")).toEqual([
      ['GAR', [0, 6].map((day) => ({ day, open: '09:00', close: '12:00' }))],
    ]);
  });

  it('reopens a withdrawn store on "no", and not on an empty cell', async () => {
    const [header, row] = STORES_CSV.split('\n');
    for (const [cell, expectedWithdrawn] of [
      ['', false],
      ['yes', true],
      ['', true],
      ['no', false],
    ]) {
      await importContent('stores', `${header},withdrawn\n${row},${cell}`);
      expect(await selectRows('SELECT withdrawn FROM stores')).toEqual([[expectedWithdrawn]]);
    }
  });
});

describe('products', () => {
  const header = 'part_no,kind,description';

  it('counts added, changed and unchanged rows, in a dry run too', async () => {
    await importContent('products', `${header}\nA,part,a\nB,part,b`);
    const [[versionBefore]] = await selectRows("SELECT xmin FROM products WHERE part_no = 'A'");
    const content = `${header}\nA,part,a\nb,part,new\nC,part,c\nC,part,c`;
    const expectedCounts = { addedCount: 1, changedCount: 1, unchangedCount: 1, duplicateCount: 1 };
    expect(await importContent('products', content, { dryRun: true })).toMatchObject(expectedCounts);
    expect(await importContent('products', content)).toMatchObject(expectedCounts);
    expect(await selectRows('SELECT part_no, description FROM products ORDER BY 1')).toEqual([
      ['A', 'a'],
      ['B', 'new'],
      ['C', 'c'],
    ]);
    expect(await selectRows("SELECT xmin FROM products WHERE part_no = 'A'")).toEqual([[versionBefore]]);
  });

  it('keeps the values of an absent column, and clears those of an empty cell', async () => {
    await importContent(
      'products',
      `${header},brand,list_price,category,discontinued,spec:Volts,spec:Poles,spec:Amps\nA,part,a,Mars,5,Run Capacitor,yes,440,2,30`,
    );
    await importContent('products', `${header},list_price,SPEC:VOLTS,spec:Poles\nA,part,a,,370,`);
    expect(
      await selectRows('SELECT brand, list_price_cents, category, discontinued, specs FROM products'),
    ).toEqual([['Mars', null, 'run_capacitor', true, { VOLTS: '370', Amps: '30' }]]);
  });

  it('rejects every row of a conflicting duplicate', async () => {
    const content = `${header},list_price\n1-12,part,a,5\n11-2,part,b,6\n1-12,part,a,7`;
    await expect(importContent('products', content)).rejects.toThrow(
      'line 4, column list_price, value "7.00": conflicts with line 2, which has the same part_no',
    );
    expect(await importContent('products', content, { skipInvalid: true })).toMatchObject({
      skippedCount: 2,
    });
    expect(await selectRows('SELECT part_no FROM products')).toEqual([['11-2']]);
  });

  it('rejects a stored number that lost its leading zeros, unless the file lists both', async () => {
    await importContent('products', `${header}\n00123,part,a`);
    await expect(importContent('products', `${header}\n123,part,a`)).rejects.toThrow(
      '"00123" without its leading zeros',
    );
    expect(await importContent('products', `${header}\n123,part,b\n00123,part,a`)).toMatchObject({
      addedCount: 1,
    });
  });

  it('refuses a file without a valid row, even with skipInvalid', async () => {
    await expect(importContent('products', `${header}\nA,gadget,a`, { skipInvalid: true })).rejects.toThrow(
      'no valid row',
    );
  });

  it('links a successor later in the file, and refuses a cycle through stored products', async () => {
    await importContent('products', `${header},superseded_by\nOLD,part,a,new1\nNEW-1,part,b,`);
    expect(
      await selectRows(
        'SELECT old.part_no, new.part_no FROM products old JOIN products new ON new.id = old.superseded_by_id',
      ),
    ).toEqual([['OLD', 'NEW-1']]);
    await expect(importContent('products', `${header},superseded_by\nNEW-1,part,b,OLD`)).rejects.toThrow(
      'cycle',
    );
  });

  it('skips the rows whose successor was skipped', async () => {
    const content = `${header},superseded_by\nA,part,a,B\nB,part,b,C\nC,part,c,MISSING\nD,part,d,`;
    expect(await importContent('products', content, { skipInvalid: true })).toMatchObject({
      addedCount: 1,
      skippedCount: 3,
    });
    await expect(importContent('products', content.replace('B,part', 'B,tool'))).rejects.toThrow(
      '"B": is the product on line 3, which is invalid',
    );
  });
});

describe('compressors', () => {
  const header =
    'part_no,brand,model,refrigerant,type,capacity_btuh,evaporating_temp_f,voltage,phase,suction_in';
  const firstRating = 'SH-100,Acme,SH100,r404a,Semi-Hermetic,"20,500",20,208/230/460,3,1-1/8';
  const secondRating = 'SH-100,Acme,SH100,R507,,,,,,';
  const content = [header, firstRating, secondRating].join('\n');
  const selectRatings = () =>
    selectRows('SELECT refrigerant, capacity_btuh, evaporating_temp_f FROM compressor_ratings ORDER BY 1');

  it('creates the product, the compressor and its ratings', async () => {
    await importContent('compressors', content);
    expect(
      await selectRows('SELECT kind, description, type, voltage, suction_in FROM products, compressors'),
    ).toEqual([
      [
        'compressor',
        'Semi-hermetic compressor SH100, R-404A / R-507A, 208-230/460 V, 3-phase',
        'semi_hermetic',
        '208-230/460',
        1.125,
      ],
    ]);
    expect(await selectRatings()).toEqual([
      ['R-404A', 20500, 20],
      ['R-507A', null, null],
    ]);
    expect(await importContent('compressors', content)).toMatchObject({ unchangedCount: 2, removedCount: 0 });
  });

  it("replaces a part's ratings and generated description, and keeps the values of absent columns", async () => {
    await importContent('compressors', content);
    const summary = await importContent(
      'compressors',
      'part_no,brand,model,refrigerant\nsh100,Acme,SH100,R-404A',
    );
    expect(summary).toMatchObject({ unchangedCount: 1, removedCount: 1 });
    expect(await selectRatings()).toEqual([['R-404A', 20500, 20]]);
    expect(await selectRows('SELECT description FROM products')).toEqual([
      ['Semi-hermetic compressor SH100, R-404A, 208-230/460 V, 3-phase'],
    ]);
  });

  it('rejects a capacity that fits several stored rating conditions', async () => {
    await importContent('compressors', `${content}\n${firstRating.replace('"20,500",20', '8200,-10')}`);
    await expect(
      importContent(
        'compressors',
        'part_no,brand,model,refrigerant,capacity_btuh\nSH-100,Acme,SH100,R-404A,21000',
      ),
    ).rejects.toThrow('matches several stored ratings');
  });

  it('indexes compressors, and plain parts whose number is a compressor model', async () => {
    await importContent('compressors', content);
    await importContent('products', 'part_no,kind,brand,description\nZB21KCETF5930,part,Copeland,Compressor');
    expect(
      await selectRows(
        'SELECT model_key FROM compressor_profiles JOIN products ON id = product_id ORDER BY 1',
      ),
    ).toEqual([['SH100'], ['ZB21KCETF5']]);
  });

  it('keeps the stored rating of a skipped row', async () => {
    await importContent('compressors', content);
    await importContent('compressors', content.replace('20,500', 'big'), { skipInvalid: true });
    expect(await selectRatings()).toHaveLength(2);
    expect(await selectRows('SELECT voltage FROM compressors')).toEqual([['208-230/460']]);
  });

  it.each([[['products', 'compressors']], [['compressors', 'products']]])(
    'gives the same product in the order %j',
    async (kinds) => {
      const contents = {
        compressors: content,
        products: 'part_no,kind,brand,description\nSH-100,part,,From the ERP',
      };
      for (const kind of kinds) await importContent(kind, contents[kind]);
      expect(await selectRows('SELECT kind, brand, description FROM products')).toEqual([
        ['compressor', 'Acme', 'From the ERP'],
      ]);
    },
  );

  it('rejects ratings of one part that disagree about the compressor', async () => {
    await expect(importContent('compressors', content.replace(/,,$/, ',1,'))).rejects.toThrow(
      'line 3, column phase, value "1": conflicts with line 2',
    );
  });

  it('rejects a row that contradicts its model number', async () => {
    const row = 'ZP31,Copeland,ZP31K5E-PFV,R-410A,scroll,31000,45,460,3,';
    await expect(importContent('compressors', `${header}\n${row}`)).rejects.toThrow(
      /line 2, column voltage, value "460": .*contradicts.*\n.*column phase, value "3"/,
    );
  });

  it('imports a listed pair that fails an exclusion, with a warning', async () => {
    await importContent(
      'compressors',
      `${header}\nZP31,Copeland,ZP31K5E-PFV,R-410A,scroll,31000,45,208-230,1,`,
    );
    const summary = await importContent(
      'crossrefs',
      'source_model,part_no\nZP31K5E-PFV-130,ZP31\nZP31K5E-TF5,ZP31',
    );
    expect(summary).toMatchObject({
      addedCount: 2,
      warnings: [{ line: 3, message: expect.stringMatching(/phase/i) }],
    });
  });
});

describe('components and crossrefs', () => {
  const products = 'part_no,kind,description\nM1,model,m\nM2,model,m\n1-12,part,a\n11-2,part,b\n007,part,c';
  const header = 'model_no,part_no,qty_per_unit';

  it.each([
    ['M1,112,1', 'matches several products: "1-12", "11-2"'],
    ['M1,7,1', '"007" differs in leading zeros'],
    ['007,1-12,1', 'is a part in the catalog, not a model'],
  ])('names the cause of the bad reference in %s', async (row, expectedMessage) => {
    await importContent('products', products);
    await expect(importContent('components', `${header}\n${row}`)).rejects.toThrow(expectedMessage);
  });

  it('replaces the components of only the models in the file', async () => {
    await importContent('products', products);
    await importContent('components', `${header}\nm-1,1-12,1\nM1,11-2,2\nM1,007,3\nM2,007,4`);
    const summary = await importContent('components', `${header}\nM1,1-12,5\nM1,007,many`, {
      replace: true,
      skipInvalid: true,
    });
    expect(summary).toMatchObject({ changedCount: 1, removedCount: 1, skippedCount: 1 });
    expect(await selectRows('SELECT qty_per_unit FROM model_components ORDER BY 1')).toEqual([[3], [4], [5]]);
  });

  it('deletes the pair that a remove column marks', async () => {
    await importContent('products', products);
    await importContent('crossrefs', 'source_model,part_no\nOLD-1,007\nOLD-2,007');
    const summary = await importContent('crossrefs', 'source_model,part_no,remove\nold 1,007,yes');
    expect(summary).toMatchObject({ removedCount: 1, unchangedCount: 0 });
    expect(await selectRows('SELECT source_model FROM cross_references')).toEqual([['OLD-2']]);
  });
});
