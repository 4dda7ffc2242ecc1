import { expect, it } from 'vitest';
import { useImportFixture } from '../support/importFixture';
import { createOrderScenario, expectConflict } from '../support/orderScenario';
import { startScopedServer } from '../support/testServer';

const fixture = useImportFixture();

it('sells a unit while an import holds its stock row, and not again from that export', async () => {
  const server = await startScopedServer(fixture.databaseUrl);
  const { product, store, createOrderInState, postOrder } = await createOrderScenario(server, { onHand: 2 });
  const importCount = (onHand) =>
    fixture.importContent(
      'inventory',
      `part_no,store_code,on_hand\n${product.partNo},${store.code},${onHand}`,
    );
  await importCount(2);

  const lockClient = await fixture.pool.connect();
  await lockClient.query('BEGIN; SELECT FROM stock_snapshots FOR UPDATE');
  const pendingImport = importCount(1);
  try {
    await fixture.waitUntilBlocked('transactionid');
    await createOrderInState('picked_up');
  } finally {
    lockClient.release(true);
  }
  expect(await pendingImport).toMatchObject({ changedCount: 1 });
  expect(await expectConflict(postOrder())).toMatchObject({ code: 'insufficient_stock' });
});
