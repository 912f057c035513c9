/** How sagas are started. Each step is contained, so one that throws takes no other with it. */
import type { Action, UnknownAction } from '@reduxjs/toolkit';
import { buffers, eventChannel } from 'redux-saga';
import {
  call,
  fork,
  getContext,
  put,
  select,
  take,
  takeEvery,
  takeLeading,
  throttle,
  type SagaGenerator,
} from 'typed-redux-saga';
import type { Input, Reply } from '../../contract/routes';
import type { SendOptions } from '../services/exchange';
import type { Result } from '../services/failure';
import type { AppRoute, HttpClient } from '../services/http';
import { reportError } from '../services/report';
import type { State } from './state';
import { toastShown } from './toast/slice';

export type Saga<Args extends unknown[] = [], Value = unknown> = (
  ...args: Args
) => Generator<unknown, Value>;

/** Runs a saga and all that it forks. If that throws, the user is told, and the result is undefined. */
export function* contained<Value>(saga: Saga<[], Value>): SagaGenerator<Value | undefined> {
  try {
    return (yield* call(saga)) as Value;
  } catch (error) {
    reportError(error);
    yield* put(toastShown('error.unexpected'));
    return undefined;
  }
}

/** Starts sagas side by side, and returns the task that cancels them all. */
export function* launch(sagas: Saga[]) {
  return yield* fork(function* () {
    for (const saga of sagas) yield* fork(() => contained(saga));
  });
}

type Matcher<Matched> = (action: UnknownAction) => action is Matched & UnknownAction;

function handledBy(
  effect: (matches: (action: Action) => boolean, run: Saga<[Action]>) => SagaGenerator<unknown>,
) {
  return <Matched>(matches: Matcher<Matched>, handle: Saga<[Matched]>) =>
    effect(matches, action => contained(() => handle(action as Matched)));
}

export const onEvery = handledBy(takeEvery);

/** Actions that arrive while one is being handled are dropped. */
export const onLeading = handledBy(takeLeading);

/** Handles the first action at once, and the latest of those that follow after the pause. */
export const onThrottled = (pauseMs: number) =>
  handledBy((matches, run) => throttle(pauseMs, matches, run));

/** Handles a device's events in order, until the saga is cancelled. */
export function* onEach<Event>(
  watch: (emit: (event: Event) => void) => () => void,
  handle: Saga<[Event]>,
): SagaGenerator<void> {
  const events = eventChannel<[Event]>(emit => watch(event => emit([event])), buffers.expanding());
  try {
    for (;;) {
      const [event] = yield* take(events);
      yield* contained(() => handle(event));
    }
  } finally {
    events.close();
  }
}

export function* selectState(): SagaGenerator<State> {
  return yield* select((state: State) => state);
}

export function* wait<Value>(promise: Promise<Value>): SagaGenerator<Value> {
  return yield* call(() => promise);
}

/** Dispatches a thunk, without waiting for it. */
export function* start(thunk: (...args: never[]) => unknown): SagaGenerator<void> {
  yield* put(thunk as unknown as Action);
}

export const httpClient = () => getContext<HttpClient>('http');

export function* send<Name extends AppRoute>(
  route: Name,
  input: Input<Name>,
  options?: SendOptions,
): SagaGenerator<Result<Reply<Name>>> {
  return yield* wait((yield* httpClient()).send(route, input, options));
}
