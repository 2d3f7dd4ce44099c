import {
  type ApiErrorCode,
  apiErrorSchema,
  pullResponseSchema,
  pushResponseSchema,
  sessionResponseSchema,
} from '@tickover/domain';
import { geocodeResultSchema } from '@tickover/geocoder';
import { AxiosError, type AxiosRequestConfig, create as createAxios, isAxiosError } from 'axios';
import { z } from 'zod';

import type { ApiClient, RequestContext } from '../api/api-client';
import { ApiError } from '../api/api-error';
import { gzipJson } from '../api/gzip-json';

const REQUEST_TIMEOUT_MS = 15_000;

/** For replies that come from a proxy, and so have no error body of ours. */
const CODES_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  413: 'payload_too_large',
  429: 'rate_limited',
};

/** Any JSON object. The HTML page of a captive portal must not count as success. */
const acknowledgementSchema = z.object({});

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError('unavailable');
  if (!error.response) {
    return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network');
  }
  const { data, headers, status } = error.response;
  const body = apiErrorSchema.safeParse(data).data;
  return new ApiError(body?.code ?? CODES_BY_STATUS[status] ?? 'unavailable', {
    invalidIds: body?.invalidIds,
    retryAfterMs: (Number(headers['retry-after']) || 0) * 1000,
  });
}

interface ApiClientOptions {
  timeoutMs?: number;
  /**
   * True on Android, where React Native gzips a text body that has `Content-Encoding: gzip`. It
   * removes that header from a binary body, so the server cannot read one that is already gzipped.
   */
  hasNativeGzip?: boolean;
}

/** An empty `apiUrl` is the page's own origin. */
export function createAxiosApiClient(
  apiUrl: string,
  { timeoutMs = REQUEST_TIMEOUT_MS, hasNativeGzip = false }: ApiClientOptions = {},
): ApiClient {
  const httpClient = createAxios({
    baseURL: apiUrl,
    method: 'POST',
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<Body>(
    bodySchema: z.ZodType<Body>,
    { token, headers, ...config }: AxiosRequestConfig & Partial<RequestContext>,
  ): Promise<Body> {
    try {
      const authorization = token ? { Authorization: `Bearer ${token}` } : {};
      const response = await httpClient({ ...config, headers: { ...headers, ...authorization } });
      return bodySchema.parse(response.data);
    } catch (error) {
      throw convertToApiError(error);
    }
  }

  async function sendCommand(config: AxiosRequestConfig & Partial<RequestContext>): Promise<void> {
    await sendRequest(acknowledgementSchema, config);
  }

  return {
    signUp: (data) => sendRequest(sessionResponseSchema, { url: '/auth/signup', data }),
    logIn: (data) => sendRequest(sessionResponseSchema, { url: '/auth/login', data }),
    requestReset: (email) => sendCommand({ url: '/auth/reset', data: { email } }),
    confirmReset: (data) =>
      sendRequest(sessionResponseSchema, { url: '/auth/reset/confirm', data }),
    logOut: (context) => sendCommand({ url: '/auth/logout', data: {}, ...context }),
    deleteAccount: (password, context) =>
      sendCommand({ method: 'DELETE', url: '/account', data: { password }, ...context }),
    pullChanges: (since, context) =>
      sendRequest(pullResponseSchema, {
        method: 'GET',
        url: '/sync',
        params: { since },
        ...context,
      }),
    async pushChanges(request, context) {
      await sendRequest(pushResponseSchema, {
        url: '/sync',
        data: hasNativeGzip ? request : await gzipJson(request),
        headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
        ...context,
      });
    },
    geocodeAddress: (text, context) =>
      sendRequest(geocodeResultSchema.nullable(), {
        method: 'GET',
        url: '/geocode',
        params: { text },
        ...context,
      }),
    sendExport: (data, context) => sendCommand({ url: '/export', data, ...context }),
  };
}
