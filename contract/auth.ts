import { z } from 'zod';
import { user } from './account';
import { consoleUser } from './admin';
import {
  CODE_PATTERN,
  isEmail,
  MAX_EMAIL_LENGTH,
  normalizeCode,
  normalizeEmail,
} from './auth.rules';
import { instant, locale, ok, type RouteTable } from './shared';

const email = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH)
  .refine(isEmail, 'Not an email address');
const token = z.string().max(1000);

const startRequest = z.object({
  email,
  locale: locale.optional().describe('The language of someone who has no account yet'),
  console: z.boolean().optional().describe('For staff and admins: a session of the console'),
});
export type StartRequest = z.infer<typeof startRequest>;

const codeSent = ok.extend({
  email: z.string().describe('The address that the code went to'),
  codeLength: z.int(),
});
export type CodeSent = z.infer<typeof codeSent>;

const verifyRequest = startRequest.extend({
  code: z.string().overwrite(normalizeCode).regex(CODE_PATTERN, 'Not a code of 6 or 16 digits'),
});
export type VerifyRequest = z.infer<typeof verifyRequest>;

const tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  revokeToken: z.string().describe('It can end the session, and do nothing else'),
});
export type Tokens = z.infer<typeof tokens>;

const credentials = tokens.extend({
  user,
  deletionCancelled: z.boolean().describe('Whether this sign-in cancelled a deletion request'),
});
export type Credentials = z.infer<typeof credentials>;

const consoleCredentials = z.object({
  accessToken: z.string(),
  expiresAt: instant,
  user: consoleUser,
});
export type ConsoleCredentials = z.infer<typeof consoleCredentials>;

export const authRoutes = {
  'POST /auth/start': {
    access: 'open',
    summary: 'Mail a sign-in code',
    body: startRequest,
    reply: codeSent,
  },
  'POST /auth/verify': {
    access: 'open',
    summary: 'Trade a sign-in code for tokens',
    body: verifyRequest,
    reply: z.union([credentials, consoleCredentials]),
  },
  'POST /auth/refresh': {
    access: 'open',
    summary: 'Trade a refresh token for new tokens',
    body: z.object({ refreshToken: token }),
    reply: tokens,
  },
  'POST /auth/sign-out': { access: 'account', summary: 'End this session', reply: ok },
  'POST /auth/revoke': {
    access: 'open',
    summary: 'End the session of a revoke token or a refresh token, if it has one',
    body: z.object({ token }),
    status: 204,
    reply: z.void(),
  },
} satisfies RouteTable;
