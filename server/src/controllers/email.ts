import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { DEFAULT_DISTRIBUTOR_NAME } from '@coilside/domain';
import { escape } from 'es-toolkit';
import type { ServerContext } from '../context';
import type { MailMessage } from '../integrations/mailer';
import { selectDistributor } from '../models/distributor';
import { trackServiceCall } from './serviceCalls';

const LOGO_CONTENT_ID = 'logo@coilside';

/** The logo is an attachment, since the server does not know its public URL. A missing file must not block sign-in. */
async function buildLogoParts(
  { settings, logger }: ServerContext,
  logoFileName: string,
  text: string,
): Promise<Partial<MailMessage>> {
  try {
    const content = await readFile(join(settings.FILES_DIRECTORY, logoFileName));
    return {
      attachments: [{ cid: LOGO_CONTENT_ID, filename: `logo${extname(logoFileName)}`, content }],
      html:
        `<p><img src="cid:${LOGO_CONTENT_ID}" alt="" height="48"></p>` +
        `<p style="font: 16px/1.5 sans-serif">${escape(text).replaceAll('\n', '<br>')}</p>`,
    };
  } catch (error) {
    logger.warn({ err: error }, 'The logo could not be read from FILES_DIRECTORY');
    return {};
  }
}

/** Sends `text`, which ends in a line break, below the distributor's logo and above its name, where those are set. */
export async function sendEmail(
  context: ServerContext,
  message: Pick<MailMessage, 'to' | 'subject' | 'text'>,
): Promise<void> {
  const distributor = await selectDistributor(context.database);
  const name = distributor.name ?? context.settings.DISTRIBUTOR_NAME;
  const text = name === DEFAULT_DISTRIBUTOR_NAME ? message.text : `${message.text}\n${name}\n`;
  const logoParts = distributor.logoFileName
    ? await buildLogoParts(context, distributor.logoFileName, text)
    : {};
  await trackServiceCall(context, 'mail', context.mailer.send({ ...message, text, ...logoParts }));
}
