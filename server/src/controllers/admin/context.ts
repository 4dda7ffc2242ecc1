import type pg from 'pg';
import type { ServerContext } from '../../context';

/** The part of the server's context that the command line can also provide. */
export interface AdminContext extends Pick<ServerContext, 'database'> {
  settings: Pick<ServerContext['settings'], 'FILES_DIRECTORY'>;
  /** Whom the audit log names: the manager's email, or null for the command line. */
  actor: string | null;
}

/** The context of a process that serves no requests: the command line, or the worker of an uploaded import. */
export interface CommandContext extends AdminContext {
  /** It has no statement timeout. */
  pool: pg.Pool;
}

/** The context of a request to an admin route. */
export type ManagerContext = ServerContext & { actor: string };
