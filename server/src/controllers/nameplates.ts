import type { NameplateReading } from '@coilside/domain';
import { extractNameplate } from '@coilside/domain/nameplate';
import { ApiError } from '../ApiError';
import type { ServerContext } from '../context';
import { RecognizerBusyError } from '../integrations/ocr/textRecognizer';
import { assertPhoto } from '../integrations/photoFile';
import { selectSimilarModels } from '../models/nameplateModels';
import type { Viewer } from './viewer';

const BUSY_RETRY_SECONDS = 10;

/** Neither the photo nor its text is stored or logged. */
export async function readNameplate(
  { databases, requestLimiter, textRecognizer, logger }: ServerContext,
  { user }: Viewer,
  file: Buffer,
): Promise<NameplateReading> {
  await assertPhoto(file);
  const countedRequest = await requestLimiter.countRequest({ nameplate_reads_per_user: user.id });
  const text = await textRecognizer.recognizeText(file, user.id).catch(async (error: unknown) => {
    if (error instanceof RecognizerBusyError) {
      await countedRequest.refund();
      throw new ApiError(503, 'reader_busy', error.message, { retryAfterSeconds: BUSY_RETRY_SECONDS });
    }
    logger.error({ err: error }, 'TextRecognizer.recognizeText failed');
    throw new ApiError(503, 'reader_failed', 'The OCR worker exited or timed out');
  });
  // The request is a POST, but its queries must not take the connections that orders use.
  return extractNameplate(text, (keys) => selectSimilarModels(databases.signedInRead, keys));
}
