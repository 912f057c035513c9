import type { z } from 'zod';
import { errorBody } from '../../contract/shared';
import { CommandError, describeFailure } from '../errors';
import { operatorVariables, readEnvironment } from './environment';

/** Posts to the server at PERKS_URL as its operator. Every such request is safe to repeat. */
export async function postAsOperator<Reply>(
  path: string,
  reply: z.ZodType<Reply>,
  readFile?: () => Promise<Buffer<ArrayBuffer>>,
): Promise<Reply> {
  const env = readEnvironment(operatorVariables);
  const url = new URL(env.PERKS_URL.replace(/\/+$/, '') + path);
  const again = `${readFile ? 'Sending the file' : 'Running this'} again is safe.`;

  const response = await fetch(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${env.PERKS_OPERATOR_TOKEN}`,
      ...(readFile && { 'content-type': 'text/csv' }),
    },
    body: await readFile?.(),
    redirect: 'manual',
  }).catch((error: unknown) => {
    throw new CommandError(
      `No answer from ${url.origin} (${describeFailure(error)}). Check PERKS_URL. ${again}`,
    );
  });
  const body: unknown = await response.json().catch(() => undefined);

  const answer = reply.safeParse(body);
  if (answer.success) return answer.data;
  const message = errorBody.safeParse(body).data?.message;
  throw new CommandError(
    message && response.status < 500
      ? `Refused, and nothing was changed. ${message}`
      : `${message ?? `${url.origin} answered HTTP ${response.status}.`} ${again}`,
  );
}
