import { delay, put, type SagaGenerator } from 'typed-redux-saga';
import { isTransient, type Failure, type Result } from '../../services/failure';
import { toastShown } from '../slices/toast';
import { writeEnded, writeStarted, type WriteName } from '../slices/writes';
import { selectState, start, wait } from './effects';

const RETRY_DELAYS_MS = [500, 2000];

type Mutation<Data> = (...args: never[]) => { unwrap: () => Promise<Data>; reset: () => void };

export function* send<Data>(mutation: Mutation<Data>): SagaGenerator<Result<Data>> {
  const request = yield* start(mutation);
  try {
    return { data: yield* wait(request.unwrap()) };
  } catch (error) {
    return { error: error as Failure };
  } finally {
    request.reset();
  }
}

/** Only for a request that carries an idempotency key. */
export function* sendWithRetries<Data>(mutation: Mutation<Data>): SagaGenerator<Result<Data>> {
  let result = yield* send(mutation);
  for (const pause of RETRY_DELAYS_MS) {
    if (!isTransient(result.error) || !(yield* selectState()).sync.isOnline) break;
    yield* delay(pause);
    result = yield* send(mutation);
  }
  return result;
}

/** Every write that a user asks for goes through here. Offline, `steps` never starts. */
export function* write<Data>(
  name: WriteName,
  steps: SagaGenerator<Result<Data>>,
): SagaGenerator<Result<Data>> {
  let result: Result<Data> | undefined;
  try {
    if ((yield* selectState()).sync.isOnline) {
      yield* put(writeStarted(name));
      result = yield* steps;
    } else {
      yield* put(toastShown('error.offline'));
      result = { error: { kind: 'offline' } };
    }
    return result;
  } finally {
    yield* put(writeEnded({ name, failure: result?.error }));
  }
}
