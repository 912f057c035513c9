import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { exchange } from './exchange';

let answer;
let seen;
const server = http.createServer(async (request, response) => {
  seen = {
    line: `${request.method} ${request.url}`,
    ...request.headers,
    body: await text(request),
  };
  if (answer) response.writeHead(answer.status).end(JSON.stringify(answer.body));
});
beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  globalThis.__SERVER_URL__ = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => server.close().closeAllConnections());

test.each(['PUT', 'DELETE'])(
  'a %s answered by a 204 is a success, and its values stay text',
  async method => {
    answer = { status: 204 };
    const input = { params: { id: '../a?b' }, query: { q: 'a&b=c', empty: '', zero: 0 } };
    expect(await exchange(`${method} /posts/:id/like`, input)).toEqual({ data: undefined });
    expect(seen).toMatchObject({
      line: `${method} /posts/..%2Fa%3Fb/like?q=a%26b%3Dc&zero=0`,
      body: '',
    });
    expect(seen).not.toHaveProperty('content-type');
  },
);

test('an upload is sent as its bytes, with its type', async () => {
  answer = { status: 201, body: { id: 'a' } };
  const file = new Blob(['₹ bytes'], { type: 'image/png' });
  expect(await exchange('POST /photos', { file }, { idempotencyKey: 'k' })).toEqual({
    data: { id: 'a' },
  });
  expect(seen).toMatchObject({
    'content-type': 'image/png',
    'idempotency-key': 'k',
    body: '₹ bytes',
  });
});

test('a request gives up after its own timeout', async () => {
  answer = undefined;
  expect(await exchange('GET /me', {}, { timeoutMs: 50 })).toEqual({
    error: { kind: 'unreachable' },
  });
}, 5000);

test.each([
  [409, { error: 'a_new_word', message: '' }, 'refused'],
  [503, { error: 'a_new_word', message: '' }, 'server'],
  [403, { error: 'unauthorized', message: '' }, 'unreachable'],
  [403, { error: 'Forbidden', message: 'By a proxy' }, 'unreachable'],
  [429, { error: 'limited' }, 'unreachable'],
  [404, null, 'unreachable'],
])('%i %j is "%s"', async (status, body, kind) => {
  answer = { status, body };
  expect((await exchange('GET /me', {})).error.kind).toBe(kind);
});
