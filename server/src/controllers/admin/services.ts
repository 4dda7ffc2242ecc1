import type { List } from '@coilside/domain';
import type { ServiceName, ServiceStatus } from '@coilside/domain/admin';
import { sumBy } from 'es-toolkit';
import { ApiError } from '../../ApiError';
import type { WebhookSettingName } from '../../config/settings';
import type { DeliveryJobName } from '../../models/jobs';
import { countRetriedJobs, selectServiceCalls } from '../../models/serviceCalls';
import { sendEmail } from '../email';
import type { ManagerContext } from './context';

interface Service {
  name: ServiceName;
  settingName: 'SMTP_URL' | 'WARRANTY_API_URL' | WebhookSettingName;
  jobNames: DeliveryJobName[];
}

const SERVICES: Service[] = [
  { name: 'mail', settingName: 'SMTP_URL', jobNames: ['email_notification'] },
  { name: 'warranty', settingName: 'WARRANTY_API_URL', jobNames: [] },
  {
    name: 'push_webhook',
    settingName: 'PUSH_WEBHOOK_URL',
    jobNames: ['post_notification_webhook', 'post_promotion_webhook'],
  },
  { name: 'order_webhook', settingName: 'ORDER_WEBHOOK_URL', jobNames: ['post_order_webhook'] },
];

/** Of each URL it reveals only the host, since the rest may hold a password or a token. */
export async function listServiceStatuses({
  database,
  settings,
}: ManagerContext): Promise<List<ServiceStatus>> {
  const calls = await selectServiceCalls(database);
  const retryCounts = await countRetriedJobs(database);
  return {
    items: SERVICES.map(({ name, settingName, jobNames }) => {
      const url = settings[settingName];
      const { calledAt = null, error = null } = (url && calls.find((call) => call.name === name)) || {};
      const retryCount = sumBy(jobNames, (jobName) => retryCounts.get(jobName) ?? 0);
      return { name, host: url ? new URL(url).host : null, calledAt, error, retryCount };
    }),
  };
}

export async function sendTestEmail(context: ManagerContext): Promise<void> {
  const message = {
    to: context.actor,
    subject: 'Test email',
    text: 'Mail from the Coilside server reaches you.\n',
  };
  await sendEmail(context, message).catch((error: unknown) => {
    context.logger.error({ err: error }, 'The test email could not be sent');
    throw new ApiError(502, 'mail_unavailable', 'The SMTP server did not accept the test email');
  });
}
