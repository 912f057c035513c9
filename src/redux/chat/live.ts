/** The socket brings news sooner. What is true is always read over HTTP, which is all that is left where it cannot open. */
import { isAnyOf } from '@reduxjs/toolkit';
import { delay, put, take } from 'typed-redux-saga';
import type { LiveEvent } from '../../../contract/chat';
import { isInForeground } from '../../services/foreground';
import { openLive } from '../../services/live';
import { httpClient, launch, onEach, selectState } from '../effects';
import { connectionChanged, wentStale } from '../sync/slice';
import { liveChanged, messageArrived, watched } from './slice';

const POLL_MS = 3000;
const [FIRST_PAUSE_MS, LONGEST_PAUSE_MS] = [1000, 30_000];

function* stayConnected() {
  const http = yield* httpClient();
  let pauseMs = FIRST_PAUSE_MS;

  function* follow(event: LiveEvent | { type: 'closed' }) {
    if (event.type === 'beat') return;
    if (event.type === 'message') yield* put(messageArrived(event.message));
    if (event.type === 'ready') pauseMs = FIRST_PAUSE_MS;
    if (event.type === 'ready' || event.type === 'closed')
      yield* put(liveChanged(event.type === 'ready'));
    // After a close, this also renews a token that has run out.
    yield* put(wentStale());
  }

  for (;;) {
    const socket = yield* launch([
      () => onEach(emit => openLive(http.accessToken() ?? '', emit), follow),
    ]);
    while ((yield* take<ReturnType<typeof liveChanged>>(liveChanged.type)).payload);
    yield* delay(pauseMs * (0.5 + Math.random()));
    socket.cancel();
    pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
  }
}

function* pollMeanwhile() {
  for (;;) {
    yield* delay(POLL_MS);
    if (!(yield* selectState()).chat.isLive && isInForeground()) yield* put(wentStale());
  }
}

function* untilWanted(wanted: boolean) {
  for (;;) {
    const { chat, sync } = yield* selectState();
    if ((chat.watchers > 0 && sync.isOnline) === wanted) return;
    yield* take(isAnyOf(watched, connectionChanged));
  }
}

export function* followLive() {
  for (;;) {
    yield* untilWanted(true);
    const following = yield* launch([stayConnected, pollMeanwhile]);
    yield* untilWanted(false);
    following.cancel();
    yield* put(liveChanged(false));
  }
}
