import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Locale } from '../contract/rules';
import type { Database } from './db/types';
import type { Keys } from './keys';

export type SendCode = (mail: { email: string; code: string; locale: Locale }) => Promise<void>;

/** What the features are given to work with. */
export interface Context {
  database: Database;
  keys: Keys;
  sendCode: SendCode;
  operatorToken: string;
  /** Only the demo takes http links, and only on loopback. */
  allowLoopbackLinks: boolean;
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
