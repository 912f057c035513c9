import { createAction } from '@reduxjs/toolkit';
import { put } from 'typed-redux-saga';
import { copyText } from '../../services/clipboard';
import type { MessageKey } from '../../services/i18n';
import { openLink } from '../../services/links';
import { onEvery, wait } from '../effects';
import { toastShown } from '../toast/slice';

export const copyRequested = createAction<{ text: string; toast: MessageKey }>('device/copy');

/** Leaves the app for a page, with a coupon code copied first. */
export const linkOpened = createAction<{ url: string; code?: string | null }>('device/link');

const succeeds = (step: Promise<unknown>) =>
  wait(
    step.then(
      () => true,
      () => false,
    ),
  );

function* copy(text: string, toast: MessageKey) {
  yield* put(toastShown((yield* succeeds(copyText(text))) ? toast : 'toast.copyFailed'));
}

export function* serveDevice() {
  yield* onEvery(copyRequested.match, ({ payload }) => copy(payload.text, payload.toast));
  yield* onEvery(linkOpened.match, function* ({ payload: { url, code } }) {
    if (code) yield* copy(code, 'toast.codeCopied');
    if (!(yield* succeeds(openLink(url)))) yield* put(toastShown('toast.linkFailed'));
  });
}
