import { isAnyOf } from '@reduxjs/toolkit';
import { call, put, race, take, takeEvery, takeLeading } from 'typed-redux-saga';
import type { ClickRequest } from '../../../contract/schemas';
import { copyText } from '../../services/clipboard';
import type { MessageKey } from '../../services/i18n';
import { openLink } from '../../services/links';
import { api } from '../api';
import { copyRequested, dealActivated, offerTaken } from '../intents';
import { toastShown } from '../slices/toast';
import { writeDismissed } from '../slices/writes';
import { wait } from './effects';
import { send, write } from './write';

function* copy(text: string, toast: MessageKey) {
  yield* put(toastShown((yield* wait(copyText(text))) ? toast : 'toast.copyFailed'));
}

function* open(url: string) {
  if (!(yield* wait(openLink(url)))) yield* put(toastShown('toast.linkFailed'));
}

/** Leaving the screen calls it off, so that no browser opens later by surprise. */
function* openTracked(request: ClickRequest) {
  const name = `click ${request.offerId ?? request.merchantId}` as const;
  const { result } = yield* race({
    result: call(function* () {
      return yield* write(name, send(api.endpoints.createClick.initiate(request)));
    }),
    left: take((action: unknown) => writeDismissed.match(action) && action.payload === name),
  });
  if (result?.data) yield* open(result.data.url);
}

function* goShopping(action: ReturnType<typeof dealActivated | typeof offerTaken>) {
  if (dealActivated.match(action)) return yield* openTracked(action.payload);
  const { offer, withCashback } = action.payload;
  if (offer.code) yield* copy(offer.code, 'toast.codeCopied');
  yield* withCashback
    ? openTracked({ merchantId: offer.merchant.id, offerId: offer.id })
    : open(offer.url);
}

export function* watchShopping() {
  yield* takeEvery(copyRequested, ({ payload }) => copy(payload.text, payload.toast));
  yield* takeLeading(isAnyOf(dealActivated, offerTaken), goShopping);
}
