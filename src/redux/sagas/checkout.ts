/**
 * One card and one debit, whatever happens. The order and its key are saved before anything is sent,
 * and stay saved until the server has said yes or no. No other order starts in the meantime.
 */
import { isAnyOf, nanoid } from '@reduxjs/toolkit';
import { put, takeLeading, type SagaGenerator } from 'typed-redux-saga';
import type { GiftCardOrder } from '../../../contract/schemas';
import { isRefusal, type Result } from '../../services/failure';
import { remove, save, type PendingOrder } from '../../services/storage';
import { api } from '../api';
import { pendingOrderRetried, redemptionRequested } from '../intents';
import { wentStale } from '../slices/sync';
import { toastShown } from '../slices/toast';
import { cardIssued, pendingOrderChanged } from '../slices/wallet';
import { writeDismissed } from '../slices/writes';
import { refetch, selectState, wait } from './effects';
import { saveCards } from './persist';
import { sendWithRetries, write } from './write';

function* settle(order: PendingOrder): SagaGenerator<Result<GiftCardOrder>> {
  const { idempotencyKey, productId, denomination } = order;
  const result = yield* sendWithRetries(
    api.endpoints.redeem.initiate({ idempotencyKey, productId, denomination, payMethod: 'points' }),
  );

  if (result.data) {
    yield* put(cardIssued(result.data));
    yield* saveCards();
    yield* put(toastShown('toast.cardReady'));
  } else if (result.error.kind === 'refused' && !isRefusal(result.error, 'unauthorized')) {
    yield* put(pendingOrderChanged(undefined));
    yield* put(toastShown('toast.orderRefused'));
  } else {
    return result;
  }
  void remove('pendingOrder');
  yield* put(wentStale('money'));
  yield* refetch('points');
  return result;
}

function* place(order: PendingOrder): SagaGenerator<Result<GiftCardOrder>> {
  if (!(yield* wait(save('pendingOrder', order)))) return { error: { kind: 'storage' } };
  yield* put(pendingOrderChanged(order));
  return yield* settle(order);
}

function* checkOut(action: ReturnType<typeof redemptionRequested | typeof pendingOrderRetried>) {
  const { pendingOrder, cardsIssued } = (yield* selectState()).wallet;
  if (pendingOrder) {
    yield* write('redeem', settle(pendingOrder));
    // No checkout may be open, and the next one must not show this order's failure.
    yield* put(writeDismissed('redeem'));
  } else if (redemptionRequested.match(action) && action.payload.cardsIssued === cardsIssued) {
    yield* write('redeem', place({ ...action.payload.card, idempotencyKey: nanoid(32) }));
  }
}

export function* watchCheckout() {
  yield* takeLeading(isAnyOf(redemptionRequested, pendingOrderRetried), checkOut);
}
