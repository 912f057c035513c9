/** This process's open sockets, by person. */
import type { WebSocket } from '@fastify/websocket';
import type { LiveEvent } from '../../contract/chat';
import { BEAT_MS, CLOSED_UNAUTHORIZED } from '../../contract/live.rules';
import { createAuthenticate } from '../auth/guard';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { CHANNEL, type Change, type Signal } from './signals';

const MAX_SOCKETS_EACH = 20;
const MAX_UNSENT_BYTES = 1_000_000;
const [TOO_MANY, TRY_AGAIN_LATER] = [1008, 1013];

export type Describe = (change: Change, userId: string) => Promise<LiveEvent>;

interface Member {
  socket: WebSocket;
  token: string;
  /** Events leave in the order of their commits. */
  turn: Promise<unknown>;
}

/** Each socket keeps its own time, so that thousands do not beat at once. */
function keepAlive(socket: WebSocket): void {
  let hasAnswered = true;
  const beat = setInterval(() => {
    if (!hasAnswered) socket.terminate();
    hasAnswered = false;
    socket.ping();
    socket.send(JSON.stringify({ type: 'beat' } satisfies LiveEvent));
  }, BEAT_MS);
  socket.on('pong', () => (hasAnswered = true)).on('close', () => clearInterval(beat));
}

export function createHub(context: Context, describe: Describe) {
  const authenticate = createAuthenticate(context);
  const people = new Map<string, Set<Member>>();
  let listening: ReturnType<Context['database']['listen']> | undefined;

  /** A socket that may have missed something is closed, so that its client catches up. */
  function drop(socket: WebSocket, error: unknown): void {
    const isRefused = error instanceof ApiError && error.code !== 'database_unavailable';
    socket.close(isRefused ? CLOSED_UNAUTHORIZED : TRY_AGAIN_LATER);
  }

  /** The session is checked each time, as it is for a request. */
  function send(member: Member, event?: LiveEvent | Promise<LiveEvent>): void {
    const { socket, token, turn } = member;
    member.turn = Promise.all([event, authenticate(token, 'employee'), turn]).then(
      ([ready]) => {
        if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
        else if (ready) socket.send(JSON.stringify(ready));
      },
      (error: unknown) => drop(socket, error),
    );
  }

  function deliver(payload: string): void {
    const signal = JSON.parse(payload) as Signal;
    for (const userId of signal.userIds) {
      const members = people.get(userId);
      if (!members) continue;
      const event = signal.threadId === undefined ? undefined : describe(signal, userId);
      for (const member of members) send(member, event);
    }
  }

  function onLost(): void {
    listening = undefined;
    for (const members of people.values())
      for (const { socket } of members) socket.close(TRY_AGAIN_LATER);
  }

  async function admit(socket: WebSocket, token: string): Promise<void> {
    const { userId, exp } = await authenticate(token, 'employee');
    listening ??= context.database.listen(CHANNEL, deliver, onLost);
    await listening;
    if (socket.readyState !== socket.OPEN) return;

    const members = people.get(userId) ?? new Set();
    const [oldest] = members;
    if (oldest && members.size >= MAX_SOCKETS_EACH) {
      members.delete(oldest);
      oldest.socket.close(TOO_MANY);
    }
    const member = { socket, token, turn: Promise.resolve() };
    people.set(userId, members.add(member));
    const expiry = setTimeout(() => socket.close(CLOSED_UNAUTHORIZED), exp * 1000 - Date.now());
    socket.on('close', () => {
      clearTimeout(expiry);
      if (members.delete(member) && members.size === 0) people.delete(userId);
    });
    keepAlive(socket);
    send(member, { type: 'ready' });
  }

  return {
    join: (socket: WebSocket, token: string) =>
      admit(socket, token).catch((error: unknown) => drop(socket, error)),
    async close(): Promise<void> {
      const stop = await listening?.catch(() => undefined);
      await stop?.();
    },
  };
}
