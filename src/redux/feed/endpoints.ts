import type { Post } from '../../../contract/feed';
import { useAppSelector } from '../hooks';
import { defineList, defineRead } from '../reads/define';
import { useListed } from '../reads/useListed';

export const { useList: usePosts } = defineList('GET /posts');
export const { useList: useComments } = defineList('GET /posts/:id/comments');
export const { useRead: useComment } = defineRead('GET /comments/:id');
export const { useList: useColleagues } = defineList('GET /colleagues');
export const { useList: useBlocked } = defineList('GET /blocks');
const { useRead: usePostRecord } = defineRead('GET /posts/:id');

export const usePost = (id: string) =>
  useListed<Post>('GET /posts', id, usePostRecord({ params: { id } }));

/** As the user has just left it, whatever was last read. */
export function useLike({ id, liked: wasLiked, likeCount }: Post) {
  const liked = useAppSelector(state => state.likes[id] ?? wasLiked);
  return { liked, count: likeCount + Number(liked) - Number(wasLiked) };
}
