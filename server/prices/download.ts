/** A feed's text, as a stream with limits on its time and size. */
import iconv from 'iconv-lite';
import { lookup } from 'node:dns';
import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { MINUTE_MS } from '../../contract/calendar';
import { encodingOf } from '../imports/csv';
import { isLoopback } from '../loopback';
import { addressFault, publicOnly } from '../outside/publicAddress';

export const FEED_LIMITS = {
  bytes: 1e9,
  items: 500_000,
  totalMs: 10 * MINUTE_MS,
  silenceMs: 30_000,
  redirects: 5,
};
export type FeedLimits = typeof FEED_LIMITS;

const HEAD_BYTES = 65_536;

/** Why a feed was not taken, in words for a curator. */
export class FeedFault extends Error {}

async function open(
  address: string,
  allowLoopback: boolean,
  limits: FeedLimits,
  signal: AbortSignal,
) {
  let url = new URL(address);
  for (let hops = 0; hops <= limits.redirects; hops++) {
    const fault = addressFault(url, allowLoopback);
    if (fault) throw new FeedFault(hops > 0 ? `after a redirect, ${fault}` : fault);
    const request = (url.protocol === 'https:' ? https : http).get(url, {
      signal,
      agent: false,
      timeout: limits.silenceMs,
      lookup: isLoopback(url) ? undefined : publicOnly(lookup, cause => new FeedFault(cause)),
      headers: { 'accept-encoding': 'gzip', 'user-agent': 'employee-perks' },
    });
    const answered: IncomingMessage[] = [];
    request
      .on('error', () => undefined)
      .on('timeout', () =>
        (answered.at(0) ?? request).destroy(new FeedFault('the server stopped answering')),
      );
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    answered.push(response);
    const { statusCode = 0, headers } = response;
    if (statusCode === 200) return response;
    response.destroy();
    if (statusCode < 300 || statusCode >= 400 || !headers.location)
      throw new FeedFault(`the server answered ${statusCode}`);
    url = new URL(headers.location, url);
  }
  throw new FeedFault('it redirects too often');
}

/** A stream's first part, and the whole of it. */
export async function peek<Chunk extends { length: number }>(
  source: AsyncIterable<Chunk>,
  length: number,
) {
  const iterator = source[Symbol.asyncIterator]();
  const head: Chunk[] = [];
  for (
    let read = 0, next;
    read < length && !(next = await iterator.next()).done;
    read += next.value.length
  )
    head.push(next.value);
  async function* whole() {
    yield* head;
    yield* { [Symbol.asyncIterator]: () => iterator };
  }
  return [head, whole()] as const;
}

/** Feeds come as .gz files, and servers may compress them again on the way. */
async function unpacked(source: AsyncIterable<Buffer>, layers = 2): Promise<AsyncIterable<Buffer>> {
  const [head, whole] = await peek(source, 2);
  if (layers === 0 || Buffer.concat(head).toString('hex', 0, 2) !== '1f8b') return whole;
  return unpacked(
    pipeline(whole, createGunzip(), () => undefined),
    layers - 1,
  );
}

export async function* download(
  address: string,
  allowLoopback: boolean,
  limits: FeedLimits,
  size: { bytes: number },
) {
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(new FeedFault('it took too long')), limits.totalMs);
  try {
    const response = await open(address, allowLoopback, limits, stop.signal);
    const [head, whole] = await peek(await unpacked(response), HEAD_BYTES);
    const encoding = encodingOf(Buffer.concat(head));
    if (!encoding) throw new FeedFault('it is not text');
    const decoder = iconv.getDecoder(encoding);
    for await (const chunk of whole) {
      if ((size.bytes += chunk.length) > limits.bytes)
        throw new FeedFault(`it is larger than ${limits.bytes / 1e6} MB`);
      yield decoder.write(chunk);
    }
    yield decoder.end() ?? '';
    stop.signal.throwIfAborted();
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (stop.signal.aborted) throw stop.signal.reason;
    if (!code) throw error;
    throw new FeedFault(
      /^(ECONNRESET|Z_BUF_ERROR)$/.test(code)
        ? 'it was cut off'
        : `it could not be fetched (${code})`,
    );
  } finally {
    clearTimeout(timer);
    stop.abort();
  }
}
