import type {
  PushChannel,
  PushMessage,
  PushPermission,
  PushSession,
} from '@coilside/app/src/services/push/PushChannel';
import type { NotificationTarget } from '@coilside/domain';

/** Records sends in memory, and passes those for the connected user to the `onReceive` handlers. */
export class FakePushChannel implements PushChannel {
  readonly sends: { userId: string; title: string; body: string }[] = [];
  permission: PushPermission = 'undetermined';
  connectedUserId: string | null = null;
  private readonly receiveHandlers = new Set<(message: PushMessage) => void>();
  private readonly openHandlers = new Set<(target: NotificationTarget | null) => void>();

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  /** Grants the permission unless `permission` is `denied`. */
  async register(): Promise<string | null> {
    if (this.permission === 'denied') return null;
    this.permission = 'granted';
    return 'fake-device-token';
  }

  connect({ userId }: PushSession): () => void {
    this.connectedUserId = userId;
    return () => void (this.connectedUserId = null);
  }

  onReceive(handler: (message: PushMessage) => void): () => void {
    this.receiveHandlers.add(handler);
    return () => void this.receiveHandlers.delete(handler);
  }

  onOpen(handler: (target: NotificationTarget | null) => void): () => void {
    this.openHandlers.add(handler);
    return () => void this.openHandlers.delete(handler);
  }

  send(userId: string, title: string, body: string, target: NotificationTarget | null = null): void {
    const id = String(this.sends.push({ userId, title, body }));
    if (userId !== this.connectedUserId) return;
    const createdAt = new Date().toISOString();
    const hasSystemBanner = this.permission === 'granted';
    const message = { id, title, body, target, createdAt, hasSystemBanner, read: false };
    this.receiveHandlers.forEach((handler) => handler(message));
  }

  simulateTap(target: NotificationTarget | null): void {
    this.openHandlers.forEach((handler) => handler(target));
  }
}
