/** One request to one of the contract's routes, and what came of it. */
import { addressOf, type AddressParts } from '../../contract/address';
import { ERROR_STATUS } from '../../contract/errors';
import type { Input, Reply, RouteName } from '../../contract/routes';
import type { ErrorDetails } from '../../contract/shared';
import type { Failure, Result } from './failure';
import { fetchWithProgress } from './fetchWithProgress';
import { noteStep } from './report';
import { serverUrl } from './serverUrl';

const TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export interface SendOptions {
  idempotencyKey?: string;
  timeoutMs?: number;
  /** Of an upload, from 0 to 1. */
  onProgress?: (share: number) => void;
}

interface Parts extends AddressParts {
  body?: unknown;
  file?: Blob;
}

/** A proxy's or a captive portal's error is not our server's word on anything. */
function failureOf(status: number, body: unknown): Failure {
  const {
    error: code,
    message,
    ...details
  } = body as ErrorDetails & Record<'error' | 'message', unknown>;
  const statuses: Partial<Record<string, number>> = ERROR_STATUS;
  const isOurs =
    typeof code === 'string' &&
    typeof message === 'string' &&
    /^[a-z][a-z0-9_]*$/.test(code) &&
    (statuses[code] ?? status) === status;
  if (!isOurs) return { kind: 'unreachable' };
  return status >= 500 ? { kind: 'server', code } : { ...details, kind: 'refused', status, code };
}

/** Never rejects. */
export async function exchange<Name extends RouteName>(
  route: Name,
  input: Input<Name>,
  {
    idempotencyKey,
    timeoutMs,
    onProgress,
    accessToken,
  }: SendOptions & { accessToken?: string } = {},
): Promise<Result<Reply<Name>>> {
  const [method, template = ''] = route.split(' ');
  const parts = input as Parts;
  const { body, file } = parts;
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    timeoutMs ?? (file ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
  );
  try {
    const request = onProgress ? fetchWithProgress(onProgress) : fetch;
    const response = await request(serverUrl() + addressOf(template, parts), {
      method,
      signal: controller.signal,
      body: file ?? JSON.stringify(body),
      headers: {
        ...(file && { 'content-type': file.type }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
    });
    noteStep('request', `${route} ${response.status}`);
    const reply: unknown = response.status === 204 ? undefined : await response.json();
    return response.ok
      ? { data: reply as Reply<Name> }
      : { error: failureOf(response.status, reply) };
  } catch {
    noteStep('request', `${route} unanswered`);
    return { error: { kind: 'unreachable' } };
  } finally {
    clearTimeout(timer);
  }
}
