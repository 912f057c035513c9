import DataLoader from 'dataloader';
import { adRoutes } from '../../contract/ads';
import { chatRoutes, type LiveEvent } from '../../contract/chat';
import { useAllowance } from '../auth/counters';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { asReply } from '../http/sharedItems';
import { serveLive } from '../live/routes';
import { answerOffer, approach, sendMessage } from './messages';
import { createAdList, findAd } from './reading';
import { addAd, changeAd, deleteAd } from './selling';
import {
  countUnreadThreads,
  findThread,
  listMessages,
  listThreads,
  markRead,
  messagesById,
  seenBy,
} from './threads';

export function serveAds(app: App, context: Context): void {
  const listAds = createAdList(context);
  addRoutes(app, adRoutes, {
    'GET /ads': async ({ caller, query }, reply) => asReply(reply, await listAds(caller, query)),
    'GET /ads/:id': ({ caller, params }) =>
      findAd(context.database.db, context.keys, caller, params.id),

    async 'POST /ads'({ caller, headers, body }) {
      await useAllowance(context, 'ads', caller.userId);
      return addAd(context, caller, body, headers['idempotency-key']);
    },

    async 'PATCH /ads/:id'({ caller, params, body }) {
      await useAllowance(context, 'ads', caller.userId);
      return changeAd(context, caller, params.id, body);
    },

    async 'DELETE /ads/:id'({ caller, params }) {
      await deleteAd(context, caller, params.id);
      return { ok: true };
    },
  });
}

export function serveChat(app: App, context: Context): void {
  const { db } = context.database;
  addRoutes(app, chatRoutes, {
    async 'POST /ads/:id/threads'({ caller, params, headers, body }) {
      await useAllowance(context, 'approaches', caller.userId);
      return {
        id: await approach(
          context,
          caller,
          params.id,
          body?.offerAmount,
          headers['idempotency-key'],
        ),
      };
    },

    'GET /threads': ({ caller, query }) => listThreads(context, caller, query),
    'GET /threads/unread': async ({ caller }) => ({ unread: await countUnreadThreads(db, caller) }),
    'GET /threads/:id': ({ caller, params }) => findThread(context, caller, params.id),
    'POST /threads/:id/read': ({ caller, params, body }) =>
      markRead(context, caller, params.id, body?.upTo),
    'GET /threads/:id/messages': ({ caller, params, query }) =>
      listMessages(db, caller, params.id, query),

    async 'POST /threads/:id/messages'({ caller, params, headers, body }) {
      await useAllowance(context, 'messages', caller.userId);
      return sendMessage(context, caller, params.id, body, headers['idempotency-key']);
    },

    'POST /messages/:id/accept': ({ caller, params }) =>
      answerOffer(context, caller, params.id, 'accepted'),
    'POST /messages/:id/decline': ({ caller, params }) =>
      answerOffer(context, caller, params.id, 'declined'),
  });

  const sent = new DataLoader(messagesById(db), { cache: false });
  serveLive(app, context, async ({ threadId, messageId }, userId): Promise<LiveEvent> => {
    const message = messageId && (await sent.load(messageId));
    return message
      ? { type: 'message', threadId, message: seenBy(userId, message) }
      : { type: 'thread', threadId };
  });
}
