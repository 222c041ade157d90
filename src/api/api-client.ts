import { onlineManager } from '@tanstack/react-query';
import { AxiosError, isAxiosError, isCancel, type AxiosInstance } from 'axios';

import { getApiFailure } from './api-failure';
import { createClient, type Client } from './generated/client';
import { getHealth } from './generated/sdk.gen';

export const REQUEST_TIMEOUT_MS = 15_000;
const HEALTH_TIMEOUT_MS = 5000;

interface AccountCredentials {
  token: string;
  onUnauthenticated: () => void;
  onForbidden: (url: string) => void;
}

/** Sets the app online or offline by whether the server answers. Nothing else sets it online. */
export async function checkServerReachability(apiUrl: string): Promise<void> {
  try {
    await getHealth({ client: createClient({ baseURL: apiUrl, timeout: HEALTH_TIMEOUT_MS, throwOnError: true }) });
    onlineManager.setOnline(true);
  } catch {
    onlineManager.setOnline(false);
  }
}

/** React Native on Android reports an expired `timeout` as a network error, so the elapsed time identifies it. */
function addTimeoutDetection(instance: AxiosInstance): void {
  const deadlines = new WeakMap<object, number>();
  instance.interceptors.request.use((config) => {
    if (config.timeout) deadlines.set(config, Date.now() + config.timeout);
    return config;
  });
  instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.config && !error.response && !isCancel(error as unknown)) {
      if (Date.now() >= (deadlines.get(error.config) ?? Infinity)) error.code = AxiosError.ETIMEDOUT;
    }
    throw error;
  });
}

/** Each account has its own client, so a late request or response can never use or end another account's session. */
export function createApiClient(apiUrl: string, credentials?: AccountCredentials): Client {
  const client = createClient({
    baseURL: apiUrl,
    auth: credentials?.token,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });
  addTimeoutDetection(client.instance);
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && !isCancel(error as unknown)) {
      const { code, status } = getApiFailure(error);
      if (code === 'offline') onlineManager.setOnline(false);
      if (code === 'timeout') void checkServerReachability(apiUrl);
      if (status === 401) credentials?.onUnauthenticated();
      if (status === 403) credentials?.onForbidden(error.config?.url ?? '');
    }
    throw error;
  });
  return client;
}
