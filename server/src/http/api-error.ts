import type { ApiErrorCode } from '@tickover/domain';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_rows: 400,
  limit_exceeded: 400,
  invalid_reset_code: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  not_found: 404,
  email_taken: 409,
  epoch_mismatch: 409,
  payload_too_large: 413,
  recipient_rejected: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 502,
  unavailable: 503,
};

interface ApiErrorDetails {
  invalidIds?: string[];
  retryAfterSeconds?: number;
  /** Replaces the usual status of the error code. */
  statusCode?: number;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;
  readonly details: ApiErrorDetails;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = details.statusCode ?? STATUS_CODES[code];
    this.details = details;
  }
}
