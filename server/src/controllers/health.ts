import type { ServerContext } from '../context';
import { pingDatabase } from '../models/health';

export async function checkHealth({ database }: ServerContext): Promise<{ status: 'ok' }> {
  await pingDatabase(database);
  return { status: 'ok' };
}
