import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import { KEEP_ALIVE_CONFIG } from '../database/connection';
import { NOTIFICATION_CHANNEL } from '../models/notifications';

export interface NotificationListener {
  /**
   * Calls `handler` with `notification` when any server process stores one for `userId`, and after a reconnect,
   * since one may have been missed. Calls it with `close` at shutdown. Returns the function that unsubscribes.
   */
  subscribe(userId: string, handler: (reason: 'notification' | 'close') => void): () => void;
  getSubscriberCount(): number;
  close(): Promise<void>;
}

const RECONNECT_DELAY_MS = 500;
const ALL_USERS_EVENT = 'all';

/** Listens on a connection of its own, and reconnects when that is lost. */
export function createNotificationListener(databaseUrl: string, logger: Logger): NotificationListener {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function connectClient(): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      ...KEEP_ALIVE_CONFIG,
      connectionTimeoutMillis: 5000,
    });
    client.on('error', (error) => logger.warn({ err: error }, 'The LISTEN connection failed'));
    client.on('notification', ({ payload: userId = '' }) => emitter.emit(userId, 'notification'));
    client.once('end', () => {
      if (!isClosed) reconnectTimer = setTimeout(() => (connecting = connectClient()), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
      emitter.emit(ALL_USERS_EVENT, 'notification');
    } catch (error) {
      logger.warn({ err: error }, 'The LISTEN connection could not be opened');
      await client.end();
    }
  }
  let connecting = connectClient();

  return {
    subscribe(userId, handler) {
      emitter.on(userId, handler).on(ALL_USERS_EVENT, handler);
      if (isClosed) handler('close');
      return () => emitter.off(userId, handler).off(ALL_USERS_EVENT, handler);
    },
    getSubscriberCount: () => emitter.listenerCount(ALL_USERS_EVENT),
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      emitter.emit(ALL_USERS_EVENT, 'close');
      await connecting;
      await client.end();
    },
  };
}
