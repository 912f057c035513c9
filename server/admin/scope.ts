/** An admin works in their own company, and an operator in any that they name. */
import { eq, type Column } from 'drizzle-orm';
import type { Actor } from '../audit/log';
import { invalidField, notFound } from '../errors';

export function companyFor({ companyId: own }: Actor, asked: string | undefined): string {
  if (own && asked && asked !== own) throw notFound('company');
  const companyId = own ?? asked;
  if (!companyId) throw invalidField('companyId', 'Name a company');
  return companyId;
}

export const ownedBy = ({ companyId }: Actor, column: Column) =>
  companyId ? eq(column, companyId) : undefined;
