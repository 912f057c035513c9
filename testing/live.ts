import { once } from 'node:events';
import WebSocket from 'ws';

/** A client of `GET /live`, once it is ready or refused. */
export async function listen({ url }, { accessToken }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const events = [];
  socket.on('message', data => events.push(JSON.parse(data))).on('error', () => undefined);
  const closed = new Promise(ended => socket.on('close', ended));
  await once(socket, 'open');
  socket.send(accessToken);
  await Promise.race([once(socket, 'message'), closed]);
  const bodies = () => events.flatMap(({ message }) => message?.body ?? []);
  return { socket, events, closed, bodies };
}
