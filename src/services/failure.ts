import type { ErrorCode } from '../../contract/errors';
import type { ErrorDetails } from '../../contract/shared';

/** Our server said no to this request, and changed nothing. A newer server may use a new word. */
export interface Refusal extends ErrorDetails {
  kind: 'refused';
  status: number;
  code: string;
}

export type Failure =
  | Refusal
  /** The write was not sent, because the device has no connection. */
  | { kind: 'offline' }
  /** No answer of our server's came in time. A write may or may not have happened. */
  | { kind: 'unreachable' }
  /** Our server answered 5xx. A write may or may not have happened. */
  | { kind: 'server'; code: string }
  /** The session ended while the request was out, so its answer was dropped. */
  | { kind: 'signedOut' };

export type Result<Data> = { data: Data; error?: undefined } | { error: Failure; data?: undefined };

export function refusalOf(
  failure: Failure | undefined,
  ...codes: ErrorCode[]
): Refusal | undefined {
  return failure?.kind === 'refused' && codes.some(code => code === failure.code)
    ? failure
    : undefined;
}

export const isRefusal = (failure: Failure | undefined, ...codes: ErrorCode[]) =>
  refusalOf(failure, ...codes) !== undefined;

/** A link with a mangled id is as gone as one to a removed offer. */
export const isGone = (failure: Failure | undefined) =>
  isRefusal(failure, 'not_found', 'invalid_input');

export function isTransient(failure: Failure | undefined): boolean {
  return failure?.kind === 'unreachable' || failure?.kind === 'server';
}

/**
 * Whether the server judged the write itself. A 401 or a 429 comes before that, so it says nothing
 * of an earlier try with the same key.
 */
export function isVerdict(failure: Failure): failure is Refusal {
  return failure.kind === 'refused' && failure.status !== 401 && failure.status !== 429;
}

export function faultsField(failure: Failure | undefined, field: string): boolean {
  return failure?.kind === 'refused' && failure.fields?.[field] !== undefined;
}
