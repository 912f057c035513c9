import ipaddr from 'ipaddr.js';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { CommandError } from '../errors';
import { outsideVariables } from './outside';

const text = z.string({ error: 'is not set' });
const secret = text.min(32, 'needs 32 characters or more (try: openssl rand -hex 32)');
const url = (scheme: RegExp, example: string) =>
  text.refine(
    value => scheme.test(value) && URL.canParse(value),
    `must be an address like ${example}`,
  );
const operatorToken = secret.regex(/^[!-~]([ -~]*[!-~])?$/, 'must be ASCII, to travel in a header');

const NOT_A_PORT = 'must be a number from 0 to 65535';
export const port = z.coerce
  .number(NOT_A_PORT)
  .int(NOT_A_PORT)
  .min(0)
  .max(65535, NOT_A_PORT)
  .default(3000);

export const serveVariables = {
  HOST: text.default('127.0.0.1'),
  PORT: port,
  TRUST_PROXY: text
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      list =>
        list.every(
          entry => /[.:]/.test(entry) && (ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry)),
        ),
      "must list the proxies' IP addresses or CIDR ranges",
    )
    .default([]),
  // Not URL.canParse: PostgreSQL's addresses may leave out the host.
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must start with postgres://').optional(),
  PERKS_DATA_DIR: text.transform(path => resolve(path)).default(join(homedir(), '.employee-perks')),
  SMTP_URL: url(/^smtps?:\/\//, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: text.regex(/^[^\r\n]+@[^\r\n]+$/, 'must be an email address'),
  PUBLIC_URL: url(/^https?:\/\/[^?#]+$/, 'https://perks.example.com')
    .transform(address => new URL(address).href.replace(/\/+$/, ''))
    .optional(),
  SUPPORT_EMAIL: z.email('must be an email address').optional(),
  PRIVACY_URL: url(/^https?:\/\//, 'https://example.com/privacy').optional(),
  ...outsideVariables,
  PERKS_SECRET: secret,
  PERKS_OPERATOR_TOKEN: operatorToken,
};

export const storageOf = (env: { DATABASE_URL?: string; PERKS_DATA_DIR: string }) =>
  env.DATABASE_URL ? { databaseUrl: env.DATABASE_URL } : { dataDir: env.PERKS_DATA_DIR };

export const operatorVariables = {
  PERKS_URL: url(/^https?:\/\//, 'https://perks.example.com').default('http://127.0.0.1:3000'),
  PERKS_OPERATOR_TOKEN: operatorToken,
};

/** Reports every faulty variable at once. An empty one counts as not set. */
export function readEnvironment<Shape extends z.ZodRawShape>(variables: Shape) {
  const set = Object.entries(process.env).filter(([, value]) => value !== '');
  const { data, error } = z.object(variables).safeParse(Object.fromEntries(set));
  if (error) {
    const faults = error.issues.map(issue => `${String(issue.path[0])} ${issue.message}.`);
    throw new CommandError(faults.join('\n'));
  }
  return data;
}
