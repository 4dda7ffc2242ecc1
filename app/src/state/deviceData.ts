/** The lifecycle of one kind of data on the device. `createPersistedStore` registers one for each store. */
interface DeviceDataHandlers {
  hydrate?: () => Promise<void> | void;
  clearAccountData?: () => void;
  clearUserData?: () => void;
  clearAllData: () => Promise<void> | void;
  holdsOtherUsersData?: boolean;
}

const handlersByName = new Map<string, DeviceDataHandlers>();
const writeFailureListeners = new Set<(label: string) => void>();
let hasHydrationStarted = false;

/** Call it directly only for data outside a persisted store, such as files. A repeated `name` replaces. */
export function registerDeviceData(name: string, handlers: DeviceDataHandlers): void {
  handlersByName.set(name, handlers);
  // A module can be evaluated after launch: by a lazy import, or by Fast Refresh.
  if (hasHydrationStarted) void handlers.hydrate?.();
}

export async function hydrateDeviceData(): Promise<void> {
  hasHydrationStarted = true;
  await Promise.all([...handlersByName.values()].map((handlers) => handlers.hydrate?.()));
}

/** Removes what only the previous customer account may see, such as prices. */
export function clearAccountData(): void {
  handlersByName.forEach((handlers) => handlers.clearAccountData?.());
}

/** Removes what belongs to the previous user, such as the cart. */
export function clearUserData(): void {
  handlersByName.forEach((handlers) => handlers.clearUserData?.());
}

/** Removes all registered data, for account deletion. One handler's failure does not stop the others. */
export async function clearDeviceData({ keepsOtherUsersData = false } = {}): Promise<void> {
  await Promise.allSettled(
    [...handlersByName.values()]
      .filter((handlers) => !(keepsOtherUsersData && handlers.holdsOtherUsersData))
      .map(async (handlers) => handlers.clearAllData()),
  );
}

export function reportWriteFailure(label: string): void {
  writeFailureListeners.forEach((listener) => listener(label));
}

export function subscribeToWriteFailures(listener: (label: string) => void): () => void {
  writeFailureListeners.add(listener);
  return () => void writeFailureListeners.delete(listener);
}
