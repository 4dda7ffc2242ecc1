import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { isEqual, noop } from 'es-toolkit';
import { AppState } from 'react-native';
import type { ApiError } from '../api/ApiError';
import { type ApiClient, createApiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { createQueryPersistence } from '../api/queryPersistence';
import type { NetworkStatus, Services } from '../services/Services';
import { useAppUpdateStore } from '../state/appUpdate';
import { adoptDeviceData } from '../state/createPerUserStore';
import { hydrateDeviceData } from '../state/deviceData';
import '../state/persistedStores';
import { selectUnsyncedPreferences, usePreferencesStore } from '../state/preferences';
import { getViewerScope, selectViewerScope, useSessionStore } from '../state/session';
import { createDocumentManager, type DocumentManager } from './documentManager';
import {
  createOfflineCatalogManager,
  type LookupRules,
  type OfflineCatalogManager,
} from './offlineCatalogManager';
import { createProfileManager, type ProfileManager } from './profileManager';
import { createSessionManager, type SessionManager } from './sessionManager';

/** The app's long-lived objects, which exist outside React. */
export interface Runtime {
  services: Services;
  api: ApiClient;
  queryClient: QueryClient;
  session: SessionManager;
  profile: ProfileManager;
  documents: DocumentManager;
  offlineCatalog: OfflineCatalogManager;
  stop(): void;
}

/** Loads device state, the session and the query cache, and connects them to the network and each other. */
export async function startRuntime(
  services: Services,
  loadLookupRules: () => Promise<LookupRules>,
): Promise<Runtime> {
  let networkStatus: NetworkStatus = 'online';
  const connection = {
    apiUrl: services.apiUrl,
    httpAdapter: services.httpAdapter,
    isDisconnected: () => networkStatus === 'disconnected',
    getViewerScope,
    onUpdateNeeded: () => useAppUpdateStore.setState({ isUpdateNeeded: true }),
  };
  const session = createSessionManager(services.tokenStorage, (token) =>
    createApiClient({ ...connection, getToken: () => token }),
  );
  const api = createApiClient({ ...connection, getToken: session.getToken, onProblem: handleProblem });
  const profile = createProfileManager(api, session);
  const documents = createDocumentManager(services);
  const offlineCatalog = createOfflineCatalogManager(services, api, loadLookupRules);
  const queryClient = createQueryClient();
  const persistence = createQueryPersistence(queryClient);

  async function handleProblem({ status, code }: ApiError): Promise<void> {
    if (status === 401) await session.expireSession();
    if (code === 'account_required' || code === 'staff_required') void profile.handleAccessLoss(code);
  }

  onlineManager.setEventListener((setOnline) =>
    services.network.subscribe((status) => {
      networkStatus = status;
      setOnline(status === 'online');
      if (status === 'online') void session.retryRevocation();
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });

  await hydrateDeviceData();
  documents.removeOrphans().catch(noop);
  const unsubscribeFromOtherTabs = session.subscribeToOtherTabs();
  await session.restore();
  await adoptDeviceData();
  await persistence.start(getViewerScope());

  const unsubscribeFromSession = useSessionStore.subscribe((state, previousState) => {
    const viewerScope = selectViewerScope(state);
    if (viewerScope !== selectViewerScope(previousState)) persistence.changeViewer(viewerScope);
  });
  const unsubscribeFromPreferences = usePreferencesStore.subscribe((state, previousState) => {
    const hasChanged = !isEqual(selectUnsyncedPreferences(state), selectUnsyncedPreferences(previousState));
    // After a failure the fields stay unsynced, and the next refresh sends them.
    if (hasChanged && state.unsyncedFields.length > 0) profile.refreshUser().catch(noop);
  });

  function stop(): void {
    unsubscribeFromOtherTabs();
    unsubscribeFromSession();
    unsubscribeFromPreferences();
    persistence.stop();
    queryClient.clear();
  }

  return { services, api, queryClient, session, profile, documents, offlineCatalog, stop };
}
