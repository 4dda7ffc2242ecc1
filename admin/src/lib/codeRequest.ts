import { hasCodeExpired, type RequestCodeRequest } from '@coilside/domain';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface CodeRequestState {
  request: RequestCodeRequest | null;
  /** Epoch milliseconds. */
  sentAt: number;
}

const NO_REQUEST: CodeRequestState = { request: null, sentAt: 0 };

/** The sign-in that waits for its code. It survives a reload, but not its tab, because computers are shared. */
const codeRequestStore = createStore<CodeRequestState>()(
  persist(() => NO_REQUEST, {
    name: 'coilside-admin.codeRequest',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export function saveCodeRequest(request: RequestCodeRequest): void {
  codeRequestStore.setState({ request, sentAt: Date.now() });
}

export function clearCodeRequest(): void {
  codeRequestStore.setState(NO_REQUEST);
}

/** Returns null once the code has expired. */
export function getPendingCodeRequest(): RequestCodeRequest | null {
  const { request, sentAt } = codeRequestStore.getState();
  return request && !hasCodeExpired(request, sentAt) ? request : null;
}
