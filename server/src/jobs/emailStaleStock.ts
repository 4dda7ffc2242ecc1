import { lacksFullCount, type StockAge } from '@coilside/domain/admin';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { ServerContext } from '../context';
import { listStockAges } from '../controllers/admin/overview';
import { sendEmail } from '../controllers/email';
import { selectManagers } from '../models/managers';
import {
  claimStaleStockEmail,
  deleteStaleStockEmailsExcept,
  releaseStaleStockEmail,
} from '../models/staleStockEmails';

function listCodes(stores: StockAge[]): string[] {
  return stores.map(({ storeCode }) => storeCode);
}

function buildMessage(stores: StockAge[], now: Date): { subject: string; text: string } {
  const storeLines = stores.map(
    ({ storeName, storeCode, countedAt }) =>
      `${storeName} (${storeCode}) was last counted ${differenceInHours(now, countedAt ?? now)} hours ago.\n`,
  );
  return {
    subject: `Stock is stale at ${stores.length > 1 ? `${stores.length} stores` : stores[0]?.storeName}`,
    text:
      `${storeLines.join('')}\nTechnicians still order against the old counts. Check the scheduled export, or upload ` +
      'a full stock file under Imports in the Coilside admin.\n\nYou get one email each time a store goes stale.\n',
  };
}

/** Emails each manager once about a stale store. A failed email is sent by the next run, to that manager only. */
export async function emailStaleStock(context: ServerContext): Promise<void> {
  const { database, clock, logger } = context;
  const now = clock.getTime();
  const staleStores = (await listStockAges(context)).items.filter(({ isStale }) => isStale);
  await deleteStaleStockEmailsExcept(database, listCodes(staleStores));
  // `lacksFullCount` waits longer than `isStale`, so a nightly file that is a few minutes late sends no email.
  const lateStores = staleStores.filter(({ countedAt }) => lacksFullCount(countedAt, now));
  if (lateStores.length === 0) return;
  for (const { email } of await selectManagers(database)) {
    // A transaction around the send would hold one of the orders' connections for as long as the SMTP server takes.
    const claimedCodes = await claimStaleStockEmail(database, email, listCodes(lateStores));
    const stores = lateStores.filter(({ storeCode }) => claimedCodes.includes(storeCode));
    if (stores.length === 0) continue;
    await sendEmail(context, { to: email, ...buildMessage(stores, now) }).catch((error: unknown) => {
      logger.warn({ err: error }, 'The stale stock email could not be sent');
      return releaseStaleStockEmail(database, email, claimedCodes);
    });
  }
}
