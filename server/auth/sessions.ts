import { and, eq, gt, sql } from 'drizzle-orm';
import { createSigner } from 'fast-jwt';
import type { Tokens } from '../../contract/auth';
import { DAY_MS, MINUTE_MS } from '../../contract/calendar';
import type { Context } from '../context';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { signInAgain } from '../errors';
import { sameSecret } from '../keys';
import { users } from '../people/tables';
import { erasureDate, identityColumns, type Identity } from '../people/users';
import { sessions } from './tables';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
export const SESSION_MS = 30 * DAY_MS;

export interface Claims extends Identity {
  sessionId: string;
}

export type Sessions = ReturnType<typeof createSessions>;

export function createSessions({ database: { db }, keys }: Context) {
  const sign = createSigner({
    key: keys.accessTokenKey,
    algorithm: 'HS256',
    expiresIn: ACCESS_TOKEN_MS,
  });

  // A token is derived, not stored, so a successor whose reply was lost can be sent again.
  const tokenFor = (sessionId: string, use: number | 'revoke') => {
    const body = `${sessionId}.${use}`;
    return `${body}.${keys.signRefreshToken(body)}`;
  };
  const tokensFor = (claims: Claims, generation: number): Tokens => ({
    accessToken: sign(claims),
    refreshToken: tokenFor(claims.sessionId, generation),
    revokeToken: tokenFor(claims.sessionId, 'revoke'),
  });

  /** What a true refresh or revoke token says. */
  function read(token: string) {
    const [sessionId = '', word] = token.split('.');
    const use = word === 'revoke' ? word : Number(word);
    return sameSecret(token, tokenFor(sessionId, use)) ? ({ sessionId, use } as const) : undefined;
  }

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

    async revoke(token: string): Promise<void> {
      const sessionId = read(token)?.sessionId;
      if (sessionId) await end(sessionId);
    },

    async refresh(refreshToken: string): Promise<Tokens> {
      const token = read(refreshToken);
      if (!token || token.use === 'revoke') throw signInAgain();
      const { sessionId, use: presented } = token;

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
        .returning({
          generation: sessions.generation,
          endedAt: sessions.endedAt,
          deletionRequestedAt: users.deletionRequestedAt,
          ...identityColumns,
        });
      if (!session) throw signInAgain();

      const { generation, endedAt, deletionRequestedAt, ...identity } = session;
      if (deletionRequestedAt) {
        throw signInAgain({ erasesAt: erasureDate(deletionRequestedAt).toISOString() });
      }
      // Once a token's successor has been used, two parties hold this session.
      if (endedAt || generation > presented + 1) {
        await end(sessionId);
        throw signInAgain();
      }
      return tokensFor({ ...identity, sessionId }, generation);
    },
  };
}
