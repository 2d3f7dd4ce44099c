import type { ApiErrorCode } from '@tickover/domain';

/** The server's codes, plus the two ways in which a request gets no reply. */
export type ApiFailureCode = ApiErrorCode | 'network' | 'timeout';

interface ApiErrorDetails {
  invalidIds?: string[];
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly code: ApiFailureCode;
  readonly invalidIds: string[];
  /** From the Retry-After header; 0 without one. */
  readonly retryAfterMs: number;

  constructor(code: ApiFailureCode, { invalidIds = [], retryAfterMs = 0 }: ApiErrorDetails = {}) {
    super(`API request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.invalidIds = invalidIds;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiFailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
