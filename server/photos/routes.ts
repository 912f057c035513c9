import { eq } from 'drizzle-orm';
import { photoRoutes } from '../../contract/photos';
import { useAllowance } from '../auth/counters';
import type { App, Context } from '../context';
import { notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { isGoodAddress, photoUrl, storePhoto } from './photos';
import { photos } from './tables';

export function servePhotos(app: App, context: Context): void {
  const { database, keys } = context;
  addRoutes(app, photoRoutes, {
    async 'POST /photos'({ caller: { userId }, headers, body }) {
      await useAllowance(context, 'photos', userId);
      const id = await storePhoto(database.db, userId, body, headers['idempotency-key']);
      return { id, url: photoUrl(keys, id) };
    },

    async 'GET /photos/:id'({ params: { id }, query }, reply) {
      if (!isGoodAddress(keys, id, query)) throw notFound('photo');
      const [photo] = await database.searches
        .select({ bytes: query.size ? photos.thumbnail : photos.jpeg })
        .from(photos)
        .where(eq(photos.id, id));
      if (!photo) throw notFound('photo');
      reply.type('image/jpeg').header('cache-control', 'private, max-age=86400, immutable');
      return Buffer.from(photo.bytes);
    },
  });
}
