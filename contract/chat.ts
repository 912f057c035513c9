import { z } from 'zod';
import { ad, rupees } from './ads';
import { MAX_MESSAGE_LENGTH, OFFER_STATUSES } from './ads.rules';
import { photoUrl } from './photos';
import {
  byId,
  id,
  instant,
  named,
  pageOf,
  pageQuery,
  writtenText,
  type RouteTable,
} from './shared';

const message = z.object({
  id,
  threadId: id,
  number: z.int().describe('Its place in the thread'),
  kind: z.enum(['text', 'offer']),
  senderId: id,
  body: z.string().nullable(),
  offerAmount: z.number().nullable(),
  offerStatus: z.enum(OFFER_STATUSES).nullable(),
  replaced: z.boolean().describe("It is declined because of the buyer's own newer offer"),
  key: z.string().nullable().describe('For its sender, the Idempotency-Key that it was sent with'),
  createdAt: instant,
});
export type Message = z.infer<typeof message>;

const thread = z.object({
  id,
  ad: ad
    .pick({ id: true, title: true, price: true, status: true })
    .extend({ photoUrl: photoUrl.nullable() })
    .nullable()
    .describe('Null once its seller is erased'),
  role: z.enum(['buyer', 'seller']).describe("The reader's"),
  other: named.extend({ hasLeft: z.boolean() }).nullable().describe('Null once they are erased'),
  canWrite: z.boolean(),
  lastMessage: message.nullable(),
  unread: z.int(),
  activeAt: instant,
});
export type Thread = z.infer<typeof thread>;

const newMessage = z
  .object({ body: writtenText(MAX_MESSAGE_LENGTH).optional(), offerAmount: rupees.optional() })
  .refine(({ body, offerAmount }) => (body === undefined) !== (offerAmount === undefined), {
    path: ['body'],
    error: 'Give either body or offerAmount',
  });
export type NewMessage = z.infer<typeof newMessage>;

/** What `GET /live` sends. After `ready`, nothing is missed while the socket is open. */
export type LiveEvent =
  | { type: 'ready' | 'beat' }
  | { type: 'message'; threadId: string; message: Message }
  | { type: 'thread'; threadId: string };

const unread = z.object({ unread: z.int() });
const creating = { access: 'participant', params: byId, key: 'optional', status: 201 } as const;
const answering = { access: 'participant', params: byId, reply: message } as const;

export const chatRoutes = {
  'POST /ads/:id/threads': {
    ...creating,
    summary: 'Show interest in an ad, or make an offer. An ad and a buyer have one thread',
    body: z.object({ offerAmount: rupees.optional() }).nullish(),
    reply: z.object({ id }),
  },
  'GET /threads': {
    access: 'employee',
    summary: "The user's threads, the latest first",
    query: pageQuery,
    reply: pageOf(thread),
  },
  'GET /threads/unread': {
    access: 'employee',
    summary: 'How many threads hold something unread',
    reply: unread,
  },
  'GET /threads/:id': { access: 'employee', summary: 'One thread', params: byId, reply: thread },
  'POST /threads/:id/read': {
    access: 'employee',
    summary: 'Mark it as read, to its end or up to a message',
    params: byId,
    body: z.object({ upTo: z.int32().min(0).optional().describe("A message's number") }).nullish(),
    reply: unread.extend({ id }),
  },
  'GET /threads/:id/messages': {
    access: 'employee',
    summary: 'Its messages, newest first',
    params: byId,
    query: pageQuery,
    reply: pageOf(message),
  },
  'POST /threads/:id/messages': {
    ...creating,
    summary: "Send a text, or an offer, which replaces the buyer's open one",
    body: newMessage,
    reply: message,
  },
  'POST /messages/:id/accept': {
    ...answering,
    summary: 'Accept an offer. The ad is reserved, and its other offers are declined',
  },
  'POST /messages/:id/decline': { ...answering, summary: 'Decline an offer' },
} satisfies RouteTable;
