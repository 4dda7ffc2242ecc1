import { APP_VERSION_HEADER, problemSchema } from '@coilside/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';
import Constants from 'expo-constants';
import { z } from 'zod';
import { ApiError } from './ApiError';
import { parseResponse } from './parseResponse';

const REQUEST_TIMEOUT_MS = 10_000;
/** These 5xx responses come from a working API whose upstream service is down. */
const UPSTREAM_FAILURE_CODES = ['warranty_unavailable', 'mail_unavailable', 'reader_busy', 'reader_failed'];

/** The response schema of an endpoint that answers 204. */
export const noContentSchema = z.unknown().transform(() => undefined);

export interface RequestOptions<Body = never> {
  /** Query parameters; null and undefined values are omitted. */
  params?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  /** For an image. The default is JSON. */
  responseType?: 'blob';
  signal?: AbortSignal;
  timeoutMs?: number;
  /** An earlier result. An equal response resolves to it without validation, which a long polled list would repeat. */
  cachedBody?: Body;
}

/** `path` is relative to `/api`. Resolves to the body as parsed by `schema`; rejects with `ApiError`. */
type SendRequest = <Body>(
  path: string,
  schema: z.ZodType<Body>,
  options?: RequestOptions<NoInfer<Body>>,
) => Promise<Body>;
type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type ApiClient = Record<HttpMethod, SendRequest>;

export interface ApiClientOptions {
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  isDisconnected(): boolean;
  getToken(): string | null;
  getViewerScope(): string;
  /** Called when the API refuses a request that carried the current token. The request rejects after it. */
  onProblem?(error: ApiError): Promise<void>;
  /** Called when the API refuses this version of the app, or sends something that it cannot show. */
  onUpdateNeeded?(): void;
}

function convertToApiError(error: unknown, requestLine: string): ApiError {
  if (isCancel(error)) return new ApiError('cancelled', `${requestLine} was aborted`);
  const axiosError = isAxiosError(error) ? error : undefined;
  if (axiosError?.code === 'ETIMEDOUT') return new ApiError('timeout', `${requestLine} timed out`);
  if (!axiosError?.response) return new ApiError('network', `${requestLine} failed: ${String(error)}`);
  const { status, data } = axiosError.response;
  const problem = problemSchema.safeParse(data).data;
  if (problem && (status < 500 || UPSTREAM_FAILURE_CODES.includes(problem.code))) {
    return new ApiError('problem', `${requestLine} returned ${status}: ${problem.detail}`, problem);
  }
  return new ApiError('server', `${requestLine} returned ${status}`);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const httpClient = axios.create({
    baseURL: options.apiUrl,
    adapter: options.httpAdapter,
    allowAbsoluteUrls: false,
    // The API uses no cookies. In a browser, axios would wait for the cookie store before it sends each request.
    withXSRFToken: false,
    headers: { [APP_VERSION_HEADER]: Constants.expoConfig?.version },
    transitional: { clarifyTimeoutError: true },
  });
  httpClient.interceptors.request.use(
    (config) => {
      const token = options.getToken();
      if (token) config.headers.setAuthorization(`Bearer ${token}`);
      return config;
    },
    null,
    { synchronous: true },
  );

  function createSender(method: HttpMethod): SendRequest {
    return async (path, schema, { body, cachedBody, timeoutMs = REQUEST_TIMEOUT_MS, ...config } = {}) => {
      const requestLine = `${method.toUpperCase()} ${path}`;
      if (options.isDisconnected()) throw new ApiError('offline', `${requestLine} was not sent: no network`);
      const token = options.getToken();
      const viewerScope = options.getViewerScope();
      const response = await httpClient
        .request({ ...config, method, url: path, data: body, timeout: timeoutMs })
        .catch(async (cause: unknown) => {
          const error = convertToApiError(cause, requestLine);
          if (error.problem && token && token === options.getToken()) await options.onProblem?.(error);
          if (error.needsUpdate) options.onUpdateNeeded?.();
          throw error;
        });
      if (viewerScope !== options.getViewerScope()) {
        throw new ApiError('cancelled', `${requestLine} was sent for a previous viewer`);
      }
      if (cachedBody && replaceEqualDeep(cachedBody, response.data) === cachedBody) return cachedBody;
      const result = parseResponse(schema, response.data);
      if (result.status === 'partial' || result.status === 'outdated') options.onUpdateNeeded?.();
      if ('body' in result) return result.body;
      throw new ApiError(
        result.status === 'outdated' ? 'outdated' : 'server',
        `${requestLine} returned an invalid body: ${z.prettifyError(result.error)}`,
      );
    };
  }

  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  };
}
