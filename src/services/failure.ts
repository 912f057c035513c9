import type { ErrorCode } from '../../contract/errors';

export type Failure =
  /** The write was not sent, because the device has no connection. */
  | { kind: 'offline' }
  /** No answer of our server's came in time. A write may or may not have happened. */
  | { kind: 'unreachable' }
  /** Our server answered 5xx. A write may or may not have happened. */
  | { kind: 'server'; code: ErrorCode }
  /** Our server said no, and changed nothing. */
  | { kind: 'refused'; code: ErrorCode; fields?: Record<string, string> }
  /** The session ended while the request was out, so its answer was dropped. */
  | { kind: 'signedOut' }
  /** The device would not store what had to be saved first. */
  | { kind: 'storage' };

export type Result<Data> = { data: Data; error?: undefined } | { error: Failure; data?: undefined };

export function isRefusal(failure: Failure | undefined, ...codes: ErrorCode[]): boolean {
  return failure?.kind === 'refused' && codes.includes(failure.code);
}

export function isTransient(failure: Failure | undefined): boolean {
  return failure?.kind === 'unreachable' || failure?.kind === 'server';
}

export function faultsField(failure: Failure | undefined, field: string): boolean {
  return failure?.kind === 'refused' && failure.fields?.[field] !== undefined;
}
