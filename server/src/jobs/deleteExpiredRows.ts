import { subDays } from 'date-fns/subDays';
import type { ServerContext } from '../context';
import { deleteExpiredLookupCounts } from '../controllers/lookups/reports';
import { SESSION_IDLE_DAYS } from '../controllers/sessions';
import { MAX_MARGIN_MINUTES } from '../importers/kinds/inventory/countTime';
import { deleteExpiredPhotos } from '../models/counterQuestions';
import { deleteNotificationsBefore } from '../models/notifications';
import { deleteExpiredRateLimits } from '../models/rateLimits';
import { deleteRecountedReservations } from '../models/reservations';
import { deleteSessionsIdleSince } from '../models/sessions';
import { deleteExpiredSignInCodes } from '../models/signInCodes';

const NOTIFICATION_RETENTION_DAYS = 180;

export async function deleteExpiredRows(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  const now = clock.getTime();
  await deleteExpiredSignInCodes(database, now);
  await deleteExpiredRateLimits(database, now);
  await deleteSessionsIdleSince(database, subDays(now, SESSION_IDLE_DAYS));
  await deleteNotificationsBefore(database, subDays(now, NOTIFICATION_RETENTION_DAYS));
  await deleteExpiredPhotos(database, now);
  await deleteRecountedReservations(database, MAX_MARGIN_MINUTES);
  await deleteExpiredLookupCounts(context);
}
