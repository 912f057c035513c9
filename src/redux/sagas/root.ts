import { call, delay, fork, put, takeEvery } from 'typed-redux-saga';
import { MINUTE_MS } from '../../../contract/calendar';
import { watchConnection } from '../../services/connectivity';
import type { HttpClient } from '../../services/http';
import { languageChosen } from '../slices/session';
import { connectionChanged, ticked } from '../slices/sync';
import { onEach, selectState } from './effects';
import { applyChosenLanguage, restoreLanguage } from './language';
import { runSessions } from './session';

function* trackConnection() {
  yield* onEach(watchConnection, function* (isOnline: boolean) {
    if (isOnline !== (yield* selectState()).sync.isOnline) yield* put(connectionChanged(isOnline));
  });
}

/** Ticks on the minute, which is when an Indian day ends. */
function* keepTime() {
  for (;;) {
    yield* delay(MINUTE_MS - (Date.now() % MINUTE_MS));
    yield* put(ticked(Date.now()));
  }
}

export function* rootSaga(http: HttpClient) {
  yield* fork(trackConnection);
  yield* fork(keepTime);
  yield* takeEvery(languageChosen, applyChosenLanguage);
  yield* call(restoreLanguage);
  yield* call(runSessions, http);
}
