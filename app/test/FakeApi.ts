import { type AxiosAdapter, AxiosError } from 'axios';

export interface FakeRequest {
  /** Such as `GET /stores`. */
  route: string;
  params: Record<string, unknown>;
  body: Record<string, unknown>;
  headers: Record<string, unknown>;
}

export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body?: unknown,
  ) {}
}

export function createProblem(status: number, code: string, extensions = {}) {
  return new FakeResponse(status, {
    ...extensions,
    type: 'about:blank',
    title: code,
    status,
    code,
    detail: code,
  });
}

/** An axios adapter that answers from a table, so that tests run the real API client. */
export class FakeApi {
  readonly requests: FakeRequest[] = [];
  private readonly responses = new Map<string, unknown>();

  /** `response` is the body of a 200, a `FakeResponse`, or a function (async too) that returns either. */
  setResponse(route: string, response: object | ((request: FakeRequest) => unknown)) {
    this.responses.set(route, response);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request = {
      route: `${config.method!.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : (config.data ?? {}),
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);
    const entry = this.responses.get(request.route) ?? createProblem(404, 'not_found');
    const result = await (typeof entry === 'function' ? entry(request) : entry);
    const { status, body } = result instanceof FakeResponse ? result : new FakeResponse(200, result);
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };
}
