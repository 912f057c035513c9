import { feedRoutes } from '../../contract/feed';
import { useAllowance } from '../auth/counters';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { asReply } from '../http/sharedItems';
import { listColleagues } from '../people/colleagues';
import { addComment, findComment, listComments } from './comments';
import { addPost, deleteOwn, setLike } from './posts';
import { createReader } from './reading';
import { comments, posts } from './tables';

export function serveFeed(app: App, context: Context): void {
  const { database } = context;
  const { db } = database;
  const reader = createReader(context);

  addRoutes(app, feedRoutes, {
    'GET /colleagues': ({ caller, query }) => listColleagues(database, caller, query),

    'GET /posts': async ({ caller, query }, reply) =>
      asReply(reply, await reader.pageJson(caller, query)),

    'GET /posts/:id': ({ caller, params }) => reader.post(caller, params.id),

    async 'POST /posts'({ caller, headers, body }) {
      await useAllowance(context, 'posts', caller.userId);
      return reader.post(caller, await addPost(context, caller, body, headers['idempotency-key']));
    },

    async 'DELETE /posts/:id'({ caller, params }) {
      await deleteOwn(db, posts, caller, params.id);
      return { ok: true };
    },

    async 'PUT /posts/:id/like'({ caller, params }) {
      await useAllowance(context, 'likes', caller.userId);
      await setLike(db, caller, params.id, true);
      return reader.liking(caller, params.id);
    },

    async 'DELETE /posts/:id/like'({ caller, params }) {
      await setLike(db, caller, params.id, false);
      return reader.liking(caller, params.id);
    },

    'GET /posts/:id/comments': ({ caller, params, query }) =>
      listComments(db, caller, params.id, query),

    async 'POST /posts/:id/comments'({ caller, params, headers, body }) {
      await useAllowance(context, 'comments', caller.userId);
      return addComment(context, caller, params.id, body, headers['idempotency-key']);
    },

    'GET /comments/:id': ({ caller, params }) => findComment(db, caller, params.id),

    async 'DELETE /comments/:id'({ caller, params }) {
      await deleteOwn(db, comments, caller, params.id);
      return { ok: true };
    },
  });
}
