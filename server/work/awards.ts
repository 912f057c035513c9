import { and, eq } from 'drizzle-orm';
import { MAX_AWARD_POINTS, MAX_AWARDS } from '../../contract/work.rules';
import type { Actor } from '../audit/log';
import { isAnyOf, lookUp } from '../db/helpers';
import type { Db } from '../db/types';
import { wholeNumber } from '../imports/cells/numbers';
import { email } from '../imports/cells/text';
import { headerOf, readRows, required } from '../imports/columns';
import { refuse, refuseAll } from '../imports/refusal';
import { users } from '../people/tables';
import { collectFaults, Faults, RecordFault, type Input } from '../records/change';

export interface AwardInput extends Input {
  email: string;
  points: number;
}

export type Recipient = Awaited<ReturnType<typeof findRecipients>>[number];

/** It throws `Faults`, since a list with one wrong line must pay nobody. */
export async function findRecipients(
  db: Db,
  actor: Actor,
  companyId: string,
  inputs: AwardInput[],
) {
  const { id: userId, walletId, name } = users;
  const people = await lookUp(
    inputs.map(input => input.email),
    emails =>
      db
        .select({ userId, walletId, name, email: users.email })
        .from(users)
        .where(
          and(
            isAnyOf(users.email, emails),
            eq(users.companyId, companyId),
            eq(users.status, 'active'),
          ),
        ),
    person => person.email,
  );

  const faults = collectFaults();
  const seen = new Set<string>();
  const recipients = inputs.flatMap(({ line, email: address, points }) => {
    const person = people.get(address);
    const fault = (cause: string) =>
      faults.add(new RecordFault(line, 'awards', `${address} ${cause}`));
    if (!person) fault("is not among this company's people");
    else if (person.userId === actor.adminId) fault('is you, and nobody awards themselves');
    else if (seen.has(address)) fault('is listed twice');
    seen.add(address);
    return person ? { ...person, points } : [];
  });
  faults.throwAny();
  return recipients;
}

const COLUMNS = { email: required(email), points: required(wholeNumber(MAX_AWARD_POINTS)) };

export async function readAwardList(db: Db, actor: Actor, companyId: string, file: Buffer) {
  try {
    const { rows } = await readRows(file, COLUMNS, {
      dateOrder: undefined,
      allowLoopbackLinks: false,
    });
    const beyond = rows[MAX_AWARDS];
    if (beyond)
      throw refuse(beyond.line, undefined, `one announcement rewards at most ${MAX_AWARDS} people`);
    return await findRecipients(db, actor, companyId, rows);
  } catch (error) {
    throw error instanceof Faults
      ? refuseAll(error, field => headerOf(COLUMNS, field === 'awards' ? 'email' : field))
      : error;
  }
}
