import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '@/lib/api/generated';
import { client } from '@/lib/api/generated/client.gen';

export type RecordedRequest = {
  route: string;
  query: URLSearchParams;
  body: unknown;
  headers: Record<string, unknown>;
};

/** Keyed by method and path, such as `GET /me`. A value is the response body, or a function that returns it. */
export type Routes = Record<string, object | ((request: RecordedRequest) => unknown)>;

/** Returned by a route in place of a body. */
export class Failure {
  constructor(
    readonly axiosCode: string,
    readonly status?: number,
    readonly body?: object,
  ) {}
}

export const NETWORK_FAILURE = new Failure(AxiosError.ERR_NETWORK);
export const TIMEOUT_FAILURE = new Failure(AxiosError.ECONNABORTED);

export function createErrorResponse(status: number, code: ErrorCode, details = {}) {
  return new Failure(AxiosError.ERR_BAD_REQUEST, status, { code, message: code, details });
}

/** Answers the app's requests from `routes`, and any other with 404. Returns the requests as they arrive. */
export function mockApi(routes: Routes) {
  const requests: RecordedRequest[] = [];

  async function answerRequest(config: InternalAxiosRequestConfig) {
    const url = new URL(config.url ?? '');
    const route = `${config.method?.toUpperCase()} ${url.pathname}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, query: url.searchParams, body, headers: config.headers.toJSON() };
    requests.push(request);

    const handler = routes[route] ?? createErrorResponse(404, 'not_found');
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const response = { config, headers: {}, statusText: '' };
    if (!(result instanceof Failure)) return { ...response, status: 200, data: result };
    const errorResponse = result.status ? { ...response, status: result.status, data: result.body } : undefined;
    throw new AxiosError(route, result.axiosCode, config, undefined, errorResponse);
  }

  client.setConfig({ adapter: answerRequest });
  return requests;
}
