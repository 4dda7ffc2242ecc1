import { expect, test } from 'vitest';
import { createTestManager, listAuditSummaries } from '../support/adminFixtures';
import { createTestCompressor } from '../support/compressorFixtures';
import { createTestStore, setTestStock } from '../support/fixtures';
import { setUpTestServer } from '../support/testServer';

const server = await setUpTestServer();
const sourceModel = 'ZP31K5E-PFV';
const replacement = await createTestCompressor(server, 'ZP32K6E-PFV-830', 32_000);
const { partNo } = replacement;
const threePhase = await createTestCompressor(server, 'ZP31K5E-TFD-830', 31_000, {
  voltage: '460',
  phase: 3,
});
for (const onHand of [2, 3]) await setTestStock(server, replacement, await createTestStore(server), onHand);

const putDecision = ({ client }, body) =>
  client.put('/admin/match-decisions').send({ sourceModel, partNo, ...body });
const getReview = async ({ client }) =>
  (await client.get('/admin/match-review?model=zp31k5epfv').expect(200)).body;

test('blocks and restores a match, refuses stale writes, and audits the rest', async () => {
  const manager = await createTestManager(server);
  expect(await getReview(manager)).toMatchObject({
    sourceModel,
    matches: [{ partNo, availableCount: 5 }],
    decisions: [],
  });
  await putDecision(manager, { decision: 'blocked', reason: ' ' }).expect(400);
  const { body: approval } = await putDecision(manager, { decision: 'approved', version: 0 }).expect(200);
  await putDecision(manager, { decision: 'blocked', reason: 'Too wide', version: 0 }).expect(409);
  const { body: block } = await putDecision(manager, { decision: 'blocked', reason: 'Too wide' }).expect(200);
  expect(await getReview(manager)).toMatchObject({ matches: [], decisions: [block] });
  expect((await server.guest.get('/crossref?model=ZP31K5E-PFV-130')).body.matches).toEqual([]);

  const deleteDecision = ({ id, version }) =>
    manager.client.delete(`/admin/match-decisions/${id}`).query({ version });
  await deleteDecision(approval).expect(409);
  expect((await manager.client.get('/admin/match-decisions')).body.items).toEqual([block]);
  await deleteDecision(block).expect(204);
  await deleteDecision(block).expect(404);
  expect((await getReview(manager)).matches).toHaveLength(1);
  expect(await listAuditSummaries(manager)).toEqual([
    `Approved ${partNo} for ${sourceModel}`,
    `Blocked ${partNo} for ${sourceModel}: Too wide`,
    `Undid the decision: Blocked ${partNo} for ${sourceModel}: Too wide`,
  ]);
});

test('an approval never overrides a hard exclusion', async () => {
  const manager = await createTestManager(server);
  const { body } = await putDecision(manager, { partNo: threePhase.partNo, decision: 'approved' }).expect(
    409,
  );
  expect(body.code).toBe('match_excluded');
  expect(await listAuditSummaries(manager)).toEqual([]);
});
