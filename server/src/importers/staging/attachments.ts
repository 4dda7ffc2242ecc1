import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, realpath, rename, rm, stat } from 'node:fs/promises';
import { basename, isAbsolute, join, posix, relative, resolve, sep, win32 } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ImportProgress } from '@coilside/domain/admin';
import { chunk } from 'es-toolkit';
import { fileTypeFromFile } from 'file-type';
import { CellError, formatMegabytes, ImportError, type ImportProblem } from '../errors';
import type { ImportRun } from '../types';
import { rejectLines } from './invalidRows';

/** The files that the paths in one column may name. */
export interface AttachmentRule {
  column: string;
  field: string;
  /** The allowed types, by the extension that file-type reports. */
  extensions: string[];
  maxBytes: number;
}

interface Attachment {
  realPath: string;
  fileName: string;
  sizeKb: number;
}

const MAX_PATH_LENGTH = 500;
/** A small file takes a dozen system calls and a flush, whose waits overlap across files. */
const CONCURRENT_FILE_COUNT = 16;
const OUTSIDE_DIRECTORY_MESSAGE =
  'must be a relative path that stays inside the directory of the attachments';

export function parseRelativePath(text: string): string {
  const path = posix.normalize(text.replaceAll('\\', '/'));
  if (win32.isAbsolute(path) || /^(\.\.(\/|$)|[a-z]+:\/)/i.test(path))
    throw new CellError(OUTSIDE_DIRECTORY_MESSAGE);
  if (path.length > MAX_PATH_LENGTH)
    throw new CellError(`exceeds the limit of ${MAX_PATH_LENGTH} characters`);
  return path;
}

export async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

async function inspectFile(
  directory: string | undefined,
  path: string,
  rule: AttachmentRule,
): Promise<Attachment> {
  const realPath = directory && (await realpath(resolve(directory, path)).catch(() => undefined));
  if (!realPath) throw new CellError('does not exist among the attachments', 'attachment_not_found');
  const relativePath = relative(await realpath(directory), realPath);
  if (relativePath.split(sep)[0] === '..' || isAbsolute(relativePath))
    throw new CellError(OUTSIDE_DIRECTORY_MESSAGE);
  const file = await stat(realPath);
  if (!file.isFile()) throw new CellError('is not a regular file');
  if (file.size > rule.maxBytes)
    throw new CellError(`exceeds the limit of ${formatMegabytes(rule.maxBytes)}`);
  const { ext: extension = 'unknown' } = (await fileTypeFromFile(realPath)) ?? {};
  if (!rule.extensions.includes(extension)) {
    throw new CellError(`must be of type ${rule.extensions.join(', ')}, but its content is ${extension}`);
  }
  return {
    realPath,
    fileName: `${await hashFile(realPath)}.${extension}`,
    sizeKb: Math.ceil(file.size / 1024),
  };
}

async function processFiles<File>(
  { client, options }: ImportRun,
  stage: ImportProgress['stage'],
  files: File[],
  processFile: (file: File) => Promise<void>,
): Promise<void> {
  let count = 0;
  for (const batch of chunk(files, CONCURRENT_FILE_COUNT)) {
    await Promise.all(batch.map(processFile));
    count += batch.length;
    options.onProgress?.({ stage, count });
    // A heartbeat: `beginLockedTransaction` disconnects a lock holder that sends no statement.
    await client.query('SELECT');
  }
}

/** Checks the file that each staged row names, and describes the valid ones in the table `attachments`. */
export async function inspectAttachments(run: ImportRun, rule: AttachmentRule): Promise<void> {
  const { client, options } = run;
  const { rows } = await client.query<{ line: number; path: string }>(
    `SELECT line, ${rule.field} AS path FROM staged_rows WHERE ${rule.field} IS NOT NULL`,
  );
  const attachments: (Attachment & { line: number })[] = [];
  const problems: ImportProblem[] = [];
  async function inspectRow({ line, path }: (typeof rows)[number]): Promise<void> {
    const storedPath = options.getAttachmentName?.(path) ?? path;
    try {
      attachments.push({ line, ...(await inspectFile(options.attachmentDirectory, storedPath, rule)) });
    } catch (error) {
      const code = error instanceof CellError ? error.code : undefined;
      if (code === 'attachment_not_found') options.onMissingAttachment?.(path);
      problems.push({ line, column: rule.column, value: path, message: (error as Error).message, code });
    }
  }
  await processFiles(run, 'checking_files', rows, inspectRow);
  await client.query(
    `CREATE TEMP TABLE attachments (line, real_path, file_name, size_kb) ON COMMIT DROP AS
    SELECT * FROM json_to_recordset($1) AS attachment (line integer, "realPath" text, "fileName" text, "sizeKb" integer)`,
    [JSON.stringify(attachments)],
  );
  await rejectLines(client, problems);
}

/** Copies a file into `filesDirectory`, where it appears whole or not at all. `fileName` starts with its SHA-256. */
export async function storeFile(
  { realPath, fileName }: Omit<Attachment, 'sizeKb'>,
  filesDirectory: string,
): Promise<void> {
  const targetPath = join(filesDirectory, fileName);
  if (existsSync(targetPath)) return;
  await mkdir(filesDirectory, { recursive: true });
  const temporaryPath = join(filesDirectory, `.${randomUUID()}.tmp`);
  try {
    await pipeline(createReadStream(realPath), createWriteStream(temporaryPath, { flush: true }));
    if (!fileName.startsWith(await hashFile(temporaryPath))) {
      throw new ImportError(
        'attachment_changed',
        `${basename(realPath)} changed during the import. Run the import again.`,
      );
    }
    await rename(temporaryPath, targetPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Copies the files of the staged rows into `filesDirectory`. */
export async function copyAttachments(run: ImportRun): Promise<void> {
  const { client, options } = run;
  if (options.dryRun) return;
  const { rows } = await client.query<Omit<Attachment, 'sizeKb'>>(
    'SELECT real_path AS "realPath", file_name AS "fileName" FROM attachments JOIN staged_rows USING (line)',
  );
  await processFiles(run, 'copying_files', rows, (file) => storeFile(file, options.filesDirectory));
}
