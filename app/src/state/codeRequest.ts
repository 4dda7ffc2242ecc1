import { hasCodeExpired, type RequestCodeRequest, requestCodeSchema } from '@coilside/domain';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

interface CodeRequestState {
  request: RequestCodeRequest | null;
  /** Epoch milliseconds. */
  sentAt: number;
}

const NO_REQUEST: CodeRequestState = { request: null, sentAt: 0 };

/** The sign-in that waits for its code. It is stored because a phone may close the app while its user reads email. */
export const useCodeRequestStore = createPersistedStore<CodeRequestState>({
  name: 'codeRequest',
  label: 'your email',
  version: 1,
  initialState: NO_REQUEST,
  fieldSchemas: { request: requestCodeSchema.nullable(), sentAt: z.number() },
  clearUserData: () => NO_REQUEST,
});

export function saveCodeRequest(request: RequestCodeRequest): void {
  useCodeRequestStore.setState({ request, sentAt: Date.now() });
}

export function clearCodeRequest(): void {
  useCodeRequestStore.setState(NO_REQUEST);
}

/** Returns null once the code has expired. */
export function getPendingCodeRequest(): RequestCodeRequest | null {
  const { request, sentAt } = useCodeRequestStore.getState();
  return request && !hasCodeExpired(request, sentAt) ? request : null;
}
