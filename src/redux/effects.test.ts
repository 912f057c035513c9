import { createAction } from '@reduxjs/toolkit';
import { runSaga, stdChannel } from 'redux-saga';
import { fork } from 'typed-redux-saga';
import { launch, onEvery, onLeading } from './effects';

test('a saga that throws, or forks one that does, stops no other and handles its next action', () => {
  const logged = jest.spyOn(console, 'error').mockReturnValue();
  const asked = createAction('asked');
  const [handled, dispatched] = [[], []];
  function* fail() {
    yield handled.push('failing');
    throw new Error('Broken');
  }
  const channel = stdChannel();
  const task = runSaga(
    { channel, dispatch: action => dispatched.push(action.payload.message) },
    launch,
    [
      fail,
      () => onLeading(asked.match, () => fork(fail)),
      () =>
        onEvery(asked.match, function* () {
          yield handled.push('sound');
        }),
    ],
  );
  channel.put(asked());
  channel.put(asked());
  expect(handled.sort()).toEqual(['failing', 'failing', 'failing', 'sound', 'sound']);
  expect(dispatched).toEqual(Array(3).fill('error.unexpected'));
  expect([task.isRunning(), logged.mock.calls.length]).toEqual([true, 3]);
  task.cancel();
});
