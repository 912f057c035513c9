import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ERROR_STATUS } from '../../contract/errors';
import { MAX_FILE_BYTES } from '../../contract/imports';
import type { ErrorBody } from '../../contract/shared';
import { databaseUnavailable, isOutage } from '../db/errors';
import { ApiError, loggable } from '../errors';
import { FILE_TOO_LARGE } from '../limits';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (isOutage(error)) return databaseUnavailable(error);
  if (error.statusCode === 413) {
    const isFile = request.routeOptions.bodyLimit === MAX_FILE_BYTES;
    return new ApiError('too_large', isFile ? FILE_TOO_LARGE : 'The body is larger than 64 KB.');
  }
  const { statusCode = 500, message, validationContext = 'body' } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation.map(
      fault => [fault.instancePath.slice(1) || validationContext, fault.message ?? ''] as const,
    );
    return new ApiError('invalid_input', faults.map(fault => fault.join(': ')).join('; '), {
      fields: Object.fromEntries(faults),
    });
  }
  if (statusCode === 403 || statusCode === 404) return new ApiError('not_found', 'No such file.');
  if (statusCode < 500) return new ApiError('invalid_input', message);
  return new ApiError('internal', 'Something went wrong on our side.', { cause: error });
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, details } = toApiError(error, request);
  const { cause, ...told } = details;
  const status = ERROR_STATUS[code];
  if (status >= 500) {
    request.log.error({ route: request.routeOptions.url, cause: loggable(cause) }, code);
  }
  if (told.retryAfterSeconds) reply.header('retry-after', told.retryAfterSeconds);
  void reply.code(status).send({ error: code, message, ...told } satisfies ErrorBody);
}
