import { noop } from 'es-toolkit';
import { from as copyFrom } from 'pg-copy-streams';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { beginLockedTransaction } from '../../src/importers/importLock';
import { useImportFixture } from '../support/importFixture';

const fixture = useImportFixture();
const STALL_TIMEOUT_MS = 300;
let holder;
let waiter;

beforeEach(async () => {
  [holder, waiter] = await Promise.all([fixture.pool.connect(), fixture.pool.connect()]);
  await beginLockedTransaction(holder, noop);
  await holder.query("INSERT INTO accounts (account_no, name) VALUES ('A1', 'Lakeside')");
});

afterEach(() => [holder, waiter].forEach((client) => client.release(true)));

it.each([
  ['between statements', noop],
  [
    'inside a COPY',
    () => holder.query(copyFrom('COPY accounts (account_no, name) FROM STDIN')).on('error', noop).write('A2'),
  ],
])('rolls back an import that stalls %s, once another waits', async (_, stall) => {
  stall();
  const onWait = vi.fn();
  await beginLockedTransaction(waiter, onWait, STALL_TIMEOUT_MS);
  expect(onWait).toHaveBeenCalled();
  expect((await waiter.query('TABLE accounts')).rows).toEqual([]);
});

it('stops waiting for an import that is still working, and leaves it running', async () => {
  const blocker = await fixture.pool.connect();
  await blocker.query('SELECT pg_advisory_lock(1)');
  const statement = holder.query('SELECT pg_advisory_xact_lock(1)');
  await expect(beginLockedTransaction(waiter, noop, STALL_TIMEOUT_MS)).rejects.toMatchObject({
    code: 'import_busy',
  });
  blocker.release(true);
  await statement;
  await holder.query('COMMIT');
  expect(await fixture.selectRows('SELECT account_no FROM accounts')).toEqual([['A1']]);
});
