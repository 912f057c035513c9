import { put } from 'typed-redux-saga';
import { keptSession } from '../../services/keptSession';
import { load } from '../../services/storage';
import { onEvery, wait } from '../effects';
import { wentStale } from '../sync/slice';
import { sessionEnded } from './slice';

/** A sign-out in one of a browser's tabs holds in the others, with or without a connection. */
export function* followOtherTabs() {
  if (!(yield* wait(load('sharesSession')))) return;
  function* check() {
    const tokens = yield* wait(load('tokens'));
    if (tokens && !(yield* wait(keptSession.tokensOf(tokens))))
      yield* put(sessionEnded({ by: 'user' }));
  }
  yield* onEvery(wentStale.match, check);
  yield* check();
}
