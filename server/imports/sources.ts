import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { kindsFor, statusesOf, type ImportKind } from '../../contract/imports.rules';
import { nameKey } from '../../contract/names';
import { sourceRoutes, type Mapping } from '../../contract/sources';
import { logDeeds } from '../audit/log';
import type { App, Context } from '../context';
import { inBatches, isAnyOf, only } from '../db/helpers';
import type { Db } from '../db/types';
import { forbidden, invalidField, notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { quote } from '../records/change';
import { headerKey, readCsv } from './csv';
import type { Kind } from './kind';
import { sources } from './tables';

const SAMPLE_VALUES = 30;

export async function findSource(db: Db, kind: ImportKind, name: string): Promise<Mapping> {
  const [source] = await db
    .select()
    .from(sources)
    .where(and(eq(sources.kind, kind), eq(sources.nameKey, nameKey(name))));
  if (!source)
    throw invalidField(
      'source',
      `No source of ${kind} is called ${quote(name)}. Save one in the console, under Imports`,
    );
  return source.mapping;
}

function checkMapping(
  { kind, columns, statuses, defaultStatus }: Mapping,
  known: Kind['columns'],
): void {
  const stranger = Object.keys(columns).find(name => !known.some(column => column.name === name));
  if (stranger !== undefined)
    throw invalidField('columns', `${quote(stranger)} is not a column of ${kind}`);
  const lacking = known.find(
    ({ name, isNeeded }) =>
      isNeeded && columns[name] === '' && !(name === 'status' && defaultStatus),
  );
  if (lacking)
    throw invalidField(
      'columns',
      `${lacking.name} needs a column${lacking.name === 'status' ? ', or a default' : ''}`,
    );
  const headers = Object.values(columns).filter(Boolean).map(headerKey);
  if (headers.includes('')) throw invalidField('columns', 'A header needs a letter or a digit');
  const odd = [...Object.values(statuses), ...(defaultStatus ? [defaultStatus] : [])].find(
    status => !statusesOf(kind).includes(status),
  );
  if (odd !== undefined)
    throw invalidField('statuses', `${quote(odd)} is not one of ${statusesOf(kind).join(', ')}`);
}

export function serveSources(
  app: App,
  { database }: Context,
  kinds: Record<ImportKind, Kind>,
): void {
  addRoutes(app, sourceRoutes, {
    async 'GET /admin/sources'({ actor }) {
      const all = await database.db
        .select()
        .from(sources)
        .where(isAnyOf(sources.kind, kindsFor(actor.role)))
        .orderBy(sources.nameKey);
      return { items: all.map(({ id, mapping }) => ({ id, ...mapping })) };
    },

    'POST /admin/sources': ({ actor, body: mapping }) =>
      database.transaction(async tx => {
        const { kind, name } = mapping;
        if (!kindsFor(actor.role).includes(kind)) throw forbidden();
        checkMapping(mapping, kinds[kind].columns);
        const { id } = only(
          await tx
            .insert(sources)
            .values({ id: randomUUID(), kind, nameKey: nameKey(name), mapping })
            .onConflictDoUpdate({ target: [sources.kind, sources.nameKey], set: { mapping } })
            .returning(),
        );
        await logDeeds(tx, actor, [{ action: 'source.save', subject: name, subjectId: id }]);
        return { id };
      }),

    'DELETE /admin/sources/:id': ({ actor, params: { id } }) =>
      database.transaction(async tx => {
        const [gone] = await tx
          .delete(sources)
          .where(and(eq(sources.id, id), isAnyOf(sources.kind, kindsFor(actor.role))))
          .returning();
        if (!gone) throw notFound('source');
        await logDeeds(tx, actor, [
          { action: 'source.remove', subject: gone.mapping.name, subjectId: id },
        ]);
        return { ok: true };
      }),

    async 'POST /admin/samples'({ body }) {
      const { rows, names } = await readCsv(body);
      const values = names.map(() => new Set<string>());
      for await (const batch of inBatches(rows)) {
        for (const { cells } of batch)
          values.forEach(
            (seen, at) =>
              cells[at] && seen.size < SAMPLE_VALUES && seen.add(cells[at].slice(0, 200)),
          );
      }
      return { columns: names.map((header, at) => ({ header, values: [...(values[at] ?? [])] })) };
    },
  });
}
