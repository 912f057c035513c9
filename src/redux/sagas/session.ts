/** The life of a session: restore it or sign in, run its sagas, then leave nothing behind. */
import { createAction } from '@reduxjs/toolkit';
import { call, fork, put, race, take, type SagaGenerator } from 'typed-redux-saga';
import type { User } from '../../../contract/schemas';
import type { HttpClient } from '../../services/http';
import { forgetIncomingLink } from '../../services/links';
import { forgetUser, load, save } from '../../services/storage';
import { api, queriesRestored } from '../api';
import { deletionRequested, signOutRequested } from '../intents';
import { languageChosen, signedOut, userKnown } from '../slices/session';
import { toastShown } from '../slices/toast';
import { cardsRestored, pendingOrderChanged } from '../slices/wallet';
import { watchCheckout } from './checkout';
import { selectState, wait } from './effects';
import { keepOnDevice } from './persist';
import { watchShopping } from './shopping';
import { signIn } from './signIn';
import { keepInSync } from './sync';
import { send, write } from './write';

export const sessionRefused = createAction('session/refused');

function* restoreSession(http: HttpClient): SagaGenerator<User | undefined> {
  const [tokens, user, cards, pendingOrder, queries] = yield* wait(
    Promise.all([
      load('tokens'),
      load('user'),
      load('cards'),
      load('pendingOrder'),
      load('queries'),
    ]),
  );
  // A keychain that would not answer is not an empty one, so it is left as it is.
  if (tokens === null || user === null) void forgetUser();
  if (!tokens || !user) return undefined;

  http.beginSession(tokens);
  yield* put(queriesRestored(queries ?? {}));
  yield* put(cardsRestored(cards ?? undefined));
  yield* put(pendingOrderChanged(pendingOrder ?? undefined));
  return user;
}

function* beginSession(http: HttpClient): SagaGenerator<User> {
  const { user, ...tokens } = yield* call(signIn);
  const [chosen] = yield* wait(
    Promise.all([load('language'), forgetUser(), save('user', user), save('tokens', tokens)]),
  );
  http.beginSession(tokens);
  // On a new device, the account brings its language along.
  if (!chosen && user.locale !== (yield* selectState()).session.locale) {
    yield* put(languageChosen(user.locale));
  }
  return user;
}

function* awaitDeletion() {
  for (;;) {
    yield* take(deletionRequested);
    const { error } = yield* write(
      'deletion',
      send(api.endpoints.requestDeletion.initiate(undefined)),
    );
    if (!error) return true;
  }
}

function* runSession(http: HttpClient, user: User) {
  yield* put(userKnown(user));
  const tasks = yield* fork(function* () {
    yield* keepOnDevice();
    yield* watchShopping();
    yield* watchCheckout();
    yield* keepInSync();
  });
  const { left, deleted, refused } = yield* race({
    left: take(signOutRequested),
    deleted: call(awaitDeletion),
    refused: take(sessionRefused),
  });

  tasks.cancel();
  http.endSession({ tellServer: left !== undefined });
  void forgetUser();
  // After a refusal the same person signs in again, and goes on to where they were heading.
  if (refused) yield* put(toastShown('error.unauthorized'));
  else forgetIncomingLink();
  if (deleted) yield* put(toastShown('toast.deletionRequested'));
}

export function* runSessions(http: HttpClient) {
  const restored = yield* call(restoreSession, http);
  if (restored) yield* call(runSession, http, restored);
  for (;;) {
    yield* put(signedOut());
    yield* put(api.util.resetApiState());
    yield* call(runSession, http, yield* call(beginSession, http));
  }
}
