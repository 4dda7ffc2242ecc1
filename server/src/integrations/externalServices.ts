import { pino } from 'pino';
import type { ServerSettings } from '../config/settings';
import type { ExternalServices } from '../context';
import { SYSTEM_CLOCK } from './clock';
import { createSmtpMailer } from './mailer';
import { createTextRecognizer } from './ocr/textRecognizer';
import { createDatabasePushChannel } from './pushChannel';
import { createHttpWarrantySource } from './warrantySource';

/** Creates the production implementation of each service. */
export function createExternalServices(settings: ServerSettings, clock = SYSTEM_CLOCK): ExternalServices {
  return {
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    warrantySource: createHttpWarrantySource(settings.WARRANTY_API_URL, settings.WARRANTY_API_KEY),
    pushChannel: createDatabasePushChannel({ hasWebhook: settings.PUSH_WEBHOOK_URL !== undefined, clock }),
    textRecognizer: createTextRecognizer(),
    clock,
    // pg attaches the whole client, connection parameters included, to an idle connection's error.
    logger: pino({ level: settings.LOG_LEVEL, redact: { paths: ['err.client'], remove: true } }),
  };
}
