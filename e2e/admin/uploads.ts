import { expect } from '../support';
import type { TestBackend, TestUser } from '../support/backend';

/** The import worker starts from TypeScript source here, which takes seconds. */
export const IMPORT_WAIT = { timeout: 90_000 };

const STOCK_CSV = `part_no,store_code,on_hand,bin,AVG_COST,VENDOR
CAP-455R,IRV,18,D-17,4.10,Acme
MTR-141075,IRV,3,F-09,88.00,Acme
DRI-083S,IRV,27,C-11,6.25,Acme
CAP-355O,IRV,4,D-18,3.90,Acme
APG031KAA,IRV,N/A,A-04,610.00,Acme
`;

/** Uploads a stock file with two invalid rows, and returns its import once the dry run is over. */
export async function createCheckedImport(backend: TestBackend, manager: TestUser) {
  const query = new URLSearchParams({
    kind: 'inventory',
    fileName: 'irving-stock.csv',
    partial: 'true',
    asOf: backend.clock.getTime().toISOString(),
  });
  const response = await fetch(`http://127.0.0.1:${backend.port}/api/admin/imports?${query}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${manager.token}` },
    body: STOCK_CSV,
  });
  const job = await response.json();
  await expect
    .poll(() => manager.api.get(`/admin/imports/${job.id}`), IMPORT_WAIT)
    .toMatchObject({ state: 'checked' });
  return job;
}
