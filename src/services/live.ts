import type { LiveEvent } from '../../contract/chat';
import { BEAT_MS } from '../../contract/live.rules';
import { liveUrl } from './serverUrl';

/** A proxy may take the connection and never answer. */
const READY_WITHIN_MS = 10_000;

/** Returns what closes it. `closed` is the last event of a socket that closes, fails or goes silent. */
export function openLive(
  accessToken: string,
  emit: (event: LiveEvent | { type: 'closed' }) => void,
): () => void {
  const socket = new WebSocket(liveUrl());
  let silence = setTimeout(lose, READY_WITHIN_MS);

  function close() {
    clearTimeout(silence);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }
  function lose() {
    close();
    emit({ type: 'closed' });
  }

  socket.onopen = () => socket.send(accessToken);
  socket.onclose = lose;
  // A close follows each error.
  socket.onerror = () => undefined;
  socket.onmessage = ({ data }) => {
    clearTimeout(silence);
    silence = setTimeout(lose, 2 * BEAT_MS);
    emit(JSON.parse(data as string) as LiveEvent);
  };
  return close;
}
