import { createAction } from '@reduxjs/toolkit';
import { put, type SagaGenerator } from 'typed-redux-saga';
import type { Input } from '../../../contract/routes';
import type { Result } from '../../services/failure';
import type { AppRoute } from '../../services/http';
import { onEvery, selectState, send } from '../effects';
import { wentStale } from '../sync/slice';
import { toastShown } from '../toast/slice';

export type WriteRoute = Exclude<AppRoute, `GET ${string}`>;

export const writeRequested = createAction<{
  route: WriteRoute;
  input: unknown;
  idempotencyKey: string;
  answer: (result: Result<unknown>) => void;
}>('writes/requested');

/** Says so, and returns true, when there is no connection to write with. */
export function* blockOffline(): SagaGenerator<boolean> {
  const { isOnline } = (yield* selectState()).sync;
  if (!isOnline) yield* put(toastShown('error.offline'));
  return !isOnline;
}

export function* serveWrites() {
  yield* onEvery(
    writeRequested.match,
    function* ({ payload: { route, input, idempotencyKey, answer } }) {
      if (yield* blockOffline()) return answer({ error: { kind: 'offline' } });
      answer(yield* send(route, input as Input<WriteRoute>, { idempotencyKey }));
      // A success changes what is on screen, a refusal shows that it had changed, and silence may hide either.
      yield* put(wentStale());
    },
  );
}
