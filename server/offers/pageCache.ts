import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Page } from '../../contract/shared';
import type { Caller } from '../auth/guard';
import { asReply, pageJson } from '../http/sharedItems';
import { editionOf, type Viewpoint } from './visibility';

const MAX_BYTES = 64 * 1024 * 1024;
/** What an entry costs besides its bytes and its key. For an empty result, that is nearly all. */
const ENTRY_BYTES = 1024;

/** A small Buffer is otherwise cut from a shared 8 KB block, all of which it then keeps alive. */
const ownBytes = (text: string) => Buffer.alloc(Buffer.byteLength(text), text);

export function viewpointOf({ companyId, catalogVersion, lastExpiry, today }: Caller): Viewpoint {
  return { companyId, catalogVersion, lastExpiry, today };
}

type Load<Body> = (viewpoint: Viewpoint) => Promise<Body>;

/**
 * Colleagues all see the same catalog, so its replies are kept as bytes. The key holds everything
 * that a reply depends on: a page is never stale, and nothing has to be invalidated.
 */
export function createPageCache() {
  const pages = new LRUCache<string, Buffer, () => Promise<string>>({
    maxSize: MAX_BYTES,
    sizeCalculation: (bytes, key) => bytes.length + 2 * key.length + ENTRY_BYTES,
    // Colleagues who miss together share one query.
    fetchMethod: async (_key, _stale, { context: render }) => ownBytes(await render()),
    ignoreFetchAbort: true,
  });

  async function cachedJson(request: FastifyRequest, reply: FastifyReply, load: Load<string>) {
    const viewpoint = viewpointOf(request.caller);
    const key = `${editionOf(viewpoint)} ${viewpoint.companyId} ${request.url}`;
    const bytes =
      pages.get(key) ?? (await pages.forceFetch(key, { context: () => load(viewpoint) }));
    return asReply(reply, bytes);
  }

  // The route's own serializer checks the reply against its schema, and drops what that lacks.
  const cached = <Body>(
    request: FastifyRequest,
    reply: FastifyReply,
    load: Load<Body>,
  ): Promise<Body> =>
    cachedJson(request, reply, async view => reply.serialize(await load(view)) as string);

  const inEdition =
    <Item>(load: Load<Page<Item>>): Load<Page<Item>> =>
    async view => ({ ...(await load(view)), edition: editionOf(view) });

  const cachedPage = <Item>(request: FastifyRequest, reply: FastifyReply, load: Load<Page<Item>>) =>
    cached(request, reply, inEdition(load));

  /** For a page whose items are JSON already. */
  const cachedItems = (
    request: FastifyRequest,
    reply: FastifyReply,
    load: Load<Page<string | undefined>>,
  ) => cachedJson(request, reply, async view => pageJson(await inEdition(load)(view)));

  return { cached, cachedPage, cachedItems };
}
