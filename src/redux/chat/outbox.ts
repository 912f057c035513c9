import { isAnyOf } from '@reduxjs/toolkit';
import { put, take } from 'typed-redux-saga';
import { isRefusal } from '../../services/failure';
import { load, remove, save } from '../../services/storage';
import { onEvery, selectState, send, wait } from '../effects';
import { recordLearned } from '../reads/cache';
import { wentStale } from '../sync/slice';
import { toastShown } from '../toast/slice';
import { blockOffline } from '../writes/saga';
import {
  messageArrived,
  outboxRestored,
  sendFailed,
  sendRequested,
  threadSeen,
  unsentDropped,
} from './slice';

/** What the server does not have yet is kept with the secrets, and comes back as failed. */
export function* keepOutbox() {
  yield* put(outboxRestored((yield* wait(load('outbox'))) ?? []));
  yield* onEvery(isAnyOf(sendRequested, messageArrived, unsentDropped), function* () {
    const { outbox } = (yield* selectState()).chat;
    void (outbox.length > 0 ? save('outbox', outbox) : remove('outbox'));
  });
}

/** One at a time, so that they arrive in the order in which they were written. */
export function* sendMessages() {
  for (;;) {
    const next = (yield* selectState()).chat.outbox.find(({ hasFailed }) => !hasFailed);
    if (!next) {
      yield* take(sendRequested.match);
      continue;
    }
    const { key, threadId, body } = next;
    const input = { params: { id: threadId }, body: { body } };
    const answer = (yield* blockOffline())
      ? undefined
      : yield* send('POST /threads/:id/messages', input, { idempotencyKey: key });
    yield* put(answer?.data ? messageArrived(answer.data) : sendFailed(key));
    if (isRefusal(answer?.error, 'rate_limited')) yield* put(toastShown('error.rate_limited'));
    if (answer?.error) yield* put(wentStale());
  }
}

export function* markThreadsRead() {
  yield* onEvery(threadSeen.match, function* ({ payload: { id, upTo } }) {
    const { data } = yield* send('POST /threads/:id/read', { params: { id }, body: { upTo } });
    if (data) yield* put(recordLearned(data));
  });
}
