import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { buildWarrantyRecords, FAILING_SERIAL } from '../sampleData/warrantyRecords';
import type { RunningStandIn } from './smtpServer';

/** Starts a warranty provider on a free loopback port, with the sample records as of `now`. */
export async function startWarrantyServer(apiKey: string, now: Date): Promise<RunningStandIn> {
  const records = buildWarrantyRecords(now);
  const server = express()
    .get('/warranty', ({ headers, query }, response) => {
      const record = records.find(({ serial }) => serial === query.serial);
      if (headers.authorization !== `Bearer ${apiKey}`) response.sendStatus(401);
      else if (query.serial === FAILING_SERIAL) response.sendStatus(500);
      else if (record) response.json(record);
      else response.sendStatus(404);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/warranty`,
    async stop() {
      await once(server.close(), 'close');
    },
  };
}
