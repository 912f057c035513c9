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
}
