import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { createApiClient } from '@/lib/api';

export interface FakeRequest {
  method: string;
  path: string;
  body: unknown;
  config: InternalAxiosRequestConfig;
}

export interface FakeResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
  /** A delay at or past the client's timeout ends in a timeout. Use Jest's fake timers. */
  delayMs?: number;
  isUnreachable?: boolean;
}

type Handler = FakeResponse | ((request: FakeRequest) => FakeResponse | Promise<FakeResponse>);

export const UNREACHABLE: FakeResponse = { isUnreachable: true };
export const UNAUTHORIZED = buildErrorResponse(401, 'unauthorized', 'Sign in to continue.');

export function buildErrorResponse(status: number, code: string, message: string): FakeResponse {
  return { status, data: { code, message } };
}

/** `route` is a method and a path, such as `GET /content`. A trailing `*` matches any suffix. */
function matchesRoute(route: string, { method, path }: FakeRequest) {
  const requestLine = `${method} ${path}`;
  return route.endsWith('*') ? requestLine.startsWith(route.slice(0, -1)) : requestLine === route;
}

/** The app's real axios client on an adapter that answers from registered handlers. */
export class FakeServer {
  readonly client = createApiClient('http://lamella.test');
  readonly requests: FakeRequest[] = [];
  isReachable = true;
  private readonly handlers = new Map<string, Handler>();

  constructor() {
    this.client.defaults.adapter = (config) => this.handleRequest(config);
  }

  setHandler(route: string, handler: Handler) {
    this.handlers.set(route, handler);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => matchesRoute(route, request));
  }

  private async getResponse(request: FakeRequest): Promise<FakeResponse> {
    if (!this.isReachable) return UNREACHABLE;
    const handler = [...this.handlers].findLast(([route]) => matchesRoute(route, request))?.[1];
    if (!handler) return buildErrorResponse(404, 'not_found', 'That was not found.');
    return typeof handler === 'function' ? handler(request) : handler;
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request = {
      method: config.method!.toUpperCase(),
      path: config.url!,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      config,
    };
    this.requests.push(request);
    const {
      status = 200,
      data,
      headers = {},
      delayMs,
      isUnreachable,
    } = await this.getResponse(request);

    if (delayMs) {
      await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, config.timeout!)));
      if (delayMs >= config.timeout!) throw new AxiosError('timeout', 'ECONNABORTED', config);
    }
    if (isUnreachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);

    const response = { status, statusText: '', data, headers, config };
    if (config.validateStatus!(status)) return response;
    throw new AxiosError(`status=${status}`, 'ERR_BAD_RESPONSE', config, null, response);
  }
}
