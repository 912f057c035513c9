import type { Action } from '@reduxjs/toolkit';
import { buffers, eventChannel } from 'redux-saga';
import { call, put, select, take, type SagaGenerator } from 'typed-redux-saga';
import { api } from '../api';
import type { State } from '../state';

export function* selectState(): SagaGenerator<State> {
  return yield* select((state: State) => state);
}

export function* wait<Value>(promise: Promise<Value>): SagaGenerator<Value> {
  return yield* call(() => promise);
}

/** Dispatches one of RTK Query's thunks, and returns what it returns without waiting for it. */
export function* start<Returned>(thunk: (...args: never[]) => Returned): SagaGenerator<Returned> {
  return (yield* put(thunk as unknown as Action)) as Returned;
}

export function* refetch(endpoint: 'points' | 'myCards'): SagaGenerator<void> {
  yield* start<unknown>(
    api.endpoints[endpoint].initiate(undefined, { forceRefetch: true, subscribe: false }),
  );
}

/** Handles a device's events in order, until the saga is cancelled. */
export function* onEach<Event>(
  watch: (emit: (event: Event) => void) => () => void,
  handle: (event: Event) => SagaGenerator<void>,
): SagaGenerator<void> {
  const events = eventChannel<[Event]>(emit => watch(event => emit([event])), buffers.expanding());
  try {
    for (;;) yield* handle(...(yield* take(events)));
  } finally {
    events.close();
  }
}
