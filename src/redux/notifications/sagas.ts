import { isAnyOf, type Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { actionChannel, put, take } from 'typed-redux-saga';
import { pushService } from '../../services/push';
import { load, save } from '../../services/storage';
import { openSystemSettings } from '../../services/systemSettings';
import { sessionEnded } from '../auth/slice';
import { launch, onEach, onEvery, onLeading, selectState, send, wait } from '../effects';
import { resumed, ticked, wentStale } from '../sync/slice';
import {
  notificationOpened,
  notificationTapped,
  offerDeclined,
  permissionFound,
  pushArrived,
  pushWanted,
} from './slice';

/** Firebase fails with no connection, and on a phone without Google's services. The inbox works all the same. */
const attempt = <Value>(step: Promise<Value>) => wait(step.catch(() => undefined));

/** Runs from launch, since a push may be tapped while nobody is signed in. */
export function* followPushes() {
  const push = pushService();
  yield* launch([
    () => onEach(push.watchTaps, tapped => put(notificationTapped(tapped))),
    () =>
      onEach(push.watchArrivals, function* (arrived) {
        if (!(yield* selectState()).session.user) return;
        yield* put(pushArrived(arrived));
        yield* put(wentStale());
      }),
  ]);
  yield* onEvery(sessionEnded.match, () => attempt(push.forgetToken()));

  yield* onLeading(pushWanted.match, function* () {
    const { permission } = (yield* selectState()).notifications;
    if (permission === 'blocked') return yield* attempt(openSystemSettings());
    yield* put(permissionFound((yield* attempt(push.askPermission())) ?? permission));
    return yield* put(resumed());
  });
  if (yield* wait(load('pushDeclined'))) yield* put(offerDeclined());
  yield* onEvery(offerDeclined.match, () => wait(save('pushDeclined', true)));
}

/** Gives the session this phone's token once the user allows push, and again whenever it changes. */
export function* registerDevice() {
  const push = pushService();
  const occasions = yield* actionChannel(isAnyOf(resumed, ticked), buffers.sliding<Action>(1));
  yield* launch([() => onEach(push.watchToken, () => put(ticked(Date.now())))]);
  let registered: string | undefined;
  try {
    for (;;) {
      const permission = yield* attempt(push.permission());
      if (permission) yield* put(permissionFound(permission));
      const isDue = permission === 'granted' && (yield* selectState()).sync.isOnline;
      const body = isDue ? yield* attempt(push.token()) : undefined;
      if (body && body.pushToken !== registered && (yield* send('POST /devices', { body })).data)
        registered = body.pushToken;
      yield* take(occasions);
    }
  } finally {
    occasions.close();
  }
}

/** Offline it opens all the same, and stays unread. */
export function* markOpenedAsRead() {
  yield* onEvery(notificationOpened.match, function* ({ payload: { id } }) {
    if (id !== undefined && (yield* selectState()).sync.isOnline)
      yield* send('POST /notifications/read', { body: { ids: [id] } });
    yield* put(wentStale());
  });
}
