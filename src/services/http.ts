import { ERROR_STATUS } from '../../contract/errors';
import type { ErrorBody, Tokens } from '../../contract/schemas';
import { isRefusal, type Result } from './failure';
import { serverUrl } from './serverUrl';

const TIMEOUT_MS = 10_000;

export interface HttpRequest {
  path: string;
  method?: 'GET' | 'POST' | 'PATCH';
  query?: Record<string, string | undefined>;
  body?: object;
  headers?: Record<string, string>;
  /** Sent with no token. */
  open?: boolean;
}

interface Session {
  tokens: Tokens;
  refreshing?: Promise<Result<Tokens>>;
}

export interface SessionListener {
  onRefreshed: (tokens: Tokens) => Promise<unknown>;
  onRefused: () => void;
}

export type HttpClient = ReturnType<typeof createHttpClient>;

function addressOf({ path, query = {} }: HttpRequest): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return serverUrl() + path + (pairs.length > 0 ? `?${pairs.join('&')}` : '');
}

async function exchange<Data>(request: HttpRequest, accessToken?: string): Promise<Result<Data>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(addressOf(request), {
      method: request.method ?? 'GET',
      signal: controller.signal,
      body: request.body && JSON.stringify(request.body),
      headers: {
        ...request.headers,
        ...(request.body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
    });
    const body: unknown = await response.json();
    if (response.ok) return { data: body as Data };

    // A proxy's or a captive portal's error is not our server's word on anything.
    const { error: code, fields } = body as ErrorBody;
    if (ERROR_STATUS[code] !== response.status) return { error: { kind: 'unreachable' } };
    return {
      error: response.status >= 500 ? { kind: 'server', code } : { kind: 'refused', code, fields },
    };
  } catch {
    return { error: { kind: 'unreachable' } };
  } finally {
    clearTimeout(timer);
  }
}

export function createHttpClient(listener: SessionListener) {
  let current: Session | undefined;

  async function refresh(session: Session): Promise<Result<Tokens>> {
    const result = await exchange<Tokens>({
      path: '/auth/refresh',
      method: 'POST',
      body: { refreshToken: session.tokens.refreshToken },
    });
    if (session === current) {
      if (result.data) await listener.onRefreshed(result.data);
      else if (isRefusal(result.error, 'unauthorized')) listener.onRefused();
    }
    session.tokens = result.data ?? session.tokens;
    session.refreshing = undefined;
    return result;
  }

  async function sendAs<Data>(session: Session, request: HttpRequest): Promise<Result<Data>> {
    const used = session.tokens;
    const first = await exchange<Data>(request, used.accessToken);
    if (!isRefusal(first.error, 'unauthorized')) return first;

    // Requests that fail together share one refresh, and a straggler just takes the new token.
    if (session.tokens === used) {
      const { error } = await (session.refreshing ??= refresh(session));
      if (error) return { error };
    }
    return exchange<Data>(request, session.tokens.accessToken);
  }

  return {
    beginSession(tokens: Tokens): void {
      current = { tokens };
    },

    /** Forgets the tokens at once. The server is told too, if asked and if it can be reached. */
    endSession({ tellServer }: { tellServer: boolean }): void {
      const ended = current;
      current = undefined;
      if (ended && tellServer) void sendAs(ended, { path: '/auth/sign-out', method: 'POST' });
    },

    /** Never rejects. */
    async send<Data>(request: HttpRequest): Promise<Result<Data>> {
      if (request.open) return exchange(request);
      const session = current;
      const result = session && (await sendAs<Data>(session, request));
      return result && session === current ? result : { error: { kind: 'signedOut' } };
    },
  };
}
