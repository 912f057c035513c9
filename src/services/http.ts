/** Requests in the name of a session: its token, and the one shared refresh. */
import type { AppAccess } from '../../contract/access';
import type { Input, Reply, RouteFor, RouteName } from '../../contract/routes';
import { exchange, type SendOptions } from './exchange';
import { isRefusal, refusalOf, type Refusal, type Result } from './failure';
import type { StoredTokens } from './storage';

/** The routes that the app calls with no token. */
const OPEN: Record<Extract<RouteFor<'open'>, `POST /auth/${string}`>, true> = {
  'POST /auth/start': true,
  'POST /auth/verify': true,
  'POST /auth/refresh': true,
  'POST /auth/revoke': true,
};

export type AppRoute = RouteFor<AppAccess> | keyof typeof OPEN;

interface Session {
  tokens: StoredTokens;
  refreshing?: Promise<Result<StoredTokens>>;
}

export interface SessionListener {
  /** Newer tokens of the same session, if another of a browser's tabs has any. */
  findNewer: (tokens: StoredTokens) => Promise<StoredTokens | undefined>;
  onRefreshed: (tokens: StoredTokens) => Promise<unknown>;
  onRefused: (refusal: Refusal) => void;
  /** The server knows of a role or a status that the screens did not. */
  onAccountChanged: () => void;
}

export type HttpClient = ReturnType<typeof createHttpClient>;

export function createHttpClient(listener: SessionListener) {
  let current: Session | undefined;

  async function refresh(session: Session): Promise<Result<StoredTokens>> {
    const { refreshToken } = (await listener.findNewer(session.tokens)) ?? session.tokens;
    const result = await exchange('POST /auth/refresh', { body: { refreshToken } });
    if (session === current) {
      const refusal = refusalOf(result.error, 'unauthorized');
      if (result.data) await listener.onRefreshed(result.data);
      else if (refusal) listener.onRefused(refusal);
    }
    session.tokens = result.data ?? session.tokens;
    session.refreshing = undefined;
    return result;
  }

  async function sendAs<Data>(
    session: Session,
    send: (accessToken: string) => Promise<Result<Data>>,
  ): Promise<Result<Data>> {
    const used = session.tokens;
    const first = await send(used.accessToken);
    if (!isRefusal(first.error, 'unauthorized')) return first;

    // Requests that fail together share one refresh, and a straggler just takes the new token.
    if (session.tokens === used) {
      const { error } = await (session.refreshing ??= refresh(session));
      if (error) return { error };
    }
    return send(session.tokens.accessToken);
  }

  return {
    beginSession(tokens: StoredTokens): void {
      current = { tokens };
    },

    /** For the socket. It may have run out, and any request then renews it. */
    accessToken: () => current?.tokens.accessToken,

    /** Forgets the tokens at once, and returns them. */
    endSession(): StoredTokens | undefined {
      const ended = current;
      current = undefined;
      return ended?.tokens;
    },

    /** Never rejects. */
    async send<Name extends RouteName & AppRoute>(
      route: Name,
      input: Input<Name>,
      options?: SendOptions,
    ): Promise<Result<Reply<Name>>> {
      if (route in OPEN) return exchange(route, input, options);
      const session = current;
      const result =
        session &&
        (await sendAs(session, accessToken => exchange(route, input, { ...options, accessToken })));
      if (!result || session !== current) return { error: { kind: 'signedOut' } };
      if (isRefusal(result.error, 'left_company', 'read_only')) listener.onAccountChanged();
      return result;
    },
  };
}
