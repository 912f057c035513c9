import type { ConsoleRole } from '../../contract/access';
import { inBatches } from '../db/helpers';
import type { Db } from '../db/types';
import { searchValues } from '../search/columns';
import { auditLog } from './tables';

/** Who makes a change. With neither id, it is the operator token. */
export interface Actor {
  role: ConsoleRole;
  staffId?: string;
  adminId?: string;
  /** The only company that an admin may touch. */
  companyId?: string;
}

export const OPERATOR: Actor = { role: 'operator' };

/** `subject` is a record's name, and never a person's: that is `personId`. */
export type Deed = Pick<
  typeof auditLog.$inferInsert,
  'action' | 'subjectId' | 'personId' | 'imported' | 'keyHash' | 'bodyHash'
> & {
  subject?: string;
  fields?: string[];
};

/** Call it in the transaction of the change. */
export async function logDeeds(
  tx: Db,
  { role, staffId, adminId, companyId }: Actor,
  deeds: Deed[],
): Promise<void> {
  for await (const batch of inBatches(deeds)) {
    await tx.insert(auditLog).values(
      batch.map(({ subject = '', fields = [], ...deed }) => ({
        ...{ role, staffId, adminId, companyId, subject, fields },
        ...deed,
        ...searchValues(subject, deed.imported?.kind ?? ''),
      })),
    );
  }
}
