import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import type { RunningStandIn } from './smtpServer';

export interface WebhookReceiver extends RunningStandIn {
  /** The value for `WEBHOOK_SECRET`. */
  secret: string;
  /** The bodies of the accepted requests, oldest first. */
  payloads: unknown[];
  /** Runs before a request is accepted. Replace it to delay the response or return its body, or throw to answer 500. */
  onPayload(payload: unknown): unknown;
}

/** Starts a webhook endpoint on a free loopback port. It verifies signatures with the standard's own library. */
export async function startWebhookReceiver(): Promise<WebhookReceiver> {
  const secret = randomBytes(32).toString('hex');
  const verifier = new Webhook(secret, { format: 'raw' });
  const server = createServer(async (request, response) => {
    try {
      const payload = verifier.verify(await text(request), request.headers as Record<string, string>);
      const result = await receiver.onPayload(payload);
      receiver.payloads.push(payload);
      if (result !== undefined) response.write(JSON.stringify(result));
    } catch {
      response.statusCode = 500;
    }
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const receiver: WebhookReceiver = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    secret,
    payloads: [],
    onPayload: () => undefined,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return receiver;
}
