import { delay, put } from 'typed-redux-saga';
import { MINUTE_MS } from '../../../contract/calendar';
import { watchConnection } from '../../services/connectivity';
import { watchForeground } from '../../services/foreground';
import { launch, onEach, selectState } from '../effects';
import { connectionChanged, resumed, ticked, wentStale } from './slice';

function* catchUp() {
  yield* put(wentStale());
  if ((yield* selectState()).sync.isOnline) yield* put(resumed());
}

function* trackConnection() {
  yield* onEach(watchConnection, function* (isOnline: boolean) {
    if (isOnline === (yield* selectState()).sync.isOnline) return;
    yield* put(connectionChanged(isOnline));
    yield* catchUp();
  });
}

function* trackReturns() {
  yield* onEach(emit => watchForeground(() => emit(undefined)), catchUp);
}

/** Ticks on the minute, which is when an Indian day ends. */
function* keepTime() {
  for (;;) {
    yield* delay(MINUTE_MS - (Date.now() % MINUTE_MS));
    yield* put(ticked(Date.now()));
  }
}

export function* keepInSync() {
  yield* launch([trackConnection, trackReturns, keepTime]);
}
