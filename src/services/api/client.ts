import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError } from 'axios';
import axiosRetry from 'axios-retry';

import { appConfig } from '@/config';
import { getAuthorizationHeader } from '@/store/authStore';

import { ApiError } from './ApiError';
import { publishRequestFailure } from './requestFailures';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_RETRY_COUNT = 2;
const IDEMPOTENT_METHODS = ['get', 'put', 'delete'];

/** The app's only HTTP client. A request that was not cancelled rejects with an `ApiError`. */
export const apiClient = axios.create({ baseURL: appConfig.apiUrl, timeout: REQUEST_TIMEOUT_MS });

apiClient.interceptors.request.use((request) => {
  // A retry keeps its original header, so that it cannot reach an account that signed in since.
  request.headers.Authorization ??= getAuthorizationHeader();
  return request;
});

axiosRetry(apiClient, {
  retries: MAX_RETRY_COUNT,
  retryCondition: shouldRetryRequest,
  retryDelay: (retryCount) => axiosRetry.exponentialDelay(retryCount),
});

apiClient.interceptors.response.use(undefined, (cause: unknown) => {
  if (!axios.isAxiosError(cause) || cause.code === 'ERR_CANCELED') throw cause;

  const { config, response } = cause;
  const error = response
    ? ApiError.fromResponse(response.status, response.data)
    : ApiError.fromNetworkFailure();
  publishRequestFailure({
    error,
    method: config?.method ?? '',
    path: config?.url ?? '',
    authorization: config?.headers.Authorization as string | undefined,
  });
  throw error;
});

function shouldRetryRequest({ code, config }: AxiosError): boolean {
  const isIdempotent = IDEMPOTENT_METHODS.includes(config?.method ?? '');
  return code === 'ERR_NETWORK' && isIdempotent && onlineManager.isOnline();
}
