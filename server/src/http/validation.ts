import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { ApiError } from './api-error';

/** Describes the first issue, such as `tasks.3.dueDate: Invalid ISO date`. */
export function describeZodError(error: z.ZodError, parentPath: PropertyKey[] = []): string {
  const [{ path, message }] = error.issues;
  return `${[...parentPath, ...path].join('.') || 'body'}: ${message}`;
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const result = schema.safeParse(input);
    return result.success
      ? { value: result.data }
      : { error: new ApiError('invalid_request', describeZodError(result.error)) };
  };
