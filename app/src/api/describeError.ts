import { ApiError } from './ApiError';

export interface ErrorDescription {
  title: string;
  message: string;
}

export const OFFLINE_TITLE = "You're offline";
export const NOT_FOUND_DESCRIPTION: ErrorDescription = {
  title: "We can't find that",
  message: 'It may have been removed, or the link is wrong.',
};

const DESCRIPTIONS_BY_CODE: Record<string, ErrorDescription> = {
  warranty_unavailable: {
    title: 'The warranty service is not responding',
    message: 'This says nothing about the coverage. Try again in a moment.',
  },
  mail_unavailable: {
    title: "We couldn't send the email",
    message: 'Our mail service is not responding. Try again in a few minutes.',
  },
  unauthenticated: {
    title: 'You were signed out',
    message: "Nothing was changed. Try again once you're signed in.",
  },
  account_required: { title: 'Account needed', message: 'Add your customer account, then try again.' },
  staff_required: { title: 'For store staff', message: 'Sign in with a staff email to do this.' },
  not_found: NOT_FOUND_DESCRIPTION,
};

function formatRetryDelay(retryAfterSeconds: unknown): string {
  const minuteCount = typeof retryAfterSeconds === 'number' ? Math.ceil(retryAfterSeconds / 60) : 1;
  if (minuteCount > 90) return `${Math.ceil(minuteCount / 60)} hours`;
  return minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
}

/** Returns the text that users see for `error`. A screen handles its own problem codes first. */
export function describeError(error: unknown): ErrorDescription {
  const apiError = error instanceof ApiError ? error : undefined;
  if (apiError?.needsUpdate) {
    return { title: 'Update the app', message: 'This needs a newer version of Coilside.' };
  }
  if (apiError?.kind === 'server') {
    return { title: OFFLINE_TITLE, message: "The store's system isn't responding. Try again in a moment." };
  }
  if (apiError?.isUnreachable) {
    return { title: OFFLINE_TITLE, message: "We can't reach the store. Check your signal and try again." };
  }
  if (apiError?.status === 429) {
    const delay = formatRetryDelay(apiError.problem?.retryAfterSeconds);
    return { title: 'Too many tries', message: `Try again in ${delay}.` };
  }
  return (
    DESCRIPTIONS_BY_CODE[apiError?.code ?? ''] ?? {
      title: "That didn't work",
      message: 'Try again. If it keeps happening, call the store.',
    }
  );
}
