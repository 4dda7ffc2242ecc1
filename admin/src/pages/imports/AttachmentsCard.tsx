import { formatCount } from '@coilside/domain';
import { ATTACHMENT_TYPES, type ImportJob, UPLOAD_RULES } from '@coilside/domain/admin';
import { FolderUp } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Card } from '../../components/Card';
import { FileButton } from '../../components/FileButton';
import { Notice } from '../../components/Notice';
import { api, getProblem } from '../../lib/api';
import { describeError } from '../../lib/describeError';
import { formatNumber } from '../../lib/format';
import { useUnsavedInput } from '../../lib/unsavedInput';
import { describeSizeProblem, formatAcceptedTypes } from '../../lib/uploadFile';
import { useAction } from '../../lib/useAction';
import { matchAttachments } from './matchAttachments';
import { ProgressBar } from './ProgressBar';

const LISTED_PATH_COUNT = 8;
const NO_MATCH_MESSAGE =
  'None of those files is in the list. Where several share a name, add the folder that holds them all.';

interface AttachmentsCardProps {
  job: ImportJob;
  isDisabled: boolean;
  onUploaded(): void;
}

/** Asks for the PDFs or images that the rows name, and uploads only those. */
export function AttachmentsCard({
  job: { id, kind, missingPaths },
  isDisabled,
  onUploaded,
}: AttachmentsCardProps): ReactElement {
  const rule = UPLOAD_RULES[ATTACHMENT_TYPES[kind] ?? 'document'];
  const [progress, setProgress] = useState({ label: 'Uploading', ratio: 0 });
  const [failures, setFailures] = useState<string[]>([]);

  /** Resolves to the reason why this file is refused, and rejects when no file can be uploaded. */
  async function uploadAttachment(path: string, file: File): Promise<string | undefined> {
    const sizeProblem = describeSizeProblem(file, rule);
    if (sizeProblem) return sizeProblem;
    try {
      await api.upload(`/admin/imports/${id}/attachments`, file, undefined, { params: { path } });
    } catch (error) {
      if (getProblem(error)?.code !== 'file_type_unsupported') throw error;
      return describeError(error);
    }
  }

  async function uploadFiles(files: File[]): Promise<void> {
    const attachments = matchAttachments(missingPaths, files);
    setFailures(attachments.length === 0 ? [NO_MATCH_MESSAGE] : []);
    for (const [index, { path, file }] of attachments.entries()) {
      setProgress({
        label: `Uploading ${index + 1} of ${attachments.length}`,
        ratio: index / attachments.length,
      });
      const reason = await uploadAttachment(path, file);
      if (reason) setFailures((current) => [...current, `${path}: ${reason}`]);
    }
  }

  const upload = useAction(uploadFiles, { onSuccess: onUploaded });
  useUnsavedInput(upload.isPending);
  const buttonProps = {
    accept: formatAcceptedTypes(rule),
    disabled: isDisabled || upload.isPending,
    onSelect: (...files: File[]) => upload.run(files),
  };
  return (
    <Card
      title={`${formatCount(missingPaths.length, 'file')} to add`}
      actions={
        <>
          <FileButton multiple {...buttonProps}>
            Add files
          </FileButton>
          <FileButton isDirectory icon={FolderUp} {...buttonProps}>
            Add a folder
          </FileButton>
        </>
      }
    >
      <div className="space-y-3">
        <p className="text-secondary">The rows name these files. A row whose file is missing is skipped.</p>
        <ul className="font-semibold wrap-anywhere text-heading">
          {missingPaths.slice(0, LISTED_PATH_COUNT).map((path) => (
            <li key={path}>{path}</li>
          ))}
          {missingPaths.length > LISTED_PATH_COUNT && (
            <li className="text-secondary">
              and {formatNumber(missingPaths.length - LISTED_PATH_COUNT)} more
            </li>
          )}
        </ul>
        {upload.isPending && <ProgressBar {...progress} />}
        {failures.length > 0 && (
          <Notice tone="danger">
            {failures.map((failure) => (
              <p key={failure}>{failure}</p>
            ))}
          </Notice>
        )}
      </div>
    </Card>
  );
}
