/** Firebase Cloud Messaging's HTTP v1 API. */
import { createSigner } from 'fast-jwt';
import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../../contract/calendar';
import { jsonOf, ServiceFailure } from './failure';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TIMEOUT_MS = 10_000;
/** What FCM says to wait after a 429 that names no time. */
const DEFAULT_WAIT_MS = MINUTE_MS;
const MAX_MESSAGE_BYTES = 4096;
/** For what FCM adds when it wraps a message for Apple. */
const MARGIN_BYTES = 400;

/** The fields of Google's JSON key that are used. */
export interface ServiceAccount {
  project_id: string;
  private_key_id?: string;
  private_key: string;
  client_email: string;
  token_uri: string;
}

export interface Push {
  token: string;
  title: string;
  data: { id: string; type: string; targetRoute: string };
}

/** `refused` is FCM's last word on this message, and says nothing against its token. */
export type PushAnswer =
  { outcome: 'sent' | 'unregistered' | 'refused' } | { outcome: 'throttled'; waitMs: number };

const accessGrant = z.object({ access_token: z.string(), expires_in: z.number() });
const errorReply = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

const jsonBytes = (value: unknown) => Buffer.byteLength(JSON.stringify(value));

/** Cuts between the characters that a reader sees, so that no vowel sign loses its letter. */
function cutToFit(text: string, bytes: number): string {
  if (jsonBytes(text) <= bytes) return text;
  let [kept, room] = ['', bytes - jsonBytes('…')];
  for (const { segment } of new Intl.Segmenter().segment(text)) {
    room -= jsonBytes(segment) - jsonBytes('');
    if (room < 0) break;
    kept += segment;
  }
  return `${kept}…`;
}

function messageOf({ token, title, data }: Push) {
  // The sentence is the body, since a phone shows one line of a title. A push that is sent twice replaces itself.
  const payload = (body: string) => ({
    notification: { body },
    data,
    android: { notification: { tag: data.id } },
    apns: { headers: { 'apns-collapse-id': data.id }, payload: { aps: { sound: 'default' } } },
  });
  const room = MAX_MESSAGE_BYTES - MARGIN_BYTES - jsonBytes(payload(''));
  return { token, ...payload(cutToFit(title, room)) };
}

/** The header holds seconds or a date. */
function retryAfterMs({ headers }: Response): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const ms = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return ms > 0 ? Math.min(ms, 24 * HOUR_MS) : undefined;
}

export type Fcm = ReturnType<typeof createFcm>;

export function createFcm(account: ServiceAccount, origin: string, timeoutMs = TIMEOUT_MS) {
  const sendUrl = `${origin}/v1/projects/${encodeURIComponent(account.project_id)}/messages:send`;
  const sign = createSigner({
    key: account.private_key,
    kid: account.private_key_id,
    algorithm: 'RS256',
    iss: account.client_email,
    aud: account.token_uri,
    expiresIn: HOUR_MS,
  });
  const post = (url: string, init: RequestInit) =>
    fetch(url, {
      ...init,
      method: 'POST',
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });

  let access: { token: Promise<string>; renewAt: number } | undefined;
  let pausedUntil = 0;

  async function askForAccess(): Promise<string> {
    const response = await post(account.token_uri, {
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion: sign({ scope: SCOPE }),
      }),
    });
    const grant = accessGrant.safeParse(await jsonOf(response)).data;
    if (!grant) throw new ServiceFailure('GoogleSignIn', String(response.status));
    if (access) access.renewAt = Date.now() + grant.expires_in * 1000 - MINUTE_MS;
    return grant.access_token;
  }

  /** Pushes that are sent together share one request for it. */
  function accessToken(): Promise<string> {
    if (!access || access.renewAt <= Date.now()) {
      access = { token: askForAccess(), renewAt: Infinity };
      access.token.catch(() => (access = undefined));
    }
    return access.token;
  }

  return {
    /** Throws when the same push may succeed later. */
    async send(push: Push): Promise<PushAnswer> {
      if (pausedUntil > Date.now())
        return { outcome: 'throttled', waitMs: pausedUntil - Date.now() };
      const response = await post(sendUrl, {
        headers: {
          authorization: `Bearer ${await accessToken()}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message: messageOf(push) }),
      });
      const { error } = errorReply.safeParse(await jsonOf(response)).data ?? {};
      if (response.ok) return { outcome: 'sent' };

      const code = error?.details.find(detail => detail.errorCode)?.errorCode ?? error?.status;
      if (code === 'UNREGISTERED') return { outcome: 'unregistered' };
      if (code === 'INVALID_ARGUMENT' || code === 'SENDER_ID_MISMATCH')
        return { outcome: 'refused' };
      if (code === 'UNAUTHENTICATED') access = undefined;
      const waitMs =
        retryAfterMs(response) ?? (response.status === 429 ? DEFAULT_WAIT_MS : undefined);
      if (waitMs === undefined) throw new ServiceFailure('Fcm', code ?? String(response.status));
      pausedUntil = Date.now() + waitMs;
      return { outcome: 'throttled', waitMs };
    },
  };
}
