/** A template tag that percent-encodes each value, since ids can come from a deep link. */
export function encodePath(segments: TemplateStringsArray, ...values: string[]): string {
  return String.raw(segments, ...values.map(encodeURIComponent));
}

/** Resolves a path from a response, such as `/api/files/x`, against `apiUrl`. Other URLs pass unchanged. */
export function resolveServerUrl(apiUrl: string, url: string): string {
  return url.replace(/^\/api(?=\/)/, () => apiUrl);
}

export function buildAdminUrl(apiUrl: string): string {
  return apiUrl.replace(/\/api$/, '/admin');
}
