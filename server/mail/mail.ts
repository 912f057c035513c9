import { ApiError } from '../errors';

export interface Wording {
  subject: string;
  text: string;
}

export interface Mail extends Wording {
  to: string;
  html?: string;
  /** A POST to it stops such mail. */
  unsubscribeUrl?: string;
  /** The sign-in code that the mail carries, which the demo prints. */
  code?: string;
}

export interface Transport {
  /** It refuses a mailbox that does not exist as `invalid_input`. */
  send: (mail: Mail) => Promise<void>;
  /** Rejects unless the relay answers and takes our credentials. It sends nothing. */
  probe?: () => Promise<unknown>;
  close?: () => void;
}

export const mailUnavailable = (cause: unknown) =>
  new ApiError('mail_unavailable', 'The code could not be mailed. Try again soon.', { cause });

export const isNoSuchMailbox = (error: unknown) =>
  error instanceof ApiError && error.code === 'invalid_input';
