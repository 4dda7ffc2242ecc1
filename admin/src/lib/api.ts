import { type Problem, problemSchema } from '@coilside/domain';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { z } from 'zod';
import { useSession } from './session';

const REQUEST_TIMEOUT_MS = 30_000;

/** `status` is undefined when no response arrived, and `problem` when the response was not the API's. */
export class ApiError extends Error {
  constructor(
    readonly status?: number,
    readonly problem?: Problem,
  ) {
    super(problem?.detail ?? `The request failed with status ${status}`);
  }
}

export function getProblem(error: unknown): Problem | undefined {
  return error instanceof ApiError ? error.problem : undefined;
}

async function sendRequest<Result>(config: AxiosRequestConfig, schema?: z.ZodType<Result>): Promise<Result> {
  const { token } = useSession.getState();
  try {
    const { data } = await axios.request({
      baseURL: '/api',
      timeout: REQUEST_TIMEOUT_MS,
      ...config,
      headers: { Authorization: token && `Bearer ${token}`, ...config.headers },
    });
    return schema?.parse(data) as Result;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { status, data } = error.response ?? {};
    // The refusal of a download arrives as a Blob too.
    const body = data instanceof Blob && data.type.includes('json') ? JSON.parse(await data.text()) : data;
    const problem = problemSchema.safeParse(body).data;
    const isRefused = status === 401 || problem?.code === 'manager_required';
    if (isRefused && token === useSession.getState().token) useSession.setState({ token: null });
    throw new ApiError(status, problem);
  }
}

type WriteMethod = <Result = void>(
  path: string,
  body?: unknown,
  schema?: z.ZodType<Result>,
) => Promise<Result>;

function createWriteMethod(method: string): WriteMethod {
  return (url, data, schema) => sendRequest({ method, url, data }, schema);
}

/** Paths are relative to `/api`. A failure rejects with an ApiError. */
export const api = {
  get: <Result>(url: string, schema: z.ZodType<Result>, config?: AxiosRequestConfig): Promise<Result> =>
    sendRequest({ url, ...config }, schema),
  post: createWriteMethod('post'),
  put: createWriteMethod('put'),
  delete: createWriteMethod('delete'),
  /** Posts the bytes of `file` as the body, without a timeout. */
  upload: <Result = void>(
    url: string,
    file: Blob,
    schema?: z.ZodType<Result>,
    config?: AxiosRequestConfig,
  ): Promise<Result> =>
    sendRequest(
      {
        method: 'post',
        url,
        data: file,
        timeout: 0,
        headers: { 'Content-Type': 'application/octet-stream' },
        ...config,
      },
      schema,
    ),
  /** Saves a response as `fileName`. A plain link cannot, since it sends no bearer token. */
  async download(url: string, fileName: string): Promise<void> {
    const href = URL.createObjectURL(
      await sendRequest({ url, responseType: 'blob', timeout: 0 }, z.instanceof(Blob)),
    );
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), REQUEST_TIMEOUT_MS);
  },
  revokeToken: (token: string): Promise<void> =>
    sendRequest({ method: 'post', url: '/auth/sign-out', headers: { Authorization: `Bearer ${token}` } }),
};
