type SendRequest = <Result>(
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<Result>;

export type ApiClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest>;

/** Each method resolves to the response's JSON body, and rejects unless the status is 2xx. */
export function createApiClient(apiUrl: string, token?: string): ApiClient {
  const bindMethod =
    (method: string): SendRequest =>
    async (path, body, headers) => {
      const response = await fetch(`${apiUrl}${path}`, {
        method,
        headers: {
          'Content-Type': Buffer.isBuffer(body) ? 'application/octet-stream' : 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
          ...headers,
        },
        body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
      return text ? JSON.parse(text) : undefined;
    };
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}
