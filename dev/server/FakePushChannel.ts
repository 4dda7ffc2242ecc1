import type { PushChannel, PushOptions } from '@coilside/server/src/integrations/pushChannel';

export type RecordedPush = { userId: string; title: string; body: string } & Omit<PushOptions, 'transaction'>;

/** Records sends in memory. While `failure` is set, `send` rejects with it. */
export class FakePushChannel implements PushChannel {
  readonly sends: RecordedPush[] = [];
  failure: Error | null = null;

  async send(
    userId: string | readonly string[],
    title: string,
    body: string,
    { transaction, ...options }: PushOptions,
  ): Promise<void> {
    if (this.failure) throw this.failure;
    for (const recipientId of [userId].flat())
      this.sends.push({ userId: recipientId, title, body, ...options });
  }
}
