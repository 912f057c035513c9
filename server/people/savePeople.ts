import { and, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { PersonRole, PersonStatus } from '../../contract/access';
import { emailDomain } from '../../contract/auth.rules';
import { companyDomains } from '../companies/tables';
import { inBatches, isAnyOf, updateMany, upsertMany } from '../db/helpers';
import type { Db } from '../db/types';
import { wallets } from '../ledger/tables';
import {
  distinctInputs,
  orStored,
  RecordFault,
  tally,
  type Change,
  type Input,
} from '../records/change';
import { mergeQueuedEntries } from '../search/columns';
import { codeKey } from '../text';
import { newEmailMail } from './newEmailMail';
import { findLoops, loadRoster, type Stored } from './roster';
import { users } from './tables';
import { clearPlaceInCompany, endSessionsOf, personSearchValues } from './users';

export interface PersonInput extends Input {
  /** A form names its person. For a new one, this is the id to give them. */
  id?: string;
  email: string;
  name: string;
  employeeId?: string | null;
  managerEmail?: string | null;
  role?: PersonRole | null;
  /** Only a status that is given changes it, so an older roster brings no leaver back. */
  status?: PersonStatus | null;
}

type Roster = Awaited<ReturnType<typeof loadRoster>>;
type Person = Omit<Stored, 'locale' | 'joinedOn'>;
interface Plan {
  input: PersonInput;
  before: Stored | undefined;
  person: Person;
}

/** An email or an employee id opens a wallet, so a row that could hand one to another person is skipped. */
function planPerson(
  change: Change,
  input: PersonInput,
  companyId: string,
  roster: Roster,
): Plan | string {
  const { actor } = change;
  const key = input.employeeId ? codeKey(input.employeeId) : undefined;
  const [ofEmail, ofEmployeeId] = [
    roster.byEmail.get(input.email),
    key ? roster.byEmployee.get(`${companyId} ${key}`) : undefined,
  ];
  const edited = roster.byId.get(input.id ?? '');
  // A form adds a person or edits the one that it names. Only a file finds one by their employee id.
  const before = edited ?? (change.source === 'file' ? ofEmployeeId : undefined) ?? ofEmail;
  // Someone whose domain has moved here starts afresh.
  const kept = before?.companyId === companyId ? before : undefined;

  if (ofEmail && ofEmail !== before) return 'this email already belongs to another account';
  if (ofEmployeeId && ofEmployeeId !== before)
    return 'this employee id already belongs to another person';
  if (!edited && key && kept?.employeeKey && kept.employeeKey !== key) {
    return `this email belongs to employee ${kept.employeeId}. Change that person's email or id first`;
  }
  if (before?.joinedOn && before.email !== input.email && actor.role !== 'operator') {
    return 'this person has signed in, so only an operator can give them a new email';
  }

  const employeeId =
    key && key === kept?.employeeKey && !edited
      ? kept.employeeId
      : orStored(input.employeeId, kept?.employeeId);
  const person: Person = {
    id: before?.id ?? input.id ?? randomUUID(),
    walletId: before?.walletId ?? randomUUID(),
    companyId,
    email: input.email,
    name: input.name,
    isOnRoster: true,
    employeeId,
    employeeKey: employeeId && codeKey(employeeId),
    managerId: input.managerEmail === undefined ? (kept?.managerId ?? null) : null,
    assignedRole: orStored(input.role, kept?.assignedRole),
    status: input.status ?? before?.status ?? 'active',
  };
  if (
    person.id === actor.adminId &&
    (person.assignedRole !== 'admin' ||
      person.status !== 'active' ||
      person.email !== before?.email)
  ) {
    return 'nobody changes their own email, role or status';
  }
  return { input, before, person };
}

/** A manager may come after their reports, so links are made once everyone has an id. */
function linkManagers(change: Change, plans: Map<string, Plan>, roster: Roster): void {
  const byEmail = new Map([...plans.values()].map(({ person }) => [person.email, person]));
  for (const { input, person } of plans.values()) {
    if (!input.managerEmail) continue;
    const manager = byEmail.get(input.managerEmail) ?? roster.byEmail.get(input.managerEmail);
    if (manager?.companyId === person.companyId) person.managerId = manager.id;
    else
      change.fault(
        new RecordFault(
          input.line,
          'managerEmail',
          `${input.managerEmail} is not among this company's people`,
        ),
      );
  }

  const managerOf = (id: string) => (plans.get(id)?.person ?? roster.byId.get(id))?.managerId;
  for (const loop of findLoops([...plans.keys()], managerOf)) {
    const lines = loop.flatMap(id => plans.get(id)?.input.line ?? []).sort((a, b) => a - b);
    const where = lines.length > 1 ? `, through lines ${lines.slice(0, 20).join(', ')}` : '';
    change.fault(
      new RecordFault(
        lines[0] ?? 0,
        'managerEmail',
        `this person would report to themselves${where}`,
      ),
    );
  }
}

async function writePeople(tx: Db, { keys, jobs, log }: Change, plans: Plan[]): Promise<void> {
  const idsOf = (test: (before: Stored, now: Person) => unknown) =>
    plans.flatMap(({ before, person }) => (before && test(before, person) ? before.id : []));
  const returning = idsOf((before, now) => before.status === 'left' && now.status === 'active');
  const moved = idsOf((before, now) => before.companyId !== now.companyId);

  await clearPlaceInCompany(tx, moved);
  await tx.update(users).set({ personalEmail: null }).where(isAnyOf(users.id, returning));
  const added = plans.flatMap(({ before, person }) => (before ? [] : person.walletId));
  await tx.execute(sql`insert into ${wallets} (id) select unnest(${sql.param(added)}::uuid[])`);

  const rowOf = ({ person }: Plan) => ({ ...person, ...personSearchValues(person) });
  for await (const batch of inBatches(managersFirst(plans))) {
    const rows = batch.flatMap(plan =>
      plan.before ? [] : { ...rowOf(plan), locale: 'en' as const },
    );
    await upsertMany(tx, users, rows, { columns: [users.id] });
    // An upsert would lock a known person's key, and notifying them would wait for the whole file.
    await updateMany(
      tx,
      users,
      batch.filter(({ before }) => before),
      rowOf,
    );
  }
  await mergeQueuedEntries(tx, 'users_search');

  // The rows are locked now, so this sees even someone who has signed in since they were read.
  const readdressed = new Map(
    plans.flatMap(({ before, person }) =>
      before && before.email !== person.email ? [[before.id, before] as const] : [],
    ),
  );
  const signedIn = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(isAnyOf(users.id, [...readdressed.keys()]), sql`${users.joinedOn} is not null`));
  for (const { id } of signedIn) {
    const { email = '', locale = 'en' } = readdressed.get(id) ?? {};
    await jobs.enqueue(tx, newEmailMail, { sealedAddress: keys.seal(email), locale });
  }
  for (const personId of readdressed.keys()) log({ action: 'person.newEmail', personId });
  await endSessionsOf(tx, [...readdressed.keys(), ...returning, ...moved]);
}

