/** A session that was left with no connection still ends on the server, as soon as that can be told. */
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { delay } from 'typed-redux-saga';
import { load, remove, save, type StoredTokens } from '../../services/storage';
import { onEvery, selectState, send, wait } from '../effects';
import { resumed, ticked } from '../sync/slice';

const MAX_OWED = 20;
const RETRY_DELAYS_MS = [0, 2000, 10_000];

export const sessionLeft = createAction<StoredTokens>('session/left');

export function* revokeLeftSessions() {
  const owed = new Set<string>();
  const store = () =>
    void (owed.size > 0 ? save('toRevoke', [...owed].slice(-MAX_OWED)) : remove('toRevoke'));

  function* revokeAll() {
    for (const token of [...owed]) {
      if (!(yield* selectState()).sync.isOnline) return;
      const { error } = yield* send('POST /auth/revoke', { body: { token } });
      if (!error && owed.delete(token)) store();
    }
  }

  const stored = load('toRevoke').then(tokens => tokens?.forEach(token => owed.add(token)));
  yield* onEvery(sessionLeft.match, function* ({ payload: { revokeToken, refreshToken } }) {
    owed.add(revokeToken ?? refreshToken);
    yield* wait(stored);
    store();
    for (const pause of RETRY_DELAYS_MS) {
      if (owed.size === 0) return;
      yield* delay(pause);
      yield* revokeAll();
    }
  });
  yield* wait(stored);
  yield* onEvery(isAnyOf(resumed, ticked), revokeAll);
  yield* revokeAll();
}
