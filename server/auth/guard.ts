import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';
import { createVerifier } from 'fast-jwt';
import type { App, Context } from '../context';
import { instance } from '../db/tables';
import { ApiError, signInAgain } from '../errors';
import { sameSecret } from '../keys';
import type { Claims } from './sessions';
import { sessions } from './tables';

const VERIFIED_TOKENS_KEPT = 10_000;

export interface Caller extends Claims {
  /** Read with the session check, so a cached catalog page needs no query of its own. */
  catalogVersion: number;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

function createAuthenticate({ database: { db }, keys }: Context) {
  const key = keys.accessTokenKey;
  const verify = createVerifier({ key, algorithms: ['HS256'], cache: VERIFIED_TOKENS_KEPT });

  const findLive = db
    .select({
      id: sessions.id,
      catalogVersion: sql<number>`(select catalog_version from ${instance})`,
    })
    .from(sessions)
    .where(
      sql`${sessions.id} = any(${sql.placeholder('ids')})
        and ${sessions.expiresAt} > ${sql.placeholder('now')} and ${sessions.endedAt} is null`,
    )
    .prepare('live_sessions');

  // Every request checks its session, so signing out is immediate. Those that arrive together share a query.
  const liveSessions = new DataLoader(
    async (ids: readonly string[]) => {
      const rows = await findLive.execute({ ids, now: new Date() });
      const versions = new Map(rows.map(row => [row.id, row.catalogVersion]));
      return ids.map(id => versions.get(id));
    },
    { cache: false, batchScheduleFn: run => void setImmediate(run) },
  );

  return async (accessToken: string): Promise<Caller> => {
    let claims: Claims;
    try {
      claims = verify(accessToken) as Claims;
    } catch {
      throw signInAgain();
    }
    const catalogVersion = await liveSessions.load(claims.sessionId);
    if (catalogVersion === undefined) throw signInAgain();
    return { ...claims, catalogVersion };
  };
}

/** Checks the token before a request's body is read. */
export function guardRoutes(app: App, context: Context): void {
  const authenticate = createAuthenticate(context);
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (access === 'open' || request.is404) return;
    const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    if (access !== 'operator') {
      request.caller = await authenticate(token);
    } else if (!sameSecret(token, context.operatorToken)) {
      throw new ApiError('unauthorized', "The operator token is not this server's.");
    }
  });
}
