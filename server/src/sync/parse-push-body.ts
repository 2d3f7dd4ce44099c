import { countJsonValues } from '@tickover/domain';
import { parse as parseJson } from 'secure-json-parse';

import { ApiError } from '../http/api-error';
import { describeZodError } from '../http/validation';
import { type PushEnvelope, pushEnvelopeSchema } from './validate-push';

/** 50,000 tasks with every field have 1.8 million values. */
export const MAX_PUSH_VALUE_COUNT = 3_000_000;

function readJson(text: string): unknown {
  // A value takes at least one character, so most bodies need no count.
  if (text.length > MAX_PUSH_VALUE_COUNT && countJsonValues(text) > MAX_PUSH_VALUE_COUNT) {
    const message = `body: must not have more than ${MAX_PUSH_VALUE_COUNT} JSON values`;
    throw new ApiError('payload_too_large', message);
  }
  try {
    return parseJson(text);
  } catch {
    throw new ApiError('invalid_request', 'body: must be valid JSON');
  }
}

export function parsePushBody(body: Buffer): PushEnvelope {
  const result = pushEnvelopeSchema.safeParse(readJson(body.toString()));
  if (!result.success) throw new ApiError('invalid_request', describeZodError(result.error));
  return result.data;
}
