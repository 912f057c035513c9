import { delay, put } from 'typed-redux-saga';
import { isRefusal } from '../../services/failure';
import { onEvery, selectState, send } from '../effects';
import { recordLearned } from '../reads/cache';
import { wentStale } from '../sync/slice';
import { toastShown } from '../toast/slice';
import { blockOffline } from '../writes/saga';
import { likeRequested, likeShown } from './likes';

/** By then any read that began before the like has ended. */
const SETTLED_MS = 12_000;

function* wanted(id: string) {
  return (yield* selectState()).likes[id];
}

/** One request at a time, until the server has the last wish. Resolves to whether it has. */
function* tell(id: string) {
  for (let told; told !== (yield* wanted(id));) {
    told = yield* wanted(id);
    const { data, error } = yield* send(told ? 'PUT /posts/:id/like' : 'DELETE /posts/:id/like', {
      params: { id },
    });
    if (error) {
      yield* put(likeShown({ id }));
      yield* put(toastShown(isRefusal(error, 'not_found') ? 'inbox.gone' : 'feed.likeFailed'));
      yield* put(wentStale());
      return false;
    }
    yield* put(recordLearned(data));
  }
  return true;
}

export function* sendLikes() {
  const underWay = new Set<string>();
  const turns = new Map<string, symbol>();
  yield* onEvery(likeRequested.match, function* ({ payload }) {
    const { id } = payload;
    if (yield* blockOffline()) return;
    yield* put(likeShown(payload));
    if (underWay.has(id)) return;

    const turn = Symbol(id);
    turns.set(id, turn);
    underWay.add(id);
    const isTold = yield* tell(id);
    underWay.delete(id);
    if (isTold) yield* delay(SETTLED_MS);
    if (turns.get(id) === turn && turns.delete(id)) yield* put(likeShown({ id }));
  });
}
