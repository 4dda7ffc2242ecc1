import type { Logger } from 'pino';
import type { ServerSettings } from './config/settings';
import type { Database, RequestKind } from './database/connection';
import type { Clock } from './integrations/clock';
import type { LookupLimiter } from './integrations/lookupLimiter';
import type { Mailer } from './integrations/mailer';
import type { NotificationListener } from './integrations/notificationListener';
import type { TextRecognizer } from './integrations/ocr/textRecognizer';
import type { PushChannel } from './integrations/pushChannel';
import type { RequestLimiter } from './integrations/requestLimiter';
import type { WarrantySource } from './integrations/warrantySource';

/** The services that an entry point hands in, and that a dev entry or a test may replace. */
export interface ExternalServices {
  mailer: Mailer;
  warrantySource: WarrantySource;
  pushChannel: PushChannel;
  textRecognizer: TextRecognizer;
  clock: Clock;
  logger: Logger;
}

/** The first argument of every controller. */
export interface ServerContext extends ExternalServices {
  settings: ServerSettings;
  /** In a request, the one of `databases` that serves its kind. Elsewhere, the one for writes. */
  database: Database;
  databases: Record<RequestKind, Database>;
  notificationListener: NotificationListener;
  requestLimiter: RequestLimiter;
  lookupLimiter: LookupLimiter;
}
