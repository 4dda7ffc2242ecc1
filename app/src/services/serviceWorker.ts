/** A phone has the app's files in its bundle, so only the web implementation registers a worker. */
export async function registerServiceWorker(): Promise<void> {}
