import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from './db/types';
import type { Jobs } from './jobs/queue';
import type { Keys } from './keys';
import type { Mailer } from './mail/mailer';
import type { Metrics } from './metrics';
import type { Fcm } from './outside/fcm';
import type { Razorpay } from './outside/razorpay';

/** What the features are given to work with. */
export interface Context {
  database: Database;
  keys: Keys;
  jobs: Jobs;
  mailer: Mailer;
  metrics: Metrics;
  /** Without it, no push is sent. */
  fcm?: Fcm;
  /** Without it, Buy is not offered. */
  razorpay?: Razorpay;
  /** Where the app asks for a barcode's name. */
  upcItemDbUrl: string;
  /** The address that goes into mails. */
  publicUrl: () => string;
  help: { supportEmail: string | null; privacyUrl: string | null };
  /** Logs what the operator must know. */
  warn: (message: string) => void;
  /** Logs a failure that no request is waiting to hear of. */
  report: (what: string, error: unknown) => void;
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
