import { AxiosError, create } from 'axios';

import { syncServerClock } from '../../utils/serverClock';
import { APP_VERSION } from '../appVersion';
import { getDevice } from '../device';
import { loadSessionToken } from '../storage/sessionToken';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;
const SERVER_TIME_HEADER = 'server-time';

const unauthorizedListeners = new Set();
const outcomeListeners = new Set();

export const apiClient = create({
  headers: { 'X-App-Version': APP_VERSION },
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

apiClient.interceptors.request.use(async (config) => {
  const token = await loadSessionToken();
  config.baseURL = getDevice().apiUrl;
  if (token && !config.headers.has('Authorization')) {
    config.headers.set(buildAuthorizationHeader(token));
  }
  return config;
});

apiClient.interceptors.response.use(
  (response) => {
    syncServerClock(response.headers[SERVER_TIME_HEADER]);
    reportOutcome({ isAnswered: true });
    return response;
  },
  async (error) => {
    syncServerClock(error.response?.headers[SERVER_TIME_HEADER]);
    if (error.response?.status === 401 && (await usesCurrentToken(error.config))) {
      unauthorizedListeners.forEach((listener) => listener({ reason: error.response.data?.code }));
    }
    const apiError = convertToApiError(error);
    reportOutcome({ isAnswered: !apiError.isTransient });
    throw apiError;
  },
);

function reportOutcome(outcome) {
  outcomeListeners.forEach((listener) => listener(outcome));
}

// A late 401 for the previous session must not end the one that replaced it.
async function usesCurrentToken(config) {
  const { Authorization } = buildAuthorizationHeader(await loadSessionToken());
  return config.headers.Authorization === Authorization;
}

function convertToApiError({ config, response, code, message }) {
  const isAction = config?.method !== 'get' && !config?.isReadOnly;
  if (!response) {
    const isTimeout = code === AxiosError.ETIMEDOUT;
    return new ApiError({
      code: isTimeout ? 'timeout' : 'network_error',
      message,
      isOutcomeUnknown: isAction,
    });
  }
  return new ApiError({
    status: response.status,
    code: response.data?.code ?? 'unknown',
    message: response.data?.message ?? message,
    details: response.data?.details,
    // A 5xx without an error code comes from a proxy, which may have forwarded the request.
    isOutcomeUnknown: isAction && response.status >= 500 && !response.data?.code,
  });
}

export function buildAuthorizationHeader(token) {
  return { Authorization: `Bearer ${token}` };
}

/**
 * Resolves to the response body, or rejects with an ApiError. `isReadOnly` marks a POST that
 * changes nothing for the user, so that its failure is not reported as an unknown outcome.
 *
 * @param {import('axios').AxiosRequestConfig & {isReadOnly?: boolean}} config
 */
export async function requestJson(config) {
  const response = await apiClient.request(config);
  return response.data;
}

/** Calls `listener` with `{reason}` when the server refuses the session. Returns the unsubscribe function. */
export function subscribeToUnauthorized(listener) {
  unauthorizedListeners.add(listener);
  return () => unauthorizedListeners.delete(listener);
}

/**
 * Calls `listener` with `{isAnswered}` after each request. A 5xx response is not an answer, because
 * a proxy sends one while the server is down. Returns the unsubscribe function.
 */
export function subscribeToRequestOutcome(listener) {
  outcomeListeners.add(listener);
  return () => outcomeListeners.delete(listener);
}
