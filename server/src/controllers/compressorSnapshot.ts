import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { type CompressorSnapshot, packSnapshot } from '@coilside/domain/lookup';
import { CompressedJson } from '../CompressedJson';
import type { ServerContext } from '../context';
import { cacheByCatalogVersion } from '../models/catalogCache';
import { selectCatalogRecords } from '../models/compressorSnapshot';

const loadSnapshot = cacheByCatalogVersion(async (database) => {
  const content = packSnapshot(
    await database.transaction().setIsolationLevel('repeatable read').execute(selectCatalogRecords),
  );
  // The version follows the content, so an import that changes only prices makes no device download again.
  const snapshot: CompressorSnapshot = { version: hash('sha1', JSON.stringify(content)), ...content };
  return new CompressedJson(`"${snapshot.version}"`, await promisify(gzip)(JSON.stringify(snapshot)));
});

export function getCompressorSnapshot({ database }: ServerContext): Promise<CompressedJson> {
  return loadSnapshot(database);
}
