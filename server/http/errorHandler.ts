import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ERROR_STATUS } from '../../contract/errors';
import { MAX_FILE_BYTES } from '../../contract/imports.rules';
import type { ErrorBody } from '../../contract/shared';
import { databaseUnavailable, isOutage } from '../db/errors';
import { ApiError, loggable } from '../errors';
import { FILE_TOO_LARGE } from '../limits';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (isOutage(error)) return databaseUnavailable(error);
  if (error.statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    const size = bodyLimit < 2 ** 20 ? `${bodyLimit / 2 ** 10} KB` : `${bodyLimit / 2 ** 20} MB`;
    return new ApiError(
      'too_large',
      bodyLimit === MAX_FILE_BYTES ? FILE_TOO_LARGE : `The body is larger than ${size}.`,
    );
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

/** What the client is told. A failure of ours is logged, and its cause stays there. */
export function describeError(error: unknown, request: FastifyRequest): ErrorBody {
  const { code, message, details } = toApiError(error as FastifyError, request);
  const { cause, ...told } = details;
  if (ERROR_STATUS[code] >= 500) {
    request.log.error({ route: request.routeOptions.url, cause: loggable(cause) }, code);
  }
  return { error: code, message, ...told };
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const body = describeError(error, request);
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  void reply.code(ERROR_STATUS[body.error]).type('application/json; charset=utf-8').send(body);
}
