import type { NotificationTarget, UserNotification } from '@coilside/domain';
import type { ApiClient } from '../../api/client';

/** `denied` changes only in the system's or browser's settings. */
export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface PushMessage extends UserNotification {
  /** True when the system shows the message over the app, which then needs no toast for it. */
  hasSystemBanner: boolean;
}

/** `notificationId` is absent for a remote push whose relay left it out. */
export type OpenHandler = (target: NotificationTarget | null, notificationId?: string) => void;

export interface PushSession {
  userId: string;
  api: ApiClient;
}

/** The receiving end of the server's `PushChannel.send`. Each `on…` function returns its unsubscribe function. */
export interface PushChannel {
  /** Never prompts. */
  getPermission(): Promise<PushPermission>;
  /** Requests the permission. Resolves to the device token, or null without the permission or a push service. */
  register(): Promise<string | null>;
  /** Receives the messages of `session`, with or without the permission, until the returned function is called. */
  connect(session: PushSession): () => void;
  onReceive(handler: (message: PushMessage) => void): () => void;
  /** Reports each tap on a system notification, including the one that launched the app. */
  onOpen(handler: OpenHandler): () => void;
}

/** The platform's notification center. */
export interface SystemNotifier extends Pick<PushChannel, 'getPermission' | 'register' | 'onOpen'> {
  /** Requires the permission. Resolves to the value of `PushMessage.hasSystemBanner`. */
  presentNotification(notification: UserNotification): Promise<boolean>;
}

/** Selects the one instance of the app on this device that holds a long poll open. */
export interface LeaderElection {
  isLeader(): boolean;
  claimLeadership(): void;
  /** Makes the other instances poll now. */
  notifyFollowers(): void;
  stop(): void;
}
