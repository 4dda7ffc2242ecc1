import { withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import { isLoopbackHost } from './isLoopbackHost';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Images that `html` refers to as `cid:` URLs. */
  attachments?: { cid: string; filename: string; content: Buffer }[];
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

/** Shorter than the app's 10 s request timeout, so that the user learns that mail is the cause. */
const DEFAULT_TIMEOUT_MS = 8000;

/**
 * Adds nodemailer's `requireTLS` option to a URL whose credentials would cross a network. Without it, a server that
 * offers no STARTTLS receives them unencrypted.
 */
export function addTlsRequirement(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (!(url.username || url.password) || isLoopbackHost(url.hostname)) return smtpUrl;
  url.searchParams.set('requireTLS', 'true');
  return url.href;
}

export function createSmtpMailer(smtpUrl: string, from: string, timeoutMs = DEFAULT_TIMEOUT_MS): Mailer {
  const transport = createTransport({
    url: addTlsRequirement(smtpUrl),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(message) {
      // nodemailer's timeouts apply to each step, so a slow server could use several of them in a row.
      await withTimeout(() => transport.sendMail({ from, ...message }), timeoutMs);
    },
  };
}
