import { noop } from 'es-toolkit';
import { api } from './api';
import { clearCodeRequest } from './codeRequest';
import { queryClient } from './queries';
import { useSession } from './session';

/** The browser forgets the token even when the server cannot be reached. */
export function signOut(): void {
  const { token } = useSession.getState();
  if (token) api.revokeToken(token).catch(noop);
  useSession.setState({ manager: null, token: null });
  clearCodeRequest();
  queryClient.removeQueries();
}
