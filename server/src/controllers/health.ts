import { ApiError } from '../ApiError';
import type { ServerContext } from '../context';
import { pingDatabase } from '../models/health';

export async function checkHealth({ database, logger }: ServerContext): Promise<{ status: 'ok' }> {
  try {
    await pingDatabase(database);
    return { status: 'ok' };
  } catch (error) {
    logger.error({ err: error }, 'The health check failed');
    throw new ApiError(503, 'database_unavailable', 'The database did not answer');
  }
}
