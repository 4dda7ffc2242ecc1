import type { Distributor } from '@coilside/domain';
import type { ServerContext } from '../context';
import { selectDistributor } from '../models/distributor';
import { FILES_PATH } from '../models/files';

export async function getDistributor({ database, settings }: ServerContext): Promise<Distributor> {
  const { name, logoFileName, ...links } = await selectDistributor(database);
  return {
    name: name ?? settings.DISTRIBUTOR_NAME,
    logoUrl: logoFileName && `${FILES_PATH}/${logoFileName}`,
    ...links,
  };
}
