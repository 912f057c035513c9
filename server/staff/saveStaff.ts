import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { PersonStatus } from '../../contract/access';
import { isAnyOf, lookUp, upsertMany } from '../db/helpers';
import { distinctInputs, tally, type Change, type Input } from '../records/change';
import { searchValues } from '../search/columns';
import { staff } from './tables';

export interface StaffInput extends Input {
  /** For a new record. */
  id?: string;
  email: string;
  name: string;
  role: 'curator' | 'operator';
  status?: PersonStatus | null;
}

export async function saveStaff(change: Change, inputs: StaffInput[]): Promise<void> {
  const given = await distinctInputs(change, inputs, input => input.email, {});
  const stored = await lookUp(
    given.keys(),
    emails => change.db.select().from(staff).where(isAnyOf(staff.email, emails)),
    member => member.email,
  );

  const changed: (typeof staff.$inferInsert)[] = [];
  for (const { line, id, email, name, role, status } of given.values()) {
    const before = stored.get(email);
    const member = {
      id: before?.id ?? id ?? randomUUID(),
      email,
      name,
      role,
      status: status ?? before?.status ?? 'active',
    };
    if (
      member.id === change.actor.staffId &&
      (role !== before?.role || member.status !== 'active')
    ) {
      change.outcome.skipped.push({ line, reason: 'nobody changes their own role or status' });
    } else if (tally(change, member, before)) {
      changed.push({ ...member, ...searchValues(name, email) });
    }
  }
  change.write(async tx => {
    await upsertMany(tx, staff, changed, {
      columns: [staff.email],
      overwrite: [staff.name, staff.role, staff.status, staff.searchText, staff.searchGrams],
    });
    // So that someone who comes back does not find an old session open.
    await tx.execute(
      sql`delete from sessions using ${staff} where staff.id = staff_id and status = 'left'`,
    );
  });
}
