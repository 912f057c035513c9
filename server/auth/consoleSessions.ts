import { and, eq, gt, isNull } from 'drizzle-orm';
import type { ConsoleUser } from '../../contract/admin';
import { HOUR_MS } from '../../contract/calendar';
import type { Actor } from '../audit/log';
import { companies } from '../companies/tables';
import type { Context } from '../context';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { signInAgain } from '../errors';
import { sameSecret } from '../keys';
import { users } from '../people/tables';
import { staff } from '../staff/tables';
import { sessions } from './tables';

export const CONSOLE_SESSION_MS = 12 * HOUR_MS;

export interface ConsoleCaller {
  actor: Actor;
  user: ConsoleUser;
  /** The operator token has none. */
  sessionId?: string;
}

const TOKEN_HOLDER: ConsoleCaller = {
  actor: { role: 'operator' },
  user: { name: 'Operator token', email: '', role: 'operator', company: null },
};

export function createConsoleSessions({ database, keys, operatorToken }: Context) {
  const tokenFor = (sessionId: string) => `${sessionId}.${keys.signConsoleToken(sessionId)}`;

  /** The role is read each time, so a change of it holds from the next request. */
  async function find(db: Db, sessionId: string): Promise<ConsoleCaller> {
    const [{ member, admin, company } = {}] = await db
      .select({
        member: staff,
        admin: { id: users.id, name: users.name, email: users.email },
        company: { id: companies.id, name: companies.name },
      })
      .from(sessions)
      .leftJoin(staff, and(eq(staff.id, sessions.staffId), eq(staff.status, 'active')))
      .leftJoin(
        users,
        and(
          eq(users.id, sessions.userId),
          eq(users.assignedRole, 'admin'),
          eq(users.status, 'active'),
        ),
      )
      .leftJoin(companies, eq(companies.id, users.companyId))
      .where(
        and(
          eq(sessions.id, sessionId),
          gt(sessions.expiresAt, new Date()),
          isNull(sessions.endedAt),
        ),
      );
    if (member) {
      const { id, name, email, role } = member;
      return {
        sessionId,
        actor: { role, staffId: id },
        user: { name, email, role, company: null },
      };
    }
    if (!admin || !company) throw signInAgain();
    const { id, name, email } = admin;
    return {
      sessionId,
      actor: { role: 'admin', adminId: id, companyId: company.id },
      user: { name, email, role: 'admin', company },
    };
  }

  return {
    async begin(tx: Db, holder: { staffId?: string; userId?: string }) {
      const expiresAt = new Date(Date.now() + CONSOLE_SESSION_MS);
      const { id } = only(
        await tx
          .insert(sessions)
          .values({ ...holder, expiresAt, isConsole: true })
          .returning(),
      );
      return {
        accessToken: tokenFor(id),
        expiresAt: expiresAt.toISOString(),
        user: (await find(tx, id)).user,
      };
    },

    async authenticate(token: string): Promise<ConsoleCaller> {
      if (sameSecret(token, operatorToken)) return TOKEN_HOLDER;
      const [sessionId = ''] = token.split('.');
      if (!sameSecret(token, tokenFor(sessionId))) throw signInAgain();
      return find(database.db, sessionId);
    },
  };
}
