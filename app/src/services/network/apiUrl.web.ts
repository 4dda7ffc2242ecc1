/** The server that hosts the web app also serves the API. */
export function getApiUrl(): string {
  return '/api';
}
