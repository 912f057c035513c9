import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';
import { createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { isConsoleAccess, mayUse, type AppAccess } from '../../contract/access';
import { daysFromToday, type Day } from '../../contract/calendar';
import { iso } from '../admin/table';
import type { Actor } from '../audit/log';
import type { App, Context } from '../context';
import { MOST_AT_ONCE, nested, rowsOf } from '../db/batched';
import { only } from '../db/helpers';
import { instance } from '../db/tables';
import { ApiError, forbidden, signInAgain } from '../errors';
import { noteActive } from '../people/activity';
import { users } from '../people/tables';
import { createConsoleSessions, type ConsoleCaller } from './consoleSessions';
import type { Claims } from './sessions';
import { sessions } from './tables';

const VERIFIED_TOKENS_KEPT = 10_000;

/** `exp` is when the token ends, in epoch seconds. */
type Verified = Claims & { exp: number };

export interface Caller extends Verified {
  /** These three are read with the session check, so that what is cached needs no query of its own. */
  catalogVersion: number;
  lastExpiry: string;
  namesVersion: string;
  /** The Indian day of that check. */
  today: Day;
  hasLeft: boolean;
  isAdmin: boolean;
}

export function requireParticipant({ hasLeft, isAdmin }: Caller): void {
  if (hasLeft)
    throw new ApiError(
      'left_company',
      'You have left this company. Your points and gift cards are still yours.',
    );
  if (isAdmin) throw new ApiError('read_only', 'An admin only reads in the app.');
}

declare module 'fastify' {
  interface FastifyRequest {
    /** On the app's routes. */
    caller: Caller;
    /** On the console's. */
    consoleCaller: ConsoleCaller;
    actor: Actor;
  }
}

/** fast-jwt's own cache hashes each token to look it up, which costs about as much as verifying it. */
function createTokenCheck(key: Context['keys']['accessTokenKey']) {
  const verify = createVerifier({ key, algorithms: ['HS256'] });
  const verified = new LRUCache<string, Verified>({ max: VERIFIED_TOKENS_KEPT });
  return (token: string): Verified => {
    const known = verified.peek(token);
    if (known && Date.now() < known.exp * 1000) return known;
    const claims = verify(token) as Verified;
    verified.set(token, claims);
    return claims;
  };
}

export function createAuthenticate({ database: { db }, keys, report }: Context) {
  const verify = createTokenCheck(keys.accessTokenKey);

  // With its values out of the planner's sight, the statement is planned once and not for each request.
  const wanted = sql`(select ${sql.placeholder('ids')}::uuid[])::uuid[]`;
  const now = sql`(select ${sql.placeholder('now')}::timestamptz)`;
  const findLive = db
    .select({
      catalogVersion: instance.catalogVersion,
      namesVersion: instance.namesVersion,
      lastExpiry: iso(
        sql`(select coalesce(max(expires_at), 'epoch') from offers where expires_at <= ${now})`,
      ),
      live: nested(
        rowsOf(
          {
            id: sessions.id,
            status: users.status,
            assignedRole: users.assignedRole,
            userId: users.id,
            lastActiveOn: users.lastActiveOn,
          },
          sql`from ${sessions} join ${users} on ${users.id} = ${sessions.userId}
          where ${sessions.id} = any(${wanted}) and ${sessions.expiresAt} > ${now} and ${sessions.endedAt} is null`,
        ),
      ),
    })
    .from(instance)
    .prepare('live_sessions');

  // Every request checks its session, so a sign-out or a new role holds at once.
  // Those that arrive together share a query.
  const liveSessions = new DataLoader(
    async (ids: readonly string[]) => {
      const { live: rows, ...versions } = only(await findLive.execute({ ids, now: new Date() }));
      const today = daysFromToday(0);
      const unseen = rows.flatMap(row => ((row.lastActiveOn ?? '') < today ? row.userId : []));
      if (unseen.length > 0)
        await noteActive(db, unseen, today).catch((error: unknown) =>
          report('activity was not noted', error),
        );
      const byId = new Map(rows.map(row => [row.id, row]));
      return ids.map(id => ({ session: byId.get(id), versions, today }));
    },
    {
      cache: false,
      maxBatchSize: 2 * MOST_AT_ONCE,
      batchScheduleFn: run => void setImmediate(run),
    },
  );

  return async (accessToken: string, access: AppAccess): Promise<Caller> => {
    let claims: Verified;
    try {
      claims = verify(accessToken);
    } catch {
      throw signInAgain();
    }
    const { session, versions, today } = await liveSessions.load(claims.sessionId);
    if (!session) throw signInAgain();
    const { catalogVersion, lastExpiry, namesVersion } = versions;
    const [hasLeft, isAdmin] = [session.status === 'left', session.assignedRole === 'admin'];
    const { userId, companyId, walletId, sessionId, exp } = claims;
    // Named one by one, since a spread here took a twentieth of a cached request.
    const caller = {
      userId,
      companyId,
      walletId,
      sessionId,
      exp,
      catalogVersion,
      lastExpiry,
      namesVersion,
      today,
      hasLeft,
      isAdmin,
    };
    if (access === 'participant' || (access === 'employee' && hasLeft)) requireParticipant(caller);
    return caller;
  };
}

/** Checks the token before a request's body is read. */
export function guardRoutes(app: App, context: Context): void {
  const authenticate = createAuthenticate(context);
  const consoleSessions = createConsoleSessions(context);
  for (const name of ['caller', 'consoleCaller', 'actor']) app.decorateRequest(name);

  app.addHook('onRequest', async request => {
    const { access = 'participant' } = request.routeOptions.config;
    if (access === 'open' || request.is404) return;
    const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    if (!isConsoleAccess(access)) {
      request.caller = await authenticate(token, access);
      return;
    }
    request.consoleCaller = await consoleSessions.authenticate(token);
    request.actor = request.consoleCaller.actor;
    if (!mayUse(request.actor.role, access)) throw forbidden();
  });
}
