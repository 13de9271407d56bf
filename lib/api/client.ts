import { type AxiosError, type AxiosResponse, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

import { getLanguage } from '@/lib/i18n';
import { endSession, saveTokens } from '@/lib/session/session';
import { getTokens } from '@/lib/session/sessionStore';

import { reportServerReachable } from './connectivity';
import { getErrorResponse } from './errors';
import { refreshTokens } from './generated';
import { client } from './generated/client.gen';
import { recordServerTime } from './serverTime';

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

type RetryableRequest = InternalAxiosRequestConfig & { isRetry?: boolean };

let pendingRefresh: Promise<void> | null = null;

export function configureApiClient(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, auth: () => getTokens()?.access_token });
  const { request, response } = client.instance.interceptors;
  request.clear();
  response.clear();
  request.use(addLanguageHeader);
  response.use(handleResponse, handleError);
}

export function buildApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}

/** Refreshes the tokens once, however many callers ask together. Only a refusal signs the user out. */
export function refreshSession(): Promise<void> {
  pendingRefresh ??= requestNewTokens().finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

async function requestNewTokens(): Promise<void> {
  const tokens = getTokens();
  if (!tokens) return;
  try {
    const { data } = await refreshTokens({ body: { refresh_token: tokens.refresh_token } });
    if (getTokens() === tokens) await saveTokens(data);
  } catch (error) {
    if (!isAxiosError(error) || error.status !== 401) throw error;
    if (getTokens() === tokens) await endSession();
  }
}

function addLanguageHeader(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  request.headers.set('Accept-Language', getLanguage());
  return request;
}

function handleResponse(response: AxiosResponse): AxiosResponse {
  reportServerReachable(true);
  recordServerTime(response.headers['x-server-time']);
  return response;
}

/** A reverse proxy answers for a server that is down, without the API's error body. */
function isUnreachableError(error: AxiosError): boolean {
  return error.code === 'ERR_NETWORK' || (GATEWAY_STATUSES.includes(error.status ?? 0) && !getErrorResponse(error));
}

async function handleError(error: AxiosError): Promise<AxiosResponse> {
  if (isUnreachableError(error)) reportServerReachable(false);
  else if (error.response) handleResponse(error.response);

  const request: RetryableRequest | undefined = error.config;
  const rejectedAuthorization = request?.headers.get('Authorization');
  if (error.status !== 401 || !request || !rejectedAuthorization) throw error;
  if (request.isRetry) {
    await endSession();
    throw error;
  }

  if (rejectedAuthorization === buildAuthorizationHeader()) await refreshSession();
  if (!getTokens()) throw error;
  request.isRetry = true;
  request.headers.set('Authorization', buildAuthorizationHeader());
  return client.instance.request(request);
}

function buildAuthorizationHeader(): string {
  return `Bearer ${getTokens()?.access_token}`;
}