/** In an order that the foreign key accepts, batch by batch. */
function managersFirst(plans: Plan[]): Plan[] {
  const waiting = new Map(plans.map(plan => [plan.person.id, plan]));
  return plans.flatMap(plan => {
    const chain = [];
    for (let at = waiting.get(plan.person.id); at; at = waiting.get(at.person.managerId ?? '')) {
      waiting.delete(at.person.id);
      chain.push(at);
    }
    return chain.reverse();
  });
}

export async function savePeople(change: Change, inputs: PersonInput[]): Promise<void> {
  const { db, actor, outcome } = change;
  const enrolled = await db.select().from(companyDomains);
  const allowed = enrolled.filter(({ companyId }) => companyId === (actor.companyId ?? companyId));
  const companyOf = new Map(allowed.map(({ domain, companyId }) => [domain, companyId]));

  const given = await distinctInputs(change, inputs, input => input.email, {
    employeeId: id => codeKey(id ?? ''),
  });
  const placed = [...given.values()].flatMap(input => {
    const domain = emailDomain(input.email);
    const companyId = companyOf.get(domain);
    if (companyId) return [{ input, companyId }];
    change.fault(
      new RecordFault(
        input.line,
        'email',
        `${domain} is not a domain of ${actor.companyId ? 'your' : 'any'} company`,
      ),
    );
    return [];
  });
  const roster = await loadRoster(db, {
    emails: placed.flatMap(({ input }) => [input.email, input.managerEmail ?? input.email]),
    employees: placed.flatMap(({ input, companyId }) =>
      input.employeeId ? { companyId, key: codeKey(input.employeeId) } : [],
    ),
    ids: placed.flatMap(({ input }) => input.id ?? []),
  });

  const plans = new Map<string, Plan>();
  const lineOfEmployee = new Map<string, number>();
  for await (const batch of inBatches(placed)) {
    for (const { input, companyId } of batch) {
      const plan = planPerson(change, input, companyId, roster);
      if (typeof plan === 'string') {
        outcome.skipped.push({ line: input.line, reason: plan });
        continue;
      }
      const { id, employeeKey } = plan.person;
      const first = plans.get(id)?.input.line ?? lineOfEmployee.get(`${companyId} ${employeeKey}`);
      if (first !== undefined)
        change.fault(
          new RecordFault(
            input.line,
            'employeeId',
            `line ${first} names the same person with another email`,
          ),
        );
      if (employeeKey) lineOfEmployee.set(`${companyId} ${employeeKey}`, input.line);
      plans.set(id, plan);
    }
  }
  linkManagers(change, plans, roster);

  const changed = [...plans.values()].filter(({ person, before }) => tally(change, person, before));
  if (changed.length > 0) change.write(tx => writePeople(tx, change, changed));
}
