import { addressOf, type AddressParts } from '../../contract/address';
import type { ImportEvent, ImportOutcome, Progress } from '../../contract/imports';
import type { Input, Reply, RouteName } from '../../contract/routes';
import type { ErrorBody } from '../../contract/shared';
import { amendSession, storedSession } from './session';

const TIMEOUT_MS = 60_000;

/** Our server's own word. After any other error, a write may or may not have happened. */
export class Refusal extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

export const refusalOf = (error: unknown) => (error instanceof Refusal ? error.body : undefined);

async function request(route: RouteName, input: unknown, key?: string): Promise<Response> {
  const [method, template = ''] = route.split(' ');
  const parts = input as AddressParts & { body?: unknown; file?: Blob };
  const { body, file } = parts;
  const token = storedSession()?.accessToken;
  const response = await fetch(addressOf(template, parts), {
    method,
    body: file ?? JSON.stringify(body),
    signal: file ? undefined : AbortSignal.timeout(TIMEOUT_MS),
    headers: {
      ...(file && { 'content-type': file.type }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(key && { 'idempotency-key': key }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  if (response.ok) return response;
  const refusal = (await response.json()) as ErrorBody;
  if (token && refusal.error === 'unauthorized') amendSession(token, { hasEnded: true });
  throw new Refusal(refusal);
}

export async function call<Name extends RouteName>(route: Name, input: Input<Name>, key?: string) {
  return (await (await request(route, input, key)).json()) as Reply<Name>;
}

const IMPORT = 'POST /operator/imports/:kind';

export async function sendImport(
  input: Input<typeof IMPORT>,
  onProgress: (progress: Progress) => void,
): Promise<ImportOutcome> {
  const { body } = await request(IMPORT, { ...input, query: { ...input.query, progress: 'true' } });
  const reader = body?.pipeThrough(new TextDecoderStream()).getReader();
  let rest = '';
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    const lines = (rest + chunk.value).split('\n');
    rest = lines.pop() ?? '';
    for (const event of lines.map(line => JSON.parse(line) as ImportEvent)) {
      if ('outcome' in event) return event.outcome;
      if ('error' in event) throw new Refusal(event);
      onProgress(event.progress);
    }
  }
  throw new Error('The reply was cut short');
}
