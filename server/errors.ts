import type { ErrorCode } from '../contract/errors';
import type { ErrorDetails } from '../contract/shared';

interface Details extends ErrorDetails {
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

export const signInAgain = (details?: Details) =>
  new ApiError('unauthorized', 'The token is missing, wrong or no longer valid.', details);

export const keyReused = () =>
  new ApiError('idempotency_key_reused', 'This key was used for a different request.');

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

/**
 * What a log may hold of an error. Messages stay out: Drizzle's carry the query's parameters, and
 * a database or mail server may quote what it was sent.
 */
export function loggable(error: unknown) {
  const cause = rootCause(error);
  if (!(cause instanceof Error))
    return { type: typeof cause, code: (cause as { code?: unknown } | null)?.code };
  const { code, constraint, command, responseCode } = cause as unknown as Record<string, unknown>;
  const stack = cause.stack?.slice(cause.stack.indexOf(cause.message) + cause.message.length);
  return { type: cause.name, code, constraint, command, responseCode, stack };
}

export const notFound = (what: string) => new ApiError('not_found', `No such ${what}.`);

export const forbidden = () => new ApiError('forbidden', 'Your role does not allow this.');
