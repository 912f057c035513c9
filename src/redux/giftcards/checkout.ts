/**
 * One card and one debit, whatever happens. The order and its key are saved before anything is sent,
 * and stay saved until the server has said yes or no. No other order starts in the meantime.
 */
import { isAnyOf, nanoid } from '@reduxjs/toolkit';
import { delay, put } from 'typed-redux-saga';
import { isTransient, isVerdict } from '../../services/failure';
import { load, remove, save, type PendingOrder } from '../../services/storage';
import { onEvery, onLeading, selectState, send, wait } from '../effects';
import { resumed, ticked, wentStale } from '../sync/slice';
import { toastShown } from '../toast/slice';
import { blockOffline } from '../writes/saga';
import {
  canOrder,
  checkoutMoved,
  orderChecked,
  redemptionRequested,
  redemptionSettled,
  refusalDismissed,
} from './slice';

const RETRY_DELAYS_MS = [500, 2000];

function* currentCheckout() {
  return (yield* selectState()).wallet.checkout;
}

function* sendWithRetries(order: PendingOrder) {
  const { idempotencyKey, productId, denomination } = order;
  const body = { productId, denomination, payMethod: 'points' } as const;
  const attempt = () => send('POST /giftcard-orders', { body }, { idempotencyKey });

  let result = yield* attempt();
  for (const pause of RETRY_DELAYS_MS) {
    if (!isTransient(result.error) || !(yield* selectState()).sync.isOnline) break;
    yield* put(checkoutMoved({ phase: 'checking', order }));
    yield* delay(pause);
    result = yield* attempt();
  }
  return result;
}

function* settle(order: PendingOrder) {
  const { data: card, error } = yield* sendWithRetries(order);
  if (card) {
    void remove('pendingOrder');
    yield* put(redemptionSettled(card));
    if (card.status === 'issued') yield* put(toastShown('checkout.ready', { brand: card.brand }));
  } else if (isVerdict(error)) {
    const refused = { ...order, refusal: error };
    // Left as it was, it would be sent again at the next launch.
    if (!(yield* wait(save('pendingOrder', refused)))) void remove('pendingOrder');
    yield* put(checkoutMoved({ phase: 'refused', order: refused }));
  } else {
    yield* put(checkoutMoved({ phase: 'waiting', order }));
  }
  yield* put(wentStale());
}

function* place({ payload: { card, after } }: ReturnType<typeof redemptionRequested>) {
  const { checkout, issued } = (yield* selectState()).wallet;
  if (!canOrder(checkout) || issued?.id !== after || (yield* blockOffline())) return;

  const order = { ...card, idempotencyKey: nanoid(32) };
  yield* put(checkoutMoved({ phase: 'placing', order }));
  if (yield* wait(save('pendingOrder', order))) yield* settle(order);
  else yield* put(checkoutMoved({ phase: 'unsaved' }));
}

/** An entry that cannot be read may be an open order, so it is not taken for none. */
function* restore() {
  const order = yield* wait(load('pendingOrder'));
  yield* put(
    checkoutMoved(
      order
        ? { phase: order.refusal ? 'refused' : 'waiting', order }
        : { phase: order === null ? 'idle' : 'unreadable' },
    ),
  );
}

function* resume() {
  if (['loading', 'unreadable'].includes((yield* currentCheckout()).phase)) yield* restore();
  const { phase, order } = yield* currentCheckout();
  if (phase !== 'waiting' || !(yield* selectState()).sync.isOnline) return;
  yield* put(checkoutMoved({ phase: 'checking', order }));
  yield* settle(order);
}

export function* runCheckout() {
  yield* onEvery(redemptionRequested.match, place);
  yield* onEvery(orderChecked.match, blockOffline);
  yield* onEvery(refusalDismissed.match, function* () {
    if (!canOrder(yield* currentCheckout())) return;
    void remove('pendingOrder');
    yield* put(checkoutMoved({ phase: 'idle' }));
  });
  yield* restore();
  yield* onLeading(isAnyOf(orderChecked, resumed, ticked), resume);
  yield* resume();
}
