import type { ServiceName } from '@coilside/domain/admin';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { upsertServiceCall } from '../models/serviceCalls';

const MAX_ERROR_LENGTH = 300;

function describeFailure(error: unknown): string {
  if (error instanceof z.ZodError || error instanceof SyntaxError)
    return 'The response is not in the documented format';
  const { message = String(error), cause } = error as Error;
  // fetch reports every network error as "fetch failed", with the reason in `cause`.
  const description = [message, (cause as NodeJS.ErrnoException | undefined)?.code]
    .filter(Boolean)
    .join(': ');
  // A mail server's refusal quotes the recipient, who may later delete their data.
  return description
    .slice(0, MAX_ERROR_LENGTH)
    .replace(/[^\s<>]+@[^\s<>]*/g, '…')
    .replace(/\p{Control}+/gu, ' ');
}

/** Passes on the result of `call`, and records for the admin's Settings page whether it failed. */
export async function trackServiceCall<Result>(
  { database, clock, logger }: ServerContext,
  name: ServiceName,
  call: Promise<Result>,
): Promise<Result> {
  let failure: string | null = null;
  try {
    return await call;
  } catch (error) {
    failure = describeFailure(error);
    throw error;
  } finally {
    await upsertServiceCall(database, name, clock.getTime(), failure).catch((error: unknown) =>
      logger.warn({ err: error }, `The latest call to ${name} could not be recorded`),
    );
  }
}
