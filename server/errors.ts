import type { ErrorCode } from '../contract/errors';
import type { ErrorBody } from '../contract/schemas';

interface Details extends Pick<ErrorBody, 'fields' | 'line' | 'column'> {
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** A refusal whose message is meant for the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message, { cause: details.cause });
  }
}

export function invalidField(field: string, message: string): ApiError {
  return new ApiError('invalid_input', `${field}: ${message}`, { fields: { [field]: message } });
}

/** A fault that whoever runs the command can mend. It is printed without a stack. */
export class CommandError extends Error {}

export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

/** One line on why a connection failed. Node's AggregateError has a code and no message. */
export function describeFailure(error: unknown): string {
  const { message, code } = rootCause(error) as NodeJS.ErrnoException;
  return message || (code ?? 'unknown cause');
}
