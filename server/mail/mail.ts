import { ApiError } from '../errors';

export interface Wording {
  subject: string;
  text: string;
}

export interface Mail extends Wording {
  to: string;
  /** The sign-in code that the mail carries, which the demo prints. */
  code?: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
  close?: () => void;
}

export const mailUnavailable = (cause: unknown) =>
  new ApiError('mail_unavailable', 'The code could not be mailed. Try again soon.', { cause });
