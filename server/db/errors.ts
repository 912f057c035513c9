import { DrizzleQueryError } from 'drizzle-orm';
import { ApiError } from '../errors';

interface ServerReport {
  severity?: string;
  code?: string;
  constraint?: string;
}

/** SQLSTATE classes: connection, resources, operator intervention, system. Then a read-only standby. */
const OUTAGE = /^(08|53|57|58|25006)/;

export function databaseUnavailable(cause: unknown): ApiError {
  return new ApiError('database_unavailable', 'The database cannot be reached. Try again soon.', {
    cause,
  });
}

const reportOf = (error: unknown): ServerReport | undefined =>
  error instanceof DrizzleQueryError ? (error.cause as ServerReport) : undefined;

/** A query that PostgreSQL never answered, or answered by saying that it cannot serve. */
export function isOutage(error: unknown): boolean {
  const report = reportOf(error);
  return report !== undefined && (report.severity !== 'ERROR' || OUTAGE.test(report.code ?? ''));
}

export function violates(error: unknown, constraint: string): boolean {
  return reportOf(error)?.constraint === constraint;
}

/** A parameter that does not fit its type. */
export const isBadValue = (error: unknown) => reportOf(error)?.code?.startsWith('22') === true;

export const isForeignKeyFault = (error: unknown) => reportOf(error)?.code === '23503';
