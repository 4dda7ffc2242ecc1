import type { ServerContext } from '../../context';

/** The part of the server's context that the command line can also provide. */
export interface AdminContext extends Pick<ServerContext, 'database'> {
  settings: Pick<ServerContext['settings'], 'FILES_DIRECTORY'>;
}
