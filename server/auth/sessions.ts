import DataLoader from 'dataloader';
import { and, eq, gt, sql } from 'drizzle-orm';
import { createSigner, createVerifier } from 'fast-jwt';
import { DAY_MS, MINUTE_MS } from '../../contract/calendar';
import type { Tokens } from '../../contract/schemas';
import type { Context } from '../context';
import { only } from '../db/helpers';
import { instance, sessions, users } from '../db/schema';
import type { Db } from '../db/types';
import { ApiError } from '../errors';
import { sameSecret } from '../keys';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
const VERIFIED_TOKENS_KEPT = 10_000;
const SESSION_MS = 30 * DAY_MS;

export interface Identity {
  userId: string;
  companyId: string;
  walletId: string;
}

interface Claims extends Identity {
  sessionId: string;
}

export interface Caller extends Claims {
  /** Read with the session check, so a cached catalog page needs no query of its own. */
  catalogVersion: number;
}

export type Sessions = ReturnType<typeof createSessions>;

export const identityColumns = {
  userId: users.id,
  companyId: users.companyId,
  walletId: users.walletId,
};

export const signInAgain = () =>
  new ApiError('unauthorized', 'The token is missing, wrong or no longer valid.');

export function createSessions({ database: { db }, keys }: Context) {
  const key = keys.accessTokenKey;
  const sign = createSigner({ key, algorithm: 'HS256', expiresIn: ACCESS_TOKEN_MS });
  const verify = createVerifier({ key, algorithms: ['HS256'], cache: VERIFIED_TOKENS_KEPT });

  // A refresh token is derived, not stored, so a successor whose reply was lost can be sent again.
  const refreshTokenFor = (sessionId: string, generation: number) => {
    const body = `${sessionId}.${generation}`;
    return `${body}.${keys.signRefreshToken(body)}`;
  };
  const tokensFor = (claims: Claims, generation: number): Tokens => ({
    accessToken: sign(claims),
    refreshToken: refreshTokenFor(claims.sessionId, generation),
  });

  const findLive = db
    .select({
      id: sessions.id,
      catalogVersion: sql<number>`(select catalog_version from ${instance})`,
    })
    .from(sessions)
    .where(
      sql`${sessions.id} = any(${sql.placeholder('ids')}) and ${sessions.expiresAt} > ${sql.placeholder('now')}`,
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

  const end = async (sessionId: string) => {
    await db.delete(sessions).where(eq(sessions.id, sessionId));
  };

  return {
    end,

    async begin(tx: Db, identity: Identity): Promise<Tokens> {
      const { id, generation } = only(
        await tx
          .insert(sessions)
          .values({ userId: identity.userId, expiresAt: new Date(Date.now() + SESSION_MS) })
          .returning(),
      );
      return tokensFor({ ...identity, sessionId: id }, generation);
    },

    async authenticate(accessToken: string): Promise<Caller> {
      let claims: Claims;
      try {
        claims = verify(accessToken) as Claims;
      } catch {
        throw signInAgain();
      }
      const catalogVersion = await liveSessions.load(claims.sessionId);
      if (catalogVersion === undefined) throw signInAgain();
      return { ...claims, catalogVersion };
    },

    async refresh(refreshToken: string): Promise<Tokens> {
      const [sessionId = '', number] = refreshToken.split('.');
      const presented = Number(number);
      if (!sameSecret(refreshToken, refreshTokenFor(sessionId, presented))) throw signInAgain();

      const [session] = await db
        .update(sessions)
        .set({ generation: sql`greatest(${sessions.generation}, ${presented + 1})` })
        .from(users)
        .where(
          and(
            eq(sessions.id, sessionId),
            eq(users.id, sessions.userId),
            gt(sessions.expiresAt, new Date()),
          ),
        )
        .returning({ generation: sessions.generation, ...identityColumns });
      if (!session) throw signInAgain();

      const { generation, ...identity } = session;
      if (generation > presented + 1) {
        // Its successor has been used, so two parties hold this session.
        await end(sessionId);
        throw signInAgain();
      }
      return tokensFor({ ...identity, sessionId }, generation);
    },
  };
}
