import type { ApiErrorBody } from '@tickover/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isConnectionError } from '../database/database';
import { MailError, type MailFailure } from '../mail/mailer';
import { ApiError } from './api-error';

const MAIL_ERRORS: Record<MailFailure, ApiError> = {
  recipientRejected: new ApiError('recipient_rejected', 'to: was refused by the mail server'),
  messageTooLarge: new ApiError(
    'payload_too_large',
    "The email exceeds the mail server's size limit",
  ),
  unavailable: new ApiError('mail_unavailable', 'The mail server did not accept the email'),
};

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;

  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payload_too_large', `body: must not exceed ${bodyLimit} bytes`);
  }
  if (statusCode < 500) return new ApiError('invalid_request', error.message, { statusCode });

  request.log.error({ err: error }, 'Request failed');
  if (error instanceof MailError) return MAIL_ERRORS[error.failure];
  return isConnectionError(error)
    ? new ApiError('unavailable', 'The database is unavailable')
    : new ApiError('internal_error', 'The server failed to handle the request');
}

/** Sends any error as `{ code, message }`. The text of an unexpected error goes only to the log. */
export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, code, message, details } = convertToApiError(error, request);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const body: ApiErrorBody = { code, message, invalidIds: details.invalidIds };
  return reply.code(statusCode).type('application/json').send(body);
}
