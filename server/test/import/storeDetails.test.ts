import { describe, expect, it } from 'vitest';
import { createDatabase } from '../../src/database/connection';
import { getStoreSchedule, selectStores } from '../../src/models/stores';
import { STORES_CSV, useImportFixture } from '../support/importFixture';

const fixture = useImportFixture();
const { importContent } = fixture;
const readStores = () => selectStores(createDatabase(fixture.pool));

it('stores elevation, after-hours phone and pickup note, and keeps them when their columns are absent', async () => {
  const [header, garland, irving] = STORES_CSV.split('\n');
  await importContent(
    'stores',
    `${header},elevation_ft,after_hours_phone,pickup_note\n${garland},"5,280 ft",972-555-0199,Bay 2\n${irving},,,`,
  );
  await importContent('stores', STORES_CSV);
  expect(await readStores()).toMatchObject([
    { elevationFt: 5280, afterHoursPhone: '972-555-0199', pickupNote: 'Bay 2' },
    { elevationFt: null, afterHoursPhone: null, pickupNote: null },
  ]);
});

describe('closures', () => {
  const content = `date,store_code,name,hours
12/25/2030,,Christmas,
2030-12-24,,Christmas Eve,closed
2030-12-24,irv,Christmas Eve,7 AM-noon`;
  const christmas = { date: '2030-12-25', name: 'Christmas', hours: null };
  const christmasEve = { date: '2030-12-24', name: 'Christmas Eve', hours: null };

  it("applies a row without a store to every store, unless the store's own row overrides it", async () => {
    await importContent('stores', STORES_CSV);
    await importContent('closures', content);
    expect(await importContent('closures', content)).toMatchObject({ unchangedCount: 3 });
    const [garland, irving] = await readStores();
    expect(garland.closures).toEqual([christmasEve, christmas]);
    expect(irving.closures).toEqual([
      { ...christmasEve, hours: { open: '07:00', close: '12:00' } },
      christmas,
    ]);
    const schedule = await getStoreSchedule(createDatabase(fixture.pool), irving.id);
    expect(schedule.closures).toEqual(irving.closures);
  });

  it('removes the marked rows, and warns of one that is not stored', async () => {
    await importContent('stores', STORES_CSV);
    await importContent('closures', content);
    const summary = await importContent('closures', 'date,remove\n2030-12-24,yes\n2030-12-26,yes');
    expect(summary).toMatchObject({ removedCount: 1, warnings: [{ line: 3 }] });
    expect((await readStores()).map(({ closures }) => closures.length)).toEqual([1, 2]);
  });

  it('refuses two different rows for one date and scope', async () => {
    await expect(
      importContent('closures', 'date,name\n2030-12-25,Christmas\n2030-12-25,Xmas'),
    ).rejects.toThrow('line 3');
  });
});
