import { once } from 'node:events';
import http from 'node:http';

/** Takes Sentry's envelopes on loopback, and keeps them whole. */
export async function sentryReceiver() {
  const envelopes = [];
  const server = http.createServer(async (request, response) => {
    const body = Buffer.concat(await request.toArray()).toString();
    if (request.url.startsWith('/api/7/envelope/')) envelopes.push(body);
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    dsn: `http://key@127.0.0.1:${server.address().port}/7`,
    envelopes,
    /** An envelope is a header, then each item's header and its payload. */
    events: () => envelopes.map(envelope => JSON.parse(envelope.split('\n')[2])),
    stop: () => new Promise(done => server.close(done).closeAllConnections()),
  };
}
