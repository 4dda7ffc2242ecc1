import {
  describeOversizedFile,
  type StoredFile,
  storedFileSchema,
  type StoredFileType,
  UPLOAD_RULES,
  type UploadRule,
} from '@coilside/domain/admin';
import { api } from './api';
import { InputError } from './describeError';

/** The value of a file input's `accept` attribute. */
export function formatAcceptedTypes({ extensions }: UploadRule): string {
  return extensions.map((extension) => `.${extension}`).join();
}

/** Refuses a file before its upload starts. The server checks the content, whatever the file is named. */
export function describeSizeProblem(file: File, { maxBytes }: UploadRule): string | undefined {
  if (file.size === 0) return 'The file is empty.';
  return file.size > maxBytes ? describeOversizedFile(maxBytes) : undefined;
}

export async function uploadFile(type: StoredFileType, file: File): Promise<StoredFile> {
  const problem = describeSizeProblem(file, UPLOAD_RULES[type]);
  if (problem) throw new InputError(problem);
  return api.upload('/admin/files', file, storedFileSchema, { params: { type } });
}
