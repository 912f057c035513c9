import { z } from 'zod';
import { MAX_COMMENT_LENGTH, MAX_NAMED, MAX_POST_LENGTH } from './feed.rules';
import { photoUrl } from './photos';
import { MAX_SEARCH_LENGTH } from './rules';
import {
  byId,
  id,
  instant,
  named,
  ok,
  pageOf,
  pageQuery,
  typedText,
  writtenText,
  type RouteTable,
} from './shared';

export const colleague = named.extend({ email: z.string() });
export type Colleague = z.infer<typeof colleague>;

const colleagueIds = z
  .array(id)
  .max(200)
  .overwrite(ids => [...new Set(ids)])
  .max(MAX_NAMED, `Name at most ${MAX_NAMED} colleagues`)
  .default([]);

const liking = z.object({ id, likeCount: z.int(), liked: z.boolean() });

export const post = liking.extend({
  author: named,
  text: z.string(),
  photoUrl: photoUrl.nullable(),
  photoRatio: z.number().nullable().describe('Its width over its height'),
  recipients: z.array(named),
  commentCount: z.int(),
  createdAt: instant,
});
export type Post = z.infer<typeof post>;

const newPost = z.object({
  text: writtenText(MAX_POST_LENGTH),
  photoId: id.nullish(),
  recipientIds: colleagueIds,
});
export type NewPost = z.infer<typeof newPost>;

const comment = z.object({
  id,
  postId: id,
  author: named,
  text: z.string(),
  mentionUserIds: z.array(id),
  mentions: z
    .array(z.object({ userId: id, start: z.int(), end: z.int() }))
    .describe('Where the text holds "@" and their name, in UTF-16 units'),
  createdAt: instant,
});
export type Comment = z.infer<typeof comment>;

const newComment = z.object({
  text: writtenText(MAX_COMMENT_LENGTH),
  mentionUserIds: colleagueIds,
});
export type NewComment = z.infer<typeof newComment>;

const commentsQuery = pageQuery.extend({ order: z.enum(['oldest', 'newest']).default('oldest') });
export type CommentsQuery = z.infer<typeof commentsQuery>;

const creating = { access: 'participant', key: 'optional', status: 201 } as const;
const changing = { access: 'participant', params: byId } as const;

export const feedRoutes = {
  'GET /colleagues': {
    access: 'employee',
    summary: 'Colleagues whose name or email has a word that starts with each of `q`',
    query: pageQuery.extend({ q: typedText(MAX_SEARCH_LENGTH).optional() }),
    reply: pageOf(colleague),
  },
  'GET /posts': {
    access: 'employee',
    summary: "The company's feed, newest first",
    query: pageQuery,
    reply: pageOf(post),
  },
  'GET /posts/:id': { access: 'employee', summary: 'One post', params: byId, reply: post },
  'POST /posts': { ...creating, summary: 'Post an achievement', body: newPost, reply: post },
  'DELETE /posts/:id': { ...changing, summary: "Delete one's own post", reply: ok },
  'PUT /posts/:id/like': { ...changing, summary: 'Like a post. Safe to repeat', reply: liking },
  'DELETE /posts/:id/like': {
    ...changing,
    summary: 'Take a like back. Safe to repeat',
    reply: liking,
  },
  'GET /posts/:id/comments': {
    access: 'employee',
    summary: "A post's comments",
    params: byId,
    query: commentsQuery,
    reply: pageOf(comment),
  },
  'POST /posts/:id/comments': {
    ...creating,
    summary: 'Comment',
    params: byId,
    body: newComment,
    reply: comment,
  },
  'GET /comments/:id': { access: 'employee', summary: 'One comment', params: byId, reply: comment },
  'DELETE /comments/:id': { ...changing, summary: "Delete one's own comment", reply: ok },
} satisfies RouteTable;
