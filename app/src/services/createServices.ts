import { playAlert, prepareAlerts } from './alerts';
import { camera } from './camera/camera';
import { clipboard } from './clipboard';
import { startCrashReporter } from './crashReporting/crashReporter';
import { fileStorage } from './storage/fileStorage';
import { generateId } from './generateId';
import { haptics } from './haptics';
import { links } from './links/links';
import { location } from './location/location';
import { createNetworkMonitor } from './network/network';
import { printer } from './printer';
import { createPushChannel } from './push/createPushChannel';
import type { Services } from './Services';
import { sharing } from './sharing';
import { snapshotStorage } from './storage/snapshotStorage';
import { tokenStorage } from './storage/tokenStorage';

/** Creates the platform's real services. `apiUrl` ends in `/api`. */
export function createServices({ apiUrl, sentryDsn }: { apiUrl: string; sentryDsn?: string }): Services {
  const network = createNetworkMonitor(apiUrl);
  return {
    apiUrl,
    httpAdapter: 'xhr',
    tokenStorage,
    network,
    pushChannel: createPushChannel(network),
    prepareAlerts,
    playAlert,
    location,
    camera,
    links,
    clipboard,
    sharing,
    printer,
    fileStorage,
    snapshotStorage,
    crashReporter: startCrashReporter(sentryDsn),
    haptics,
    generateId,
  };
}
