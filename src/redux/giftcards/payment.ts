/**
 * Paying for an order that the server holds. Nothing waits on the sheet, which may never answer, and
 * nothing is saved here: the server finds every payment by itself, and the app keeps asking it.
 */
import { delay, put } from 'typed-redux-saga';
import type { GiftCardOrder, PaymentProof } from '../../../contract/payments';
import { isTransient } from '../../services/failure';
import { i18n } from '../../services/i18n';
import { openSheet } from '../../services/paymentSheet';
import { onEvery, selectState, send, wait } from '../effects';
import { wentStale } from '../sync/slice';
import { toastShown } from '../toast/slice';
import { blockOffline } from '../writes/saga';
import { cancelRequested, ordersRead, paymentStepped, sheetRequested } from './slice';

const RETRY_DELAYS_MS = [0, 1000, 3000];
const ASK_EVERY_MS = 5000;

function* learn(order: GiftCardOrder) {
  yield* put(ordersRead([order]));
  // The balance and the stock have moved.
  if (order.status !== 'pending') yield* put(wentStale());
}

function* confirm(id: string, body: PaymentProof) {
  yield* put(paymentStepped({ id, step: 'confirming' }));
  for (const pause of RETRY_DELAYS_MS) {
    yield* delay(pause);
    const { data, error } = yield* send('POST /giftcard-orders/:id/confirm', {
      params: { id },
      body,
    });
    if (data) yield* learn(data);
    if (!isTransient(error)) break;
  }
  yield* put(paymentStepped({ id, step: 'paid' }));
}

/** The server asks Razorpay first, so an order that was paid after all comes back issued. */
function* cancel(id: string) {
  if ((yield* selectState()).wallet.steps[id] || (yield* blockOffline())) return;
  yield* put(paymentStepped({ id, step: 'cancelling' }));
  const { data } = yield* send('POST /giftcard-orders/:id/cancel', { params: { id } });
  yield* data ? learn(data) : put(toastShown('error.unreachable'));
  if ((yield* selectState()).wallet.steps[id] === 'cancelling') yield* put(paymentStepped({ id }));
}

function* pay({ payload: { order, description } }: ReturnType<typeof sheetRequested>) {
  const { id, razorpay: sheet } = order;
  if (!sheet || (yield* blockOffline())) return;
  const email = (yield* selectState()).session.user?.email;
  const opening = openSheet({ sheet, name: i18n.t('app.name'), description, email });
  const proof = yield* wait(opening.catch(() => 'unopened' as const));
  if (proof === 'unopened') yield* put(toastShown('error.payment_unavailable'));
  else yield* proof ? confirm(id, proof) : cancel(id);
}

export function* runPayments() {
  yield* onEvery(sheetRequested.match, pay);
  yield* onEvery(cancelRequested.match, ({ payload }) => cancel(payload));

  for (;;) {
    yield* delay(ASK_EVERY_MS);
    const { wallet, sync } = yield* selectState();
    for (const { id, status } of sync.isOnline ? (wallet.orders ?? []) : []) {
      if (status !== 'pending') continue;
      const { data } = yield* send('GET /giftcard-orders/:id', { params: { id } });
      if (data) yield* learn(data);
    }
  }
}
