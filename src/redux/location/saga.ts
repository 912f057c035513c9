import { put } from 'typed-redux-saga';
import { locate, locationPermission } from '../../services/location';
import { openSystemSettings } from '../../services/systemSettings';
import { launch, onEvery, selectState, wait } from '../effects';
import { resumed } from '../sync/slice';
import { locationChanged, locationWanted } from './slice';

function* findPosition() {
  yield* put(locationChanged('locating'));
  yield* put(locationChanged(yield* wait(locate().catch(() => 'noFix' as const))));
}

/** With no question to the user, who may have moved or changed their mind in the system's settings. */
function* lookAgain() {
  const permission = yield* wait(locationPermission().catch(() => 'askable' as const));
  if (permission === 'granted') yield* findPosition();
  else yield* put(locationChanged(permission));
}

export function* followLocation() {
  yield* launch([lookAgain]);
  yield* onEvery(resumed.match, lookAgain);
  yield* onEvery(locationWanted.match, function* () {
    const { status } = (yield* selectState()).location;
    if (status === 'blocked') yield* wait(openSystemSettings());
    else if (status !== 'locating') yield* findPosition();
  });
}
