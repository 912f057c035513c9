import { fork, put, takeEvery, takeLeading } from 'typed-redux-saga';
import { MINUTE_MS } from '../../../contract/calendar';
import { watchForeground } from '../../services/foreground';
import { pendingOrderRetried } from '../intents';
import { languageChosen } from '../slices/session';
import { connectionChanged, ticked, wentStale } from '../slices/sync';
import { onEach, refetch, selectState } from './effects';
import { syncLanguage } from './language';

/** A shorter trip to a shop leaves the lists where the user had scrolled them. */
const CATALOG_FRESH_MS = 15 * MINUTE_MS;

function* retryPendingOrder() {
  const { sync, wallet } = yield* selectState();
  if (sync.isOnline && wallet.pendingOrder) yield* put(pendingOrderRetried());
}

/** What must be right even if no screen shows it. Screens refresh the rest when it goes stale. */
function* catchUp() {
  if (!(yield* selectState()).sync.isOnline) return;
  yield* refetch('myCards');
  yield* retryPendingOrder();
  yield* fork(syncLanguage);
}

export function* keepInSync() {
  let catalogAt = Date.now();
  function* refresh(catalogToo: boolean) {
    if (catalogToo) {
      catalogAt = Date.now();
      yield* put(wentStale('catalog'));
    }
    yield* put(wentStale('money'));
    yield* fork(catchUp);
  }

  yield* fork(catchUp);
  yield* takeEvery(ticked, retryPendingOrder);
  yield* takeLeading(languageChosen, syncLanguage);
  yield* takeEvery(connectionChanged, function* ({ payload: isOnline }) {
    if (isOnline) yield* refresh(true);
  });
  yield* onEach(
    emit => watchForeground(() => emit(undefined)),
    function* () {
      yield* put(ticked(Date.now()));
      yield* refresh(Date.now() - catalogAt > CATALOG_FRESH_MS);
    },
  );
}
