import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** Set on a sign-in email. */
  code?: string;
}

export interface RunningStandIn {
  url: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It passes each message to `onMail` and relays nothing. */
export async function startSmtpServer(
  onMail: (mail: ReceivedMail) => void,
  options?: SMTPServerOptions,
): Promise<RunningStandIn> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => {
          const code = subject.includes('sign-in code') ? /(?<=code is )[\d ]+/.exec(text)?.[0] : undefined;
          for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text, code });
        })
        .then(() => callback(), callback);
    },
    ...options,
  });
  smtpServer.on('error', (error) => console.error(`The SMTP stand-in failed: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
