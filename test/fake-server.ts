import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '@/lib/api/generated';

/** A method and a path, in which `:name` matches one segment: 'GET /conversations/:id'. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export type FakeRequest = {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: InternalAxiosRequestConfig['data'];
};

type Handler = (request: FakeRequest) => unknown;
type Failure = { status: number; code?: ErrorCode };

/** A handler throws this to answer with an error status. */
export class FakeHttpError extends Error {
  constructor(readonly failure: Failure) {
    super(`The fake server answered with status=${failure.status}`);
  }
}

function matchesRoute(request: FakeRequest, route: Route): boolean {
  const pattern = new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`);
  return pattern.test(`${request.method} ${request.path}`);
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(config.url ?? '', config.baseURL || undefined);
  return {
    method: config.method?.toUpperCase() ?? 'GET',
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Replaces the axios adapter. The handler that was set last wins; an unknown route gets 404. */
class FakeServer {
  private handlers: { route: Route; handler: Handler }[] = [];
  private pendingFailures: { route: Route; failure: Failure }[] = [];
  private requests: FakeRequest[] = [];
  private isReachable = true;

  /** Answer `route` with status 200 and `response`, or with its result if it is a function. */
  setResponse(route: Route, response: Handler | object | null = null): void {
    const handler: Handler = (request) =>
      typeof response === 'function' ? response(request) : response;
    this.handlers.unshift({ route, handler });
  }

  setFailure(route: Route, failure: Failure): void {
    this.setResponse(route, () => Promise.reject(new FakeHttpError(failure)));
  }

  failNextRequest(route: Route, failure: Failure): void {
    this.pendingFailures.push({ route, failure });
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
  }

  getRequests(route: Route): FakeRequest[] {
    return this.requests.filter((request) => matchesRoute(request, route));
  }

  reset(): void {
    Object.assign(this, new FakeServer());
  }

  async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const request = parseRequest(config);
    this.requests.push(request);
    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, status: 200, data: await this.runHandler(request) };
    } catch (error) {
      if (!(error instanceof FakeHttpError)) throw error;
      const { status, code } = error.failure;
      const data = { code, detail: error.message };
      throw new AxiosError(error.message, undefined, config, null, { ...response, status, data });
    }
  }

  private runHandler(request: FakeRequest): unknown {
    const pendingFailure = this.pendingFailures.find(({ route }) => matchesRoute(request, route));
    if (pendingFailure) {
      this.pendingFailures = this.pendingFailures.filter((entry) => entry !== pendingFailure);
      throw new FakeHttpError(pendingFailure.failure);
    }
    const match = this.handlers.find(({ route }) => matchesRoute(request, route));
    if (!match) throw new FakeHttpError({ status: 404, code: 'not_found' });
    return match.handler(request);
  }
}

export const fakeServer = new FakeServer();
