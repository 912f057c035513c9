import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { istDay } from '../../contract/calendar';
import type { Caller } from '../auth/sessions';
import type { Viewpoint } from './visibility';

const MAX_BYTES = 64 * 1024 * 1024;

export function viewpointOf({ companyId, catalogVersion }: Caller): Viewpoint {
  return { companyId, catalogVersion, today: istDay(Date.now()) };
}

/**
 * Colleagues all see the same catalog, so its replies are kept as bytes. The key holds everything
 * that a reply depends on: a page is never stale, and nothing has to be invalidated.
 */
export function createPageCache() {
  const pages = new LRUCache<string, Buffer, () => Promise<unknown>>({
    maxSize: MAX_BYTES,
    sizeCalculation: (bytes, key) => bytes.length + key.length,
    // Colleagues who miss together share one query.
    fetchMethod: async (_key, _stale, { context: load }) =>
      Buffer.from(JSON.stringify(await load())),
    ignoreFetchAbort: true,
  });

  return async <Body>(
    request: FastifyRequest,
    reply: FastifyReply,
    load: (viewpoint: Viewpoint) => Promise<Body>,
  ): Promise<Body> => {
    const viewpoint = viewpointOf(request.caller);
    const key = `${viewpoint.catalogVersion} ${viewpoint.today} ${viewpoint.companyId} ${request.url}`;
    const bytes = await pages.forceFetch(key, { context: () => load(viewpoint) });
    reply.type('application/json; charset=utf-8');
    // Fastify sends a Buffer as it is, so to the client these bytes are the Body.
    return bytes as Body;
  };
}
