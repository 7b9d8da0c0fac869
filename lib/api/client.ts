import { isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { getServices } from '@/lib/device/services';
import { refreshAccessToken } from '@/lib/session/access-token';
import { useSessionStore } from '@/lib/session/session-store';

import { ApiError, toApiError } from './api-error';
import { client } from './generated/client.gen';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The id of the user whose access token the request carries. */
    sessionUserId?: string;
    isRetryAfterRefresh?: boolean;
  }
}

const REQUEST_TIMEOUT_MS = 20_000;

function recordSessionUser(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (config.headers.has('Authorization')) {
    config.sessionUserId ??= useSessionStore.getState().session?.user.id;
  }
  return config;
}

function isFromCurrentSession({ sessionUserId }: InternalAxiosRequestConfig): boolean {
  return (
    sessionUserId !== undefined && sessionUserId === useSessionStore.getState().session?.user.id
  );
}

/** Keep a response that arrives after sign-out from filling the caches of the next user. */
function rejectStaleResponse(response: AxiosResponse): AxiosResponse {
  const { config } = response;
  if (config.sessionUserId === undefined || isFromCurrentSession(config)) return response;
  throw new ApiError('network_error', `The session of userId=${config.sessionUserId} has ended`);
}

async function retryAfterRefresh(error: unknown): Promise<AxiosResponse> {
  const config = isAxiosError(error) && error.status === 401 ? error.config : undefined;
  if (!config || config.isRetryAfterRefresh || !isFromCurrentSession(config))
    throw toApiError(error);

  const rejectedToken = String(config.headers.get('Authorization')).replace('Bearer ', '');
  config.headers.set('Authorization', `Bearer ${await refreshAccessToken(rejectedToken)}`);
  return client.instance.request({ ...config, isRetryAfterRefresh: true });
}

client.instance.interceptors.request.use(recordSessionUser);
client.instance.interceptors.response.use(rejectStaleResponse, retryAfterRefresh);

/** Point the generated client at the registered `apiUrl` and the session's access token. */
export function configureApiClient(): void {
  client.setConfig({
    baseURL: getServices().apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => useSessionStore.getState().session?.accessToken,
  });
}
